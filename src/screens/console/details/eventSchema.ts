import { z } from 'zod/v3';

import type { EventRead } from '../../../api/generated/endpoints';
import { toImageValue } from '../../../components/media/ImageField';
import { i18n } from '../../../i18n/i18n';
import { requiredDate, requiredText, uploadedImage } from '../editing/rules';

export const EVENT_STATUSES = ['draft', 'upcoming', 'live', 'finished'] as const;

export const eventSchema = z
  .object({
    name: requiredText,
    location: z.string(),
    startDate: requiredDate,
    endDate: requiredDate,
    timeZone: z.string(),
    seriesId: z.string().nullable(),
    status: z.enum(EVENT_STATUSES),
    emergencyPhone: z.string().transform((phone) => phone.trim() || null),
    cover: uploadedImage,
  })
  .refine(
    ({ startDate, endDate }) => endDate >= startDate,
    () => ({
      path: ['endDate'],
      message: i18n.t('console:errors.end_before_start'),
    }),
  )
  .transform(({ cover, ...fields }) => ({ ...fields, coverMediaId: cover?.id ?? null }));

export function toEventValues(event: EventRead | undefined): z.input<typeof eventSchema> {
  return {
    name: event?.name ?? '',
    location: event?.location ?? '',
    startDate: event?.startDate ?? '',
    endDate: event?.endDate ?? '',
    timeZone: event?.timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
    seriesId: event?.seriesId ?? null,
    status: event?.status ?? 'draft',
    emergencyPhone: event?.emergencyPhone ?? '',
    cover: toImageValue(event?.coverMediaId, event?.coverUrl),
  };
}
