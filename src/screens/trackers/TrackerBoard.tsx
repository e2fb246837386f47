import { FlashList } from '@shopify/flash-list';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import type {
  CategoryRead,
  CompetitorRead,
  EventRead,
  VehicleHealth,
  VehicleStatus,
} from '../../api/generated/endpoints';
import { FilterBar } from '../../components/form';
import { Refresher, useBottomInset } from '../../components/layout';
import { RallyMap, type RallyMapHandle } from '../../components/map/RallyMap';
import { RouteEndMarkers } from '../../components/map/RouteEndMarkers';
import { RouteLine } from '../../components/map/RouteLine';
import { Chip, EmptyState } from '../../components/ui';
import { useServerTime } from '../../hooks/useServerTime';
import type { MapViewport } from '../../utils/mapCamera';
import { matchesSearch } from '../../utils/search';
import { useRouteOverview } from '../map/useRouteOverview';
import { VehicleMarkers } from '../map/VehicleMarkers';
import { listEntrants } from '../map/vehicles';
import { countByStatus, statusAppearances } from './statuses';
import { TrackerItem } from './TrackerItem';

const VEHICLE_ZOOM = 12;
const MAX_CLUSTER_ZOOM = 15;

interface TrackerBoardProps {
  event: EventRead;
  competitors: CompetitorRead[];
  categories: CategoryRead[];
  health: VehicleHealth[];
  onRefresh: () => unknown;
}

export function TrackerBoard({ event, health, ...props }: TrackerBoardProps) {
  const { t } = useTranslation('control');
  const bottomInset = useBottomInset();
  const serverTime = useServerTime(5000);
  const route = useRouteOverview(event.currentStage);
  const mapRef = useRef<RallyMapHandle>(null);
  const [viewport, setViewport] = useState<MapViewport>();
  const [firstPositions] = useState(() => health.flatMap(({ position }) => position ?? []));
  const [status, setStatus] = useState<VehicleStatus | null>(null);
  const [searchText, setSearchText] = useState('');
  const [selectedId, setSelectedId] = useState<string>();

  const entrants = new Map(
    listEntrants(props.competitors, props.categories).map((each) => [each.competitor.id, each]),
  );
  const allRows = health.flatMap((vehicle) => {
    const entrant = entrants.get(vehicle.competitorId);
    return entrant ? { ...entrant, ...vehicle } : [];
  });
  const rows = allRows.filter(
    (row) =>
      (status === null || row.status === status) &&
      matchesSearch(searchText, row.competitor.raceNumber, row.competitor.name),
  );
  const vehicles = rows.flatMap(({ position, ...row }) => (position ? { ...row, position } : []));
  const statuses = (Object.keys(statusAppearances) as VehicleStatus[]).filter(
    (each) => each === status || countByStatus(health, each) > 0,
  );

  const showVehicle = useCallback(({ competitorId, position }: VehicleHealth) => {
    Keyboard.dismiss();
    setSelectedId(competitorId);
    if (position) mapRef.current?.centerOn(position, VEHICLE_ZOOM);
  }, []);

  function resetFilters() {
    setStatus(null);
    setSearchText('');
  }

  return (
    <>
      <FilterBar
        searchText={searchText}
        onSearchTextChange={setSearchText}
        placeholder={t('trackers.search')}
      >
        <Chip
          label={t('trackers.all', { total: health.length })}
          selected={status === null}
          onPress={() => setStatus(null)}
        />
        {statuses.map((each) => (
          <Chip
            key={each}
            label={t('trackers.filter', {
              status: t(`trackers.status.${each}`),
              total: countByStatus(health, each),
            })}
            selected={each === status}
            onPress={() => setStatus(each)}
          />
        ))}
      </FilterBar>
      <RallyMap
        ref={mapRef}
        initialPoints={route.points.length > 0 ? route.points : firstPositions}
        onCameraChange={(camera, size) => setViewport({ camera, size })}
        onPress={() => setSelectedId(undefined)}
        style={styles.map}
      >
        <RouteLine segments={route.segments} isDashed={!route.hasLine} />
        <RouteEndMarkers points={route.points} />
        {viewport && (
          <VehicleMarkers
            vehicles={vehicles}
            selectedVehicle={vehicles.find(({ competitorId }) => competitorId === selectedId)}
            viewport={viewport}
            onVehiclePress={setSelectedId}
            onClusterPress={(members) =>
              mapRef.current?.fitTo(
                members.map(({ position }) => position),
                MAX_CLUSTER_ZOOM,
              )
            }
          />
        )}
      </RallyMap>
      <View style={styles.list}>
        <FlashList
          key={status}
          data={rows}
          keyExtractor={({ competitorId }) => competitorId}
          renderItem={({ item }) => (
            <TrackerItem
              row={item}
              serverTime={serverTime}
              isSelected={item.competitorId === selectedId}
              onPress={showVehicle}
            />
          )}
          ListEmptyComponent={
            <EmptyState
              icon="search"
              title={t('trackers.noMatches.title')}
              action={{ label: t('trackers.noMatches.reset'), onPress: resetFilters }}
            />
          }
          // A vehicle that has just stopped must appear at the top.
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={<Refresher onRefresh={props.onRefresh} />}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ paddingBottom: bottomInset }}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 2 },
  list: { flex: 3 },
});
