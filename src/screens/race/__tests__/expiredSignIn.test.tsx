import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildRace } from '../../../../test/buildRace';
import { buildCredentials, buildUser } from '../../../../test/buildUser';
import { respondWithError } from '../../../../test/FakeApi';
import { FakeRaceServer } from '../../../../test/FakeRaceServer';
import { pressButton } from '../../../../test/pressButton';
import { renderWithProviders } from '../../../../test/render';
import { RaceScreen } from '../RaceScreen';

const SOS_BUTTON = { name: 'Hold for SOS' };

async function renderExpiredCrew(race = buildRace({ endDate: '2999-01-01' })) {
  const view = await renderWithProviders(<RaceScreen />, {
    user: buildUser(),
    responses: {
      'GET /me/races': [race],
      'POST /auth/refresh': respondWithError(401, 'token_expired'),
    },
  });
  const server = new FakeRaceServer();
  server.attach(view.adapters);
  await screen.findByText('Noor Rahimi');
  await act(() => view.services.session.refreshAccessToken('access-1'));
  return { ...view, server };
}

async function raiseSos() {
  const button = await screen.findByRole('button', SOS_BUTTON);
  await act(async () => fireEvent(button, 'longPress'));
  await pressButton('Medical');
}

it('keeps the emergency number', async () => {
  await renderExpiredCrew();

  await pressButton('Call +17605550100');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+17605550100');
});

it('keeps the SOS button and the emergency number across an offline restart', async () => {
  const { adapters, unmount } = await renderExpiredCrew();
  const { database, storage, secureStorage } = adapters;
  unmount();

  await renderWithProviders(<RaceScreen />, {
    adapters: { database, storage, secureStorage },
    isOnline: false,
  });

  expect(await screen.findByRole('button', SOS_BUTTON)).toBeOnTheScreen();
  expect(screen.getByText('Call +17605550100')).toBeOnTheScreen();
});

it('says that a new SOS waits for the sign-in', async () => {
  const { server } = await renderExpiredCrew();

  await raiseSos();

  expect(screen.getAllByText(/Your SOS is saved on this phone/)[0]).toBeOnTheScreen();
  expect(screen.getByText('Text my position')).toBeOnTheScreen();
  expect(server.sosReports).toEqual([]);
});

it('sends the SOS after the same account signs in again', async () => {
  const { server, services } = await renderExpiredCrew();
  await raiseSos();

  await act(() => services.session.signIn(buildCredentials()));

  expect(await screen.findByText('Delivered')).toBeOnTheScreen();
  expect(server.sosReports[0]).toMatchObject({ kind: 'medical' });
});

it('keeps the SOS button when the signal is lost right after the new sign-in', async () => {
  const { adapters, services } = await renderExpiredCrew();
  act(() => adapters.network.setOnline(false));

  await act(() => services.session.signIn(buildCredentials()));

  expect(screen.getByRole('button', SOS_BUTTON)).toBeOnTheScreen();
});

it('shows nothing of the crew to another account', async () => {
  const { adapters, services } = await renderExpiredCrew();
  act(() => adapters.network.setOnline(false));

  await act(() => services.session.signIn(buildCredentials({ user: buildUser({ id: 'user-2' }) })));

  await waitFor(() => expect(screen.queryByRole('button', SOS_BUTTON)).toBeNull());
});

it('offers no SOS for a race that ended days ago', async () => {
  await renderExpiredCrew(buildRace({ startDate: '2020-03-09', endDate: '2020-03-13' }));

  expect(screen.queryByRole('button', SOS_BUTTON)).toBeNull();
});
