import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Input } from '../../../components/form';
import { FieldError } from '../../../components/form/FieldFrame';
import { Picture } from '../../../components/media/Picture';
import { UploadProgress } from '../../../components/media/UploadProgress';
import { Badge, Card, IconButton, Text } from '../../../components/ui';
import { useFormatters } from '../../../hooks/useFormatters';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import { radius, spacing } from '../../../theme';

import { MAX_CAPTION_LENGTH, type PhotoUpload } from './usePhotoUploads';

interface PhotoUploadRowProps {
  upload: PhotoUpload;
  /** The sent fraction while this is the file being sent, otherwise null. */
  progress: number | null;
  /** True while the batch runs. */
  isLocked: boolean;
  onCaptionChange: (caption: string) => void;
  onRemove: () => void;
  onCancel: () => void;
}

export function PhotoUploadRow(props: PhotoUploadRowProps) {
  const { upload, progress, isLocked, onCaptionChange, onRemove, onCancel } = props;
  const { file, caption, isDone, error } = upload;
  const { t } = useTranslation(['content', 'console']);
  const format = useFormatters();
  const isEditable = !isLocked && !isDone;
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Picture url={file.uri} style={styles.thumbnail} />
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {(!isEditable && caption) || file.name}
          </Text>
          {file.sizeBytes !== null && (
            <Text variant="caption" color="textSecondary">
              {format.fileSize(file.sizeBytes)}
            </Text>
          )}
        </View>
        {isDone && <Badge tone="accent" icon="checkmark" label={t('photoUpload.done')} />}
        {isLocked && !isDone && progress === null && !error && (
          <Badge label={t('photoUpload.waiting')} />
        )}
        {isEditable && (
          <IconButton
            icon="trash-outline"
            label={t('files.remove', { label: file.name })}
            onPress={onRemove}
          />
        )}
      </View>
      {progress !== null && <UploadProgress progress={progress} onCancel={onCancel} />}
      {error && progress === null && <FieldError message={getErrorMessage(error)} />}
      {isEditable && (
        <Input
          label={t('console:fields.caption')}
          value={caption}
          onChangeText={onCaptionChange}
          maxLength={MAX_CAPTION_LENGTH}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: 64, height: 64, borderRadius: radius.sm },
  texts: { flex: 1 },
});
