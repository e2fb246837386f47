import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { getContrastingTextColor, radius, useTheme } from '../../theme';

import { Text } from './Text';

interface AvatarProps {
  name: string;
  uri?: string | null;
  color?: string;
  size?: number;
}

function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0]);
  return [initials.shift(), initials.pop()].join('').toUpperCase();
}

/** A photo over the initials, which remain visible while it loads and if it fails. */
export function Avatar({ name, uri, color, size = 40 }: AvatarProps) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: color ?? colors.accentTint },
      ]}
    >
      <Text
        variant={size >= 64 ? 'display' : 'bodyBold'}
        allowFontScaling={false}
        style={{ color: color ? getContrastingTextColor(color) : colors.accent }}
      >
        {getInitials(name)}
      </Text>
      {uri ? <Image source={uri} recyclingKey={uri} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
});
