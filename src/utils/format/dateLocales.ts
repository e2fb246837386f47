import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';

const patterns = {
  long: 'd MMMM yyyy',
  medium: 'd MMM yyyy',
  short: 'd MMM',
  weekday: 'EEEE d MMMM',
  month: 'MMM',
  day: 'd',
};

export const dateLocalesByLanguage = {
  en: { locale: enGB, patterns },
  es: {
    locale: es,
    patterns: { ...patterns, long: "d 'de' MMMM 'de' yyyy", weekday: "EEEE d 'de' MMMM" },
  },
  fr: { locale: fr, patterns },
};

export type DateStyle = keyof typeof patterns;

export type DateLocale = typeof dateLocalesByLanguage.en;
