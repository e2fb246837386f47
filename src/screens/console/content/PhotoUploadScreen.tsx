import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { EventRead } from '../../../api/generated/endpoints';
import { showErrorToast, showSuccessToast } from '../../../components/feedback/toast';
import { FormScreen, Header, useLeaveAfterSave } from '../../../components/layout';
import { PickerTarget } from '../../../components/media/PickerTarget';
import { Button } from '../../../components/ui';
import { useFilePicker } from '../../../hooks/useFilePicker';
import type { RootScreenProps } from '../../../navigation/types';

import { EditorLoader } from '../editing/EditorLoader';
import { useConsoleEvent } from '../useConsoleEvent';
import { PhotoUploadRow } from './PhotoUploadRow';
import { StageField } from './StageField';
import { usePhotoUploads } from './usePhotoUploads';

/** The form is not virtualized, and each row decodes a camera file for its thumbnail. */
const MAX_BATCH_SIZE = 100;

export function PhotoUploadScreen({ route }: RootScreenProps<'PhotoUpload'>) {
  const { t } = useTranslation('content');
  const query = useConsoleEvent(route.params.eventId);
  return (
    <EditorLoader title={t('photoUpload.title')} query={query}>
      {(event) => <PhotoUploadForm event={event} />}
    </EditorLoader>
  );
}

function PhotoUploadForm({ event }: { event: EventRead }) {
  const { t } = useTranslation('content');
  // A phone that locks suspends the app, and with it a long batch.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const leave = useLeaveAfterSave();
  const { pickImages } = useFilePicker();
  const batch = usePhotoUploads(event.id);
  const { control, getValues } = useForm({
    defaultValues: { stageId: event.currentStage?.id ?? null },
  });
  const { uploads, activeKey } = batch;
  const isUploading = activeKey !== null;
  const pendingCount = uploads.filter(({ isDone }) => !isDone).length;
  const doneCount = uploads.length - pendingCount;
  // The toast's Retry button outlives the render that showed it, and needs the current list.
  const startUploadRef = useRef<() => void>(undefined);

  async function startUpload() {
    if (isUploading) return;
    const result = await batch.uploadBatch(getValues('stageId'));
    if (result.status === 'complete') {
      showSuccessToast(t('photoUpload.complete', { count: uploads.length }));
      leave();
    } else if (result.status === 'interrupted') {
      showErrorToast(result.error, { onRetry: () => startUploadRef.current?.() });
    } else if (result.status === 'hasRefusals') {
      showErrorToast(t('photoUpload.hasRefusals'));
    }
  }

  useEffect(() => {
    startUploadRef.current = startUpload;
  });

  const footer = isUploading ? (
    <Button
      label={t('photoUpload.stop')}
      variant="secondary"
      onPress={batch.cancelBatch}
      style={styles.button}
    />
  ) : (
    <Button
      label={t('photoUpload.start', { count: pendingCount })}
      icon="cloud-upload-outline"
      disabled={pendingCount === 0}
      onPress={startUpload}
      style={styles.button}
    />
  );
  const subtitle =
    isUploading || doneCount > 0
      ? t('photoUpload.progress', { doneCount, totalCount: uploads.length })
      : event.name;

  return (
    <FormScreen
      header={<Header title={t('photoUpload.title')} subtitle={subtitle} leading="close" />}
      hasUnsavedChanges={pendingCount > 0}
      footer={footer}
    >
      {!isUploading && <StageField control={control} name="stageId" eventId={event.id} />}
      {!isUploading && uploads.length < MAX_BATCH_SIZE && (
        <PickerTarget
          icon="images-outline"
          title={t(uploads.length > 0 ? 'photoUpload.chooseMore' : 'photoUpload.choose')}
          description={t('files.imageFormats')}
          onPress={async () => batch.addFiles(await pickImages(MAX_BATCH_SIZE - uploads.length))}
        />
      )}
      {uploads.map((upload) => (
        <PhotoUploadRow
          key={upload.key}
          upload={upload}
          progress={upload.key === activeKey ? batch.progress : null}
          isLocked={isUploading}
          onCaptionChange={(caption) => batch.updateUpload(upload.key, { caption })}
          onRemove={() => batch.removeUpload(upload.key)}
          onCancel={batch.cancelBatch}
        />
      ))}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
