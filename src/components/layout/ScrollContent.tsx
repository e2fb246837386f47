import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../../theme';
import { Refresher } from './Refresher';
import { useBottomInset } from './useBottomInset';

export interface ScrollContentProps {
  children: ReactNode;
  onRefresh?: () => unknown;
  contentStyle?: StyleProp<ViewStyle>;
}

export function ScrollContent({ children, onRefresh, contentStyle }: ScrollContentProps) {
  const paddingBottom = useBottomInset() + spacing.xxxl;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <Refresher onRefresh={onRefresh} />}
      contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
