import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildCategory,
  buildCompetitor,
  buildEvent,
  buildStage,
} from '../../../../test/buildEvent';
import { respondWithError, type FakeResponses } from '../../../../test/FakeApi';
import { renderRoute } from '../../../../test/render';

const WINDOW_ROUTE = 'GET /stages/s1/replay/window';

function renderReplay(responses: FakeResponses = {}) {
  const runs = ['c204', 'c31'].map((competitorId) => ({ competitorId, durationS: 3600 }));
  const track = { competitorId: 'c204', timesS: [0, 600], lats: [36, 37], lngs: [-116, -116] };
  const defaults = {
    'GET /stages/s1': buildStage(),
    'GET /stages/s1/replay': { startAt: '2027-03-10T16:00:00Z', durationS: 7200, runs },
    [WINDOW_ROUTE]: { stepS: 5, tracks: [track] },
    'GET /events/e1': buildEvent(),
    'GET /events/e1/categories': [buildCategory()],
    'GET /events/e1/competitors': [
      buildCompetitor(),
      buildCompetitor({ id: 'c31', raceNumber: 31, name: 'Jonas Weiss' }),
    ],
  };
  return renderRoute('Replay', { stageId: 's1' }, { responses: { ...defaults, ...responses } });
}

it('loads only the window around the scrubbed time', async () => {
  const { api } = await renderReplay();
  await screen.findByLabelText(/Inés Carvallo/);

  await fireEvent(screen.getByLabelText('Replay time'), 'slidingComplete', 5000);

  await waitFor(() =>
    expect(api.getRequests(WINDOW_ROUTE).map(({ query }) => query.fromS)).toEqual(['0', '4800']),
  );
});

it('aligns the chosen competitors and lasts as long as the slowest', async () => {
  const { api } = await renderReplay();

  await fireEvent.press(await screen.findByRole('button', { name: 'All start together' }));
  await fireEvent.press(await screen.findByRole('checkbox', { name: /Inés/ }));
  await fireEvent.press(screen.getByRole('checkbox', { name: /Jonas/ }));
  await fireEvent.press(screen.getByRole('button', { name: 'Compare' }));

  expect(await screen.findByText('0:00 / 1:00:00')).toBeOnTheScreen();
  await waitFor(() => expect(api.getRequests(WINDOW_ROUTE)[1]?.query.alignedIds).toBe('c204,c31'));
});

it('follows the vehicle that was tapped', async () => {
  const { adapters } = await renderReplay();
  await fireEvent.press(await screen.findByLabelText(/Inés Carvallo/));

  await fireEvent(screen.getByLabelText('Replay time'), 'slidingComplete', 300);

  expect(adapters.map.cameraCommands.at(-1)?.center.lat).toBeCloseTo(36.5, 1);
});

it('offers Retry when a window fails', async () => {
  await renderReplay({ [WINDOW_ROUTE]: respondWithError(500, 'internal_error') });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('says so when no vehicle was tracked', async () => {
  await renderReplay({ 'GET /stages/s1/replay': { startAt: null, durationS: 0, runs: [] } });

  expect(await screen.findByText('Nothing to replay')).toBeOnTheScreen();
});
