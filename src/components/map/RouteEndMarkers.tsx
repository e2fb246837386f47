import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../hooks/useAdapters';
import { lightColors, radius } from '../../theme';
import type { GeoPoint } from '../../utils/geo';
import { Icon } from '../ui';

const MARKER_SIZE = 26;

export const RouteEndMarkers = memo(function RouteEndMarkers({ points }: { points: GeoPoint[] }) {
  const { t } = useTranslation('map');
  const { map } = useAdapters();
  const ends = [
    { name: 'start', icon: 'play', position: points[0] },
    { name: 'finish', icon: 'flag', position: points[points.length - 1] },
  ] as const;

  return ends.map(
    ({ name, icon, position }) =>
      position && (
        <map.Marker
          key={name}
          position={position}
          width={MARKER_SIZE}
          height={MARKER_SIZE}
          appearanceKey={name}
          accessibilityLabel={t(`marker.${name}`)}
        >
          <View style={styles.disc}>
            <Icon name={icon} size={12} color="onMedia" />
          </View>
        </map.Marker>
      ),
  );
});

const styles = StyleSheet.create({
  disc: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: lightColors.routeCasing,
    backgroundColor: lightColors.route,
  },
});
