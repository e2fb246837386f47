import { useCallback, useLayoutEffect, useRef } from 'react';

import { ClusterMarker } from '../../components/map/ClusterMarker';
import { VehicleMarker } from '../../components/map/VehicleMarker';
import { useServerTime } from '../../hooks/useServerTime';
import type { Cluster } from '../../utils/clustering';
import type { MapViewport } from '../../utils/mapCamera';
import { getStaleMinutes } from '../../utils/positions';
import { useVehicleClusterer } from './useVehicleClusterer';
import type { Vehicle } from './vehicles';

const STALENESS_CHECK_INTERVAL_MS = 5000;

interface VehicleMarkersProps {
  vehicles: Vehicle[];
  /** Drawn on its own even where it overlaps others or the filter excludes it. */
  selectedVehicle: Vehicle | undefined;
  viewport: MapViewport;
  onVehiclePress: (competitorId: string) => void;
  onClusterPress: (members: Vehicle[]) => void;
}

function getClusterStaleMinutes(members: Cluster<Vehicle>, serverTime: number): number | null {
  let newestMinutes = Infinity;
  for (const { position } of members) {
    const staleMinutes = getStaleMinutes(position, serverTime);
    if (staleMinutes === null) return null;
    newestMinutes = Math.min(newestMinutes, staleMinutes);
  }
  return newestMinutes;
}

export function VehicleMarkers(props: VehicleMarkersProps) {
  const { vehicles, selectedVehicle, viewport, onVehiclePress, onClusterPress } = props;
  const serverTime = useServerTime(STALENESS_CHECK_INTERVAL_MS);
  const clusterVehicles = useVehicleClusterer<Vehicle>();
  const selectedId = selectedVehicle?.competitor.id;
  const unselectedVehicles = vehicles.filter(({ competitor }) => competitor.id !== selectedId);
  const clusters = clusterVehicles(unselectedVehicles, viewport);
  if (selectedVehicle) clusters.push([selectedVehicle]);

  // The handler reads the latest clusters through a ref, so that it stays the same for memo().
  const latestRef = useRef({ clusters, onClusterPress });
  useLayoutEffect(() => {
    latestRef.current = { clusters, onClusterPress };
  });
  const handleClusterPress = useCallback((anchorId: string) => {
    const members = latestRef.current.clusters.find(
      ([anchor]) => anchor.competitor.id === anchorId,
    );
    if (members) latestRef.current.onClusterPress(members);
  }, []);

  return clusters.map((members) => {
    const { competitor, category, position } = members[0];
    const staleMinutes = getClusterStaleMinutes(members, serverTime);
    return members.length > 1 ? (
      <ClusterMarker
        key={competitor.id}
        anchorId={competitor.id}
        anchorRaceNumber={competitor.raceNumber}
        anchorColour={category?.colour}
        vehicleCount={members.length}
        lat={position.lat}
        lng={position.lng}
        staleMinutes={staleMinutes}
        onPress={handleClusterPress}
      />
    ) : (
      <VehicleMarker
        key={competitor.id}
        competitorId={competitor.id}
        raceNumber={competitor.raceNumber}
        name={competitor.name}
        colour={category?.colour}
        lat={position.lat}
        lng={position.lng}
        staleMinutes={staleMinutes}
        isSelected={competitor.id === selectedId}
        onPress={onVehiclePress}
      />
    );
  });
}
