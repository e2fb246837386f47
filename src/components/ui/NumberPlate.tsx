import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import {
  fonts,
  getContrastingTextColor,
  MAX_INSTRUMENT_FONT_SCALE,
  radius,
  spacing,
  useTheme,
} from '../../theme';

import { Text } from './Text';

const plateTextVariants = { small: 'captionStrong', medium: 'bodyBold', large: 'title' } as const;

interface NumberPlateProps {
  raceNumber: number;
  /** The category colour. Without it the plate is grey, as for a stale or retired competitor. */
  color?: string;
  size?: keyof typeof plateTextVariants;
  isOutlined?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function NumberPlate({
  raceNumber,
  color,
  size = 'medium',
  isOutlined,
  style,
}: NumberPlateProps) {
  const { colors } = useTheme();
  const backgroundColor = color ?? colors.stale;
  return (
    <View
      style={[
        styles.plate,
        styles[size],
        { backgroundColor },
        isOutlined && { borderWidth: 2, borderColor: colors.routeCasing },
        style,
      ]}
    >
      <Text
        variant={plateTextVariants[size]}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_INSTRUMENT_FONT_SCALE}
        style={{ fontFamily: fonts.extrabold, color: getContrastingTextColor(backgroundColor) }}
      >
        {raceNumber}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xs },
  small: { minWidth: 34, height: 22, borderRadius: 6 },
  medium: { minWidth: 42, height: 28, borderRadius: 7 },
  large: { minWidth: 60, height: 44, borderRadius: radius.sm },
});
