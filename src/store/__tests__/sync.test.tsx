import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { buildCredentials, buildUser } from '../../../test/buildUser';
import { renderWithProviders, type RenderOptions } from '../../../test/render';
import { useListEventsQuery } from '../../api/generated/endpoints';
import { Text } from '../../components/ui';

function EventNames() {
  const { currentData } = useListEventsQuery();
  return <Text>{currentData?.map((event) => event.name).join()}</Text>;
}

/** Renders a list that reads "Before", from a server that from now on answers "After". */
async function renderStaleList(options: RenderOptions = {}) {
  const responses = { 'GET /events': [{ name: 'Before' }] };
  const app = await renderWithProviders(<EventNames />, { responses, ...options });
  await screen.findByText('Before');
  app.api.setResponse('GET /events', [{ name: 'After' }]);
  return app;
}

function setAppState(appState: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([type, listener]) => type === 'change' && listener(appState)));
}

beforeEach(() => {
  jest.mocked(AppState.addEventListener).mockClear();
});

it('refetches once for a burst of changed messages', async () => {
  const { api, socket } = await renderStaleList();

  for (let index = 0; index < 20; index++) socket.receive('changed', { topic: 'events' });

  await screen.findByText('After');
  expect(api.getRequests('GET /events')).toHaveLength(2);
});

it('refetches when the server has missed messages', async () => {
  const { socket } = await renderStaleList();

  socket.receive('resync');

  expect(await screen.findByText('After')).toBeOnTheScreen();
});

it('ignores a message about another topic', async () => {
  const { api, socket, store } = await renderStaleList();
  const dispatched = new Promise<void>((resolve) => store.subscribe(resolve));

  socket.receive('changed', { topic: 'news' });

  await act(() => dispatched);
  expect(api.getRequests('GET /events')).toHaveLength(1);
});

it('repeats a request that was in flight during a change', async () => {
  let respond = (_events: object) => {};
  const responses = { 'GET /events': () => new Promise((resolve) => (respond = resolve)) };
  const { api, socket, store } = await renderWithProviders(<EventNames />, { responses });
  socket.receive('changed', { topic: 'events' });
  await waitFor(() => expect(store.getState().staleRequests).not.toEqual([]));

  api.setResponse('GET /events', [{ name: 'After' }]);
  respond([{ name: 'Before' }]);

  expect(await screen.findByText('After')).toBeOnTheScreen();
});

it('leaves the refetch to the socket when that finds the network first', async () => {
  const { adapters, api, socket } = await renderStaleList();
  act(() => adapters.network.setOnline(false));
  act(() => socket.disconnect());

  adapters.network.isOnline = true;
  await act(async () => socket.connect());
  expect(api.getRequests('GET /events')).toHaveLength(1);

  expect(await screen.findByText('After')).toBeOnTheScreen();
});

it('refetches when the network returns', async () => {
  const { adapters } = await renderStaleList();

  act(() => adapters.network.setOnline(false));
  act(() => adapters.network.setOnline(true));

  expect(await screen.findByText('After')).toBeOnTheScreen();
});

it('refetches after sign-in', async () => {
  const { services } = await renderStaleList();

  await act(() => services.session.signIn(buildCredentials()));

  expect(await screen.findByText('After')).toBeOnTheScreen();
});

it('removes the loaded and the saved responses at sign-out', async () => {
  const { services, adapters } = await renderStaleList({ user: buildUser() });
  act(() => adapters.network.setOnline(false));

  await act(() => services.session.signOut());

  await waitFor(() => expect(screen.queryByText('Before')).toBeNull());
  expect([...adapters.storage.items.values()].join()).not.toMatch(/Before|noor@example.com/);
});

it('takes a new role from the server', async () => {
  const { api, socket, store } = await renderStaleList({ user: buildUser() });
  api.setResponse('GET /me', buildUser({ role: 'press' }));

  socket.receive('changed', { topic: 'me' });

  await waitFor(() => expect(store.getState().session.user?.role).toBe('press'));
});

it('stays connected while inactive', async () => {
  const { socket } = await renderStaleList();

  setAppState('inactive');

  expect(socket.connected).toBe(true);
});

it('disconnects in the background and catches up in the foreground', async () => {
  const { socket } = await renderStaleList();

  setAppState('background');
  expect(socket.connected).toBe(false);
  setAppState('active');

  expect(socket.connected).toBe(true);
  expect(await screen.findByText('After')).toBeOnTheScreen();
});

it("removes the previous user's responses when another user signs in", async () => {
  const { services, adapters } = await renderStaleList({ user: buildUser() });
  act(() => adapters.network.setOnline(false));

  await act(() => services.session.signIn(buildCredentials({ user: buildUser({ id: 'user-2' }) })));

  await waitFor(() => expect(screen.queryByText('Before')).toBeNull());
});
