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
  unknown_event: 'answers a socket message that the app never sends',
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

/** The codes that each f-string of the server can produce; `*` stands for its placeholder. */
const codesByTemplate = {
  '*_required': MediaKind.enum.map((kind) => `${kind}_required`),
  'registration_is_*': RegistrationStatus.enum.map((status) => `registration_is_${status}`),
  'stage_*': StageStatus.enum
    .filter((status) => status !== 'provisional')
    .map((status) => `stage_${status}`),
};

const [gpxProblemSource = ''] = findMatches(/class GpxProblem(.*?)^class/gms);
const serverCodes = new Set([
  ...findMatches(new RegExp(`${errorCall}"(\\w+)"`, 'g')),
  ...Object.values(codesByTemplate).flat(),
  ...findMatches(/= "(\w+)"/g, gpxProblemSource),
  // The reasons for which a deletion is refused.
  ...findMatches(/"([a-z_]+_has_[a-z_]+)"/g),
]);

it('finds each kind of error code in the source of the server', () => {
  const expectedCodes = ['version_conflict', 'stage_final', 'not_gpx', 'stage_has_results'];

  expect([...serverCodes]).toEqual(expect.arrayContaining(expectedCodes));
});

it('knows every template from which the server builds an error code', () => {
  const templates = findMatches(new RegExp(`${errorCall}f"([^"]+)"`, 'g')).map((template) =>
    template.replace(/\{.*\}/, '*'),
  );

  expect(Object.keys(codesByTemplate)).toEqual(expect.arrayContaining(templates));
});

it('has a text for every error code of the server, except the deliberately generic ones', () => {
  const genericMessage = getErrorMessage(undefined);

  const codesWithoutText = [...serverCodes].filter(
    (code) => !(code in GENERIC_CODES) && getErrorMessage({ data: { code } }) === genericMessage,
  );

  expect(codesWithoutText).toEqual([]);
});
