import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOrganizer } from '../../hooks/useIsOrganizer';
import { useOngoingSos } from '../../hooks/useOwnSos';
import { useSharing } from '../../hooks/useSharing';
import { spacing } from '../../theme';
import { OwnSosIndicator } from '../sos/OwnSosIndicator';
import { SosAlarm } from '../sos/SosAlarm';
import { SharingIndicator } from './SharingIndicator';

/**
 * Shows the sharing indicator, the crew's SOS and the organizers' alarm under the status bar.
 * It adds its height to the top inset of `children`, so every screen leaves room for it.
 */
export function RaceStatusOverlay({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const contentInsets = useMemo(() => ({ ...insets, top: insets.top + height }), [insets, height]);
  const isOrganizer = useIsOrganizer();
  const isSharing = useSharing((state) => state.active !== null);
  const ongoingSos = useOngoingSos();

  return (
    <>
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
      <View
        style={[styles.overlay, { top: insets.top, left: insets.left, right: insets.right }]}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        {isOrganizer && <SosAlarm />}
        {(isSharing || ongoingSos) && (
          <View style={styles.badges}>
            {isSharing && <SharingIndicator />}
            {ongoingSos && <OwnSosIndicator sos={ongoingSos} />}
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute' },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xs,
  },
});
