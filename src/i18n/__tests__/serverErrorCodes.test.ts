import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import openapi from '../../../server/openapi.json';
import { getErrorMessage } from '../getErrorMessage';

const SERVER_SOURCE_DIRECTORY = join(__dirname, '../../../server/src/dustline');

/** Codes for which "Something went wrong" is deliberate, each with the reason. */
const GENERIC_CODES = {
  basemap_unavailable: 'answers tile requests, which only the map makes',
  internal_error: 'has no cause that a user could act on',
  invalid_input: 'refuses a zero penalty, which the form refuses first',
  pack_not_ready: 'answers an archive download, whose failures the pack words itself',
  too_many_rooms: 'answers a join, which no user makes by hand',
};

const serverSource = readdirSync(SERVER_SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((path) => path.endsWith('.py'))
  .map((path) => readFileSync(join(SERVER_SOURCE_DIRECTORY, path), 'utf8'))
  .join('\n');

function findMatches(pattern: RegExp, text = serverSource): string[] {
  return [...text.matchAll(pattern)].flatMap(([, match]) => match ?? []);
}

const errorClassNames = findMatches(/^class (\w+)\(DomainError\)/gm);
const errorCall = String.raw`\b(?:${errorClassNames.join('|')})\(\s*`;
const { MediaKind, RegistrationStatus, StageStatus } = openapi.components.schemas;

/** Every code that the server builds at run time, by the expression in its source. */
const computedCodes = {
  'f"{expected_kind}_required"': MediaKind.enum.map((kind) => `${kind}_required`),
  // A draft exists only on the phone.
  'f"registration_is_{registration.status}"': RegistrationStatus.enum
    .filter((status) => status !== 'draft')
    .map((status) => `registration_is_${status}`),
  'f"stage_{stage.status}"': StageStatus.enum
    .filter((status) => status !== 'provisional')
    .map((status) => `stage_${status}`),
  'error.problem.value': findMatches(
    /= "(\w+)"/g,
    findMatches(/class GpxProblem(.*?)^class/gms)[0] ?? '',
  ),
  code: [...findMatches(/"([a-z_]+_has_[a-z_]+)"/g), ...findMatches(/code, message = "(\w+)"/g)],
};

const serverCodes = new Set([
  ...findMatches(new RegExp(`${errorCall}"(\\w+)"`, 'g')),
  ...Object.values(computedCodes).flat(),
]);

it('knows every expression from which the server computes an error code', () => {
  const expressions = findMatches(new RegExp(`${errorCall}([^"\\s)][^,\\n]*),`, 'g'));

  expect(new Set(expressions)).toEqual(new Set(Object.keys(computedCodes)));
});

it('has a text for every error code of the server, except the deliberately generic ones', () => {
  const genericMessage = getErrorMessage(undefined);

  const codesWithoutText = [...serverCodes].filter(
    (code) => getErrorMessage({ data: { code } }) === genericMessage,
  );

  expect(codesWithoutText.sort()).toEqual(Object.keys(GENERIC_CODES));
});
