import { memo, useMemo, useState } from 'react';

import { type PositionFix, useGetTrailQuery } from '../../api/generated/endpoints';
import { MapLine } from '../../components/map/MapLine';
import { ABOVE_ROUTE_Z_INDEX } from '../../components/map/RouteLine';
import { getFixTime } from '../../utils/positions';

/** One hour of driving at a fix every 10 s. */
const TRAIL_FIX_COUNT = 360;

/** A refetch picks up a backlog, which `position` messages do not carry. */
const TRAIL_REFETCH_INTERVAL_MS = 60_000;

/** Fixes further apart than this belong to different runs and are not joined by a line. */
const MAX_TRAIL_GAP_MS = 30 * 60_000;

/** Wider than the route, so that the trail of a blue category still shows on it. */
const TRAIL_WIDTH = 6.5;

function getLatestRun<Fix extends { recordedAt: string }>(fixes: Fix[]): Fix[] {
  const startIndex = fixes.findLastIndex((fix, index) => {
    const previous = fixes[index - 1];
    return !previous || getFixTime(fix) - getFixTime(previous) > MAX_TRAIL_GAP_MS;
  });
  return fixes.slice(startIndex);
}

interface VehicleTrailProps {
  position: PositionFix;
  colour: string;
}

/** Key it by competitor. A new fix redraws only the short tail, not the fetched part. */
export const VehicleTrail = memo(function VehicleTrail({ position, colour }: VehicleTrailProps) {
  const { currentData: trail } = useGetTrailQuery(
    { competitorId: position.competitorId, limit: TRAIL_FIX_COUNT },
    { pollingInterval: TRAIL_REFETCH_INTERVAL_MS, skipPollingIfUnfocused: true },
  );
  const [liveFixes, setLiveFixes] = useState([position]);
  if (liveFixes[liveFixes.length - 1] !== position) {
    setLiveFixes([...liveFixes.slice(-TRAIL_FIX_COUNT), position]);
  }

  const fetchedPart = useMemo(() => getLatestRun(trail ?? []), [trail]);
  const lastFetched = fetchedPart[fetchedPart.length - 1];
  const tail = lastFetched
    ? [lastFetched, ...liveFixes.filter((fix) => getFixTime(fix) > getFixTime(lastFetched))]
    : liveFixes;

  return (
    <>
      <MapLine
        points={fetchedPart}
        colour={colour}
        width={TRAIL_WIDTH}
        zIndex={ABOVE_ROUTE_Z_INDEX}
      />
      <MapLine
        points={getLatestRun(tail)}
        colour={colour}
        width={TRAIL_WIDTH}
        zIndex={ABOVE_ROUTE_Z_INDEX}
      />
    </>
  );
});
