import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../hooks/useAdapters';
import { applyOpacity, lightColors, radius, shadows } from '../../theme';
import { NumberPlate, Text } from '../ui';
import { LABELLED_MARKER_SIZE, LastSeenLabel } from './LastSeenLabel';
import { useMarkerTexts } from './MarkerTexts';

const MARKER_SIZE = { width: 72, height: 52 };

/** A smaller group shows its first plate, so that the overview still says who is where. */
const MIN_DISC_VEHICLE_COUNT = 6;

interface ClusterMarkerProps {
  anchorId: string;
  anchorRaceNumber: number;
  anchorColour: string | undefined;
  vehicleCount: number;
  lat: number;
  lng: number;
  /** The age of the newest fix when every member is stale, else null. */
  staleMinutes: number | null;
  onPress: (anchorId: string) => void;
}

export const ClusterMarker = memo(function ClusterMarker(props: ClusterMarkerProps) {
  const {
    anchorId,
    anchorRaceNumber,
    anchorColour,
    vehicleCount,
    lat,
    lng,
    staleMinutes,
    onPress,
  } = props;
  const { map } = useAdapters();
  const label = useMarkerTexts().getClusterLabel(vehicleCount, staleMinutes);
  const isStale = staleMinutes !== null;

  return (
    <map.Marker
      position={{ lat, lng }}
      {...(isStale ? LABELLED_MARKER_SIZE : MARKER_SIZE)}
      appearanceKey={`${label} ${anchorRaceNumber} ${anchorColour}`}
      accessibilityLabel={label}
      zIndex={isStale ? 1 : 2}
      onPress={() => onPress(anchorId)}
    >
      <ClusterSymbol
        raceNumber={anchorRaceNumber}
        colour={anchorColour}
        vehicleCount={vehicleCount}
        isStale={isStale}
      />
      {isStale && <LastSeenLabel staleMinutes={staleMinutes} />}
    </map.Marker>
  );
});

interface ClusterSymbolProps {
  raceNumber: number;
  colour: string | undefined;
  vehicleCount: number;
  isStale: boolean;
}

/** Memoized separately, because a cluster that only moves does not change its symbol. */
const ClusterSymbol = memo(function ClusterSymbol(props: ClusterSymbolProps) {
  const { raceNumber, colour, vehicleCount, isStale } = props;
  if (vehicleCount >= MIN_DISC_VEHICLE_COUNT) {
    return (
      <View style={styles.halo}>
        <View style={[styles.disc, isStale && styles.staleDisc]}>
          <Text variant="bodyBold" color="onMedia" maxFontSizeMultiplier={1}>
            {vehicleCount}
          </Text>
        </View>
      </View>
    );
  }
  return (
    <View>
      <NumberPlate
        raceNumber={raceNumber}
        color={isStale ? undefined : colour}
        isOutlined
        style={shadows.card}
      />
      <View style={styles.badge}>
        <Text variant="micro" color="onMedia" maxFontSizeMultiplier={1}>
          {`+${vehicleCount - 1}`}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -10,
    right: -11,
    width: 23,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: lightColors.routeCasing,
    backgroundColor: lightColors.text,
  },
  halo: {
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: applyOpacity(lightColors.text, 0.22),
  },
  disc: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: lightColors.routeCasing,
    backgroundColor: lightColors.text,
  },
  staleDisc: { backgroundColor: lightColors.stale },
});
