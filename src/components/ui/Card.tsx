import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, radius, shadows, spacing } from '../../theme';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, isPadded = true, style, ...props }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, isPadded && styles.padded, style];
  return onPress ? (
    <Touchable {...props} onPress={() => onPress()} style={cardStyle} />
  ) : (
    <View {...props} style={cardStyle} />
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.lg,
    overflow: 'hidden',
    ...shadows.card,
  },
  padded: { padding: spacing.lg },
  divider: { height: 1, backgroundColor: colors.border },
}));
