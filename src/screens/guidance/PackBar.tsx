import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOfflinePacks } from '../../hooks/useOfflinePacks';
import { useServices } from '../../hooks/useServices';
import { CONTROL_HEIGHT, createStyles, radius, spacing } from '../../theme';
import { usePackStatus } from './usePackStatus';
import { PackDownloadStatus } from './PackDownloadStatus';
import type { NavigableStage } from './useNavigableStages';
import { usePackSize } from './usePackSize';

function DownloadButton({
  label,
  routeId,
  onPress,
}: {
  label: string;
  routeId: string;
  onPress: () => void;
}) {
  const styles = useStyles();
  const format = useFormatters();
  const sizeBytes = usePackSize(routeId);

  return (
    <Touchable haptic="impact" onPress={onPress} style={[styles.bar, styles.button]}>
      <Icon name="cloud-download-outline" color="accent" />
      <Text variant="bodyBold" color="accent" style={styles.label}>
        {label}
      </Text>
      {sizeBytes !== undefined && (
        <Text variant="captionStrong" color="panelTextSecondary">
          {format.fileSize(sizeBytes)}
        </Text>
      )}
    </Touchable>
  );
}

/** Offers the stage's pack and follows its download. A current pack needs no room on the panel. */
export function PackBar({ stage }: { stage: NavigableStage }) {
  const { t } = useTranslation('guidance');
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { offlinePacks } = useServices();
  const { packs, downloads } = useOfflinePacks();
  const getPackStatus = usePackStatus();
  const { summary, ...packStage } = stage;
  const download = downloads[stage.stageId];
  const status = getPackStatus(packs[stage.stageId], summary);
  const startDownload = () => void offlinePacks.download(packStage);

  if (download) {
    return (
      <View style={styles.bar}>
        <PackDownloadStatus download={download} onRetry={startDownload} />
      </View>
    );
  }
  if (!isOnline || (status !== 'missing' && status !== 'outdated')) return null;
  return (
    <DownloadButton
      key={summary?.revision}
      label={t(status === 'missing' ? 'pack.download' : 'pack.downloadUpdate')}
      routeId={stage.routeId}
      onPress={startDownload}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    minHeight: CONTROL_HEIGHT + spacing.xs,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.md,
    borderRadius: radius.lg,
    backgroundColor: colors.panelRaised,
  },
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingRight: spacing.md },
  label: { flex: 1 },
}));
