import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, MAX_INSTRUMENT_FONT_SCALE, radius, spacing, useTheme } from '../../theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { toneColors, type ColorPair, type Tone } from './tones';

type BadgeTone = Tone | 'live' | 'sharing';

const badgeColors: Record<BadgeTone, ColorPair> = {
  ...toneColors,
  live: { foreground: 'onDanger', background: 'danger' },
  sharing: { foreground: 'onWarning', background: 'warning' },
};

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = badgeColors[tone];
  return (
    // The outer row keeps the pill at its content width inside a column.
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: colors[background] }]}>
        {icon && <Icon name={icon} size={13} color={foreground} />}
        {tone === 'live' && !icon && <View style={styles.dot} />}
        <Text
          variant="overline"
          color={foreground}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_INSTRUMENT_FONT_SCALE}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const statusTones = {
  draft: 'warning',
  upcoming: 'accent',
  live: 'live',
  finished: 'neutral',
} satisfies Record<string, BadgeTone>;

export function EventStatusBadge({ status }: { status: keyof typeof statusTones }) {
  const { t } = useTranslation('ui');
  return <Badge label={t(`eventStatus.${status}`)} tone={statusTones[status]} />;
}

export function CountBadge({ count }: { count: number }) {
  return (
    <View style={useStyles().count}>
      <Text variant="captionStrong" color="onWarning">
        {count}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flexDirection: 'row' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  dot: { width: 7, height: 7, borderRadius: radius.pill, backgroundColor: colors.onDanger },
  count: {
    minWidth: 26,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.warning,
  },
}));
