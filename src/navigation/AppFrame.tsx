import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { RaceStatusOverlay } from '../components/sharing/RaceStatusOverlay';
import { toastConfig } from '../components/ui';
import { createStyles, spacing } from '../theme';

/** Holds what shows on every screen, around the navigator in `children`. */
export function AppFrame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={styles.frame}>
      <RaceStatusOverlay>{children}</RaceStatusOverlay>
      <Toast config={toastConfig} topOffset={insets.top + spacing.sm} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.background },
}));
