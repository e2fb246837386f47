import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useDeletePenaltyMutation,
  useListPenaltiesQuery,
  type PenaltyRead,
  type TimingSheet,
} from '../../../api/generated/endpoints';
import { QueryView } from '../../../components/feedback/QueryView';
import { showErrorToast } from '../../../components/feedback/toast';
import { formatPenalty } from '../../../components/results/formatPenalty';
import { PenaltyItem } from '../../../components/results/PenaltyItem';
import {
  ConfirmDialog,
  IconButton,
  ListGroup,
  ListRow,
  SkeletonList,
} from '../../../components/ui';
import { useFormatters } from '../../../hooks/useFormatters';

export function PenaltyList({ sheet, competitorId }: { sheet: TimingSheet; competitorId: string }) {
  const { t } = useTranslation(['timing', 'results']);
  const navigation = useNavigation();
  const format = useFormatters();
  const query = useListPenaltiesQuery({ competitorId });
  const [deletePenalty, { isLoading }] = useDeletePenaltyMutation();
  const [penaltyToDelete, setPenaltyToDelete] = useState<PenaltyRead>();
  const { stageId, timeZone } = sheet;
  const isEditable = sheet.status === 'provisional';

  async function withdrawPenalty(penaltyId: string) {
    const { error } = await deletePenalty({ stageId, penaltyId });
    setPenaltyToDelete(undefined);
    if (error) showErrorToast(error);
  }

  function renderPenalty(penalty: PenaltyRead) {
    return (
      <PenaltyItem
        key={penalty.id}
        penalty={penalty}
        subtitle={format.dateTime(penalty.createdAt, { timeZone })}
        action={
          isEditable && (
            <IconButton
              icon="trash-outline"
              color="textSecondary"
              label={t('penalty.withdraw.action', { penalty: formatPenalty(penalty.durationMs) })}
              onPress={() => setPenaltyToDelete(penalty)}
            />
          )
        }
      />
    );
  }

  return (
    <>
      <QueryView query={query} skeleton={<SkeletonList rowCount={2} />}>
        {(allPenalties) => {
          const penalties = allPenalties.filter((penalty) => penalty.stageId === stageId);
          return (
            <ListGroup title={t('results:penalties.title')}>
              {penalties.map(renderPenalty)}
              {!isEditable && penalties.length === 0 && <ListRow title={t('penalty.none')} />}
              {isEditable && (
                <ListRow
                  icon="add"
                  title={t('penalty.add')}
                  onPress={() => navigation.navigate('PenaltyEditor', { stageId, competitorId })}
                />
              )}
            </ListGroup>
          );
        }}
      </QueryView>
      {penaltyToDelete && (
        <ConfirmDialog
          visible
          isDestructive
          title={t('penalty.withdraw.title', {
            penalty: formatPenalty(penaltyToDelete.durationMs),
          })}
          message={t('penalty.withdraw.message')}
          confirmLabel={t('penalty.withdraw.confirm')}
          isLoading={isLoading}
          onConfirm={() => void withdrawPenalty(penaltyToDelete.id)}
          onCancel={() => setPenaltyToDelete(undefined)}
        />
      )}
    </>
  );
}
