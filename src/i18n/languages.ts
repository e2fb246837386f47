import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';

export const resources = { en, es, fr };

export type Language = keyof typeof resources;

export const FALLBACK_LANGUAGE = 'en' satisfies Language;

function isLanguage(languageCode: string | null): languageCode is Language {
  return languageCode !== null && languageCode in resources;
}

/** Returns the first translated language of `locales`, which are in the user's order of preference. */
export function selectLanguage(locales: { languageCode: string | null }[]): Language {
  return locales.map(({ languageCode }) => languageCode).find(isLanguage) ?? FALLBACK_LANGUAGE;
}
