import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useCancelDeletionMutation,
  useRequestDeletionMutation,
} from '../../api/generated/endpoints';
import { showErrorToast, showSuccessToast } from '../../components/feedback/toast';
import { ConfirmDialog, ListGroup, ListRow, Notice } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { useAppDispatch } from '../../store/hooks';
import { allDraftsRemoved } from '../../store/registrationDraftsSlice';

export function PendingDeletionNotice({ requestedAt }: { requestedAt: string }) {
  const { t } = useTranslation('account');
  const format = useFormatters();
  const { session } = useServices();
  const [cancelDeletion] = useCancelDeletionMutation();

  async function keepAccount() {
    const { data: user, error } = await cancelDeletion();
    if (!user) return showErrorToast(error);
    void session.updateUser(user);
    showSuccessToast(t('deletion.cancelled'));
  }

  return (
    <Notice
      icon="trash"
      title={t('deletion.pendingTitle')}
      message={t('deletion.pendingMessage', { time: format.dateTime(requestedAt) })}
      action={{ label: t('deletion.keep'), onPress: keepAccount }}
    />
  );
}

export function DeletionGroup() {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const { session, sharing } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const [requestDeletion, { isLoading, error, reset }] = useRequestDeletionMutation();

  async function deleteData() {
    const { data: user } = await requestDeletion();
    if (!user) return;
    // The server's purge cannot reach what is only on this phone.
    dispatch(allDraftsRemoved());
    void sharing.discardQueuedFixes(user.id);
    void session.updateUser(user);
    showSuccessToast(t('deletion.recorded'));
  }

  function closeDialog() {
    setIsConfirming(false);
    reset();
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="trash-outline"
          title={t('deletion.label')}
          isDestructive
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      <ConfirmDialog
        visible={isConfirming}
        title={t('deletion.title')}
        message={t('deletion.message')}
        confirmLabel={t('deletion.label')}
        isDestructive
        isLoading={isLoading}
        onConfirm={deleteData}
        onCancel={closeDialog}
      >
        {error && <Notice tone="danger" message={getErrorMessage(error)} />}
        <Notice
          tone="danger"
          icon="trash"
          title={t('deletion.removedTitle')}
          message={t('deletion.removed')}
        />
        <Notice
          tone="neutral"
          icon="trophy"
          title={t('deletion.keptTitle')}
          message={t('deletion.kept')}
        />
      </ConfirmDialog>
    </>
  );
}
