import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildEvent } from '../../../../test/buildEvent';
import { buildRace } from '../../../../test/buildRace';
import { buildUser } from '../../../../test/buildUser';
import { activeSharing } from '../../../../test/createCrewPhone';
import { respondWithError } from '../../../../test/FakeApi';
import { buildReading, FakeLocation } from '../../../../test/FakeLocation';
import { FakeRaceServer } from '../../../../test/FakeRaceServer';
import { pressButton } from '../../../../test/pressButton';
import { renderRoute, renderWithProviders } from '../../../../test/render';
import type { LocationAccess } from '../../../adapters/location';
import { defineLocationTask } from '../../../services/sharing/defineLocationTask';
import { RaceScreen } from '../RaceScreen';

const score = { rank: 2, status: 'finished', totalMs: 3_900_000, penaltyMs: 0, gapMs: 120_000 };

async function renderCrew(access: Partial<LocationAccess> = {}, race = buildRace()) {
  const location = new FakeLocation();
  Object.assign(location.access, access);
  const view = await renderWithProviders(<RaceScreen />, {
    user: buildUser({ role: 'participant' }),
    adapters: { location },
    responses: {
      'GET /me/races': [race],
      'GET /competitors/competitor-1/results': {
        overall: { ...score, totalMs: 7_200_000 },
        fractionDigits: 0,
        stages: [{ ...score, stageId: 'stage-1', number: 1, name: 'Salt Pan' }],
      },
    },
  });
  const server = new FakeRaceServer();
  server.attach(view.adapters);
  defineLocationTask(view.adapters);
  await screen.findByText('Noor Rahimi');
  return { ...view, location, server };
}

it("shows the crew's own stage time", async () => {
  await renderCrew();

  expect(await screen.findByText('1:05:00')).toBeOnTheScreen();
});

