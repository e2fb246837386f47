import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../hooks/useAdapters';
import { useFormatters } from '../../hooks/useFormatters';
import { applyOpacity, lightColors, radius, shadows } from '../../theme';
import { NumberPlate, Text } from '../ui';
import { LABELLED_MARKER_SIZE, LastSeenLabel } from './LastSeenLabel';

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
  const { t } = useTranslation('map');
  const { map } = useAdapters();
  const format = useFormatters();
  const age = staleMinutes === null ? null : format.age(staleMinutes * 60_000);
  // Most renders only move the marker, and translating is the larger part of one.
  const label = useMemo(
    () =>
      age === null
        ? t('marker.cluster', { count: vehicleCount })
        : t('marker.staleCluster', { vehicleCount, age }),
    [t, vehicleCount, age],
  );

  return (
    <map.Marker
      position={{ lat, lng }}
      {...(age === null ? MARKER_SIZE : LABELLED_MARKER_SIZE)}
      appearanceKey={`${label} ${anchorRaceNumber} ${anchorColour}`}
      accessibilityLabel={label}
      zIndex={age === null ? 2 : 1}
      onPress={() => onPress(anchorId)}
    >
      <ClusterSymbol
        raceNumber={anchorRaceNumber}
        colour={anchorColour}
        vehicleCount={vehicleCount}
        isStale={age !== null}
      />
      {age !== null && <LastSeenLabel age={age} />}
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
