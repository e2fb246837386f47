import { StyleSheet, View } from 'react-native';

import { lightColors, radius, spacing } from '../../theme';
import { Text } from '../ui';
import { useMarkerTexts } from './MarkerTexts';

/** The marker box that holds a plate or cluster in its centre and this label below it. */
export const LABELLED_MARKER_SIZE = { width: 160, height: 80 };

export function LastSeenLabel({ staleMinutes }: { staleMinutes: number }) {
  const texts = useMarkerTexts();
  return (
    <View style={styles.label}>
      <Text variant="micro" color="onMedia" numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {texts.getLastSeenText(staleMinutes)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    bottom: 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: lightColors.text,
  },
});
