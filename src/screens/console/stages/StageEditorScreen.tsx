import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import {
  useCreateStageMutation,
  useDeleteStageMutation,
  useListStagesQuery,
  useUpdateStageMutation,
  type StageRead,
} from '../../../api/generated/endpoints';
import { MAX_NAME_LENGTH } from '../../../api/limits';
import { DateField, FieldRow, NumberField, TextField } from '../../../components/form';
import { Notice } from '../../../components/ui';
import { useFormatters } from '../../../hooks/useFormatters';
import type { RootScreenProps } from '../../../navigation/types';
import { DeleteButton } from '../editing/DeleteButton';
import { EditorScreen } from '../editing/EditorScreen';
import { EventItemLoader, type EventItemFormProps } from '../editing/EventItemLoader';
import { requiredDate, requiredNumber, requiredText } from '../editing/rules';
import { useEditor } from '../editing/useEditor';
import { suggestNextStage } from './suggestNextStage';

const MAX_STAGE_NUMBER_DIGITS = 2;

const schema = z.object({ name: requiredText, number: requiredNumber, date: requiredDate });

export function StageEditorScreen({ route }: RootScreenProps<'StageEditor'>) {
  const { t } = useTranslation('console');
  const { eventId, stageId } = route.params;
  const listQuery = useListStagesQuery({ eventId });
  const title = t(stageId ? 'stages.edit' : 'stages.newTitle');
  return (
    <EventItemLoader title={title} eventId={eventId} listQuery={listQuery} itemId={stageId}>
      {(props) => <StageForm {...props} />}
    </EventItemLoader>
  );
}

function StageForm({ title, event, items: stages, item: stage }: EventItemFormProps<StageRead>) {
  const { t } = useTranslation('console');
  const format = useFormatters();
  const [createStage] = useCreateStageMutation();
  const [updateStage] = useUpdateStageMutation();
  const [deleteStage] = useDeleteStageMutation();
  const version = stage?.version;
  const { number, date } = stage ?? suggestNextStage(event, stages);
  const { editor, control } = useEditor({
    schema,
    savedValues: { name: stage?.name ?? '', number, date },
    version,
    save: (values, newId) =>
      stage
        ? updateStage({ stageId: stage.id, stageUpdate: { ...values, version } }).unwrap()
        : createStage({ eventId: event.id, stageCreate: { ...values, id: newId } }).unwrap(),
  });
  const chosenDate = useWatch({ control, name: 'date' });
  const { startDate, endDate } = event;

  return (
    <EditorScreen editor={editor} title={title} subtitle={event.name}>
      <TextField
        control={control}
        name="name"
        label={t('fields.name')}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
      />
      <FieldRow>
        <NumberField
          control={control}
          name="number"
          label={t('fields.number')}
          hint={t('stages.numberHint')}
          maxLength={MAX_STAGE_NUMBER_DIGITS}
        />
        <DateField control={control} name="date" label={t('fields.date')} />
      </FieldRow>
      {(chosenDate < startDate || chosenDate > endDate) && (
        <Notice
          message={t('stages.outsideDates', { dates: format.dateRange(startDate, endDate) })}
        />
      )}
      {stage && (
        <DeleteButton
          kind="stage"
          name={stage.name}
          onDelete={() => deleteStage({ stageId: stage.id, version }).unwrap()}
        />
      )}
    </EditorScreen>
  );
}
