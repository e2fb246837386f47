import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type RouteOverview, useDeleteRouteMutation } from '../../api/generated/endpoints';
import { showErrorToast, showSuccessToast } from '../../components/feedback/toast';
import { useLeaveAfterSave } from '../../components/layout';
import { ConfirmDialog, IconButton } from '../../components/ui';

export function DeleteRouteButton({ route }: { route: RouteOverview }) {
  const { t } = useTranslation('guidance');
  const leave = useLeaveAfterSave();
  const [deleteRoute, { isLoading }] = useDeleteRouteMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion() {
    const { error } = await deleteRoute({ routeId: route.id, version: route.version });
    setIsConfirming(false);
    if (error) return showErrorToast(error);
    showSuccessToast(t('editor.delete.done'));
    leave();
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        color="error"
        label={t('editor.delete.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        isDestructive
        isLoading={isLoading}
        title={t('editor.delete.title')}
        message={t('editor.delete.message')}
        confirmLabel={t('editor.delete.confirm')}
        onConfirm={() => void confirmDeletion()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
