import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import {
  useCreateScheduleItemMutation,
  useDeleteScheduleItemMutation,
  useListScheduleItemsQuery,
  useUpdateScheduleItemMutation,
  type ScheduleItemRead,
} from '../../../api/generated/endpoints';
import { MAX_NAME_LENGTH } from '../../../api/limits';
import { DateField, FieldRow, TextField, TimeField } from '../../../components/form';
import { Text } from '../../../components/ui';
import type { RootScreenProps } from '../../../navigation/types';
import { dropSeconds, getTimeZoneCity } from '../../../utils/format';
import { DeleteButton } from '../editing/DeleteButton';
import { EditorScreen } from '../editing/EditorScreen';
import { EventItemLoader, type EventItemFormProps } from '../editing/EventItemLoader';
import { requiredDate, requiredText, requiredTime } from '../editing/rules';
import { useEditor } from '../editing/useEditor';

const schema = z.object({
  title: requiredText,
  location: z.string(),
  day: requiredDate,
  startTime: requiredTime,
});

export function ScheduleItemEditorScreen({ route }: RootScreenProps<'ScheduleItemEditor'>) {
  const { t } = useTranslation('console');
  const { eventId, itemId } = route.params;
  const listQuery = useListScheduleItemsQuery({ eventId });
  const title = t(itemId ? 'schedule.edit' : 'schedule.newTitle');
  return (
    <EventItemLoader title={title} eventId={eventId} listQuery={listQuery} itemId={itemId}>
      {(props) => <ScheduleItemForm {...props} />}
    </EventItemLoader>
  );
}

function ScheduleItemForm({ title, event, items, item }: EventItemFormProps<ScheduleItemRead>) {
  const { t } = useTranslation('console');
  const [createItem] = useCreateScheduleItemMutation();
  const [updateItem] = useUpdateScheduleItemMutation();
  const [deleteItem] = useDeleteScheduleItemMutation();
  const version = item?.version;
  const { editor, control } = useEditor({
    schema,
    savedValues: {
      title: item?.title ?? '',
      location: item?.location ?? '',
      day: (item ?? items.at(-1))?.day ?? event.startDate,
      startTime: item ? dropSeconds(item.startTime) : '',
    },
    version,
    save: (values, newId) =>
      item
        ? updateItem({ itemId: item.id, scheduleItemUpdate: { ...values, version } }).unwrap()
        : createItem({ eventId: event.id, scheduleItemCreate: { ...values, id: newId } }).unwrap(),
  });

  return (
    <EditorScreen editor={editor} title={title} subtitle={event.name}>
      <TextField
        control={control}
        name="title"
        label={t('fields.title')}
        placeholder={t('schedule.titlePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
      />
      <TextField
        control={control}
        name="location"
        label={t('fields.location')}
        maxLength={MAX_NAME_LENGTH}
      />
      <FieldRow>
        <DateField control={control} name="day" label={t('fields.day')} />
        <TimeField control={control} name="startTime" label={t('fields.startTime')} />
      </FieldRow>
      <Text variant="caption" color="textSecondary">
        {t('schedule.timeZoneNote', {
          timeZone: getTimeZoneCity(event.timeZone),
        })}
      </Text>
      {item && (
        <DeleteButton
          kind="scheduleItem"
          name={item.title}
          onDelete={() => deleteItem({ itemId: item.id, version }).unwrap()}
        />
      )}
    </EditorScreen>
  );
}
