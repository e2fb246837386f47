import englishCountries from 'i18n-iso-countries/langs/en.json';

// For these countries the data lists the formal name first and the common name second.
const CODES_WITH_FORMAL_NAME = new Set(['CN', 'GM', 'IR', 'MK', 'PS', 'RU', 'TW', 'TZ', 'US']);

/** Names by ISO 3166-1 alpha-2 code. They are bundled because Hermes has no Intl.DisplayNames. */
export const englishCountryNames: Record<string, string> = Object.fromEntries(
  Object.entries(englishCountries.countries).map(([code, names]) => [
    code,
    [names].flat()[CODES_WITH_FORMAL_NAME.has(code) ? 1 : 0] ?? code,
  ]),
);
