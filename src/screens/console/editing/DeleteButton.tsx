import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLeaveAfterSave } from '../../../components/layout';
import { Button, ConfirmDialog, Notice } from '../../../components/ui';
import { getErrorMessage } from '../../../i18n/getErrorMessage';

interface DeleteButtonProps {
  kind:
    | 'series'
    | 'event'
    | 'category'
    | 'option'
    | 'scheduleItem'
    | 'stage'
    | 'competitor'
    | 'newsItem'
    | 'photo'
    | 'stream';
  name: string;
  /** Rejects with the request's error, which is shown as the reason. */
  onDelete: () => Promise<unknown>;
  /** Replaces the default of going back. */
  navigateAfterDelete?: () => void;
}

export function DeleteButton({ kind, name, onDelete, navigateAfterDelete }: DeleteButtonProps) {
  const { t } = useTranslation('console');
  const leave = useLeaveAfterSave();
  const [step, setStep] = useState<'closed' | 'confirming' | 'deleting'>('closed');
  const [refusal, setRefusal] = useState<string | null>(null);

  function openDialog() {
    setRefusal(null);
    setStep('confirming');
  }

  async function deleteItem() {
    setStep('deleting');
    try {
      await onDelete();
      setStep('closed');
      leave(navigateAfterDelete);
    } catch (error) {
      setRefusal(getErrorMessage(error));
      setStep('closed');
    }
  }

  return (
    <>
      {refusal && <Notice tone="danger" title={t('deletion.refused')} message={refusal} />}
      <Button
        label={t(`deletion.${kind}.button`)}
        icon="trash-outline"
        variant="dangerOutline"
        onPress={openDialog}
      />
      <ConfirmDialog
        visible={step !== 'closed'}
        isDestructive
        isLoading={step === 'deleting'}
        title={t('deletion.title', { name })}
        message={t(`deletion.${kind}.message`)}
        confirmLabel={t('deletion.confirm')}
        onConfirm={deleteItem}
        onCancel={() => setStep('closed')}
      />
    </>
  );
}
