import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PhotoRead } from '../../api/generated/endpoints';
import { Button, Text } from '../../components/ui';
import { useDownload } from '../../hooks/useDownload';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/format';

export function DownloadOriginalButton({ photo }: { photo: PhotoRead }) {
  const { t } = useTranslation('content');
  const format = useFormatters();
  const { startDownload, isDownloading, progress } = useDownload();
  return (
    <View style={styles.download}>
      <Button
        icon="download-outline"
        label={
          isDownloading
            ? t('files.downloading', { percent: Math.round(progress * 100) })
            : t('gallery.downloadOriginal')
        }
        isLoading={isDownloading}
        onPress={() =>
          startDownload({ path: `/photos/${photo.id}/original`, fileName: photo.originalFileName })
        }
      />
      <Text variant="caption" color="textSecondary" align="center">
        {joinDetails(`${photo.width} × ${photo.height}`, format.fileSize(photo.originalSizeBytes))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ download: { gap: spacing.sm, marginTop: spacing.sm } });
