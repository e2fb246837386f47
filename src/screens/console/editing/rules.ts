import { z } from 'zod';

import { i18n } from '../../../i18n/i18n';

const required = { error: () => i18n.t('console:validation.required') };

export const requiredText = z.string().trim().min(1, required);

export const requiredNumber = z.number().nullable().pipe(z.number(required));

/** An empty amount is zero. */
export const money = z
  .string()
  .regex(/^(\d{1,10}(\.\d{0,2})?|\.\d{1,2})?$/, { error: () => i18n.t('console:validation.money') })
  .transform(Number);

export function toMoneyValue(amount: number | undefined): string {
  return amount ? amount.toFixed(2) : '';
}

export const uploadedImage = z.object({ id: z.string(), url: z.string() }).nullable();
