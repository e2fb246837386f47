import { z } from 'zod/v3';

import type { CategoryRead } from '../../../api/generated/endpoints';
import { i18n } from '../../../i18n/i18n';
import { type EntryValues, entryValuesSchema } from '../../../store/registrationDraftsSlice';

export const STEPS = ['category', 'driver', 'vehicle', 'logistics', 'review'] as const;
export const BLOOD_TYPES = ['O+', 'O-', 'A+', 'A-', 'B+', 'B-', 'AB+', 'AB-', '?'] as const;
export const MAX_VEHICLE_NAME_LENGTH = 59;
const MIN_DRIVER_AGE = 18;

export type Step = (typeof STEPS)[number];

/** Compares `YYYY-MM-DD` strings, which no time zone affects. 29 February counts as 1 March. */
export function isAdultOn(birthDate: string, date: string): boolean {
  const adultYear = Number(birthDate.slice(0, 4)) + MIN_DRIVER_AGE;
  return `${adultYear}${birthDate.slice(4)}` <= date;
}

/** Checks the E.164 form. The server also checks the country code and that country's lengths. */
function isInternationalPhoneNumber(text: string): boolean {
  return /^\+[1-9]\d{6,14}$/.test(text.replace(/[\s().-]/g, ''));
}

/** Returns the step that has the request's field `fieldName`. */
export function findFieldStep(fieldName: string): Step {
  if (fieldName === 'categoryId') return 'category';
  if (fieldName === 'logisticsOptions') return 'logistics';
  const vehicleFieldNames = ['vehicleMake', 'vehicleModel', 'plate', 'requestedNumber'];
  return vehicleFieldNames.includes(fieldName) ? 'vehicle' : 'driver';
}

interface RuleContext {
  categories: CategoryRead[];
  startDate: string;
  formattedStartDate: string;
}

/** Returns a schema that checks the fields of `step` and accepts any value in the others. */
export function createStepSchema(
  step: Step,
  { categories, startDate, formattedStartDate }: RuleContext,
): z.ZodType<EntryValues> {
  const t = i18n.getFixedT(null, 'registration');
  const requireText = (message: string) => z.string().trim().min(1, message);

  switch (step) {
    case 'category':
      return entryValuesSchema.extend({
        categoryId: z
          .string()
          .refine(
            (categoryId) => categories.some(({ id }) => id === categoryId),
            t('validation.categoryId'),
          ),
      });
    case 'driver':
      return entryValuesSchema.extend({
        name: requireText(t('validation.name')),
        birthDate: requireText(t('validation.birthDate')).refine(
          (birthDate) => isAdultOn(birthDate, startDate),
          t('validation.underAge', { date: formattedStartDate }),
        ),
        nationality: requireText(t('validation.nationality')),
        licenceNo: requireText(t('validation.licenceNo')),
        bloodType: requireText(t('validation.bloodType')),
        emergencyName: requireText(t('validation.emergencyName')),
        emergencyPhone: z
          .string()
          .trim()
          .refine(isInternationalPhoneNumber, t('validation.emergencyPhone')),
      });
    case 'vehicle':
      return entryValuesSchema.extend({
        vehicleMake: requireText(t('validation.vehicleMake')),
        vehicleModel: requireText(t('validation.vehicleModel')),
      });
    default:
      return entryValuesSchema;
  }
}
