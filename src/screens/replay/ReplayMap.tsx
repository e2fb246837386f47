import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';

import type { ReplayTrack, StageRead } from '../../api/generated/endpoints';
import { ClusterMarker } from '../../components/map/ClusterMarker';
import { RallyMap, type RallyMapHandle } from '../../components/map/RallyMap';
import { RouteEndMarkers } from '../../components/map/RouteEndMarkers';
import { RouteLine } from '../../components/map/RouteLine';
import { VehicleMarker } from '../../components/map/VehicleMarker';
import type { Cluster } from '../../utils/clustering';
import type { GeoPoint } from '../../utils/geo';
import type { MapViewport } from '../../utils/mapCamera';
import { useRouteOverview } from '../map/useRouteOverview';
import { useVehicleClusterer } from '../map/useVehicleClusterer';
import type { Entrant } from '../map/vehicles';
import { ComparedVehicles } from './ComparedVehicles';
import { interpolateTrack } from './interpolateTrack';

const PADDING = { top: 80, right: 44, bottom: 44, left: 44 };
const ZOOM_STEP = 2;
/** Close enough to separate crews that are half a minute apart. */
const FOLLOW_ZOOM = 11;

interface ReplayMapProps {
  stage: StageRead;
  entrants: Entrant[];
  tracks: ReplayTrack[];
  timeS: number;
  /** False for a comparison, which shows every plate. */
  isClustered: boolean;
}

export function ReplayMap({ stage, entrants, tracks, timeS, isClustered }: ReplayMapProps) {
  const route = useRouteOverview(stage);
  const mapRef = useRef<RallyMapHandle>(null);
  const [viewport, setViewport] = useState<MapViewport>();
  const [selectedId, setSelectedId] = useState<string>();

  const tracksById = new Map(tracks.map((track) => [track.competitorId, track]));
  const vehicles = entrants.flatMap((entrant) => {
    const track = tracksById.get(entrant.competitor.id);
    return track ? { ...entrant, position: interpolateTrack(track, timeS) } : [];
  });
  const clusterVehicles = useVehicleClusterer<(typeof vehicles)[number]>();
  const isSelected = ({ competitor }: Entrant) => competitor.id === selectedId;
  const groupedVehicles = vehicles.filter((vehicle) => !isSelected(vehicle));
  const clusters = [
    ...(viewport ? clusterVehicles(groupedVehicles, viewport) : []),
    ...vehicles.filter(isSelected).map((vehicle): Cluster<typeof vehicle> => [vehicle]),
  ];

  // Without a route the map opens on the first positions, and stays there as they move.
  const [firstPositions, setFirstPositions] = useState<GeoPoint[]>([]);
  if (firstPositions.length === 0 && vehicles.length > 0) {
    setFirstPositions(vehicles.map(({ position }) => position));
  }

  const followed = vehicles.find(({ competitor }) => competitor.id === selectedId)?.position;
  const [followedLat, followedLng] = [followed?.lat, followed?.lng];
  useEffect(() => {
    if (followedLat === undefined || followedLng === undefined) return;
    const zoom = Math.max(mapRef.current?.getZoom() ?? 0, FOLLOW_ZOOM);
    mapRef.current?.centerOn({ lat: followedLat, lng: followedLng }, zoom);
  }, [followedLat, followedLng]);

  // Read through a ref, so that a parked cluster does not render on every frame.
  const vehiclesRef = useRef(vehicles);
  useLayoutEffect(() => {
    vehiclesRef.current = vehicles;
  });
  const zoomToCluster = useCallback((anchorId: string) => {
    const anchor = vehiclesRef.current.find(({ competitor }) => competitor.id === anchorId);
    if (anchor) mapRef.current?.centerOn(anchor.position, mapRef.current.getZoom() + ZOOM_STEP);
  }, []);

  return (
    <RallyMap
      ref={mapRef}
      initialPoints={route.points.length > 0 ? route.points : firstPositions}
      padding={PADDING}
      onCameraChange={(camera, size) => setViewport({ camera, size })}
      onPress={() => setSelectedId(undefined)}
      onPan={() => setSelectedId(undefined)}
    >
      <RouteLine segments={route.segments} isDashed={!route.hasLine} />
      <RouteEndMarkers points={route.points} />
      {!isClustered && viewport && (
        <ComparedVehicles
          vehicles={vehicles}
          zoom={viewport.camera.zoom}
          selectedId={selectedId}
          onSelect={setSelectedId}
        />
      )}
      {isClustered &&
        clusters.map(([{ competitor, category, position }, ...others]) =>
          others.length > 0 ? (
            <ClusterMarker
              key={competitor.id}
              anchorId={competitor.id}
              anchorRaceNumber={competitor.raceNumber}
              anchorColour={category?.colour}
              vehicleCount={others.length + 1}
              {...position}
              staleMinutes={null}
              onPress={zoomToCluster}
            />
          ) : (
            <VehicleMarker
              key={competitor.id}
              competitorId={competitor.id}
              raceNumber={competitor.raceNumber}
              name={competitor.name}
              colour={category?.colour}
              {...position}
              staleMinutes={null}
              isSelected={competitor.id === selectedId}
              onPress={setSelectedId}
            />
          ),
        )}
    </RallyMap>
  );
}
