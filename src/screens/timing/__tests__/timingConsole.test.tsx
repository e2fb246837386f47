import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildCompetitor, buildEvent } from '../../../../test/buildEvent';
import {
  buildCompetitorSummary,
  buildPenalty,
  buildTimingRow,
  buildTimingSheet,
} from '../../../../test/buildResults';
import { buildUser } from '../../../../test/buildUser';
import type { FakeApi, FakeResponses } from '../../../../test/FakeApi';
import { buildPickedFile, createFakeFilePicker } from '../../../../test/mediaFakes';
import { renderRoute } from '../../../../test/render';
import type { TimingParamList } from '../../../navigation/areas/timing';

const IMPORT_ROUTE = 'POST /stages/s1/times/import';
const emptyReport = { changes: [], problems: [], unchangedCount: 0, ignoredHeaders: [] };
const pointsTable = { points: [10, 8], version: 2, presets: [{ key: 'rally', points: [30, 25] }] };

jest.useFakeTimers();

function renderScreen(name: keyof TimingParamList, responses: FakeResponses = {}) {
  const rows = [buildTimingRow(1, { status: 'finished', timeMs: 3_600_000 }), buildTimingRow(2)];
  return renderRoute(
    name,
    { eventId: 'e1', stageId: 's1', competitorId: 'c1' },
    {
      user: buildUser({ role: 'organizer' }),
      adapters: { filePicker: createFakeFilePicker(buildPickedFile('times.csv')) },
      responses: {
        'GET /events/e1': buildEvent(),
        'GET /stages/s1/times': buildTimingSheet({ rows }),
        ...responses,
      },
    },
  );
}

/** Keeps a screen from going back after a save, since no screen lies under it here. */
function neverRespond() {
  return new Promise(() => {});
}

async function pressText(text: string) {
  fireEvent.press(await screen.findByText(text));
}

function expectRequest(api: FakeApi, route: string, request: object) {
  return waitFor(() => expect(api.getRequests(route).at(-1)).toMatchObject(request));
}

it('shows how many times each stage has', async () => {
  const stage = { stageId: 's1', number: 1, status: 'provisional', timeCount: 6, missingCount: 58 };

  await renderScreen('ConsoleTiming', { 'GET /events/e1/progress': { stages: [stage] } });

  expect(await screen.findByText('6 of 64 entered')).toBeOnTheScreen();
});

it('warns of missing times before making a stage final', async () => {
  const { api } = await renderScreen('StageTiming', { 'PUT /stages/s1/status': null });
  await pressText('Make results final');
  expect(screen.getByText(/1 competitor has no time/)).toBeOnTheScreen();

  await pressText('Make final');

  await expectRequest(api, 'PUT /stages/s1/status', { body: { status: 'final', version: 1 } });
});

it('offers no time entry on a final stage', async () => {
  await renderScreen('StageTiming', {
    'GET /stages/s1/times': buildTimingSheet({ status: 'final' }),
  });
  await screen.findByText('Reopen stage');

  expect(screen.queryByText('Enter times')).toBeNull();
});

it.each(['TimeEntry', 'TimingSheet'] as const)(
  'offers to add the first competitor on %s',
  async (name) => {
    await renderScreen(name, { 'GET /stages/s1/times': buildTimingSheet({ rows: [] }) });

    expect(await screen.findByRole('button', { name: 'Add competitor' })).toBeOnTheScreen();
  },
);

it('filters the timing sheet to missing competitors', async () => {
  await renderScreen('TimingSheet');

  await pressText('Missing 1');

  expect(screen.getByText(/^Driver/)).toHaveTextContent('Driver 2');
});

it('withdraws a penalty after a confirmation', async () => {
  const route = 'DELETE /stages/s1/penalties/p1';
  const { api } = await renderScreen('CompetitorTiming', {
    'GET /competitors/c1/penalties': [buildPenalty()],
    [route]: null,
  });
  fireEvent.press(await screen.findByLabelText('Withdraw +2:00'));

  await pressText('Withdraw');

  await expectRequest(api, route, { route });
});

it('shows no penalty form until the competitor has loaded', async () => {
  await renderScreen('PenaltyEditor', { 'GET /competitors/c1': neverRespond });

  await screen.findByText('Add penalty or credit');

  expect(screen.queryByText('Save')).toBeNull();
});

