import { type ReactNode, useCallback } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { RaceStatusOverlay } from '../components/sharing/RaceStatusOverlay';
import { OverlayNoticesContext, toastConfig } from '../components/ui';
import { createStyles, spacing } from '../theme';
import { OverlayNotices } from './OverlayNotices';

/** Holds what shows on every screen, around the navigator in `children`. */
export function AppFrame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const renderNotices = useCallback(
    (dismissOverlay: () => void) => (
      <OverlayNotices topInset={insets.top} dismissOverlay={dismissOverlay} />
    ),
    [insets.top],
  );

  return (
    <View style={styles.frame}>
      <OverlayNoticesContext value={renderNotices}>
        <RaceStatusOverlay>{children}</RaceStatusOverlay>
      </OverlayNoticesContext>
      <Toast config={toastConfig} topOffset={insets.top + spacing.sm} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.background },
}));
