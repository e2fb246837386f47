import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Vibration, View } from 'react-native';

import { Text } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import type { Direction } from '../../services/guidance/instruments';
import {
  createStyles,
  MAX_INSTRUMENT_FONT_SCALE,
  radius,
  shadows,
  spacing,
  useTheme,
} from '../../theme';
import { DirectionArrow } from './DirectionArrow';
import { formatBearing } from './formatBearing';

// Alternating pauses and pulses. A haptic tap cannot be felt in a moving vehicle.
const VIBRATION_PATTERN_MS = [0, 400, 200, 400, 200, 400];

/** Vibrates once when it appears, and points the way back to the line. */
export function OffRouteWarning({
  toRoute,
  heading,
}: {
  toRoute: Direction;
  heading: number | null;
}) {
  const { t } = useTranslation('guidance');
  const styles = useStyles();
  const { colors } = useTheme();
  const format = useFormatters();
  const title = t('offRoute.title');

  useEffect(() => {
    Vibration.vibrate(VIBRATION_PATTERN_MS);
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View accessible accessibilityRole="alert" style={styles.warning}>
      <DirectionArrow
        size={44}
        rotation={toRoute.bearing - (heading ?? 0)}
        color={colors.onWarning}
      />
      <View style={styles.texts}>
        <Text variant="display" color="onWarning" maxFontSizeMultiplier={MAX_INSTRUMENT_FONT_SCALE}>
          {title}
        </Text>
        <Text
          variant="bodyBold"
          color="onWarning"
          maxFontSizeMultiplier={MAX_INSTRUMENT_FONT_SCALE}
        >
          {t('offRoute.wayBack', {
            distance: format.distance(toRoute.distanceM / 1000),
            bearing: formatBearing(toRoute.bearing),
          })}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  warning: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    left: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    backgroundColor: colors.warning,
    ...shadows.floating,
  },
  texts: { flex: 1 },
}));
