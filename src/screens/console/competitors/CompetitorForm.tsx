import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useCreateCompetitorMutation,
  useDeleteCompetitorMutation,
  useUpdateCompetitorMutation,
  type CategoryRead,
  type CompetitorRead,
  type EventRead,
} from '../../../api/generated/endpoints';
import { MAX_NAME_LENGTH, MAX_RACE_NUMBER_DIGITS } from '../../../api/limits';
import {
  ChoiceField,
  CountryField,
  FieldRow,
  NumberField,
  TextField,
} from '../../../components/form';
import { ImageField } from '../../../components/media/ImageField';
import { Notice } from '../../../components/ui';
import { DeleteButton } from '../editing/DeleteButton';
import { EditorScreen } from '../editing/EditorScreen';
import { useEditor } from '../editing/useEditor';
import { competitorSchema, toCompetitorValues } from './competitorSchema';

const nameInputProps = {
  autoCapitalize: 'words',
  autoCorrect: false,
  maxLength: MAX_NAME_LENGTH,
} as const;

interface CompetitorFormProps {
  title: string;
  event: EventRead;
  categories: CategoryRead[];
  competitor?: CompetitorRead;
}

export function CompetitorForm({ title, event, categories, competitor }: CompetitorFormProps) {
  const { t } = useTranslation('console');
  const [createCompetitor] = useCreateCompetitorMutation();
  const [updateCompetitor] = useUpdateCompetitorMutation();
  const [deleteCompetitor] = useDeleteCompetitorMutation();
  const [isUploading, setIsUploading] = useState(false);
  const version = competitor?.version;
  const { editor, control } = useEditor({
    schema: competitorSchema,
    savedValues: toCompetitorValues(competitor, categories),
    version,
    save: (values, newId) =>
      competitor
        ? updateCompetitor({
            competitorId: competitor.id,
            competitorUpdate: { ...values, version },
          }).unwrap()
        : createCompetitor({
            eventId: event.id,
            competitorCreate: { ...values, id: newId },
          }).unwrap(),
  });

  return (
    <EditorScreen editor={editor} title={title} subtitle={event.name} isUploading={isUploading}>
      {competitor?.userId ? <Notice tone="info" message={t('competitors.registered')} /> : null}
      <TextField control={control} name="name" label={t('fields.name')} {...nameInputProps} />
      <FieldRow>
        <NumberField
          control={control}
          name="raceNumber"
          label={t('fields.raceNumber')}
          maxLength={MAX_RACE_NUMBER_DIGITS}
        />
        <CountryField
          control={control}
          name="nationality"
          label={t('fields.nationality')}
          emptyLabel={t('competitors.noNationality')}
        />
      </FieldRow>
      <ChoiceField
        control={control}
        name="categoryId"
        label={t('fields.categoryId')}
        options={categories.map(({ id, name, colour }) => ({
          value: id,
          label: name,
          dotColor: colour,
        }))}
      />
      <TextField
        control={control}
        name="vehicle"
        label={t('fields.vehicle')}
        placeholder={t('competitors.vehiclePlaceholder')}
        {...nameInputProps}
      />
      <TextField control={control} name="team" label={t('fields.team')} {...nameInputProps} />
      <TextField
        control={control}
        name="coDriverName"
        label={t('fields.coDriverName')}
        {...nameInputProps}
      />
      <ImageField
        control={control}
        name="photo"
        label={t('fields.photo')}
        shape="portrait"
        onUploadingChange={setIsUploading}
      />
      {competitor && (
        <DeleteButton
          kind="competitor"
          name={competitor.name}
          onDelete={() => deleteCompetitor({ competitorId: competitor.id, version }).unwrap()}
        />
      )}
    </EditorScreen>
  );
}
