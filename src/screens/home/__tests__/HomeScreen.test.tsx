import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildEvent, buildStage } from '../../../../test/buildEvent';
import { respondWithError, type FakeResponses } from '../../../../test/FakeApi';
import { renderWithProviders } from '../../../../test/render';
import { HomeScreen } from '../HomeScreen';

const liveEvent = buildEvent({ stageCount: 5, currentStage: buildStage({ number: 3 }) });
const upcomingEvent = buildEvent({ id: 'e2', name: 'Amargosa Baja', status: 'upcoming' });
const finishedEvent = buildEvent({ id: 'e3', name: 'Salt Creek Sprint', status: 'finished' });
const leader = { raceNumber: 204, name: 'Inés Carvallo', colour: '#c2410c', leadMs: 156_000 };

function renderHome(responses: FakeResponses = {}) {
  return renderWithProviders(<HomeScreen />, {
    responses: {
      'GET /events': [liveEvent, upcomingEvent, finishedEvent],
      'GET /events/e1/routes': [],
      'GET /leaders': [],
      ...responses,
    },
  });
}

// The list renders further rows from a timer.
jest.useFakeTimers();

it('says that there are no events yet', async () => {
  await renderHome({ 'GET /events': [] });

  expect(await screen.findByText('No events yet')).toBeOnTheScreen();
});

it('features the live event with its current stage', async () => {
  await renderHome();

  expect(await screen.findByText('9–13 Mar · Stage 3 of 5')).toBeOnTheScreen();
});

it("shows the live leader's margin", async () => {
  await renderHome({ 'GET /leaders': [{ ...leader, eventId: 'e1' }] });

  expect(await screen.findByText('Leads by 2:36')).toBeOnTheScreen();
});

it('names the winner of a finished event', async () => {
  await renderHome({ 'GET /leaders': [{ ...leader, eventId: 'e3' }] });

  expect(await screen.findByLabelText('Won by Inés Carvallo')).toBeOnTheScreen();
});

it('still lists the events when the leaders fail to load', async () => {
  await renderHome({ 'GET /leaders': respondWithError(500, 'internal_error') });

  expect(await screen.findByRole('button', { name: 'Follow Badwater 500' })).toBeOnTheScreen();
});

it('filters by status', async () => {
  await renderHome();
  await screen.findByText('Amargosa Baja');

  fireEvent.press(screen.getAllByRole('button', { name: 'Finished' })[0]!);

  expect(screen.getByText('Salt Creek Sprint')).toBeOnTheScreen();
  expect(screen.queryByText('Amargosa Baja')).toBeNull();
});

it('offers a way back from a search without matches', async () => {
  await renderHome();
  fireEvent.press(await screen.findByRole('button', { name: 'Search events' }));
  fireEvent.changeText(screen.getByLabelText('Name, place or series'), 'dakar');

  fireEvent.press(screen.getByRole('button', { name: 'Show all events' }));

  expect(await screen.findByText('Amargosa Baja')).toBeOnTheScreen();
});

it('shows a new event after a pull to refresh', async () => {
  const { api } = await renderHome({ 'GET /events': [liveEvent] });
  await screen.findByText('Badwater 500');
  api.setResponse('GET /events', [liveEvent, upcomingEvent]);

  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText('Amargosa Baja')).toBeOnTheScreen();
});

it('loads the list on Retry after an error', async () => {
  const { api } = await renderHome({ 'GET /events': respondWithError(500, 'internal_error') });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.setResponse('GET /events', [upcomingEvent]);

  fireEvent.press(retryButton);

  expect(await screen.findByText('Amargosa Baja')).toBeOnTheScreen();
});
