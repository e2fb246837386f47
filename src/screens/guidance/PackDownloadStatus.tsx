import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton, ProgressBar, Text } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import type { DownloadStatus, PackDownload } from '../../services/packs/types';
import { spacing } from '../../theme';

function Progress({ status }: { status: Exclude<DownloadStatus, { phase: 'failed' }> }) {
  const { t } = useTranslation('guidance');
  const format = useFormatters();

  function describeStatus() {
    switch (status.phase) {
      case 'preparing':
        return { label: t('pack.preparing'), progress: status.progress };
      case 'installing':
        return { label: t('pack.installing'), progress: 1 };
      case 'downloading':
        return {
          label: t('pack.downloading', {
            received: format.fileSize(status.receivedBytes),
            total: format.fileSize(status.totalBytes),
          }),
          progress: status.receivedBytes / status.totalBytes,
        };
    }
  }

  const { label, progress } = describeStatus();
  return (
    <View style={styles.body}>
      <Text variant="captionStrong">{label}</Text>
      <ProgressBar progress={progress} label={label} />
    </View>
  );
}

/** A running download with Cancel, or a failed one with its cause and Retry. */
export function PackDownloadStatus({
  download,
  onRetry,
}: {
  download: PackDownload;
  onRetry: () => void;
}) {
  const { t } = useTranslation(['guidance', 'common']);
  const { offlinePacks } = useServices();
  const isFailed = download.phase === 'failed';

  return (
    <View style={styles.row}>
      {isFailed ? (
        <>
          <Text variant="captionStrong" color="error" accessibilityRole="alert" style={styles.body}>
            {t(`pack.failures.${download.failure}`)}
          </Text>
          <Button label={t('common:retry')} size="small" onPress={onRetry} />
        </>
      ) : (
        <Progress status={download} />
      )}
      <IconButton
        icon="close"
        label={t(isFailed ? 'pack.dismiss' : 'pack.cancel')}
        onPress={() => void offlinePacks.cancel(download.stage.stageId)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.xs },
  body: { flex: 1, gap: 6, marginRight: spacing.xs },
});
