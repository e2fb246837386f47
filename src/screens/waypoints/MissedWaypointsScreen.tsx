import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { combineQueries } from '../../api/combineQueries';
import { useGetEventQuery, useListStagesQuery } from '../../api/generated/endpoints';
import { useStageLabel } from '../../components/event/useStageLabel';
import { QueryView } from '../../components/feedback/QueryView';
import { Header, Screen } from '../../components/layout';
import { Chip, ChipRow, EmptyState, SkeletonList } from '../../components/ui';
import { useEventRoom } from '../../hooks/useEventRoom';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { WaypointReportList } from './WaypointReportList';

export function MissedWaypointsScreen({ route, navigation }: RootScreenProps<'MissedWaypoints'>) {
  const { t } = useTranslation(['control', 'console']);
  const { eventId } = route.params;
  const getStageLabel = useStageLabel();
  const eventQuery = useGetEventQuery({ eventId });
  const stagesQuery = useListStagesQuery({ eventId });
  const query = combineQueries({ event: eventQuery, stages: stagesQuery });
  const [chosenStageId, setChosenStageId] = useState<string>();
  useEventRoom(eventId);

  return (
    <Screen
      header={<Header title={t('waypoints.title')} subtitle={eventQuery.currentData?.name} />}
    >
      <QueryView query={query} skeleton={<SkeletonList />}>
        {({ event, stages }) => {
          const routedStages = stages.filter(({ routeId }) => routeId);
          const preferredId = chosenStageId ?? event.currentStage?.id;
          const stage = routedStages.find(({ id }) => id === preferredId) ?? routedStages[0];
          if (!stage) {
            return (
              <EmptyState
                icon="locate-outline"
                title={t('waypoints.empty.noRoute.title')}
                message={t('waypoints.empty.noRoute.message')}
                action={{
                  label: t('console:stages.title'),
                  onPress: () => navigation.navigate('ConsoleStages', { eventId }),
                }}
              />
            );
          }
          return (
            <>
              <ChipRow style={styles.stages}>
                {routedStages.map(({ id, number }) => (
                  <Chip
                    key={id}
                    label={getStageLabel(number)}
                    selected={id === stage.id}
                    onPress={() => setChosenStageId(id)}
                  />
                ))}
              </ChipRow>
              <WaypointReportList stageId={stage.id} />
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ stages: { marginVertical: spacing.sm } });
