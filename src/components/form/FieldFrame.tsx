import { Children, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsNarrow } from '../../hooks/useIsNarrow';
import { CONTROL_HEIGHT, createStyles, radius, spacing } from '../../theme';
import { Icon, Text } from '../ui';

export interface FieldFrameProps {
  label: string;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** A control's label above it, and its error or hint below it. */
export function FieldFrame({
  label,
  error,
  hint,
  style,
  children,
}: FieldFrameProps & { children: ReactNode }) {
  const styles = useFieldStyles();
  return (
    <View style={[styles.frame, style]}>
      <Text variant="captionStrong">{label}</Text>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function FieldError({ message }: { message: string }) {
  const styles = useFieldStyles();
  return (
    <View accessible accessibilityRole="alert" aria-live="polite" style={styles.error}>
      <Icon name="alert-circle" size={16} color="error" />
      <Text variant="captionStrong" color="error" style={styles.fill}>
        {message}
      </Text>
    </View>
  );
}

/** Places fields side by side, and stacks them on a narrow phone or with large text. */
export function FieldRow({ children }: { children: ReactNode }) {
  const styles = useFieldStyles();
  const isNarrow = useIsNarrow();
  return (
    <View style={[styles.fields, !isNarrow && styles.row]}>
      {Children.map(
        children,
        (field) => field && <View style={!isNarrow && styles.fill}>{field}</View>,
      )}
    </View>
  );
}

export const useFieldStyles = createStyles(({ colors }) => ({
  frame: { gap: 6 },
  error: { flexDirection: 'row', gap: spacing.xs },
  fill: { flex: 1 },
  fields: { columnGap: spacing.md, rowGap: spacing.lg },
  row: { flexDirection: 'row' },
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  focusedBox: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalidBox: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  lockedBox: { backgroundColor: colors.surface },
}));
