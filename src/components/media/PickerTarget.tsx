import { View } from 'react-native';

import { IconTile, Text, Touchable, type IconName } from '../ui';
import { createStyles, radius, spacing } from '../../theme';

interface PickerTargetProps {
  icon: IconName;
  title: string;
  /** The accepted formats and sizes. */
  description: string;
  accessibilityLabel?: string;
  onPress: () => void;
}

/** The dashed box that opens a system picker. */
export function PickerTarget({
  icon,
  title,
  description,
  accessibilityLabel = title,
  onPress,
}: PickerTargetProps) {
  const styles = useStyles();
  return (
    <Touchable accessibilityLabel={accessibilityLabel} onPress={onPress} style={styles.target}>
      <IconTile icon={icon} />
      <View style={styles.texts}>
        <Text variant="bodyBold" color="accent">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  texts: { flex: 1, gap: 2 },
}));
