import { createContext, use, useCallback, useEffect, useRef, type ReactNode } from 'react';
import {
  ScrollView,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { createStyles, MIN_TOUCH_SIZE, radius, shadows, spacing } from '../../theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Scrolls the enclosing `ChipRow` until `centerX` of its content is in the middle. */
const CenterInRowContext = createContext<((centerX: number) => void) | null>(null);

/** Returns the `onLayout` handler of a chip that scrolls into view when it becomes selected. */
function useScrollIntoView(isSelected: boolean) {
  const centerInRow = use(CenterInRowContext);
  const centerXRef = useRef<number>(null);

  useEffect(() => {
    if (isSelected && centerXRef.current !== null) centerInRow?.(centerXRef.current);
  }, [isSelected, centerInRow]);

  return ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A label with a live count is laid out again and again, which must not undo the user's scroll.
    const isFirstLayout = centerXRef.current === null;
    centerXRef.current = layout.x + layout.width / 2;
    if (isSelected && isFirstLayout) centerInRow?.(centerXRef.current);
  };
}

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
  const handleLayout = useScrollIntoView(selected ?? false);
  const foreground = selected ? 'textInverse' : 'text';
  return (
    <Touchable
      haptic="selection"
      onPress={() => onPress()}
      onLayout={handleLayout}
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
  const scrollRef = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const centerInRow = useCallback(
    (centerX: number) => {
      const x = Math.max(0, centerX - width / 2);
      scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
    },
    [width, isMotionReduced],
  );

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, style]}
      contentContainerStyle={styles.rowContent}
    >
      <CenterInRowContext value={centerInRow}>{children}</CenterInRowContext>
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
