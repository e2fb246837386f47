import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  useCreateEventMutation,
  useDeleteEventMutation,
  useUpdateEventMutation,
  type EventRead,
  type SeriesRead,
} from '../../../api/generated/endpoints';
import { MAX_NAME_LENGTH, MAX_PHONE_LENGTH } from '../../../api/limits';
import {
  ChoiceField,
  DateField,
  FieldRow,
  SelectField,
  TextField,
  TimeZoneField,
} from '../../../components/form';
import { ImageField } from '../../../components/media/ImageField';
import { DeleteButton } from '../editing/DeleteButton';
import { EditorScreen } from '../editing/EditorScreen';
import { useEditor } from '../editing/useEditor';
import { EVENT_STATUSES, eventSchema, toEventValues } from './eventSchema';

interface EventFormProps {
  event?: EventRead;
  seriesList: SeriesRead[];
}

export function EventForm({ event, seriesList }: EventFormProps) {
  const { t } = useTranslation(['console', 'ui']);
  const navigation = useNavigation();
  const [createEvent] = useCreateEventMutation();
  const [updateEvent] = useUpdateEventMutation();
  const [deleteEvent] = useDeleteEventMutation();
  const [isUploading, setIsUploading] = useState(false);
  const { editor, control } = useEditor({
    schema: eventSchema,
    savedValues: toEventValues(event),
    version: event?.version,
    save: (values, newId) =>
      event
        ? updateEvent({
            eventId: event.id,
            eventUpdate: { ...values, version: event.version },
          }).unwrap()
        : createEvent({ eventCreate: { ...values, id: newId } }).unwrap(),
    navigateAfterSave: ({ id }) =>
      event
        ? navigation.goBack()
        : navigation.dispatch(StackActions.replace('ConsoleEvent', { eventId: id })),
  });
  const startDate = useWatch({ control, name: 'startDate' });

  return (
    <EditorScreen
      editor={editor}
      title={t(event ? 'details.title' : 'details.newTitle')}
      subtitle={event?.name ?? t('details.newSubtitle')}
      saveLabel={event ? undefined : t('details.create')}
      isUploading={isUploading}
    >
      <TextField
        control={control}
        name="name"
        label={t('fields.name')}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
      />
      <TextField
        control={control}
        name="location"
        label={t('fields.location')}
        placeholder={t('details.locationPlaceholder')}
        maxLength={MAX_NAME_LENGTH}
      />
      <FieldRow>
        <DateField control={control} name="startDate" label={t('fields.startDate')} />
        <DateField
          control={control}
          name="endDate"
          label={t('fields.endDate')}
          minimumDate={startDate}
        />
      </FieldRow>
      <TimeZoneField
        control={control}
        name="timeZone"
        label={t('fields.timeZone')}
        hint={t('details.timeZoneHint')}
      />
      {seriesList.length > 0 && (
        <SelectField
          control={control}
          name="seriesId"
          label={t('fields.seriesId')}
          emptyLabel={t('details.noSeries')}
          options={seriesList.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <ImageField
        control={control}
        name="cover"
        label={t('fields.cover')}
        onUploadingChange={setIsUploading}
      />
      <TextField
        control={control}
        name="emergencyPhone"
        label={t('fields.emergencyPhone')}
        hint={t('details.emergencyPhoneHint')}
        keyboardType="phone-pad"
        maxLength={MAX_PHONE_LENGTH}
      />
      {event && (
        <>
          <ChoiceField
            control={control}
            name="status"
            label={t('fields.status')}
            hint={t('details.statusHint')}
            options={EVENT_STATUSES.map((value) => ({
              value,
              label: t(`ui:eventStatus.${value}`),
            }))}
          />
          <DeleteButton
            kind="event"
            name={event.name}
            onDelete={() => deleteEvent({ eventId: event.id, version: event.version }).unwrap()}
            navigateAfterDelete={() =>
              navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Console' }))
            }
          />
        </>
      )}
    </EditorScreen>
  );
}
