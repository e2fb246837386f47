import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ImportedRoute } from '../../api/generated/endpoints';
import { MapLine } from '../../components/map/MapLine';
import { RallyMap } from '../../components/map/RallyMap';
import { RouteEndMarkers } from '../../components/map/RouteEndMarkers';
import { RouteLine } from '../../components/map/RouteLine';
import { WaypointMarker } from '../../components/map/WaypointMarker';
import { Card, Notice, Stat } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing, useTheme } from '../../theme';
import { RouteWarnings } from './RouteWarnings';

// More would hide the line.
const MAX_MARKER_COUNT = 6;
/** The server's `MAX_OFFSET_M`: it drops a waypoint that is further from the line. */
const MAX_WAYPOINT_OFFSET_KM = 2;
const MAP_PADDING = { top: 24, right: 24, bottom: 32, left: 24 };

export type EditableRoute = Omit<ImportedRoute, 'distantWaypointCount' | 'warnings'> &
  Partial<ImportedRoute>;

export function RouteCard({ route }: { route: EditableRoute }) {
  const { t } = useTranslation('guidance');
  const { colors } = useTheme();
  const format = useFormatters();
  const { segments, waypoints, hasLine, distantWaypointCount = 0 } = route;
  const points = useMemo(() => segments.flat(), [segments]);
  const markerStride = Math.ceil(waypoints.length / MAX_MARKER_COUNT);

  return (
    <>
      {/* Above the map, which fills a small phone: warnings must be seen before Save. */}
      {distantWaypointCount > 0 && (
        <Notice
          message={t('editor.distantWaypoints', {
            count: distantWaypointCount,
            distance: format.distance(MAX_WAYPOINT_OFFSET_KM),
          })}
        />
      )}
      {route.warnings && <RouteWarnings warnings={route.warnings} />}
      <Card isPadded={false} style={styles.card}>
        {/* A map that took gestures would trap the scrolling of the list. */}
        <View style={styles.map}>
          <RallyMap initialPoints={points} padding={MAP_PADDING}>
            {hasLine ? (
              <RouteLine segments={segments} />
            ) : (
              <MapLine points={points} colour={colors.route} width={3} isDashed zIndex={1} />
            )}
            <RouteEndMarkers points={points} />
            {waypoints
              .filter((_waypoint, index) => index % markerStride === 0)
              .map(({ number, name, lat, lng }) => (
                <WaypointMarker key={number} number={number} name={name} lat={lat} lng={lng} />
              ))}
          </RallyMap>
        </View>
        <View style={styles.facts}>
          <Stat label={t('editor.length')} {...format.distanceParts(route.lengthKm)} />
          <Stat label={t('editor.waypoints')} value={format.number(waypoints.length)} />
          {hasLine && <Stat label={t('editor.segments')} value={format.number(segments.length)} />}
        </View>
      </Card>
      {!hasLine && <Notice tone="info" message={t('editor.noLine')} />}
      {hasLine && waypoints.length === 0 && (
        <Notice tone="info" message={t('editor.noWaypoints')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  map: { height: 280, pointerEvents: 'none' },
  facts: { flexDirection: 'row', gap: spacing.sm, padding: spacing.lg },
});
