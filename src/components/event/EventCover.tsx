import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { applyOpacity, DUNE_COLORS, useTheme } from '../../theme';

/** The event's cover, darkened under its title. Drawn dunes show while there is no picture. */
export function EventCover({ uri }: { uri: string | null }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 360 200" preserveAspectRatio="none">
        <Rect width={360} height={200} fill={DUNE_COLORS.sky} />
        <Path d="M0 78C50 50 90 46 150 70S270 40 360 58V200H0Z" fill={DUNE_COLORS.far} />
        <Path d="M0 104C80 128 150 80 220 88S320 118 360 104V200H0Z" fill={DUNE_COLORS.middle} />
        <Path d="M0 140C70 112 130 124 200 146S310 150 360 132V200H0Z" fill={DUNE_COLORS.near} />
      </Svg>
      {uri ? <Image source={uri} style={StyleSheet.absoluteFill} /> : null}
      <LinearGradient
        colors={[
          applyOpacity(colors.mediaBackground, 0),
          applyOpacity(colors.mediaBackground, 0.5),
          applyOpacity(colors.mediaBackground, 0.82),
        ]}
        locations={[0.3, 0.62, 1]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
