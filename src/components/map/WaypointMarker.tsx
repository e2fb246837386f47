import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../hooks/useAdapters';
import { lightColors, radius } from '../../theme';
import { Text } from '../ui';

interface WaypointMarkerProps {
  lat: number;
  lng: number;
  number: number;
  name: string;
  isHighlighted?: boolean;
}

export const WaypointMarker = memo(function WaypointMarker({
  lat,
  lng,
  number,
  name,
  isHighlighted = false,
}: WaypointMarkerProps) {
  const { map } = useAdapters();
  const height = isHighlighted ? 32 : 24;
  const width = Math.max(height, 10 + 8 * String(number).length);

  return (
    <map.Marker
      position={{ lat, lng }}
      width={width}
      height={height}
      zIndex={isHighlighted ? 2 : 1}
      appearanceKey={`${number}-${isHighlighted}`}
      accessibilityLabel={name}
    >
      <View style={[styles.disc, { width, height }, isHighlighted && styles.highlightedDisc]}>
        <Text
          variant={isHighlighted ? 'captionStrong' : 'micro'}
          color={isHighlighted ? 'routeCasing' : 'route'}
          allowFontScaling={false}
        >
          {number}
        </Text>
      </View>
    </map.Marker>
  );
});

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: lightColors.route,
    backgroundColor: lightColors.routeCasing,
  },
  highlightedDisc: { borderColor: lightColors.routeCasing, backgroundColor: lightColors.route },
});
