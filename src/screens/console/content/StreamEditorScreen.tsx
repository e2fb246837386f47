import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import {
  useCreateStreamMutation,
  useDeleteStreamMutation,
  useListStreamsQuery,
  useUpdateStreamMutation,
  type StreamRead,
} from '../../../api/generated/endpoints';
import { MAX_NAME_LENGTH } from '../../../api/limits';
import { SwitchField, TextField } from '../../../components/form';
import { ImageField, toImageValue } from '../../../components/media/ImageField';
import { Button } from '../../../components/ui';
import { useEventRoom } from '../../../hooks/useEventRoom';
import { i18n } from '../../../i18n/i18n';
import type { RootScreenProps } from '../../../navigation/types';

import { DeleteButton } from '../editing/DeleteButton';
import { EditorLoader } from '../editing/EditorLoader';
import { EditorScreen } from '../editing/EditorScreen';
import { createErrorOptions, requiredText, uploadedImage } from '../editing/rules';
import { selectItem } from '../editing/selectItem';
import { useEditor } from '../editing/useEditor';
import { StageField } from './StageField';

const MAX_URL_LENGTH = 2000;

const schema = z.object({
  title: requiredText,
  hlsUrl: z
    .string(createErrorOptions(() => i18n.t('console:errors.https_required')))
    .trim()
    .regex(/^https?:\/\/\S+$/i),
  stageId: z.string().nullable(),
  poster: uploadedImage,
  isLive: z.boolean(),
});

export function StreamEditorScreen({ route }: RootScreenProps<'StreamEditor'>) {
  const { t } = useTranslation('content');
  const { eventId, streamId } = route.params;
  const query = selectItem(useListStreamsQuery({ eventId }), streamId);
  const title = t(streamId ? 'streamEditor.editTitle' : 'streamEditor.addTitle');
  useEventRoom(eventId);
  return (
    <EditorLoader title={title} query={query}>
      {({ item }) => <StreamForm title={title} eventId={eventId} stream={item} />}
    </EditorLoader>
  );
}

interface StreamFormProps {
  title: string;
  eventId: string;
  stream: StreamRead | undefined;
}

function StreamForm({ title, eventId, stream }: StreamFormProps) {
  const { t } = useTranslation(['content', 'console']);
  const navigation = useNavigation();
  const [createStream] = useCreateStreamMutation();
  const [updateStream] = useUpdateStreamMutation();
  const [deleteStream] = useDeleteStreamMutation();
  const [isUploading, setIsUploading] = useState(false);
  const version = stream?.version;
  const { editor, control } = useEditor({
    schema,
    savedValues: {
      title: stream?.title ?? '',
      hlsUrl: stream?.hlsUrl ?? '',
      stageId: stream?.stageId ?? null,
      poster: toImageValue(stream?.posterMediaId, stream?.posterUrl),
      isLive: stream?.isLive ?? false,
    },
    version,
    save: ({ poster, ...values }, newId) => {
      const fields = { ...values, posterMediaId: poster?.id ?? null };
      return stream
        ? updateStream({ streamId: stream.id, streamUpdate: { ...fields, version } }).unwrap()
        : createStream({ eventId, streamCreate: { ...fields, id: newId } }).unwrap();
    },
  });

  return (
    <EditorScreen editor={editor} title={title} isUploading={isUploading}>
      <TextField
        control={control}
        name="title"
        label={t('console:fields.title')}
        maxLength={MAX_NAME_LENGTH}
      />
      <TextField
        control={control}
        name="hlsUrl"
        label={t('console:fields.hlsUrl')}
        hint={t('streamEditor.urlHint')}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_URL_LENGTH}
      />
      <StageField control={control} name="stageId" eventId={eventId} />
      <SwitchField
        control={control}
        name="isLive"
        label={t('console:fields.isLive')}
        hint={t('streamEditor.liveHint')}
      />
      <ImageField
        control={control}
        name="poster"
        label={t('console:fields.poster')}
        hint={t('streamEditor.posterHint')}
        onUploadingChange={setIsUploading}
      />
      {stream && (
        <>
          <Button
            label={t('streamEditor.watch')}
            icon="play-outline"
            variant="secondary"
            disabled={editor.hasUnsavedChanges}
            onPress={() => navigation.navigate('StreamPlayer', { eventId, streamId: stream.id })}
          />
          <DeleteButton
            kind="stream"
            name={stream.title}
            onDelete={() => deleteStream({ streamId: stream.id, version }).unwrap()}
          />
        </>
      )}
    </EditorScreen>
  );
}
