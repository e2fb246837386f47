import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../hooks/useAdapters';
import { applyOpacity, lightColors, radius, shadows, spacing } from '../../theme';
import { NumberPlate } from '../ui';
import { LABELLED_MARKER_SIZE, LastSeenLabel } from './LastSeenLabel';
import { useMarkerTexts } from './MarkerTexts';

const MARKER_SIZE = { width: 60, height: 44 };
const SELECTED_MARKER_SIZE = { width: 92, height: 60 };

/** Every prop is a primitive or a stable callback, so that an unchanged vehicle skips its render. */
interface VehicleMarkerProps {
  competitorId: string;
  raceNumber: number;
  name: string;
  colour: string | undefined;
  lat: number;
  lng: number;
  /** Null while the position is current. */
  staleMinutes: number | null;
  isSelected: boolean;
  onPress: (competitorId: string) => void;
}

export const VehicleMarker = memo(function VehicleMarker(props: VehicleMarkerProps) {
  const { competitorId, raceNumber, name, lat, lng, staleMinutes, isSelected, onPress } = props;
  const { map } = useAdapters();
  const texts = useMarkerTexts();
  const isStale = staleMinutes !== null;
  const colour = isStale ? undefined : props.colour;
  // Most renders only move the marker, and translating is the larger part of one.
  const label = useMemo(
    () => texts.getVehicleLabel(raceNumber, name, staleMinutes),
    [texts, raceNumber, name, staleMinutes],
  );
  const unlabelledSize = isSelected ? SELECTED_MARKER_SIZE : MARKER_SIZE;
  const unselectedZIndex = isStale ? 1 : 3;

  return (
    <map.Marker
      position={{ lat, lng }}
      {...(isStale ? LABELLED_MARKER_SIZE : unlabelledSize)}
      appearanceKey={`${label} ${colour} ${isSelected}`}
      accessibilityLabel={label}
      zIndex={isSelected ? 4 : unselectedZIndex}
      onPress={() => onPress(competitorId)}
    >
      <Plate raceNumber={raceNumber} colour={colour} isSelected={isSelected} />
      {isStale && <LastSeenLabel staleMinutes={staleMinutes} />}
    </map.Marker>
  );
});

type PlateProps = Pick<VehicleMarkerProps, 'raceNumber' | 'colour' | 'isSelected'>;

/** Memoized separately, because a marker that only moves does not change its plate. */
const Plate = memo(function Plate({ raceNumber, colour, isSelected }: PlateProps) {
  const haloColour = applyOpacity(colour ?? lightColors.stale, 0.3);
  return (
    <View style={isSelected && [styles.halo, { backgroundColor: haloColour }]}>
      <NumberPlate
        raceNumber={raceNumber}
        color={colour}
        size={isSelected ? 'large' : 'medium'}
        isOutlined
        style={[shadows.card, isSelected && styles.selectedPlate]}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  halo: { padding: spacing.xs + 1, borderRadius: radius.md + 1 },
  selectedPlate: { minWidth: 54, height: 38 },
});
