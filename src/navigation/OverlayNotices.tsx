import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Toast from 'react-native-toast-message';

import { repeatLastToast } from '../components/feedback/toast';
import { SosAlarm } from '../components/sos/SosAlarm';
import { toastConfig } from '../components/ui';
import { useIsOrganizer } from '../hooks/useIsOrganizer';
import { spacing } from '../theme';

interface OverlayNoticesProps {
  /** The phone's own inset, without the height of the alarm. */
  topInset: number;
  dismissOverlay: () => void;
}

/** The alarm and the toast above an open sheet or dialog. The last mounted `Toast` is the active one. */
export function OverlayNotices({ topInset, dismissOverlay }: OverlayNoticesProps) {
  const isOrganizer = useIsOrganizer();
  const isToastVisibleRef = useRef(false);

  // A sheet that closes right after it has shown a toast hands that toast to the layer below.
  useEffect(
    () => () => {
      if (isToastVisibleRef.current) repeatLastToast();
    },
    [],
  );

  return (
    <>
      <View style={[styles.alarm, { top: topInset }]}>
        {isOrganizer && <SosAlarm isSilent onOpen={dismissOverlay} />}
      </View>
      <Toast
        config={toastConfig}
        topOffset={topInset + spacing.sm}
        onShow={() => (isToastVisibleRef.current = true)}
        onHide={() => (isToastVisibleRef.current = false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ alarm: { position: 'absolute', right: 0, left: 0 } });
