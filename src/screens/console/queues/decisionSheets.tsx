import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import {
  type RegistrationRead,
  useApproveRegistrationMutation,
  useRecordExternalPaymentMutation,
  useRejectRegistrationMutation,
  useReopenRegistrationMutation,
} from '../../../api/generated/endpoints';
import { MAX_NAME_LENGTH, MAX_RACE_NUMBER_DIGITS } from '../../../api/limits';
import { NumberField, TextField } from '../../../components/form';
import { FormSheet } from '../../../components/form/FormSheet';
import { Notice, Text } from '../../../components/ui';
import { useFormatters } from '../../../hooks/useFormatters';
import { isZeroAmount } from '../../../utils/money';
import { requiredNumber, requiredText } from '../editing/rules';

export const MAX_REASON_LENGTH = 1000;

interface DecisionSheetProps {
  /** As it was when the sheet opened, so that its `version` detects a change since then. */
  registration: RegistrationRead;
  onSuccess: () => void;
  onClose: () => void;
}

export function ApprovalSheet({ registration, ...sheetProps }: DecisionSheetProps) {
  const { t } = useTranslation('registration');
  const { id: registrationId, name, version, requestedNumber, suggestedNumber } = registration;
  const [approveRegistration] = useApproveRegistrationMutation();
  const form = useForm({
    defaultValues: { raceNumber: suggestedNumber },
    resolver: zodResolver(z.object({ raceNumber: requiredNumber })),
  });

  return (
    <FormSheet
      {...sheetProps}
      form={form}
      title={t('approval.title', { name })}
      submitLabel={t('approval.submit')}
      onSubmit={(values) =>
        approveRegistration({ registrationId, approval: { ...values, version } })
      }
    >
      {requestedNumber !== null && requestedNumber !== suggestedNumber && (
        <Notice message={t('approval.requestTaken', { requestedNumber, suggestedNumber })} />
      )}
      <NumberField
        control={form.control}
        name="raceNumber"
        label={t('approval.raceNumber')}
        hint={t('approval.hint')}
        maxLength={MAX_RACE_NUMBER_DIGITS}
      />
    </FormSheet>
  );
}

export function RejectionSheet({ registration, ...sheetProps }: DecisionSheetProps) {
  const { t } = useTranslation('registration');
  const { id: registrationId, name, version, amountPaid } = registration;
  const [rejectRegistration] = useRejectRegistrationMutation();
  const form = useForm({
    defaultValues: { reason: '' },
    resolver: zodResolver(z.object({ reason: requiredText })),
  });

  return (
    <FormSheet
      {...sheetProps}
      form={form}
      title={t('rejection.title', { name })}
      submitLabel={t('rejection.submit')}
      isDestructive
      onSubmit={(values) =>
        rejectRegistration({ registrationId, rejection: { ...values, version } })
      }
    >
      <TextField
        control={form.control}
        name="reason"
        label={t('rejection.reason')}
        hint={t('rejection.hint')}
        multiline
        autoFocus
        maxLength={MAX_REASON_LENGTH}
      />
      {!isZeroAmount(amountPaid) && <Notice tone="neutral" message={t('rejection.noRefund')} />}
    </FormSheet>
  );
}

export function ReopeningSheet({ registration, ...sheetProps }: DecisionSheetProps) {
  const { t } = useTranslation('registration');
  const { id: registrationId, name, version } = registration;
  const decision = registration.status === 'approved' ? 'approved' : 'rejected';
  const [reopenRegistration] = useReopenRegistrationMutation();
  const form = useForm();

  return (
    <FormSheet
      {...sheetProps}
      form={form}
      title={t(`reopening.${decision}.action`)}
      submitLabel={t('reopening.submit')}
      isDestructive={decision === 'approved'}
      onSubmit={() => reopenRegistration({ registrationId, versionedUpdate: { version } })}
    >
      <Text color="textSecondary">{t(`reopening.${decision}.message`, { name })}</Text>
    </FormSheet>
  );
}

export function ExternalPaymentSheet({ registration, ...sheetProps }: DecisionSheetProps) {
  const { t } = useTranslation('registration');
  const format = useFormatters();
  const { id: registrationId, name, version } = registration;
  const amount = format.money(registration.amountDue, registration.currency);
  const [recordPayment] = useRecordExternalPaymentMutation();
  const form = useForm({ defaultValues: { reference: '' } });

  return (
    <FormSheet
      {...sheetProps}
      form={form}
      title={t('externalPayment.title')}
      submitLabel={t('externalPayment.submit', { amount })}
      onSubmit={(values) =>
        recordPayment({ registrationId, externalPayment: { ...values, version } })
      }
    >
      <Text color="textSecondary">{t('externalPayment.message', { name, amount })}</Text>
      <TextField
        control={form.control}
        name="reference"
        label={t('externalPayment.reference')}
        hint={t('externalPayment.hint')}
        maxLength={MAX_NAME_LENGTH}
      />
    </FormSheet>
  );
}
