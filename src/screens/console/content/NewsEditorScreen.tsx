import { skipToken } from '@reduxjs/toolkit/query';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import {
  useCreateNewsItemMutation,
  useDeleteNewsItemMutation,
  useGetNewsItemQuery,
  useUpdateNewsItemMutation,
  type NewsItemRead,
} from '../../../api/generated/endpoints';
import { MAX_NAME_LENGTH } from '../../../api/limits';
import { SwitchField, TextField } from '../../../components/form';
import { ImageField, toImageValue } from '../../../components/media/ImageField';
import { RichTextField } from '../../../components/richText/RichTextField';
import { useEventRoom } from '../../../hooks/useEventRoom';
import type { RootScreenProps } from '../../../navigation/types';

import { DeleteButton } from '../editing/DeleteButton';
import { EditorLoader } from '../editing/EditorLoader';
import { EditorScreen } from '../editing/EditorScreen';
import { requiredText, uploadedImage } from '../editing/rules';
import { useEditor } from '../editing/useEditor';

const schema = z.object({
  title: requiredText,
  bodyHtml: z.string(),
  cover: uploadedImage,
  isDraft: z.boolean(),
});

export function NewsEditorScreen({ route }: RootScreenProps<'NewsEditor'>) {
  const { t } = useTranslation('content');
  const { eventId, newsId } = route.params;
  const query = useGetNewsItemQuery(newsId ? { newsId } : skipToken);
  useEventRoom(eventId);

  if (!newsId) return <NewsForm eventId={eventId} />;
  return (
    <EditorLoader title={t('newsEditor.editTitle')} query={query}>
      {(item) => <NewsForm eventId={eventId} item={item} />}
    </EditorLoader>
  );
}

function NewsForm({ eventId, item }: { eventId: string; item?: NewsItemRead }) {
  const { t } = useTranslation(['content', 'console']);
  const navigation = useNavigation<RootScreenProps<'NewsEditor'>['navigation']>();
  const [createNewsItem] = useCreateNewsItemMutation();
  const [updateNewsItem] = useUpdateNewsItemMutation();
  const [deleteNewsItem] = useDeleteNewsItemMutation();
  const [isUploading, setIsUploading] = useState(false);
  const version = item?.version;
  const { editor, control } = useEditor({
    schema,
    savedValues: {
      title: item?.title ?? '',
      bodyHtml: item?.bodyHtml ?? '',
      cover: toImageValue(item?.coverMediaId, item?.coverUrl),
      isDraft: item?.publishedAt === null,
    },
    version,
    save: ({ cover, isDraft, ...texts }, newId) => {
      const fields = { ...texts, coverMediaId: cover?.id ?? null, isPublished: !isDraft };
      return item
        ? updateNewsItem({ newsId: item.id, newsItemUpdate: { ...fields, version } }).unwrap()
        : createNewsItem({ eventId, newsItemCreate: { ...fields, id: newId } }).unwrap();
    },
    navigateAfterSave: ({ publishedAt }) => {
      // The console's list switches to where the saved item now is.
      const isFromConsole = navigation.getState().routes.at(-2)?.name === 'ConsoleNews';
      const list = publishedAt ? 'published' : 'drafts';
      if (isFromConsole) navigation.popTo('ConsoleNews', { eventId, list });
      else navigation.goBack();
    },
  });
  const isDraft = useWatch({ control, name: 'isDraft' });
  const publishLabel = item?.publishedAt ? undefined : t('newsEditor.publish');

  return (
    <EditorScreen
      editor={editor}
      title={t(item ? 'newsEditor.editTitle' : 'newsEditor.addTitle')}
      saveLabel={isDraft ? t('newsEditor.saveDraft') : publishLabel}
      isUploading={isUploading}
    >
      <TextField
        control={control}
        name="title"
        label={t('console:fields.title')}
        isWrapping
        maxLength={MAX_NAME_LENGTH}
      />
      <RichTextField control={control} name="bodyHtml" label={t('console:fields.bodyHtml')} />
      <ImageField
        control={control}
        name="cover"
        label={t('console:fields.cover')}
        onUploadingChange={setIsUploading}
      />
      <SwitchField
        control={control}
        name="isDraft"
        label={t('console:fields.isDraft')}
        hint={t('newsEditor.draftHint')}
      />
      {item && (
        <DeleteButton
          kind="newsItem"
          name={item.title}
          onDelete={() => deleteNewsItem({ newsId: item.id, version }).unwrap()}
        />
      )}
    </EditorScreen>
  );
}
