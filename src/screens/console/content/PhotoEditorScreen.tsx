import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import {
  useDeletePhotoMutation,
  useGetPhotoQuery,
  useUpdatePhotoMutation,
  type PhotoRead,
} from '../../../api/generated/endpoints';
import { TextField } from '../../../components/form';
import { Picture } from '../../../components/media/Picture';
import type { RootScreenProps } from '../../../navigation/types';
import { radius } from '../../../theme';

import { DeleteButton } from '../editing/DeleteButton';
import { EditorLoader } from '../editing/EditorLoader';
import { EditorScreen } from '../editing/EditorScreen';
import { useEditor } from '../editing/useEditor';
import { StageField } from './StageField';
import { MAX_CAPTION_LENGTH } from './usePhotoUploads';

const schema = z.object({ caption: z.string().trim(), stageId: z.string().nullable() });

export function PhotoEditorScreen({ route }: RootScreenProps<'PhotoEditor'>) {
  const { t } = useTranslation('content');
  const query = useGetPhotoQuery({ photoId: route.params.photoId });
  return (
    <EditorLoader title={t('photoEditor.title')} query={query}>
      {(photo) => <PhotoForm photo={photo} />}
    </EditorLoader>
  );
}

function PhotoForm({ photo }: { photo: PhotoRead }) {
  const { t } = useTranslation(['content', 'console']);
  const [updatePhoto] = useUpdatePhotoMutation();
  const [deletePhoto] = useDeletePhotoMutation();
  const { id: photoId, version } = photo;
  const { editor, control } = useEditor({
    schema,
    savedValues: { caption: photo.caption, stageId: photo.stageId },
    version,
    save: (values) => updatePhoto({ photoId, photoUpdate: { ...values, version } }).unwrap(),
  });

  return (
    <EditorScreen editor={editor} title={t('photoEditor.title')}>
      <Picture
        url={photo.imageUrl}
        previewUrl={photo.thumbUrl}
        // A portrait photo is cropped to a square, which keeps the fields in view.
        style={{ aspectRatio: Math.max(photo.width / photo.height, 1), borderRadius: radius.lg }}
      />
      <TextField
        control={control}
        name="caption"
        label={t('console:fields.caption')}
        multiline
        maxLength={MAX_CAPTION_LENGTH}
      />
      <StageField control={control} name="stageId" eventId={photo.eventId} />
      <DeleteButton
        kind="photo"
        name={t('photoEditor.deletionName')}
        onDelete={() => deletePhoto({ photoId, version }).unwrap()}
      />
    </EditorScreen>
  );
}
