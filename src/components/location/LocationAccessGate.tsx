import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useLocationAccess } from '../../hooks/useLocationAccess';
import { EmptyState } from '../ui';
import { useLocationExplanation } from './useLocationExplanation';

/** Renders `children` once precise location is available, and until then says what is missing. */
export function LocationAccessGate({ children }: { children: ReactNode }) {
  const { isChecked, foregroundProblem } = useLocationAccess();
  const explainProblem = useLocationExplanation();

  if (!isChecked) return null;
  if (!foregroundProblem) return children;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState {...explainProblem(foregroundProblem)} tone="warning" />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
