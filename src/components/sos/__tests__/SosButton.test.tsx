import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { buildRace } from '../../../../test/buildRace';
import { buildUser } from '../../../../test/buildUser';
import { buildReading } from '../../../../test/FakeLocation';
import { EVENT_ID, FakeRaceServer } from '../../../../test/FakeRaceServer';
import { pressButton } from '../../../../test/pressButton';
import { renderWithProviders } from '../../../../test/render';
import { SosButton } from '../SosButton';

async function raiseSos({ isOnline = true, race = buildRace() } = {}) {
  const view = await renderWithProviders(<SosButton eventId={EVENT_ID} />, {
    user: buildUser(),
    responses: { 'GET /me/races': [race] },
  });
  const server = new FakeRaceServer();
  server.attach(view.adapters);
  await act(async () =>
    fireEvent(screen.getByRole('button', { name: 'Hold for SOS' }), 'longPress'),
  );
  await act(() => view.adapters.location.emitReading(buildReading({ accuracyM: 500 })));
  act(() => view.adapters.network.setOnline(isOnline));
  await pressButton('Medical');
  return { ...view, server };
}

it('sends the chosen kind with the position, although sharing is off', async () => {
  const { server } = await raiseSos();

  expect(await screen.findByText('Delivered')).toBeOnTheScreen();
  expect(server.sosReports[0]).toMatchObject({ kind: 'medical', position: { lat: 36.23 } });
});

it('shows the acknowledgement when the socket announces it', async () => {
  const { server, socket } = await raiseSos();
  server.sosStatus = 'acknowledged';

  act(() => socket.receive('changed', { topic: 'sos' }));

  expect(await screen.findByText('Seen by race control')).toBeOnTheScreen();
});

it('offers a call to the emergency number while not sent', async () => {
  await raiseSos({ isOnline: false });

  await pressButton('Call +17605550100');

  expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+17605550100');
});

it('offers an SMS with the race number and coordinates while not sent', async () => {
  await raiseSos({ isOnline: false });

  await pressButton('Text my position');

  const url = decodeURIComponent(jest.mocked(Linking.openURL).mock.lastCall?.[0] ?? '');
  const separator = Platform.OS === 'ios' ? '&' : '?';
  expect(url).toContain(`sms:+17605550100${separator}body=Medical SOS from #231 Noor Rahimi`);
  expect(url).toContain('36.23000, -116.77000');
});

it('says so when the event has no emergency number', async () => {
  await raiseSos({ isOnline: false, race: buildRace({ emergencyPhone: null }) });

  expect(screen.getByText(/No emergency number is saved/)).toBeOnTheScreen();
});

it('cancels after a confirmation', async () => {
  await raiseSos();

  await pressButton('Cancel SOS');
  await pressButton("Yes, we're OK");

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

it('says that an unsent SOS is retried on a locked phone', async () => {
  await raiseSos({ isOnline: false });

  expect(await screen.findByText(/even with the screen locked/)).toBeOnTheScreen();
});

it('asks to stay on screen when location is not allowed', async () => {
  const { adapters, services } = await raiseSos({ isOnline: false });
  adapters.location.access.foreground = 'blocked';

  await act(() => services.locationAccess.refresh());

  expect(screen.getByText(/Keep Dustline on screen/)).toBeOnTheScreen();
});