it('saves a credit as a negative duration', async () => {
  const route = 'POST /stages/s1/penalties';
  const { api } = await renderScreen('PenaltyEditor', {
    'GET /competitors/c1': buildCompetitor({ id: 'c1' }),
    [route]: neverRespond,
  });
  await pressText('Credit: gives time back');
  fireEvent.changeText(screen.getByLabelText('Minutes'), '3');
  fireEvent.changeText(screen.getByLabelText('Seconds'), '8');
  await pressText('Stopped to help a crew');

  await pressText('Save');

  await expectRequest(api, route, { body: { durationMs: -188_000 } });
});

it('publishes a start list with the chosen order and interval', async () => {
  const startList = { version: 0, timeZone: 'UTC', rows: [] };
  const { api } = await renderScreen('StartListEditor', {
    'GET /stages/s1/start-list': startList,
    'PUT /stages/s1/start-list': startList,
  });
  await pressText('Create start list');
  await pressText('Race number');
  await pressText('30 s');

  await pressText('Publish start list');

  const body = { order: 'race_number', intervalS: 30, version: 0 };
  await expectRequest(api, 'PUT /stages/s1/start-list', { body });
});

it('edits a start time in the time zone of the event', async () => {
  const rows = [{ ...buildCompetitorSummary(1), startAt: '2027-03-09T16:00:00Z' }];
  const startList = { version: 3, timeZone: 'America/Los_Angeles', rows };
  const route = 'PUT /stages/s1/start-list/c1';
  const { api } = await renderScreen('StartListEditor', {
    'GET /stages/s1/start-list': startList,
    [route]: startList,
  });
  await pressText('08:00:00');
  fireEvent.changeText(screen.getByLabelText('Seconds'), '5');

  await pressText('Save start time');

  await expectRequest(api, route, { body: { startTime: '08:00:05', version: 3 } });
});

it('names the row and column of a problem in a timing file', async () => {
  const problems = [{ cause: 'ambiguous_duration', row: 4, column: 'Time', value: '120' }];
  await renderScreen('TimeImport', { [IMPORT_ROUTE]: { ...emptyReport, problems } });

  await pressText('Choose a file');

  expect(await screen.findByText(/“120” could be seconds/)).toBeOnTheScreen();
  expect(screen.getByText('Row 4 · column “Time”')).toBeOnTheScreen();
});

it('imports exactly the previewed changes', async () => {
  const time = { status: 'dnf', timeMs: null, penaltyMs: 0 };
  const changes = [{ ...buildCompetitorSummary(2), row: 2, old: null, new: time }];
  const { api } = await renderScreen('TimeImport', {
    [IMPORT_ROUTE]: { ...emptyReport, changes, checksum: 'abc' },
  });
  await pressText('Choose a file');
  await screen.findByText('Import 1 time');
  api.setResponse(IMPORT_ROUTE, neverRespond);

  await pressText('Import 1 time');

  await expectRequest(api, IMPORT_ROUTE, { query: { checksum: 'abc' } });
});

it('shows the author and the old value of a correction', async () => {
  const change = {
    id: 1,
    kind: 'time',
    raceNumber: 1,
    oldStatus: 'dnf',
    oldMs: null,
    newStatus: 'finished',
    newMs: 3_600_000,
    authorName: 'Kim',
    createdAt: '2027-03-09T18:00:00Z',
  };

  await renderScreen('TimingLog', { 'GET /stages/s1/changes': { items: [change] } });

  expect(await screen.findByLabelText('was DNF')).toBeOnTheScreen();
  expect(screen.getByText(/^Kim/)).toBeOnTheScreen();
});

it('saves a preset points table after an edit', async () => {
  const route = 'PUT /events/e1/points-table';
  const { api } = await renderScreen('PointsTable', {
    'GET /events/e1/points-table': pointsTable,
    [route]: neverRespond,
  });
  await pressText('FIA rally and baja');
  fireEvent.changeText(screen.getByLabelText('2nd'), '24');

  await pressText('Save');

  await expectRequest(api, route, { body: { points: [30, 24], version: 2 } });
});

it('refuses more points for a lower place', async () => {
  await renderScreen('PointsTable', { 'GET /events/e1/points-table': pointsTable });
  fireEvent.changeText(await screen.findByLabelText('2nd'), '11');

  await pressText('Save');

  expect(
    await screen.findByText("A place can't score more than the one before it."),
  ).toBeOnTheScreen();
});
