import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RallyMap, type RallyMapHandle } from '../../components/map/RallyMap';
import type { MapPack } from '../../components/map/useMapTiles';
import { IconButton } from '../../components/ui';
import { useAdapters } from '../../hooks/useAdapters';
import type { Course } from '../../services/guidance/course';
import type { GuidanceState } from '../../services/guidance/createGuidance';
import { thinSegments } from '../../services/guidance/thinSegments';
import { radius, spacing } from '../../theme';
import { GuidanceMapLayers } from './GuidanceMapLayers';
import { OffRouteWarning } from './OffRouteWarning';
import { PANEL_BUTTON_SIZE } from './panelMetrics';

const FOLLOW_ZOOM = 13;

interface GuidanceMapProps {
  course: Course;
  state: GuidanceState;
  pack?: MapPack;
}

/** Follows the vehicle until the user drags the map or asks for the whole route. */
export function GuidanceMap({ course, state, pack }: GuidanceMapProps) {
  const { t } = useTranslation('guidance');
  const { map } = useAdapters();
  const mapRef = useRef<RallyMapHandle>(null);
  const hasZoomedRef = useRef(false);
  const [isFollowing, setIsFollowing] = useState(true);
  const routePoints = useMemo(() => thinSegments(course.segments, null).flat(), [course]);
  const { reading, toRoute, heading } = state;

  useEffect(() => {
    if (!isFollowing || !reading) return;
    // Later updates keep the zoom that the user has chosen.
    mapRef.current?.centerOn(reading, hasZoomedRef.current ? undefined : FOLLOW_ZOOM);
    hasZoomedRef.current = true;
  }, [isFollowing, reading]);

  function showWholeRoute() {
    setIsFollowing(false);
    mapRef.current?.fitTo(routePoints);
  }

  function followVehicle() {
    hasZoomedRef.current = false;
    setIsFollowing(true);
  }

  return (
    <View style={styles.frame}>
      <RallyMap
        ref={mapRef}
        initialPoints={routePoints}
        pack={pack}
        onPan={() => setIsFollowing(false)}
      >
        <GuidanceMapLayers course={course} state={state} />
      </RallyMap>
      {toRoute && <OffRouteWarning toRoute={toRoute} heading={heading} />}
      {map.isAvailable && (
        <IconButton
          icon={isFollowing ? 'scan-outline' : 'locate'}
          label={t(isFollowing ? 'map.showRoute' : 'map.follow')}
          variant="panel"
          size={PANEL_BUTTON_SIZE}
          onPress={isFollowing ? showWholeRoute : followVehicle}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', borderRadius: radius.lg },
  // Above the attribution.
  button: { position: 'absolute', right: spacing.sm, bottom: spacing.xxl + spacing.xs },
});
