import { View } from 'react-native';

import { Icon, type IconName, Text, Touchable } from '../../../components/ui';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { createStyles, radius, spacing } from '../../../theme';

const indicatorIcons = {
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} satisfies Record<string, Record<string, IconName>>;

interface OptionCardProps {
  role: keyof typeof indicatorIcons;
  title: string;
  description?: string;
  price?: string;
  color?: string;
  isChecked: boolean;
  onPress: () => void;
}

export function OptionCard(props: OptionCardProps) {
  const { role, title, description, price, color, isChecked, onPress } = props;
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const priceText = price ? <Text variant="bodyBold">{price}</Text> : null;
  return (
    <Touchable
      accessibilityRole={role}
      aria-checked={isChecked}
      haptic="selection"
      onPress={onPress}
      style={[styles.card, isChecked && styles.checkedCard]}
    >
      {color ? <View style={[styles.swatch, { backgroundColor: color }]} /> : null}
      <View style={styles.text}>
        <Text variant="subheading">{title}</Text>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
        {isNarrow && priceText}
      </View>
      {!isNarrow && priceText}
      <Icon
        name={indicatorIcons[role][isChecked ? 'checked' : 'unchecked']}
        size={26}
        color={isChecked ? 'accent' : 'textSecondary'}
      />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  checkedCard: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  swatch: { width: 40, height: 28, borderRadius: radius.sm },
  text: { flex: 1, gap: 2 },
}));
