import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldFrame } from '../form';
import { useField, type FieldProps } from '../form/useField';
import { IconButton, IconTile, Text } from '../ui';
import { useFilePicker } from '../../hooks/useFilePicker';
import { createStyles, radius, spacing } from '../../theme';

import { PickerTarget } from './PickerTarget';
import { UploadProgress } from './UploadProgress';
import { useMediaUpload } from './useMediaUpload';

/** An uploaded document: `id` is what the API takes, `name` is what the field shows. */
export interface FileValue {
  id: string;
  name: string;
}

interface FileFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  onUploadingChange?: (isUploading: boolean) => void;
}

/** Picks and uploads one PDF. The form value is a `FileValue` or null. */
export function FileField<Values extends FieldValues>({
  onUploadingChange,
  ...props
}: FileFieldProps<Values>) {
  const { t } = useTranslation('content');
  const styles = useStyles();
  const { value, setValue, frameProps } = useField(props);
  const { label } = props;
  const { pickDocument } = useFilePicker();
  const upload = useMediaUpload('pdf', onUploadingChange);
  const document: FileValue | null = value;

  const chooseDocument = async () => {
    const file = await pickDocument('application/pdf');
    if (file) await upload.uploadMedia(file, ({ id }) => setValue({ id, name: file.name }));
  };

  return (
    <FieldFrame {...frameProps}>
      {document && (
        <View style={styles.document}>
          <IconTile icon="document-text-outline" />
          <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {document.name}
          </Text>
          <IconButton
            icon="swap-horizontal"
            label={t('files.replace', { label })}
            onPress={chooseDocument}
          />
          <IconButton
            icon="trash-outline"
            label={t('files.remove', { label })}
            onPress={() => setValue(null)}
          />
        </View>
      )}
      {upload.isUploading && (
        <UploadProgress progress={upload.progress} onCancel={upload.cancelUpload} />
      )}
      {!document && !upload.isUploading && (
        <PickerTarget
          icon="document-text-outline"
          title={t('files.chooseDocument')}
          description={t('files.documentFormats')}
          accessibilityLabel={`${label}: ${t('files.chooseDocument')}`}
          onPress={chooseDocument}
        />
      )}
    </FieldFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  document: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  name: { flex: 1, marginLeft: spacing.md },
}));
