import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, Switch, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing, useTheme } from '../../theme';

import { CountBadge } from './Badge';
import { Card, Divider } from './Card';
import { playHaptic } from './haptics';
import { Icon, IconTile, type IconName } from './Icon';
import { SectionLabel } from './SectionLabel';
import { Text } from './Text';
import type { Tone } from './tones';
import { Touchable } from './Touchable';

interface ListGroupProps {
  title?: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function ListGroup({ title, children, style }: ListGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card isPadded={false} style={style}>
      {title ? <SectionLabel style={styles.groupTitle}>{title}</SectionLabel> : null}
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {(index > 0 || Boolean(title)) && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  value?: string;
  /** The number of items that wait for action. Zero shows nothing. */
  count?: number;
  onPress?: () => void;
  isDestructive?: boolean;
  hasChevron?: boolean;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  isDestructive = false,
  tone = isDestructive ? 'danger' : 'accent',
  leading,
  trailing,
  value,
  count = 0,
  onPress,
  hasChevron = Boolean(onPress) && !isDestructive,
  disabled,
}: ListRowProps) {
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={isDestructive ? 'error' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {count > 0 && <CountBadge count={count} />}
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} disabled={disabled} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({ value, onValueChange, disabled, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessible
          accessibilityLabel={rowProps.title}
          accessibilityState={{ checked: value }}
          value={value}
          disabled={disabled}
          onValueChange={(nextValue) => {
            playHaptic('selection');
            onValueChange(nextValue);
          }}
          trackColor={{ false: colors.borderStrong, true: colors.action }}
          thumbColor={colors.onMedia}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  groupTitle: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 1 },
  value: { maxWidth: '50%' },
});
