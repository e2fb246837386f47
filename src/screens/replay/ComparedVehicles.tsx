import { Fragment } from 'react';

import { MapLine } from '../../components/map/MapLine';
import { ABOVE_ROUTE_Z_INDEX } from '../../components/map/RouteLine';
import { VehicleMarker } from '../../components/map/VehicleMarker';
import { lightColors } from '../../theme';
import type { GeoPoint } from '../../utils/geo';
import type { Entrant } from '../map/vehicles';
import { spreadPlates } from './spreadPlates';

interface ComparedVehiclesProps {
  vehicles: (Entrant & { position: GeoPoint })[];
  zoom: number;
  selectedId: string | undefined;
  onSelect: (competitorId: string) => void;
}

/** Shows every plate. One that would be covered moves aside, with a line to its vehicle. */
export function ComparedVehicles({ vehicles, zoom, selectedId, onSelect }: ComparedVehiclesProps) {
  // The first plate is never displaced, and the camera follows the selected vehicle.
  const orderedVehicles = [
    ...vehicles.filter(({ competitor }) => competitor.id === selectedId),
    ...vehicles.filter(({ competitor }) => competitor.id !== selectedId),
  ];
  return spreadPlates(orderedVehicles, zoom).map(
    ({ competitor, category, position, platePosition }) => (
      <Fragment key={competitor.id}>
        {platePosition !== position && (
          <MapLine
            points={[position, platePosition]}
            colour={lightColors.text}
            width={2}
            zIndex={ABOVE_ROUTE_Z_INDEX}
          />
        )}
        <VehicleMarker
          competitorId={competitor.id}
          raceNumber={competitor.raceNumber}
          name={competitor.name}
          colour={category?.colour}
          {...platePosition}
          staleMinutes={null}
          isSelected={competitor.id === selectedId}
          onPress={onSelect}
        />
      </Fragment>
    ),
  );
}
