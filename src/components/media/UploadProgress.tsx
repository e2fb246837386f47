import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, ProgressBar, Text } from '../ui';
import { spacing } from '../../theme';

interface UploadProgressProps {
  /** The sent fraction, from 0 to 1. */
  progress: number;
  onCancel: () => void;
}

export function UploadProgress({ progress, onCancel }: UploadProgressProps) {
  const { t } = useTranslation('content');
  const label =
    progress < 1
      ? t('files.uploading', { percent: Math.round(progress * 100) })
      : t('files.processing');
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <Text variant="captionStrong" color="textSecondary">
          {label}
        </Text>
        <ProgressBar progress={progress} label={label} />
      </View>
      <IconButton icon="close" label={t('files.cancelUpload')} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  progress: { flex: 1, gap: spacing.sm },
});
