import { StyleSheet, View } from 'react-native';

import { applyOpacity, lightColors, radius, spacing } from '../../theme';
import { Text } from '../ui';

const WORLD_LAYER_CREDIT = 'Natural Earth';

interface MapAttributionProps {
  source?: string;
  bottomOffset?: number;
}

export function MapAttribution({ source, bottomOffset = 0 }: MapAttributionProps) {
  return (
    <View style={[styles.container, { bottom: bottomOffset + spacing.xs }]}>
      <Text variant="micro" style={styles.text} maxFontSizeMultiplier={1}>
        {source ? `${source} · ${WORLD_LAYER_CREDIT}` : WORLD_LAYER_CREDIT}
      </Text>
    </View>
  );
}

// Tiles look the same in both themes, so what lies on them uses the light colours.
const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    // The bottom left corner holds the logo that Apple and Google require to stay visible.
    right: spacing.sm,
    maxWidth: '72%',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.sm / 2,
    backgroundColor: applyOpacity(lightColors.card, 0.7),
    pointerEvents: 'none',
  },
  text: { color: lightColors.textSecondary },
});
