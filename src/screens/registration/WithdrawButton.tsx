import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type RegistrationProgress,
  useWithdrawRegistrationMutation,
} from '../../api/generated/endpoints';
import { Button, ConfirmDialog, Notice } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { useMyRaces } from '../../hooks/useMyRaces';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { isZeroAmount } from '../../utils/money';

/** Renders nothing for an entry that can no longer be withdrawn. */
export function WithdrawButton({ registration }: { registration: RegistrationProgress }) {
  const { t } = useTranslation('registration');
  const format = useFormatters();
  const { id: registrationId, eventId, eventName, status, amountPaid, currency } = registration;
  const race = useMyRaces().currentData?.find((candidate) => candidate.eventId === eventId);
  const [withdrawRegistration, withdrawal] = useWithdrawRegistrationMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  const isAwaitingStart = status === 'approved' && race?.eventStatus === 'upcoming';
  if (status !== 'submitted' && status !== 'paid' && !isAwaitingStart) return null;

  function openDialog() {
    withdrawal.reset();
    setIsConfirming(true);
  }

  async function withdrawEntry() {
    const { error } = await withdrawRegistration({ registrationId });
    if (!error) setIsConfirming(false);
  }

  return (
    <>
      <Button label={t('withdrawal.action')} variant="dangerOutline" onPress={openDialog} />
      <ConfirmDialog
        visible={isConfirming}
        title={t('withdrawal.title', { eventName })}
        message={t('withdrawal.message')}
        confirmLabel={t('withdrawal.confirm')}
        cancelLabel={t('withdrawal.cancel')}
        isDestructive
        isLoading={withdrawal.isLoading}
        onConfirm={withdrawEntry}
        onCancel={() => setIsConfirming(false)}
      >
        {!isZeroAmount(amountPaid) && (
          <Notice
            message={t('withdrawal.noRefund', { amount: format.money(amountPaid, currency) })}
          />
        )}
        {withdrawal.error && <Notice tone="danger" message={getErrorMessage(withdrawal.error)} />}
      </ConfirmDialog>
    </>
  );
}
