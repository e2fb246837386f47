import { Children, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsNarrow } from '../../hooks/useIsNarrow';
import { CONTROL_HEIGHT, createStyles, radius, spacing, type ColorName } from '../../theme';
import { Icon, Text, type IconName } from '../ui';

export interface FieldFrameProps {
  label: string;
  error?: string;
  /** For a field too narrow for its error, which the form shows at full width. */
  isErrorTextHidden?: boolean;
  /** A caution that does not block the form. An error replaces it. */
  warning?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** A control's label above it, and its error or hint below it. */
export function FieldFrame({
  label,
  error,
  isErrorTextHidden,
  warning,
  hint,
  style,
  children,
}: FieldFrameProps & { children: ReactNode }) {
  const styles = useFieldStyles();
  return (
    <View style={[styles.frame, style]}>
      <Text variant="captionStrong">{label}</Text>
      {children}
      {error && !isErrorTextHidden ? <FieldError message={error} /> : null}
      {warning && !error ? (
        <FieldMessage message={warning} icon="warning" color="warningText" />
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function FieldError({ message }: { message: string }) {
  return <FieldMessage message={message} icon="alert-circle" color="error" />;
}

interface FieldMessageProps {
  message: string;
  icon: IconName;
  color: ColorName;
}

function FieldMessage({ message, icon, color }: FieldMessageProps) {
  const styles = useFieldStyles();
  return (
    <View accessible accessibilityRole="alert" aria-live="polite" style={styles.message}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="captionStrong" color={color} style={styles.fill}>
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
  message: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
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
