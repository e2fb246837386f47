import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { PLURAL_SUFFIX, readTranslations } from '../../../test/readTranslations';

const SOURCE_DIRECTORY = join(__dirname, '../..');

/** A quoted key, or a template literal such as `status.${status}.title`. */
const KEY_LITERAL = /(?<=')[\w.:]+(?=')|(?<=`)(?:[\w.:]|\$\{[^}]+\})+(?=`)/g;

function readSources() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.tsx?$/.test(path) && !/__tests__|generated/.test(path))
    .map((path) => readFileSync(join(SOURCE_DIRECTORY, path), 'utf8'));
}

/** Returns a pattern for the keys of `namespace` that the files which name it can produce. */
function buildUsagePattern(sources: string[], namespace: string) {
  const namespaceUse = new RegExp(
    namespace === 'common' ? 'useTranslation|i18n\\.t' : `['\`]${namespace}[':]`,
  );
  const alternatives = sources
    .filter((source) => namespaceUse.test(source))
    .flatMap((source) => source.match(KEY_LITERAL) ?? [])
    .map((literal) => literal.replace(/\$\{[^}]+\}/g, '*'))
    .filter((literal) => /\w/.test(literal))
    .map((literal) => literal.replaceAll('.', '\\.').replaceAll('*', '\\w+'))
    // A dotted literal can also name a group, whose last segment is appended elsewhere.
    .map((pattern) => (pattern.includes('.') ? `${pattern}(\\.\\w+)?` : pattern));
  return new RegExp(`^(${namespace}:)?(${alternatives.join('|')})$`);
}

it('has no English key that the source never names', () => {
  const sources = readSources();
  const keys = [...readTranslations('en').keys()].map((key) => key.replace(PLURAL_SUFFIX, ''));
  const namespaces = new Set(keys.map((key) => key.slice(0, key.indexOf(':'))));

  const unusedKeys = [...namespaces].flatMap((namespace) => {
    const usagePattern = buildUsagePattern(sources, namespace);
    return keys.filter(
      (key) =>
        key.startsWith(`${namespace}:`) &&
        // The server's error code selects these at run time.
        !key.startsWith(`${namespace}:errors.`) &&
        !usagePattern.test(key),
    );
  });

  expect(unusedKeys).toEqual([]);
});
