import { Image } from 'expo-image';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldFrame } from '../form';
import { useField, type FieldProps } from '../form/useField';
import { IconButton } from '../ui';
import { useFilePicker } from '../../hooks/useFilePicker';
import { createStyles, radius, spacing } from '../../theme';

import { PickerTarget } from './PickerTarget';
import { UploadProgress } from './UploadProgress';
import { useMediaUpload } from './useMediaUpload';

/** An uploaded image: `id` is what the API takes, `url` is what the field shows. */
export interface ImageValue {
  id: string;
  url: string;
}

export function toImageValue(id?: string | null, url?: string | null): ImageValue | null {
  return id && url ? { id, url } : null;
}

interface ImageFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  shape?: 'cover' | 'portrait';
  onUploadingChange?: (isUploading: boolean) => void;
}

/** Picks and uploads one image. The form value is an `ImageValue` or null. */
export function ImageField<Values extends FieldValues>({
  shape = 'cover',
  onUploadingChange,
  ...props
}: ImageFieldProps<Values>) {
  const { t } = useTranslation('content');
  const styles = useStyles();
  const { value, setValue, frameProps } = useField(props);
  const { label } = props;
  const { pickImages } = useFilePicker();
  const upload = useMediaUpload('image', onUploadingChange);
  const image: ImageValue | null = value;

  const chooseImage = async () => {
    const [file] = await pickImages(1);
    if (file) await upload.uploadMedia(file, ({ id, url }) => setValue({ id, url }));
  };

  const isCover = shape === 'cover';
  const buttonVariant = isCover ? 'overlay' : 'filled';
  return (
    <FieldFrame {...frameProps}>
      {image && (
        <View style={!isCover && styles.portraitRow}>
          <Image source={image.url} accessibilityLabel={label} style={styles[shape]} />
          <View style={[styles.actions, isCover && styles.coverActions]}>
            <IconButton
              icon="image-outline"
              label={t('files.replace', { label })}
              variant={buttonVariant}
              onPress={chooseImage}
            />
            <IconButton
              icon="trash-outline"
              label={t('files.remove', { label })}
              variant={buttonVariant}
              onPress={() => setValue(null)}
            />
          </View>
        </View>
      )}
      {upload.isUploading && (
        <UploadProgress progress={upload.progress} onCancel={upload.cancelUpload} />
      )}
      {!image && !upload.isUploading && (
        <PickerTarget
          icon="image-outline"
          title={t('files.chooseImage')}
          description={t('files.imageFormats')}
          accessibilityLabel={`${label}: ${t('files.chooseImage')}`}
          onPress={chooseImage}
        />
      )}
    </FieldFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cover: { aspectRatio: 16 / 9, borderRadius: radius.md, backgroundColor: colors.surface },
  portrait: { width: 88, height: 88, borderRadius: radius.pill, backgroundColor: colors.surface },
  portraitRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  actions: { flexDirection: 'row', gap: spacing.sm },
  coverActions: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
