import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  useGetTrailQuery,
  type StageRead,
  type UnvalidatedWaypoint,
} from '../../api/generated/endpoints';
import { MapLine } from '../../components/map/MapLine';
import { RallyMap } from '../../components/map/RallyMap';
import { ABOVE_ROUTE_Z_INDEX, RouteLine } from '../../components/map/RouteLine';
import { WaypointMarker } from '../../components/map/WaypointMarker';
import { Banner } from '../../components/ui';
import { useAdapters } from '../../hooks/useAdapters';
import { useFormatters } from '../../hooks/useFormatters';
import { applyOpacity, createStyles, lightColors, radius } from '../../theme';
import { getFixTime } from '../../utils/positions';
import { useRouteOverview } from '../map/useRouteOverview';

/** Long enough to reach both ends of a gap in the trail. */
const TRAIL_MARGIN_MS = 30 * 60_000;
/** The fixes on each side of the closest approach that are drawn as dots. */
const MARKED_FIX_COUNT = 3;
const DOT_SIZE = 12;

interface EvidenceMapProps {
  stage: StageRead;
  row: UnvalidatedWaypoint;
  timeZone?: string;
}

export function EvidenceMap({ stage, row, timeZone }: EvidenceMapProps) {
  const { t } = useTranslation(['control', 'common']);
  const { map } = useAdapters();
  const format = useFormatters();
  const styles = useStyles();
  const route = useRouteOverview(stage);
  const { competitorId, lat, lng } = row;
  const nearestTime = row.nearestAt ? Date.parse(row.nearestAt) : null;
  const trailQuery = useGetTrailQuery(
    nearestTime === null
      ? skipToken
      : {
          competitorId,
          from: new Date(nearestTime - TRAIL_MARGIN_MS).toISOString(),
          to: new Date(nearestTime + TRAIL_MARGIN_MS).toISOString(),
          limit: 10_000,
        },
  );
  const trail = trailQuery.currentData;

  const markedFixes = useMemo(() => {
    if (!trail || nearestTime === null) return [];
    const before = trail.filter((fix) => getFixTime(fix) <= nearestTime);
    return trail.slice(
      Math.max(0, before.length - MARKED_FIX_COUNT),
      before.length + MARKED_FIX_COUNT,
    );
  }, [trail, nearestTime]);
  const initialPoints = useMemo(() => [{ lat, lng }, ...markedFixes], [lat, lng, markedFixes]);

  return (
    <>
      {trailQuery.isError && !trail && (
        <Banner
          message={t('waypoints.evidence.trailFailed')}
          action={{ label: t('common:retry'), onPress: () => void trailQuery.refetch() }}
        />
      )}
      <RallyMap initialPoints={initialPoints}>
        <RouteLine segments={route.segments} isDashed={!route.hasLine} />
        {trail && (
          <MapLine
            points={trail}
            colour={lightColors.danger}
            width={3}
            isDashed={row.outcome === 'no_data'}
            zIndex={ABOVE_ROUTE_Z_INDEX}
          />
        )}
        <map.Circle
          center={{ lat, lng }}
          radiusM={row.radiusM}
          strokeColour={lightColors.route}
          fillColour={applyOpacity(lightColors.route, 0.2)}
        />
        <WaypointMarker lat={lat} lng={lng} number={row.waypointNumber} name={row.waypointName} />
        {markedFixes.map((fix) => (
          <map.Marker
            key={fix.recordedAt}
            position={fix}
            width={DOT_SIZE}
            height={DOT_SIZE}
            appearanceKey="fix"
            accessibilityLabel={t('waypoints.evidence.fix', {
              time: format.clockTime(fix.recordedAt, { timeZone, hasSeconds: true }),
            })}
          >
            <View style={styles.dot} />
          </map.Marker>
        ))}
      </RallyMap>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.onDanger,
    backgroundColor: colors.danger,
  },
}));