it('shows the indicator, GPS quality and battery while sharing', async () => {
  const { location } = await renderCrew();

  await pressButton('Start sharing');
  await act(() => location.emitReading(buildReading()));

  for (const text of ['Sharing', "You're on the map", 'Good', '87']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

it('counts the waiting fixes while offline', async () => {
  const { location, socket, adapters } = await renderCrew();
  await pressButton('Start sharing');
  act(() => {
    socket.connected = false;
    adapters.network.setOnline(false);
  });

  await act(() => location.emitReading(buildReading()));

  expect(await screen.findByText('Sharing · 1 waiting')).toBeOnTheScreen();
});

it('stops on a hold and not on a tap', async () => {
  const { location } = await renderCrew();
  await pressButton('Start sharing');
  await pressButton('Hold to stop sharing');
  expect(location.notification).not.toBeNull();

  fireEvent(screen.getByRole('button', { name: 'Hold to stop sharing' }), 'longPress');

  expect(await screen.findByText('Not sharing')).toBeOnTheScreen();
});

it('explains each permission before asking for it', async () => {
  const { location } = await renderCrew({ foreground: 'requestable', background: 'requestable' });

  await pressButton('Start sharing');
  expect(location.access.foreground).toBe('requestable');
  await pressButton('Continue');
  expect(location.access).toMatchObject({ foreground: 'granted', background: 'requestable' });
  await pressButton('Allow in the background');

  await waitFor(() => expect(location.notification).not.toBeNull());
});

it('shares in the foreground only, with a warning, when the background is denied', async () => {
  const { location } = await renderCrew({ background: 'requestable' });
  location.promptAnswers.background = 'blocked';

  await pressButton('Start sharing');
  await pressButton('Allow in the background');

  expect(await screen.findByText('Sharing works only while Dustline is open')).toBeOnTheScreen();
  expect(location.watchers.size).toBe(1);
});

it.each([
  [{ isServiceEnabled: false }, 'Location is switched off', 'location'],
  [{ foreground: 'blocked' }, 'Location access is off', 'app'],
  [{ isPrecise: false }, 'Switch on precise location', 'app'],
] as const)('explains %j and links to settings', async (access, title, settings) => {
  const { location } = await renderCrew(access);

  await pressButton('Start sharing');
  await pressButton('Open settings');

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect([location.openedSettings, location.notification]).toEqual([[settings], null]);
});

it('explains battery restrictions and links to settings', async () => {
  const { adapters } = await renderCrew();
  adapters.battery.hasRestriction = true;

  await pressButton('Start sharing');
  await pressButton('Open battery settings');

  expect(adapters.battery.hasOpenedSettings).toBe(true);
});

it('says why sharing stopped by itself', async () => {
  const { location, server } = await renderCrew();
  await pressButton('Start sharing');
  server.isEventLive = false;

  await act(() => location.emitReading(buildReading()));

  expect(await screen.findByText('The event is no longer live.')).toBeOnTheScreen();
});

it('tells the crew of fixes dropped beyond the cap', async () => {
  const { services } = await renderCrew();
  await pressButton('Start sharing');
  const readings = Array.from({ length: 2002 }, (_, index) =>
    buildReading({ timestampMs: index * 10_000 }),
  );

  await act(() => services.sharing.handleReadings(readings));

  expect(await screen.findByText('2 old positions were dropped')).toBeOnTheScreen();
});

it('keeps sharing stoppable after the sign-in expires', async () => {
  const { api, services } = await renderCrew();
  await act(() => services.sharing.start(activeSharing));
  api.setResponse('POST /auth/refresh', respondWithError(401, 'token_expired'));

  await act(() => services.session.refreshAccessToken('access-1'));

  expect(await screen.findByText('Sign in to keep uploading')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Hold to stop sharing' })).toBeOnTheScreen();
});

it('tells the crew that race control has closed their SOS', async () => {
  const { services, server } = await renderCrew();
  server.sosStatus = 'closed';

  await act(() => services.sos.raise({ ...activeSharing, kind: 'medical' }));

  expect(await screen.findByText('SOS · Closed by race control')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Hold for SOS' })).toBeOnTheScreen();
});

it('offers no sharing before the event is live', async () => {
  await renderCrew({}, buildRace({ eventStatus: 'upcoming' }));

  expect(await screen.findByText('This phone is ready')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start sharing' })).toBeNull();
});

it('tells a spectator when no race is coming up', async () => {
  await renderWithProviders(<RaceScreen />, { responses: { 'GET /events': [] } });

  expect(await screen.findByText('No race coming up')).toBeOnTheScreen();
});

it('takes a spectator from the Race button to the next event', async () => {
  const events = [
    buildEvent({ id: 'later', status: 'upcoming', startDate: '2027-06-04' }),
    buildEvent({ id: 'next', status: 'upcoming', startDate: '2027-04-17' }),
  ];
  const responses = { 'GET /events': events };
  const { api } = await renderRoute('Tabs', { screen: 'Events' }, { responses });
  await screen.findByText('Coming up');

  fireEvent.press(screen.getByRole('tab', { name: 'Race' }));

  await waitFor(() => expect(api.getRequests('GET /events/next')).not.toEqual([]));
});

it("keeps the crew's races saved while other responses fill the cache", async () => {
  const { services, adapters } = await renderCrew();

  for (const cacheKey of ['first', 'second', 'third', 'fourth']) {
    await services.responseCache.write(cacheKey, { data: 'x'.repeat(900_000), savedAt: 1 });
  }

  expect(
    [...adapters.storage.items.values()].some((text) => text.includes(buildRace().eventName)),
  ).toBe(true);
});

it('asks the crew to sign in when their session expires during an SOS', async () => {
  const { api, services } = await renderCrew();
  await act(() => services.sos.raise({ ...activeSharing, kind: 'medical' }));
  api.setResponse('POST /auth/refresh', respondWithError(401, 'token_invalid'));

  await act(() => services.session.refreshAccessToken('access-1'));

  expect(screen.getByText('Sign in to follow your SOS')).toBeOnTheScreen();
});
