import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../components/feedback/toast';
import { Header, Screen } from '../../components/layout';
import { ConfirmDialog, EmptyState, ListGroup, SkeletonList } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { useOfflinePacks } from '../../hooks/useOfflinePacks';
import { useServices } from '../../hooks/useServices';
import type { OfflinePacksState } from '../../services/packs/createOfflinePacks';
import { type PackStage, type StoredPack, sumPackBytes } from '../../services/packs/types';
import { OfflinePackRow } from './OfflinePackRow';
import { usePackStageTitle } from './usePackStageTitle';

/** Returns the stages that have a pack or a download, in one list per event. */
function groupStagesByEvent({ packs, downloads }: OfflinePacksState): [string, PackStage[]][] {
  const newStages = Object.values(downloads).flatMap(({ stage }) =>
    packs[stage.stageId] ? [] : stage,
  );
  const stages = [...Object.values(packs), ...newStages].sort(
    (first, second) => first.stageNumber - second.stageNumber,
  );
  const eventIds = [...new Set(stages.map((stage) => stage.eventId))];
  return eventIds.map((eventId) => [eventId, stages.filter((stage) => stage.eventId === eventId)]);
}

export function OfflinePacksScreen() {
  const { t } = useTranslation('guidance');
  const navigation = useNavigation();
  const format = useFormatters();
  const getTitle = usePackStageTitle();
  const { offlinePacks } = useServices();
  const state = useOfflinePacks();
  const [packToDelete, setPackToDelete] = useState<StoredPack | null>(null);
  const groups = groupStagesByEvent(state);
  const totalBytes = sumPackBytes(state.packs);
  const subtitle =
    totalBytes > 0 ? t('packs.total', { size: format.fileSize(totalBytes) }) : undefined;

  function deletePack({ stageId }: StoredPack) {
    setPackToDelete(null);
    offlinePacks.remove(stageId).catch(() => showErrorToast(t('packs.deleteFailed')));
  }

  return (
    <Screen header={<Header title={t('packs.title')} subtitle={subtitle} />} isScrollable>
      {!state.isRestored && <SkeletonList rowCount={3} />}
      {state.isRestored && groups.length === 0 && (
        <EmptyState
          icon="cloud-download-outline"
          title={t('packs.empty.title')}
          message={t('packs.empty.message')}
          action={{
            label: t('packs.empty.action'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Race' }, { pop: true }),
          }}
        />
      )}
      {groups.map(([eventId, stages]) => (
        <ListGroup key={eventId} title={stages[0]?.eventName}>
          {stages.map((stage) => (
            <OfflinePackRow
              key={stage.stageId}
              stage={stage}
              pack={state.packs[stage.stageId]}
              download={state.downloads[stage.stageId]}
              onDelete={setPackToDelete}
            />
          ))}
        </ListGroup>
      ))}
      {packToDelete && (
        <ConfirmDialog
          visible
          isDestructive
          title={t('packs.deleteTitle')}
          message={t('packs.deleteMessage', { title: getTitle(packToDelete) })}
          confirmLabel={t('packs.delete')}
          onConfirm={() => deletePack(packToDelete)}
          onCancel={() => setPackToDelete(null)}
        />
      )}
    </Screen>
  );
}
