import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { combineQueries } from '../../api/combineQueries';
import {
  useGetEventQuery,
  useGetRouteOverviewQuery,
  useListStagesQuery,
} from '../../api/generated/endpoints';
import { QueryView } from '../../components/feedback/QueryView';
import { Header, Screen } from '../../components/layout';
import { EmptyState, Skeleton } from '../../components/ui';
import { useEventRoom } from '../../hooks/useEventRoom';
import { useStageTitle } from '../../components/event/useStageTitle';
import type { RootScreenProps } from '../../navigation/types';
import { radius, spacing } from '../../theme';
import { DeleteRouteButton } from './DeleteRouteButton';
import { RouteForm } from './RouteForm';

function EditorSkeleton() {
  return (
    <View style={styles.skeleton}>
      {[72, 320, 80].map((height) => (
        <Skeleton key={height} height={height} borderRadius={radius.lg} />
      ))}
    </View>
  );
}

export function RouteEditorScreen({ route }: RootScreenProps<'RouteEditor'>) {
  const { eventId, stageId } = route.params;
  const { t } = useTranslation(['guidance', 'common']);
  const getStageTitle = useStageTitle();
  useEventRoom(eventId);

  const queries = { event: useGetEventQuery({ eventId }), stages: useListStagesQuery({ eventId }) };
  const stage = queries.stages.currentData?.find((candidate) => candidate.id === stageId);
  const overview = useGetRouteOverviewQuery(
    stage?.routeId ? { routeId: stage.routeId } : skipToken,
  );
  const savedRoute = overview.currentData;

  const header = (
    <Header
      title={t('editor.title')}
      subtitle={stage && getStageTitle(stage)}
      trailing={savedRoute && <DeleteRouteButton route={savedRoute} />}
    />
  );

  return (
    <Screen header={header}>
      <QueryView
        query={combineQueries<typeof queries>({ ...queries, ...(stage?.routeId && { overview }) })}
        skeleton={<EditorSkeleton />}
      >
        {({ event }) =>
          stage ? (
            <RouteForm stage={stage} timeZone={event.timeZone} savedRoute={savedRoute} />
          ) : (
            <EmptyState
              icon="help-circle-outline"
              tone="neutral"
              title={t('common:notFound.title')}
              message={t('common:notFound.message')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.md, padding: spacing.lg } });
