import { useTranslation } from 'react-i18next';

import { useGetEventProgressQuery, useGetEventQuery } from '../../api/generated/endpoints';
import { useStageTitle } from '../../components/event/useStageTitle';
import { QueryView } from '../../components/feedback/QueryView';
import { Header, Screen } from '../../components/layout';
import { ExportButton } from '../../components/results/ExportButton';
import { StageStatusBadge } from '../../components/results/StageStatusBadge';
import {
  EmptyState,
  EventStatusBadge,
  ListGroup,
  ListRow,
  SkeletonList,
  Text,
} from '../../components/ui';
import { useEventRoom } from '../../hooks/useEventRoom';
import { useOwnOutboxEntries } from '../../hooks/useOwnOutboxEntries';
import type { RootScreenProps } from '../../navigation/types';
import { getEntryCounts } from './consoleRows';

export function ConsoleTimingScreen({ route, navigation }: RootScreenProps<'ConsoleTiming'>) {
  const { t } = useTranslation(['timing', 'results', 'console']);
  const { eventId } = route.params;
  const getStageTitle = useStageTitle();
  const event = useGetEventQuery({ eventId }).currentData;
  const query = useGetEventProgressQuery({ eventId });
  const unsentEntries = useOwnOutboxEntries();
  useEventRoom(eventId);

  const exportButton = event && event.stageCount > 0 && (
    <ExportButton
      path={`/events/${eventId}/results`}
      nameParts={[event.name, t('results:overall')]}
    />
  );

  return (
    <Screen
      header={<Header title={t('title')} subtitle={event?.name} trailing={exportButton} />}
      isScrollable
      onRefresh={query.refetch}
    >
      <QueryView
        query={query}
        skeleton={<SkeletonList rowCount={4} />}
        isEmpty={({ stages }) => stages.length === 0}
        empty={
          <EmptyState
            icon="stopwatch-outline"
            title={t('noStages.title')}
            message={t('noStages.message')}
            action={{
              label: t('console:stages.add'),
              onPress: () => navigation.navigate('StageEditor', { eventId }),
            }}
          />
        }
      >
        {({ stages }) => (
          <>
            <ListGroup title={t('stages')}>
              {stages.map((stage) => {
                const { stageId, status, timeCount } = stage;
                const hasStatus = timeCount > 0 || status !== 'provisional';
                const isRunning =
                  event?.status === 'live' &&
                  stageId === event.currentStage?.id &&
                  status === 'provisional';
                return (
                  <ListRow
                    key={stageId}
                    title={getStageTitle(stage)}
                    subtitle={timeCount > 0 ? t('progress', getEntryCounts(stage)) : t('noTimes')}
                    count={unsentEntries.filter((entry) => entry.stageId === stageId).length}
                    trailing={
                      isRunning ? (
                        <EventStatusBadge status="live" />
                      ) : (
                        hasStatus && <StageStatusBadge status={status} />
                      )
                    }
                    onPress={() => navigation.navigate('StageTiming', { stageId })}
                  />
                );
              })}
            </ListGroup>
            <Text variant="caption" color="textSecondary">
              {t('offlineHint')}
            </Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
