import type { StyleProp, ViewStyle } from 'react-native';

import { createStyles, MIN_TOUCH_SIZE, radius, shadows, type ColorName } from '../../theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const iconColors = {
  plain: 'text',
  floating: 'text',
  filled: 'onAction',
  overlay: 'onMedia',
  panel: 'panelText',
} satisfies Record<string, ColorName>;

export type IconButtonVariant = keyof typeof iconColors;

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  size?: number;
  color?: ColorName;
  selected?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = MIN_TOUCH_SIZE,
  color = iconColors[variant],
  selected,
  disabled,
  style,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      haptic="selection"
      onPress={() => onPress()}
      disabled={disabled}
      accessibilityLabel={label}
      aria-selected={selected}
      style={[styles.button, styles[variant], { width: size, height: size }, style]}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  plain: {},
  floating: { backgroundColor: colors.card, ...shadows.floating },
  filled: { backgroundColor: colors.action },
  overlay: { backgroundColor: colors.mediaScrim },
  panel: { backgroundColor: colors.panelRaised },
}));
