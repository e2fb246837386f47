import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import {
  MAX_FONT_SCALE,
  MAX_INSTRUMENT_FONT_SCALE,
  CONTROL_HEIGHT,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  useTheme,
  type ColorName,
} from '../../theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'dangerOutline' | 'ghost';

const variantColors: Record<
  ButtonVariant,
  { foreground: ColorName; background?: ColorName; border?: ColorName }
> = {
  primary: { foreground: 'onAction', background: 'action' },
  secondary: { foreground: 'text', background: 'card', border: 'borderStrong' },
  danger: { foreground: 'onDanger', background: 'danger' },
  dangerOutline: { foreground: 'error', border: 'error' },
  ghost: { foreground: 'accent' },
};

export const buttonHeights = { small: MIN_TOUCH_SIZE, medium: CONTROL_HEIGHT, large: 64 };

/** The optional button of a notice, a toast or an empty state. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  size?: keyof typeof buttonHeights;
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  isLoading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { foreground, background, border } = variantColors[variant];
  return (
    <Touchable
      haptic="impact"
      onPress={() => onPress()}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      accessibilityLabel={accessibilityLabel}
      style={[
        styles.button,
        { minHeight: buttonHeights[size] },
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={foreground} />}
      <Text
        variant={size === 'large' ? 'heading' : 'bodyBold'}
        maxFontSizeMultiplier={size === 'large' ? MAX_INSTRUMENT_FONT_SCALE : MAX_FONT_SCALE}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1 },
});
