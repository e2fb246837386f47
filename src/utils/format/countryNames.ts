import englishCountries from 'i18n-iso-countries/langs/en.json';
import spanishCountries from 'i18n-iso-countries/langs/es.json';
import frenchCountries from 'i18n-iso-countries/langs/fr.json';

/** Names by ISO 3166-1 alpha-2 code. They are bundled because Hermes has no Intl.DisplayNames. */
type CountryNames = Record<string, string>;

/** `formalFirstCodes` are the countries whose data lists the formal name before the common one. */
function selectCommonNames(
  countries: Record<string, string | string[]>,
  formalFirstCodes: string[] = [],
): CountryNames {
  return Object.fromEntries(
    Object.entries(countries).map(([code, names]) => [
      code,
      [names].flat()[formalFirstCodes.includes(code) ? 1 : 0] ?? code,
    ]),
  );
}

const ENGLISH_FORMAL_FIRST_CODES = ['CN', 'GM', 'IR', 'MK', 'PS', 'RU', 'TW', 'TZ', 'US'];

export const countryNamesByLanguage = {
  en: selectCommonNames(englishCountries.countries, ENGLISH_FORMAL_FIRST_CODES),
  es: selectCommonNames(spanishCountries.countries),
  fr: selectCommonNames(frenchCountries.countries),
};
