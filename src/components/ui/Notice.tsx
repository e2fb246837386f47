import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MAX_INSTRUMENT_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing, useTheme } from '../../theme';

import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { toneColors, type Tone } from './tones';
import { Touchable } from './Touchable';

const toneIcons: Record<Tone, IconName> = {
  accent: 'checkmark-circle',
  neutral: 'information-circle',
  info: 'information-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

/** A full-width strip for a state of the whole screen. */
export function Banner({ message, tone = 'warning', icon = toneIcons[tone], action }: BannerProps) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={18} color={foreground} />
      <Text
        variant="captionStrong"
        color={foreground}
        maxFontSizeMultiplier={MAX_INSTRUMENT_FONT_SCALE}
        style={styles.bannerMessage}
      >
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.bannerAction}>
          <Text variant="bodyBold" color={foreground}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

interface NoticeProps extends BannerProps {
  title?: string;
  style?: StyleProp<ViewStyle>;
}

/** A rounded message inside a screen's content. */
export function Notice({
  title,
  message,
  tone = 'warning',
  icon = toneIcons[tone],
  action,
  style,
}: NoticeProps) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon} color={foreground} />
      <View style={styles.noticeBody}>
        {title ? (
          <Text variant="bodyBold" color={foreground}>
            {title}
          </Text>
        ) : null}
        <Text>{message}</Text>
        {action && (
          <Button {...action} variant="secondary" size="small" style={styles.noticeAction} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  bannerMessage: { flex: 1, paddingVertical: spacing.sm },
  bannerAction: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  notice: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radius.md },
  noticeBody: { flex: 1, gap: 2 },
  noticeAction: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
