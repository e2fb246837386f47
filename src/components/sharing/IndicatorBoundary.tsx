import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../theme';
import { ErrorBoundary } from '../feedback/ErrorBoundary';
import { Badge, Touchable } from '../ui';

interface IndicatorBoundaryProps {
  /** What the user must know when `children` cannot be rendered. */
  fallbackLabel: string;
  tone: 'live' | 'sharing';
  children: ReactNode;
}

/** Contains the render errors of an indicator above the navigator, where no screen's guard does. */
export function IndicatorBoundary({ fallbackLabel, tone, children }: IndicatorBoundaryProps) {
  return (
    <ErrorBoundary
      renderFallback={(retry) => (
        <Touchable accessibilityLabel={fallbackLabel} onPress={retry} style={styles.fallback}>
          <Badge label={fallbackLabel} tone={tone} icon="refresh" />
        </Touchable>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  fallback: { minHeight: MIN_TOUCH_SIZE, alignSelf: 'center', justifyContent: 'center' },
});
