import { skipToken } from '@reduxjs/toolkit/query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGetRaceNumberAvailabilityQuery } from '../../../api/generated/endpoints';
import { MAX_NAME_LENGTH, MAX_RACE_NUMBER_DIGITS } from '../../../api/limits';
import { FieldRow, NumberField, TextField } from '../../../components/form';
import { Card, NumberPlate, Text } from '../../../components/ui';
import { spacing } from '../../../theme';
import { MAX_VEHICLE_NAME_LENGTH } from './entryRules';
import type { StepProps } from './types';

const nameProps = {
  autoCapitalize: 'words',
  autoCorrect: false,
  maxLength: MAX_VEHICLE_NAME_LENGTH,
} as const;

/** Warns inside the field's frame, the only part of the form that stays above the keyboard. */
function RaceNumberField({ control, context: { event, categories } }: StepProps) {
  const { t } = useTranslation('registration');
  const [raceNumber, categoryId] = useWatch({ control, name: ['requestedNumber', 'categoryId'] });
  const { currentData: availability } = useGetRaceNumberAvailabilityQuery(
    raceNumber === null ? skipToken : { eventId: event.id, raceNumber },
  );

  const isTaken = availability?.isTaken;
  const color = categories.find(({ id }) => id === categoryId)?.colour;

  return (
    <>
      <NumberField
        control={control}
        name="requestedNumber"
        label={t('fields.requestedNumber')}
        warning={isTaken ? t('vehicle.takenTitle', { raceNumber }) : undefined}
        hint={t(isTaken ? 'vehicle.takenMessage' : 'vehicle.numberHint')}
        maxLength={MAX_RACE_NUMBER_DIGITS}
      />
      {raceNumber !== null && isTaken === false && (
        <Card style={styles.preview}>
          <NumberPlate raceNumber={raceNumber} color={color} size="large" />
          <Text aria-live="polite" style={styles.previewText}>
            {t('vehicle.free', { raceNumber })}
          </Text>
        </Card>
      )}
    </>
  );
}

export function VehicleStep({ control, context }: StepProps) {
  const { t } = useTranslation('registration');

  return (
    <>
      <FieldRow>
        <TextField
          control={control}
          name="vehicleMake"
          label={t('fields.vehicleMake')}
          {...nameProps}
        />
        <TextField
          control={control}
          name="vehicleModel"
          label={t('fields.vehicleModel')}
          {...nameProps}
        />
      </FieldRow>
      <TextField
        control={control}
        name="plate"
        label={t('fields.plate')}
        hint={t('vehicle.plateHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
      />
      <RaceNumberField control={control} context={context} />
    </>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  previewText: { flex: 1 },
});
