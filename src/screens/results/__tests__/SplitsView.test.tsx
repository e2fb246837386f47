import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildEvent, buildStage } from '../../../../test/buildEvent';
import { respondWithError, type FakeResponses } from '../../../../test/FakeApi';
import { renderWithProviders } from '../../../../test/render';
import { StagePanel } from '../StagePanel';
import { useRowFilter } from '../useRowFilter';

const row = { competitorId: 'c204', raceNumber: 204, name: 'Inés Carvallo', colour: '#c2410c' };
const table = {
  points: [
    { name: 'Dry Lake', distanceKm: 42.2 },
    { name: '', distanceKm: 212 },
  ],
  rows: [{ ...row, vehicle: 'Hilux', rank: 1, splitIndex: 0, elapsedMs: 1_800_000, gapMs: 0 }],
};

function Panel() {
  const filter = useRowFilter();
  return <StagePanel event={buildEvent()} stage={buildStage()} hasTimes={false} filter={filter} />;
}

async function openSplits(response: FakeResponses[string] = table) {
  const result = await renderWithProviders(<Panel />, {
    responses: { 'GET /stages/s1/splits': response },
  });
  await fireEvent.press(screen.getByRole('button', { name: /^Change view/ }));
  await fireEvent.press(screen.getByRole('radio', { name: 'Splits' }));
  return result;
}

it('shows each vehicle at its latest split, labelled unofficial', async () => {
  await openSplits();

  expect(await screen.findByLabelText(/km 42 · Dry Lake, 30:00, Fastest/)).toBeOnTheScreen();
  expect(screen.getByText('Unofficial')).toBeOnTheScreen();
});

it('requests the chosen split', async () => {
  const { api } = await openSplits();

  await fireEvent.press(await screen.findByRole('button', { name: 'Finish' }));

  await waitFor(() =>
    expect(api.getRequests('GET /stages/s1/splits')[1]?.query.splitIndex).toBe('1'),
  );
});

it('explains an unreleased route', async () => {
  await openSplits(respondWithError(403, 'route_not_released'));

  expect(await screen.findByText('The route is still secret')).toBeOnTheScreen();
});
