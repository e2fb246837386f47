import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {
  MAX_FONT_SCALE,
  MAX_INSTRUMENT_FONT_SCALE,
  applyOpacity,
  createStyles,
  radius,
  spacing,
} from '../../theme';

import { buttonHeights } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import { playHaptic } from './haptics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const HOLD_DURATION_MS = 1200;
// The fill reports progress, so it also runs when motion is reduced.
const FILL_TIMING = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

interface HoldButtonProps {
  label: string;
  /** Names the action in the dialog that replaces the hold for screen reader and switch users. */
  confirmLabel: string;
  onConfirm: () => void;
  variant?: 'danger' | 'warning';
  size?: 'medium' | 'large';
  icon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function HoldButton({
  label,
  confirmLabel,
  onConfirm,
  variant = 'danger',
  size = 'large',
  icon,
  disabled,
  style,
}: HoldButtonProps) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  const foreground = variant === 'danger' ? 'onDanger' : 'onWarning';

  function startHold() {
    playHaptic('impact');
    progress.set(withTiming(1, FILL_TIMING));
  }

  function confirmAction() {
    setIsDialogVisible(false);
    playHaptic('success');
    onConfirm();
  }

  return (
    <>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={label}
        accessibilityActions={[{ name: 'activate', label: confirmLabel }]}
        onAccessibilityAction={() => setIsDialogVisible(true)}
        // iOS reports VoiceOver's double tap here and not as the `activate` action.
        onAccessibilityTap={() => setIsDialogVisible(true)}
        disabled={disabled}
        delayLongPress={HOLD_DURATION_MS}
        onPressIn={startHold}
        onPressOut={() => progress.set(withTiming(0))}
        onLongPress={confirmAction}
        style={[
          styles.button,
          styles[variant],
          { minHeight: buttonHeights[size] },
          disabled && styles.disabled,
          style,
        ]}
      >
        <Animated.View style={[styles.fill, fillStyle]} />
        {icon && <Icon name={icon} color={foreground} />}
        <Text
          variant={size === 'large' ? 'heading' : 'bodyBold'}
          maxFontSizeMultiplier={size === 'large' ? MAX_INSTRUMENT_FONT_SCALE : MAX_FONT_SCALE}
          color={foreground}
          align="center"
          selectable={false}
          style={styles.label}
        >
          {label}
        </Text>
      </Pressable>
      <ConfirmDialog
        visible={isDialogVisible}
        title={t('areYouSure')}
        confirmLabel={confirmLabel}
        isDestructive
        onConfirm={confirmAction}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  danger: { backgroundColor: colors.danger },
  warning: { backgroundColor: colors.warning },
  disabled: { opacity: 0.5 },
  fill: {
    position: 'absolute',
    inset: 0,
    transformOrigin: 'left',
    backgroundColor: applyOpacity(colors.mediaBackground, 0.28),
  },
  label: { flexShrink: 1 },
}));
