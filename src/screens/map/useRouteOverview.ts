import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { getVisibleData } from '../../api/combineQueries';
import { getErrorCode } from '../../api/errors';
import { type StageRead, useGetRouteOverviewQuery } from '../../api/generated/endpoints';

/** Returns the stage's route for drawing; it is empty while there is none to show. */
export function useRouteOverview(stage: StageRead | null | undefined) {
  const query = useGetRouteOverviewQuery(stage?.routeId ? { routeId: stage.routeId } : skipToken);
  const overview = getVisibleData(query);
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
