import { useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SosButton } from '../../components/sos/SosButton';
import { ConfirmDialog, IconButton } from '../../components/ui';
import type { Guidance } from '../../services/guidance/createGuidance';
import { radius, spacing } from '../../theme';
import { PANEL_BUTTON_SIZE } from './panelMetrics';

const buttonProps = {
  variant: 'panel',
  size: PANEL_BUTTON_SIZE,
  style: { borderRadius: radius.md },
} as const;

function useTargetIndex(guidance: Guidance) {
  return useSyncExternalStore(guidance.subscribe, () => guidance.getState().targetIndex);
}

function PreviousButton({ guidance }: { guidance: Guidance }) {
  const { t } = useTranslation('guidance');
  const isFirst = useTargetIndex(guidance) === 0;
  return (
    <IconButton
      {...buttonProps}
      icon="play-skip-back"
      label={t('panel.previousWaypoint')}
      disabled={isFirst}
      onPress={guidance.selectPreviousTarget}
    />
  );
}

/** After the last waypoint, this button starts the stage again. */
function NextButton({ guidance }: { guidance: Guidance }) {
  const { t } = useTranslation('guidance');
  const [isConfirming, setIsConfirming] = useState(false);
  const remainingCount = guidance.course.targets.length - useTargetIndex(guidance);

  if (remainingCount > 0) {
    return (
      <IconButton
        {...buttonProps}
        icon="play-skip-forward"
        label={t('panel.nextWaypoint')}
        disabled={remainingCount === 1}
        onPress={guidance.selectNextTarget}
      />
    );
  }
  return (
    <>
      <IconButton
        {...buttonProps}
        icon="refresh"
        label={t('restart.action')}
        onPress={() => setIsConfirming(true)}
      />
      <RestartDialog
        guidance={guidance}
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

function RestartDialog({
  guidance,
  visible,
  onClose,
}: {
  guidance: Guidance;
  visible: boolean;
  onClose: () => void;
}) {
  const { t } = useTranslation('guidance');
  return (
    <ConfirmDialog
      visible={visible}
      title={t('restart.title')}
      message={t('restart.message')}
      confirmLabel={t('restart.confirm')}
      onConfirm={() => {
        onClose();
        guidance.restart();
      }}
      onCancel={onClose}
    />
  );
}

/** SOS stays available while there is no route to guide along. */
export function PanelControls({
  eventId,
  guidance,
}: {
  eventId: string;
  guidance: Guidance | null;
}) {
  return (
    <View style={styles.row}>
      {guidance && <PreviousButton guidance={guidance} />}
      <View style={styles.sos}>
        <SosButton eventId={eventId} />
      </View>
      {guidance && <NextButton guidance={guidance} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  sos: { flex: 1 },
});
