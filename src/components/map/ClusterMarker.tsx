import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../hooks/useAdapters';
import { useFormatters } from '../../hooks/useFormatters';
import { applyOpacity, lightColors, MIN_TOUCH_SIZE, radius } from '../../theme';
import { Text } from '../ui';
import { LABELLED_MARKER_SIZE, LastSeenLabel } from './LastSeenLabel';

const MARKER_SIZE = { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE };

interface ClusterMarkerProps {
  anchorId: string;
  vehicleCount: number;
  lat: number;
  lng: number;
  /** The age of the newest fix when every member is stale, else null. */
  staleMinutes: number | null;
  onPress: (anchorId: string) => void;
}

export const ClusterMarker = memo(function ClusterMarker(props: ClusterMarkerProps) {
  const { anchorId, vehicleCount, lat, lng, staleMinutes, onPress } = props;
  const { t } = useTranslation('map');
  const { map } = useAdapters();
  const format = useFormatters();
  const age = staleMinutes === null ? null : format.age(staleMinutes * 60_000);
  const label =
    age === null
      ? t('marker.cluster', { count: vehicleCount })
      : t('marker.staleCluster', { vehicleCount, age });

  return (
    <map.Marker
      position={{ lat, lng }}
      {...(age === null ? MARKER_SIZE : LABELLED_MARKER_SIZE)}
      appearanceKey={label}
      accessibilityLabel={label}
      zIndex={age === null ? 2 : 1}
      onPress={() => onPress(anchorId)}
    >
      <View style={styles.halo}>
        <View style={[styles.disc, age !== null && styles.staleDisc]}>
          <Text variant="bodyBold" color="onMedia" maxFontSizeMultiplier={1}>
            {vehicleCount}
          </Text>
        </View>
      </View>
      {age !== null && <LastSeenLabel age={age} />}
    </map.Marker>
  );
});

const styles = StyleSheet.create({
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
