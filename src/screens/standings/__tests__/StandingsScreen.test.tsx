import { act, screen } from '@testing-library/react-native';

import { buildEvent } from '../../../../test/buildEvent';
import { buildStanding, buildStandings } from '../../../../test/buildResults';
import { renderWithProviders } from '../../../../test/render';
import { StandingsScreen } from '../StandingsScreen';

const STANDINGS_ROUTE = 'GET /series/desert/standings';
const series = { id: 'desert', name: 'Desert Series', round: 1, roundCount: 1 };

jest.useFakeTimers();

function renderScreen(standings = buildStandings(), events = [buildEvent({ series })]) {
  return renderWithProviders(<StandingsScreen />, {
    responses: { 'GET /events': events, [STANDINGS_ROUTE]: standings },
  });
}

it('says that no series is published', async () => {
  await renderScreen(buildStandings(), [buildEvent()]);

  expect(await screen.findByText('No championship yet')).toBeOnTheScreen();
});

it('says that no round has finished', async () => {
  await renderScreen(buildStandings([]));

  expect(await screen.findByText('No points yet')).toBeOnTheScreen();
});

it('lists the points of each round', async () => {
  await renderScreen();

  expect(
    await screen.findByLabelText('2nd, number 2, Driver 2, 25 pts, round 1: 25'),
  ).toBeOnTheScreen();
});

it('updates after a correction', async () => {
  const { api, socket } = await renderScreen();
  await screen.findByText('Leader');
  api.setResponse(STANDINGS_ROUTE, buildStandings([buildStanding(1, 50)]));

  act(() => socket.receive('changed', { topic: 'championship' }));

  expect(await screen.findByLabelText(/50 pts.*just updated/)).toBeOnTheScreen();
});
