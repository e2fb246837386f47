import { z } from 'zod/v3';

import { i18n } from '../../../i18n/i18n';

/** Returns schema options whose message is translated during validation, in the current language. */
export function createErrorOptions(getMessage: () => string) {
  return { errorMap: () => ({ message: getMessage() }) };
}

const required = createErrorOptions(() => i18n.t('console:validation.required'));

export const requiredText = z.string(required).trim().min(1);

export const requiredDate = z
  .string(createErrorOptions(() => i18n.t('console:validation.chooseDate')))
  .min(1);

export const requiredTime = z
  .string(createErrorOptions(() => i18n.t('console:validation.chooseTime')))
  .min(1);

export const requiredNumber = z.number().nullable().pipe(z.number(required));

/** An empty amount is zero. */
export const money = z
  .string(createErrorOptions(() => i18n.t('console:validation.money')))
  .regex(/^(\d{1,10}(\.\d{0,2})?|\.\d{1,2})?$/)
  .transform(Number);

export function toMoneyValue(amount: number | undefined): string {
  return amount ? amount.toFixed(2) : '';
}

export const uploadedImage = z.object({ id: z.string(), url: z.string() }).nullable();
