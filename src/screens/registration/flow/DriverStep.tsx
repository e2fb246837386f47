import { useTranslation } from 'react-i18next';

import { MAX_NAME_LENGTH, MAX_PHONE_LENGTH } from '../../../api/limits';
import {
  ChoiceField,
  CountryField,
  DateField,
  FieldRow,
  TextField,
} from '../../../components/form';
import { ImageField } from '../../../components/media/ImageField';
import { useBloodTypeLabel } from '../../../components/registration/entryFacts';
import { SectionLabel } from '../../../components/ui';
import { BLOOD_TYPES } from './entryRules';
import type { StepProps } from './types';

const INITIAL_BIRTH_DATE = '1990-01-01';

const nameProps = {
  autoCapitalize: 'words',
  autoCorrect: false,
  maxLength: MAX_NAME_LENGTH,
} as const;

interface DriverStepProps extends StepProps {
  onUploadingChange: (isUploading: boolean) => void;
}

export function DriverStep({ control, context: { event }, onUploadingChange }: DriverStepProps) {
  const { t } = useTranslation('registration');
  const getBloodTypeLabel = useBloodTypeLabel();

  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('fields.name')}
        autoComplete="name"
        {...nameProps}
      />
      <DateField
        control={control}
        name="birthDate"
        label={t('fields.birthDate')}
        initialDate={INITIAL_BIRTH_DATE}
        maximumDate={event.startDate}
      />
      <FieldRow>
        <CountryField control={control} name="nationality" label={t('fields.nationality')} />
        <TextField
          control={control}
          name="licenceNo"
          label={t('fields.licenceNo')}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={MAX_NAME_LENGTH}
        />
      </FieldRow>
      <ChoiceField
        control={control}
        name="bloodType"
        label={t('fields.bloodType')}
        options={BLOOD_TYPES.map((value) => ({ value, label: getBloodTypeLabel(value) }))}
      />
      <SectionLabel>{t('driver.emergencyContact')}</SectionLabel>
      <TextField
        control={control}
        name="emergencyName"
        label={t('fields.emergencyName')}
        {...nameProps}
      />
      <TextField
        control={control}
        name="emergencyPhone"
        label={t('fields.emergencyPhone')}
        hint={t('driver.phoneHint')}
        keyboardType="phone-pad"
        maxLength={MAX_PHONE_LENGTH}
      />
      <SectionLabel>{t('driver.optional')}</SectionLabel>
      <TextField
        control={control}
        name="coDriverName"
        label={t('fields.coDriverName')}
        {...nameProps}
      />
      <TextField control={control} name="team" label={t('fields.team')} {...nameProps} />
      <ImageField
        control={control}
        name="photo"
        label={t('fields.photo')}
        hint={t('driver.photoHint')}
        shape="portrait"
        onUploadingChange={onUploadingChange}
      />
    </>
  );
}
