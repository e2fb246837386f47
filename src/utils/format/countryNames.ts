import englishCountries from 'i18n-iso-countries/langs/en.json';

// Hermes has no Intl.DisplayNames. The data lists some countries under several names.
export const englishCountryNames: Record<string, string> = Object.fromEntries(
  Object.entries(englishCountries.countries).map(([code, names]) => [
    code,
    [names].flat()[0] ?? code,
  ]),
);
