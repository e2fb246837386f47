import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { getErrorCode, isAccessError } from '../../api/errors';
import { type StageRead, useGetRouteOverviewQuery } from '../../api/generated/endpoints';

/** Returns the stage's route for drawing; it is empty while there is none to show. */
export function useStageRoute(stage: StageRead | null | undefined) {
  const query = useGetRouteOverviewQuery(stage?.routeId ? { routeId: stage.routeId } : skipToken);
  const overview = isAccessError(query.error) ? undefined : query.currentData;
  const segments = useMemo(() => overview?.segments ?? [], [overview]);
  const points = useMemo(() => segments.flat(), [segments]);
  const isUnreleased = getErrorCode(query.error) === 'route_not_released';

  return {
    segments,
    points,
    hasLine: overview?.hasLine ?? true,
    isUnreleased,
    hasFailed: query.isError && !overview && !isUnreleased,
    refetch: query.refetch,
  };
}
