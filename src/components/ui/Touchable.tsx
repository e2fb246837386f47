import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { playHaptic, type HapticEffect } from './haptics';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  haptic?: HapticEffect;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, press feedback, a disabled look and an optional haptic. */
export function Touchable({ haptic, onPress, disabled, style, ...props }: TouchableProps) {
  return (
    <Pressable
      accessibilityRole="button"
      {...props}
      disabled={disabled}
      onPress={(event) => {
        if (haptic) playHaptic(haptic);
        onPress?.(event);
      }}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
