import { useTranslation } from 'react-i18next';

import { combineQueries } from '../../api/combineQueries';
import { getErrorCode } from '../../api/errors';
import { useGetReplayQuery, useGetStageQuery } from '../../api/generated/endpoints';
import { useStageTitle } from '../../components/event/useStageTitle';
import { QueryView } from '../../components/feedback/QueryView';
import { UnreleasedRouteState } from '../../components/feedback/UnreleasedRouteState';
import { Header, Screen } from '../../components/layout';
import { EmptyState } from '../../components/ui';
import type { RootScreenProps } from '../../navigation/types';
import { ReplayPlayer, ReplaySkeleton } from './ReplayPlayer';

export function ReplayScreen({ route }: RootScreenProps<'Replay'>) {
  const { t } = useTranslation('control');
  const { stageId } = route.params;
  const getStageTitle = useStageTitle();
  const stageQuery = useGetStageQuery({ stageId });
  const replayQuery = useGetReplayQuery({ stageId });
  const query = combineQueries({ stage: stageQuery, replay: replayQuery });
  const stage = stageQuery.currentData;
  const subtitle = stage && getStageTitle(stage);

  return (
    <Screen header={<Header title={t('replay.title')} subtitle={subtitle} />}>
      {getErrorCode(query.error) === 'route_not_released' ? (
        <UnreleasedRouteState />
      ) : (
        <QueryView
          query={query}
          skeleton={<ReplaySkeleton />}
          isEmpty={({ replay }) => replay.runs.length === 0}
          empty={
            <EmptyState
              icon="play-circle-outline"
              title={t('replay.empty.title')}
              message={t('replay.empty.message')}
            />
          }
        >
          {(data) => <ReplayPlayer {...data} />}
        </QueryView>
      )}
    </Screen>
  );
}
