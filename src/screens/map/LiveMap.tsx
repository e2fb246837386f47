import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CategoryRead, CompetitorRead, StageRead } from '../../api/generated/endpoints';
import { useBottomInset } from '../../components/layout';
import { RallyMap, type RallyMapHandle } from '../../components/map/RallyMap';
import { RouteEndMarkers } from '../../components/map/RouteEndMarkers';
import { RouteLine } from '../../components/map/RouteLine';
import { useFavouriteIds } from '../../hooks/useFavouriteIds';
import { useIsDisconnected } from '../../hooks/useIsDisconnected';
import { useLivePositions } from '../../hooks/useLivePositions';
import type { RootScreenProps } from '../../navigation/types';
import { lightColors, spacing } from '../../theme';
import type { GeoPoint } from '../../utils/geo';
import type { MapViewport } from '../../utils/mapCamera';
import type { HubTabProps } from '../hub/types';
import { CompetitorSearchSheet } from './CompetitorSearchSheet';
import { getMapNotice } from './getMapNotice';
import { MapButtons } from './MapButtons';
import { MapFilters } from './MapFilters';
import { MapNotice } from './MapNotice';
import { useRouteOverview } from './useRouteOverview';
import { useVehicleFocus } from './useVehicleFocus';
import { VehicleMarkers } from './VehicleMarkers';
import { filterEntrants, listEntrants, listVehicles, NO_FILTER, type Vehicle } from './vehicles';
import { VehicleSheet } from './VehicleSheet';
import { VehicleTrail } from './VehicleTrail';

/** Vehicles that still overlap at this zoom are parked together, so a tap lists them. */
const MAX_CLUSTER_ZOOM = 15;

interface LiveMapProps extends HubTabProps {
  competitors: CompetitorRead[];
  categories: CategoryRead[];
}

export function LiveMap({ event, isActive, competitorId, competitors, categories }: LiveMapProps) {
  const { t } = useTranslation('map');
  const navigation = useNavigation<RootScreenProps<'EventHub'>['navigation']>();
  const mapRef = useRef<RallyMapHandle>(null);
  const [viewport, setViewport] = useState<MapViewport>();
  const [filter, setFilter] = useState(NO_FILTER);
  const [chosenStage, setChosenStage] = useState<StageRead>();
  const [parkedVehicles, setParkedVehicles] = useState<Vehicle[]>();
  const stage = chosenStage ?? event.currentStage;
  const route = useRouteOverview(stage);
  const isFocused = useIsFocused();
  const { positions, query: positionsQuery } = useLivePositions(event.id, isActive && isFocused);
  const focus = useVehicleFocus(mapRef, positions);
  const { zoomToVehicle, clearSelection, setIsFollowing } = focus;

  const favouriteIds = useFavouriteIds();
  const entrants = useMemo(() => listEntrants(competitors, categories), [competitors, categories]);
  const matches = useMemo(
    () => filterEntrants(entrants, filter, favouriteIds),
    [entrants, filter, favouriteIds],
  );
  const vehicles = listVehicles(matches, positions);
  const selectedEntrant = entrants.find(({ competitor }) => competitor.id === focus.selectedId);
  const [selectedVehicle] = listVehicles(selectedEntrant ? [selectedEntrant] : [], positions);

  // Without a route the map opens on the first known positions, and stays there as they move.
  const [firstPositions, setFirstPositions] = useState<GeoPoint[]>([]);
  if (firstPositions.length === 0 && positions.size > 0) setFirstPositions([...positions.values()]);
  const hasRoute = route.points.length > 0;

  const fitPointsRef = useRef(route.points);
  useEffect(() => {
    fitPointsRef.current = hasRoute ? route.points : vehicles.map(({ position }) => position);
  });
  const fitRoute = useCallback(() => {
    setIsFollowing(false);
    mapRef.current?.fitTo(fitPointsRef.current);
  }, [setIsFollowing]);

  useEffect(() => {
    if (chosenStage && hasRoute) fitRoute();
  }, [chosenStage, hasRoute, fitRoute]);

  useEffect(() => {
    if (!competitorId) return;
    zoomToVehicle(competitorId);
    // Cleared so that a second link to the same competitor is a change again.
    navigation.setParams({ competitorId: undefined });
  }, [competitorId, navigation, zoomToVehicle]);

  function openCluster(members: Vehicle[]) {
    setIsFollowing(false);
    if (viewport && viewport.camera.zoom >= MAX_CLUSTER_ZOOM - 0.5) setParkedVehicles(members);
    else
      mapRef.current?.fitTo(
        members.map(({ position }) => position),
        MAX_CLUSTER_ZOOM,
      );
  }

  const notice = getMapNotice({
    eventStatus: event.status,
    isDisconnected: useIsDisconnected(),
    positionsQuery,
    route,
    positionCount: positions.size,
    matchCount: vehicles.length,
  });
  // The notice of an upcoming event appears only after the map has fitted the route.
  const coveredTop = notice || event.status === 'upcoming' ? 144 : 88;
  const coveredHeight = Math.max(useBottomInset(), focus.sheetHeight);

  return (
    <View style={styles.container}>
      <RallyMap
        ref={mapRef}
        initialPoints={hasRoute ? route.points : firstPositions}
        padding={{ top: coveredTop, right: 64, bottom: coveredHeight + 44, left: 44 }}
        attributionOffset={coveredHeight}
        onCameraChange={(camera, size) => setViewport({ camera, size })}
        onPress={clearSelection}
        onPan={() => setIsFollowing(false)}
      >
        <RouteLine segments={route.segments} isDashed={!route.hasLine} />
        <RouteEndMarkers points={route.points} />
        {isActive && selectedVehicle && (
          <VehicleTrail
            key={selectedVehicle.competitor.id}
            position={selectedVehicle.position}
            colour={selectedVehicle.category?.colour ?? lightColors.stale}
          />
        )}
        {isActive && viewport && (
          <VehicleMarkers
            vehicles={vehicles}
            selectedVehicle={selectedVehicle}
            viewport={viewport}
            onVehiclePress={focus.selectVehicle}
            onClusterPress={openCluster}
          />
        )}
      </RallyMap>
      <View style={styles.controls}>
        {entrants.length > 0 && (
          <MapFilters
            categories={categories}
            vehicleCount={entrants.length}
            filter={filter}
            onChange={setFilter}
          />
        )}
        <View style={styles.controlRow}>
          {notice && (
            <MapNotice
              kind={notice}
              onRetry={notice === 'failed' ? positionsQuery.refetch : route.refetch}
            />
          )}
          <MapButtons
            eventId={event.id}
            entrants={entrants}
            stageId={stage?.id}
            onStageSelect={setChosenStage}
            onCompetitorSelect={zoomToVehicle}
            onFit={fitRoute}
          />
        </View>
      </View>
      {selectedEntrant && (
        <VehicleSheet
          event={event}
          entrant={selectedEntrant}
          position={selectedVehicle?.position}
          isActive={isActive}
          isFollowing={focus.isFollowing}
          onFollowChange={setIsFollowing}
          onHeightChange={focus.setSheetHeight}
          onClose={clearSelection}
        />
      )}
      {parkedVehicles && (
        <CompetitorSearchSheet
          hasAutoFocus={false}
          title={t('search.clusterTitle')}
          entrants={parkedVehicles}
          onSelect={focus.selectVehicle}
          onClose={() => setParkedVehicles(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  controls: {
    position: 'absolute',
    top: spacing.sm,
    left: 0,
    right: 0,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  controlRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
});
