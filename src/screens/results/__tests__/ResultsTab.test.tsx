import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildCategory,
  buildCompetitor,
  buildEvent,
  buildStage,
} from '../../../../test/buildEvent';
import {
  buildCompetitorSummary,
  buildPenalty,
  buildResultRow,
  buildResultTable,
  buildStandings,
} from '../../../../test/buildResults';
import { buildUser } from '../../../../test/buildUser';
import type { FakeResponses } from '../../../../test/FakeApi';
import { renderWithProviders, type RenderOptions } from '../../../../test/render';
import { HIGHLIGHT_DURATION_MS } from '../../../components/results/useChangedRows';
import { favouriteToggled } from '../../../store/favouritesSlice';
import { ResultsTab } from '../ResultsTab';

const OVERALL_ROUTE = 'GET /events/e1/results';

jest.useFakeTimers();

function renderTab(responses: FakeResponses = {}, options: RenderOptions = {}) {
  return renderWithProviders(<ResultsTab event={buildEvent()} />, {
    ...options,
    responses: {
      'GET /events/e1/categories': [buildCategory()],
      'GET /events/e1/stages': [
        buildStage(),
        buildStage({ id: 's2', number: 2 }),
        buildStage({ id: 's3', number: 3, status: 'cancelled' }),
      ],
      'GET /events/e1/progress': { stages: [{ stageId: 's1', timeCount: 3, missingCount: 0 }] },
      [OVERALL_ROUTE]: buildResultTable(),
      ...responses,
    },
  });
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

function getVisibleNames() {
  return screen.queryAllByText(/^Driver \d/).map((element) => element.props.children);
}

it('says that there are no times yet', async () => {
  await renderTab({ [OVERALL_ROUTE]: buildResultTable({ stageId: null, rows: [] }) });

  expect(await screen.findByText('No times yet')).toBeOnTheScreen();
});

it('names the places that a competitor gained', async () => {
  const rows = [buildResultRow(2, { rankChange: 3 })];
  await renderTab({ [OVERALL_ROUTE]: buildResultTable({ rows }) });

  expect(
    await screen.findByLabelText('2nd, number 2, Driver 2, 1:01:00, +1:00, up 3 places'),
  ).toBeOnTheScreen();
});

it.each([
  ['final', 3],
  ['provisional', 0],
] as const)('shows a %s result with %d podium steps', async (status, expectedCount) => {
  await renderTab({ [OVERALL_ROUTE]: buildResultTable({ status }) });
  await screen.findByLabelText(/^1st/);

  expect(screen.queryAllByLabelText(/^Podium/)).toHaveLength(expectedCount);
});

it('highlights only the corrected row, and only for a while', async () => {
  const { api, socket } = await renderTab();
  await screen.findByText('Leader');
  const rows = [buildResultRow(1), buildResultRow(2, { totalMs: 3_630_000 }), buildResultRow(3)];
  api.setResponse(OVERALL_ROUTE, buildResultTable({ rows }));

  act(() => socket.receive('result', {}));

  expect(await screen.findByLabelText(/just updated/)).toHaveTextContent(/Driver 2/);
  await act(() => jest.advanceTimersByTimeAsync(HIGHLIGHT_DURATION_MS));
  expect(screen.queryByLabelText(/just updated/)).toBeNull();
});

it('finds a competitor by race number', async () => {
  await renderTab();
  await screen.findByText('Leader');
  await pressButton('Search results');

  fireEvent.changeText(screen.getByLabelText('Number, name or vehicle'), '3');

  expect(getVisibleNames()).toEqual(['Driver 3']);
});

it('filters by favourites', async () => {
  const { store } = await renderTab();
  await screen.findByText('Leader');
  act(() => void store.dispatch(favouriteToggled('c2')));

  await pressButton('Favourites');

  expect(getVisibleNames()).toEqual(['Driver 2']);
});

it('lists the items behind a penalty', async () => {
  await renderTab({
    [OVERALL_ROUTE]: buildResultTable({ rows: [buildResultRow(1, { penaltyMs: 120_000 })] }),
    'GET /competitors/c1/penalties': [buildPenalty()],
  });

  await pressButton('Show penalties of Driver 1, +2:00');

  expect(await screen.findByText('Speeding')).toBeOnTheScreen();
});

it("docks the user's own row while it is out of view", async () => {
  const user = buildUser();
  const rows = Array.from({ length: 40 }, (_, index) => buildResultRow(index + 1));

  await renderTab(
    {
      [OVERALL_ROUTE]: buildResultTable({ rows }),
      'GET /events/e1/competitors': [buildCompetitor({ id: 'c40', userId: user.id })],
    },
    { user },
  );

  expect(await screen.findByLabelText('Show my place in the list')).toBeOnTheScreen();
});

it('opens a stage without times on its start list, in local time', async () => {
  const rows = [{ ...buildCompetitorSummary(1), startAt: '2027-03-09T05:00:00Z' }];
  await renderTab({ 'GET /stages/s2/start-list': { timeZone: 'Asia/Riyadh', rows } });

  await pressButton('Stage 2');

  expect(await screen.findByText('08:00:00')).toBeOnTheScreen();
});

it('says that a stage is cancelled', async () => {
  await renderTab();

  await pressButton('Stage 3');

  expect(screen.getByText('Stage cancelled')).toBeOnTheScreen();
});

it('shows the standings behind the Championship toggle', async () => {
  await renderTab({ 'GET /events/e1/standings': buildStandings() });

  fireEvent.press(screen.getByRole('tab', { name: 'Championship' }));

  expect(await screen.findByText('After 1 of 1 round')).toBeOnTheScreen();
});
