import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildTimingRow, buildTimingSheet, MINUTE_MS } from '../../../../test/buildResults';
import { buildUser } from '../../../../test/buildUser';
import { respondWithError } from '../../../../test/FakeApi';
import { renderRoute } from '../../../../test/render';

const SHEET_ROUTE = 'GET /stages/s1/times';
const SAVE_ROUTE = 'PUT /stages/s1/times/c1';
const HOUR_MS = 60 * MINUTE_MS;

jest.useFakeTimers();

function buildFinisher(raceNumber: number) {
  const time = { status: 'finished', timeMs: HOUR_MS, version: 4, authorName: 'Kim' } as const;
  return buildTimingRow(raceNumber, time);
}

async function renderEntry(rows = [buildTimingRow(1), buildTimingRow(2)]) {
  const { api } = await renderRoute(
    'TimeEntry',
    { stageId: 's1' },
    {
      user: buildUser({ role: 'organizer' }),
      responses: {
        [SHEET_ROUTE]: buildTimingSheet({ rows }),
        [SAVE_ROUTE]: { stageId: 's1', competitorId: 'c1', version: 1 },
      },
    },
  );
  await screen.findByText('Next');
  const expectSaved = (body: object) =>
    waitFor(() => expect(api.getRequests(SAVE_ROUTE).at(-1)?.body).toMatchObject(body));
  return { api, expectSaved };
}

function pressButtons(...names: string[]) {
  names.forEach((name) => fireEvent.press(screen.getByLabelText(name)));
}

it('saves a duration and is ready for the next competitor', async () => {
  const { expectSaved } = await renderEntry();

  pressButtons('1', 'Next', ...'10203', 'Decimal point', '4', 'Save time');

  expect(screen.getByLabelText('Number: –')).toBeOnTheScreen();
  await expectSaved({ status: 'finished', timeMs: 3_723_400, version: 0 });
});

it('saves a finish clock time after midnight against the local start time', async () => {
  const { expectSaved } = await renderEntry([
    buildTimingRow(1, { startAt: '2027-03-10T07:30:00Z' }),
  ]);
  fireEvent.press(screen.getByRole('tab', { name: 'Finish clock' }));

  pressButtons('1', 'Next', ...'003000', 'Save time');

  await expectSaved({ timeMs: HOUR_MS });
});

it('saves a DNF with one tap', async () => {
  const { expectSaved } = await renderEntry();

  pressButtons('1', 'Did not finish');

  await expectSaved({ status: 'dnf', timeMs: null });
});

it('says that a race number is unknown', async () => {
  await renderEntry();

  pressButtons('9', 'Next');

  expect(screen.getByText('Nobody in this event has that number.')).toBeOnTheScreen();
});

it('does not count retired competitors as missing', async () => {
  await renderEntry([buildTimingRow(1), buildTimingRow(2, { hasRetired: true }), buildFinisher(3)]);

  expect(screen.getByText('Still missing: 1')).toBeOnTheScreen();
});

it('asks before saving a time that is far out of line', async () => {
  await renderEntry([buildTimingRow(1), ...[2, 3, 4].map(buildFinisher)]);

  pressButtons('1', 'Next', ...'1000', 'Save time');

  expect(screen.getByText(/far from the other times, which are around 1:00:00/)).toBeOnTheScreen();
});

it('replaces an entered time only after a confirmation', async () => {
  const { expectSaved } = await renderEntry([buildFinisher(1)]);
  pressButtons('1', 'Next', ...'10100', 'Save time');
  expect(screen.getByText('This replaces 1:00:00, entered by Kim.')).toBeOnTheScreen();

  pressButtons('Replace');

  await expectSaved({ timeMs: 61 * MINUTE_MS, version: 4 });
});

it("keeps the other official's time when a conflict is decided that way", async () => {
  const { api } = await renderEntry();
  api.setResponse(SAVE_ROUTE, respondWithError(409, 'version_conflict'));
  api.setResponse(SHEET_ROUTE, buildTimingSheet({ rows: [buildFinisher(1)] }));
  pressButtons('1', 'Did not start');
  fireEvent.press(await screen.findByText('Review'));
  await screen.findByText('Kim');

  pressButtons('Keep theirs');

  expect(screen.queryByText('1 time needs your decision')).toBeNull();
  expect(api.getRequests(SAVE_ROUTE)).toHaveLength(1);
});
