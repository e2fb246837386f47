import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MapLine } from '../../components/map/MapLine';
import { RouteEndMarkers } from '../../components/map/RouteEndMarkers';
import { ABOVE_ROUTE_Z_INDEX, RouteLine } from '../../components/map/RouteLine';
import { WaypointMarker } from '../../components/map/WaypointMarker';
import { useAdapters } from '../../hooks/useAdapters';
import type { Course } from '../../services/guidance/course';
import type { GuidanceState } from '../../services/guidance/createGuidance';
import { thinSegments } from '../../services/guidance/thinSegments';
import { applyOpacity, createStyles, radius, useTheme } from '../../theme';
import type { GeoPoint } from '../../utils/geo';
import { DirectionArrow } from './DirectionArrow';

const POSITION_MARKER_SIZE = 52;
const HEADING_STEP = 5;
const VISIBLE_TARGET_COUNT = 25;
// About 2 km: the line is sent to the map again only when the vehicle enters another cell.
const DETAIL_CELL_DEGREES = 0.02;

const snapToCell = (degrees: number) =>
  Math.round(degrees / DETAIL_CELL_DEGREES) * DETAIL_CELL_DEGREES;

function PositionMarker({ position, heading }: { position: GeoPoint; heading: number | null }) {
  const { t } = useTranslation('guidance');
  const styles = useStyles();
  const { colors } = useTheme();
  const { map } = useAdapters();
  // Android redraws the marker's bitmap for each new rotation.
  const rotation = heading === null ? null : Math.round(heading / HEADING_STEP) * HEADING_STEP;

  return (
    <map.Marker
      position={position}
      width={POSITION_MARKER_SIZE}
      height={POSITION_MARKER_SIZE}
      zIndex={3}
      appearanceKey={String(rotation)}
      accessibilityLabel={t('map.position')}
    >
      <View style={styles.halo}>
        {rotation === null ? (
          <View style={styles.dot} />
        ) : (
          <DirectionArrow
            size={38}
            rotation={rotation}
            color={colors.action}
            outlineColor={colors.routeCasing}
          />
        )}
      </View>
    </map.Marker>
  );
}

function CourseLine({ segments, position }: { segments: GeoPoint[][]; position: GeoPoint | null }) {
  const lat = position && snapToCell(position.lat);
  const lng = position && snapToCell(position.lng);
  const visibleSegments = useMemo(
    () => thinSegments(segments, lat === null || lng === null ? null : { lat, lng }),
    [segments, lat, lng],
  );
  const ends = useMemo(
    () => segments.flatMap((segment) => [...segment.slice(0, 1), ...segment.slice(-1)]),
    [segments],
  );

  return (
    <>
      <RouteLine segments={visibleSegments} />
      <RouteEndMarkers points={ends} />
    </>
  );
}

/** Draws only the waypoints that the crew may be guided to. */
export function GuidanceMapLayers({ course, state }: { course: Course; state: GuidanceState }) {
  const { colors } = useTheme();
  const { map } = useAdapters();
  const { reading, target, targetIndex, isTargetMasked, toRoute } = state;
  const visibleTarget = isTargetMasked ? null : target;
  const visibleTargets = course.targets
    .slice(Math.max(targetIndex - 1, 0), targetIndex + VISIBLE_TARGET_COUNT)
    .filter((candidate) => candidate.guidance === 'always' || candidate === visibleTarget);
  const directDestination = toRoute?.destination ?? (course.line ? null : visibleTarget);

  return (
    <>
      {course.line && <CourseLine segments={course.segments} position={reading} />}
      {reading && directDestination && (
        <MapLine
          points={[reading, directDestination]}
          colour={toRoute ? colors.onWarning : colors.route}
          width={4}
          isDashed
          zIndex={ABOVE_ROUTE_Z_INDEX}
        />
      )}
      {visibleTarget && (
        <map.Circle
          center={visibleTarget}
          radiusM={visibleTarget.radiusM}
          strokeColour={colors.route}
          fillColour={applyOpacity(colors.route, 0.12)}
          isDashed
        />
      )}
      {visibleTargets.map(
        ({ label, lat, lng }) =>
          label && (
            <WaypointMarker
              key={label.number}
              {...label}
              lat={lat}
              lng={lng}
              isHighlighted={label === target?.label}
            />
          ),
      )}
      {reading && <PositionMarker position={reading} heading={state.heading} />}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  halo: {
    width: POSITION_MARKER_SIZE,
    height: POSITION_MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: applyOpacity(colors.action, 0.3),
  },
  dot: {
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.routeCasing,
    backgroundColor: colors.action,
  },
}));
