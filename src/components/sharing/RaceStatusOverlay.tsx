import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOrganizer } from '../../hooks/useIsOrganizer';
import { useOngoingSos } from '../../hooks/useOwnSos';
import { useSharing } from '../../hooks/useSharing';
import { spacing } from '../../theme';
import { OwnSosIndicator } from '../sos/OwnSosIndicator';
import { SosAlarm } from '../sos/SosAlarm';
import { IndicatorBoundary } from './IndicatorBoundary';
import { SharingIndicator } from './SharingIndicator';

/**
 * Shows the sharing indicator, the crew's SOS and the organizers' alarm under the status bar.
 * It adds its height to the top inset of `children`, so every screen leaves room for it.
 */
export function RaceStatusOverlay({ children }: { children: ReactNode }) {
  const { t } = useTranslation('sos');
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
            {isSharing && (
              <IndicatorBoundary fallbackLabel={t('renderError.sharing')} tone="sharing">
                <SharingIndicator />
              </IndicatorBoundary>
            )}
            {ongoingSos && (
              <IndicatorBoundary fallbackLabel={t('renderError.ownSos')} tone="live">
                <OwnSosIndicator sos={ongoingSos} />
              </IndicatorBoundary>
            )}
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
