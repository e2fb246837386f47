import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Card, SectionLabel, Text } from '../ui';

interface FactCardProps {
  title: string;
  trailing?: ReactNode;
  children: ReactNode;
}

export function FactCard({ title, trailing, children }: FactCardProps) {
  return (
    <Card style={styles.card}>
      <SectionLabel trailing={trailing}>{title}</SectionLabel>
      {children}
    </Card>
  );
}

interface FactProps {
  label: string;
  /** An empty value hides the row. */
  value: string;
  isTotal?: boolean;
}

export function Fact({ label, value, isTotal = false }: FactProps) {
  if (!value) return null;
  return (
    <View accessible style={styles.fact}>
      <Text
        variant={isTotal ? 'subheading' : 'body'}
        color={isTotal ? 'text' : 'textSecondary'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text variant={isTotal ? 'subheading' : 'bodyStrong'} align="right" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  fact: { flexDirection: 'row', gap: spacing.md },
  label: { maxWidth: '60%' },
  value: { flex: 1 },
});
