import { combineQueries, type QueryState } from '../../api/combineQueries';
import {
  type RouteSummary,
  useGetEventQuery,
  useListRoutesQuery,
  useListStagesQuery,
} from '../../api/generated/endpoints';
import { useOfflinePacks } from '../../hooks/useOfflinePacks';
import type { PackStage } from '../../services/packs/types';

export interface NavigableStage extends PackStage {
  /** Null when the stage is known only from its pack. */
  summary: RouteSummary | null;
}

export interface NavigableStages {
  stages: NavigableStage[];
  currentStageId?: string;
}

/** Returns the event's stages that have a route: from the server, or else from the packs. */
export function useNavigableStages(eventId: string): QueryState<NavigableStages> {
  const { isRestored, packs } = useOfflinePacks();
  const queries = {
    event: useGetEventQuery({ eventId }),
    stages: useListStagesQuery({ eventId }),
    routes: useListRoutesQuery({ eventId }),
  };
  const { currentData, ...query } = combineQueries(queries);
  if (!isRestored) return { ...query, isFetching: true };

  if (currentData) {
    const { event, routes } = currentData;
    const stages = currentData.stages.flatMap((stage) => {
      const summary = routes.find((route) => route.stageId === stage.id);
      if (!summary || stage.status === 'cancelled') return [];
      return {
        eventId,
        eventName: event.name,
        stageId: stage.id,
        stageNumber: stage.number,
        stageName: stage.name,
        stageDate: stage.date,
        routeId: summary.id,
        summary,
      };
    });
    return { ...query, currentData: { stages, currentStageId: event.currentStage?.id } };
  }

  const stages = Object.values(packs)
    .filter((pack) => pack.eventId === eventId)
    .sort((first, second) => first.stageNumber - second.stageNumber)
    .map((pack) => ({ ...pack, summary: null }));
  return stages.length > 0 ? { ...query, error: undefined, currentData: { stages } } : query;
}
