import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../../theme';

import { Text } from './Text';

interface SectionLabelProps {
  children: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionLabel({ children, trailing, style }: SectionLabelProps) {
  return (
    <View style={[styles.row, style]}>
      <Text
        variant="overline"
        color="textSecondary"
        accessibilityRole="header"
        style={styles.label}
      >
        {children}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
