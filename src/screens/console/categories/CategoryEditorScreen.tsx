import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import {
  useCreateCategoryMutation,
  useDeleteCategoryMutation,
  useListCategoriesQuery,
  useUpdateCategoryMutation,
  type CategoryRead,
} from '../../../api/generated/endpoints';
import { MAX_NAME_LENGTH } from '../../../api/limits';
import { ColorField, TextField } from '../../../components/form';
import { ListGroup, ListRow, NumberPlate } from '../../../components/ui';
import type { RootScreenProps } from '../../../navigation/types';
import { CATEGORY_COLORS } from '../../../theme';
import { DeleteButton } from '../editing/DeleteButton';
import { EditorScreen } from '../editing/EditorScreen';
import { EventItemLoader, type EventItemFormProps } from '../editing/EventItemLoader';
import { requiredText } from '../editing/rules';
import { useEditor } from '../editing/useEditor';

const PREVIEW_RACE_NUMBER = 204;

const schema = z.object({ name: requiredText, colour: z.string() });

function findUnusedColor(categories: CategoryRead[]): string {
  const isUnused = (color: string) => categories.every(({ colour }) => colour !== color);
  return Object.values(CATEGORY_COLORS).find(isUnused) ?? CATEGORY_COLORS.orange;
}

export function CategoryEditorScreen({ route }: RootScreenProps<'CategoryEditor'>) {
  const { t } = useTranslation('console');
  const { eventId, categoryId } = route.params;
  const listQuery = useListCategoriesQuery({ eventId });
  const title = t(categoryId ? 'categories.edit' : 'categories.newTitle');
  return (
    <EventItemLoader title={title} eventId={eventId} listQuery={listQuery} itemId={categoryId}>
      {(props) => <CategoryForm {...props} />}
    </EventItemLoader>
  );
}

function CategoryForm({
  title,
  event,
  items: categories,
  item: category,
}: EventItemFormProps<CategoryRead>) {
  const { t } = useTranslation('console');
  const [createCategory] = useCreateCategoryMutation();
  const [updateCategory] = useUpdateCategoryMutation();
  const [deleteCategory] = useDeleteCategoryMutation();
  const version = category?.version;
  const { editor, control } = useEditor({
    schema,
    savedValues: {
      name: category?.name ?? '',
      colour: category?.colour ?? findUnusedColor(categories),
    },
    version,
    save: (values, newId) =>
      category
        ? updateCategory({
            categoryId: category.id,
            categoryUpdate: { ...values, version },
          }).unwrap()
        : createCategory({ eventId: event.id, categoryCreate: { ...values, id: newId } }).unwrap(),
  });
  const colour = useWatch({ control, name: 'colour' });

  return (
    <EditorScreen editor={editor} title={title} subtitle={event.name}>
      <TextField
        control={control}
        name="name"
        label={t('fields.name')}
        placeholder={t('categories.namePlaceholder')}
        hint={t('categories.nameHint')}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
      />
      <ColorField control={control} name="colour" label={t('fields.colour')} />
      <ListGroup>
        <ListRow
          leading={<NumberPlate raceNumber={PREVIEW_RACE_NUMBER} color={colour} size="large" />}
          title={t('categories.previewTitle')}
          subtitle={t('categories.preview')}
        />
      </ListGroup>
      {category && (
        <DeleteButton
          kind="category"
          name={category.name}
          onDelete={() => deleteCategory({ categoryId: category.id, version }).unwrap()}
        />
      )}
    </EditorScreen>
  );
}
