import type { ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, MIN_TOUCH_SIZE, radius, shadows, spacing } from '../../theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  selected?: boolean;
  onPress: () => void;
  dotColor?: string;
  icon?: IconName;
  /** Shows only `icon`; screen readers still read `label`. */
  isLabelHidden?: boolean;
  /** Adds a shadow, for a chip over a map. */
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  selected,
  onPress,
  dotColor,
  icon,
  isLabelHidden,
  isFloating,
  style,
}: ChipProps) {
  const styles = useStyles();
  const foreground = selected ? 'textInverse' : 'text';
  return (
    <Touchable
      haptic="selection"
      onPress={() => onPress()}
      accessibilityLabel={label}
      aria-selected={selected}
      style={[styles.target, style]}
    >
      <View style={[styles.chip, selected && styles.selected, isFloating && shadows.floating]}>
        {dotColor ? <View style={[styles.dot, { backgroundColor: dotColor }]} /> : null}
        {icon && <Icon name={icon} size={isLabelHidden ? 16 : 14} color={foreground} />}
        {!isLabelHidden && (
          <Text variant="captionStrong" color={foreground} numberOfLines={1} style={styles.label}>
            {label}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

interface ChipRowProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function ChipRow({ children, style }: ChipRowProps) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, style]}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 34,
    maxWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
