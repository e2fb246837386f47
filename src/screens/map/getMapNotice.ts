import type { EventRead } from '../../api/generated/endpoints';

interface MapState {
  eventStatus: EventRead['status'];
  isDisconnected: boolean;
  positionsQuery: { isError: boolean; isSuccess: boolean };
  route: { hasFailed: boolean; isUnreleased: boolean };
  positionCount: number;
  matchCount: number;
}

export type MapNoticeKind = NonNullable<ReturnType<typeof getMapNotice>>;

/** Returns the most important reason why the map shows less than a spectator expects. */
export function getMapNotice(state: MapState) {
  const { eventStatus, isDisconnected, positionsQuery, route, positionCount, matchCount } = state;
  if (isDisconnected && positionCount > 0) return 'stale';
  if (positionsQuery.isError) return 'failed';
  if (route.hasFailed) return 'routeFailed';
  if (positionCount > 0 && matchCount === 0) return 'noMatches';
  if (route.isUnreleased) return 'routeNotReleased';
  if (positionCount > 0 || !positionsQuery.isSuccess || eventStatus === 'finished') return null;
  return eventStatus === 'live' ? 'noPositions' : 'notLive';
}
