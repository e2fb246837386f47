import { PLURAL_SUFFIX, readTranslations } from '../../../test/readTranslations';
import { selectLanguage } from '../languages';

const english = readTranslations('en');

/** Replaces English plural forms by those of `language`. `_zero` is i18next's own, in any language. */
function getExpectedKeys(language: string) {
  const keys = [...english.keys()].flatMap((key) => {
    const [, ordinal = '', category] = PLURAL_SUFFIX.exec(key) ?? [];
    if (category === undefined || category === 'zero') return [key];
    const rules = new Intl.PluralRules(language, { type: ordinal ? 'ordinal' : 'cardinal' });
    return rules
      .resolvedOptions()
      .pluralCategories.map((form) => key.replace(PLURAL_SUFFIX, `${ordinal}_${form}`));
  });
  return [...new Set(keys)];
}

function getPlaceholders(text = '') {
  return [...new Set(text.match(/{{.+?}}/g))].sort().join();
}

describe.each(['en', 'es', 'fr'] as const)('%s', (language) => {
  const texts = readTranslations(language);
  const expectedKeys = getExpectedKeys(language);

  it('has every key, in each of its plural forms', () => {
    expect(expectedKeys.filter((key) => !texts.get(key))).toEqual([]);
  });

  it('has no other key', () => {
    expect([...texts.keys()].filter((key) => !expectedKeys.includes(key))).toEqual([]);
  });

  it('uses the placeholders of the English text', () => {
    const mismatches = [...texts].filter(([key, text]) => {
      const englishText = english.get(key.replace(/_many$/, '_other'));
      return getPlaceholders(text) !== getPlaceholders(englishText);
    });

    expect(mismatches).toEqual([]);
  });
});

it("selects the first translated language among the phone's preferences", () => {
  const locales = [{ languageCode: 'ca' }, { languageCode: 'es' }, { languageCode: 'fr' }];

  expect(selectLanguage(locales)).toBe('es');
});

it('falls back to English when no preferred language is translated', () => {
  expect(selectLanguage([{ languageCode: 'de' }, { languageCode: null }])).toBe('en');
});
