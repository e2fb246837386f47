import { z } from 'zod/v3';

import type { CategoryRead, CompetitorRead } from '../../../api/generated/endpoints';
import { toImageValue } from '../../../components/media/ImageField';
import { i18n } from '../../../i18n/i18n';
import { createErrorOptions, requiredNumber, requiredText, uploadedImage } from '../editing/rules';

export const competitorSchema = z
  .object({
    raceNumber: requiredNumber,
    name: requiredText,
    categoryId: z
      .string(createErrorOptions(() => i18n.t('console:validation.chooseCategory')))
      .min(1),
    nationality: z.string().nullable(),
    coDriverName: z.string(),
    team: z.string(),
    vehicle: z.string(),
    photo: uploadedImage,
  })
  .transform(({ photo, nationality, ...fields }) => ({
    ...fields,
    nationality: nationality ?? '',
    photoMediaId: photo?.id ?? null,
  }));

export function toCompetitorValues(
  competitor: CompetitorRead | undefined,
  categories: CategoryRead[],
): z.input<typeof competitorSchema> {
  const onlyCategory = categories.length === 1 ? categories[0] : undefined;
  return {
    raceNumber: competitor?.raceNumber ?? null,
    name: competitor?.name ?? '',
    categoryId: competitor?.categoryId ?? onlyCategory?.id ?? '',
    nationality: competitor?.nationality || null,
    coDriverName: competitor?.coDriverName ?? '',
    team: competitor?.team ?? '',
    vehicle: competitor?.vehicle ?? '',
    photo: toImageValue(competitor?.photoMediaId, competitor?.photoUrl),
  };
}
