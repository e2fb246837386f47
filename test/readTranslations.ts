import { type Language, resources } from '../src/i18n/languages';

export const PLURAL_SUFFIX = /(_ordinal)?_(zero|one|two|few|many|other)$/;

function flattenTexts(texts: object, prefix: string): [string, string][] {
  return Object.entries(texts).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

/** Returns every text of `language` by `namespace:path.to.key`. */
export function readTranslations(language: Language): Map<string, string> {
  return new Map(
    Object.entries(resources[language]).flatMap(([namespace, texts]) =>
      flattenTexts(texts, `${namespace}:`),
    ),
  );
}
