import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useSetStageStatusMutation,
  type StageStatus,
  type TimingSheet,
} from '../../api/generated/endpoints';
import { showErrorToast } from '../../components/feedback/toast';
import { ConfirmDialog, ListGroup, ListRow, Notice, type IconName } from '../../components/ui';
import { useTimingRows } from './useTimingRows';

const transitions: Record<StageStatus, StageStatus[]> = {
  provisional: ['final', 'cancelled'],
  final: ['provisional'],
  cancelled: ['provisional'],
};

const icons: Record<StageStatus, IconName> = {
  provisional: 'lock-open-outline',
  final: 'checkmark-done-outline',
  cancelled: 'close-circle-outline',
};

export function StageStatusActions({ sheet }: { sheet: TimingSheet }) {
  const { t } = useTranslation('timing');
  const { missingRows, waitingCount, refusedEntries } = useTimingRows(sheet);
  const [setStageStatus, { isLoading }] = useSetStageStatusMutation();
  const [targetStatus, setTargetStatus] = useState<StageStatus>();
  const unsentCount = waitingCount + refusedEntries.length;

  async function saveStatus(status: StageStatus) {
    const { stageId, version } = sheet;
    const { error } = await setStageStatus({ stageId, stageStatusWrite: { status, version } });
    setTargetStatus(undefined);
    if (error) showErrorToast(error);
  }

  return (
    <>
      <ListGroup title={t('status.title')}>
        {transitions[sheet.status].map((status) => (
          <ListRow
            key={status}
            icon={icons[status]}
            title={t(`status.${status}.action`)}
            subtitle={t(`status.${status}.subtitle`)}
            isDestructive={status === 'cancelled'}
            hasChevron={false}
            onPress={() => setTargetStatus(status)}
          />
        ))}
      </ListGroup>
      {targetStatus && (
        <ConfirmDialog
          visible
          title={t(`status.${targetStatus}.question`)}
          message={t(`status.${targetStatus}.message`)}
          confirmLabel={t(`status.${targetStatus}.confirm`)}
          cancelLabel={t('status.dismiss')}
          isDestructive={targetStatus === 'cancelled'}
          isLoading={isLoading}
          onConfirm={() => void saveStatus(targetStatus)}
          onCancel={() => setTargetStatus(undefined)}
        >
          {targetStatus === 'final' && missingRows.length > 0 && (
            <Notice message={t('status.missingWarning', { count: missingRows.length })} />
          )}
          {targetStatus === 'final' && unsentCount > 0 && (
            <Notice message={t('status.unsentWarning', { count: unsentCount })} />
          )}
        </ConfirmDialog>
      )}
    </>
  );
}
