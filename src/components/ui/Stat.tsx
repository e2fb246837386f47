import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MAX_INSTRUMENT_FONT_SCALE } from '../../theme';

import { Text } from './Text';

interface StatProps {
  label: string;
  value: string | number;
  unit?: string;
  style?: StyleProp<ViewStyle>;
}

export function Stat({ label, value, unit, style }: StatProps) {
  return (
    <View accessible style={[styles.stat, style]}>
      <Text
        variant="overline"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_INSTRUMENT_FONT_SCALE}
      >
        {label}
      </Text>
      <View style={styles.valueRow}>
        <Text variant="title" maxFontSizeMultiplier={MAX_INSTRUMENT_FONT_SCALE}>
          {value}
        </Text>
        {unit ? (
          <Text
            variant="captionStrong"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_INSTRUMENT_FONT_SCALE}
          >
            {unit}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Sized from its content, so that a long time never runs into the next stat at 320 points.
  stat: { flexGrow: 1, flexShrink: 1, gap: 2 },
  valueRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 3 },
});
