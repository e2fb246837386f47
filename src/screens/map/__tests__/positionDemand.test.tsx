import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { FakeSocket } from '../../../../test/FakeSocket';
import { renderLiveMap } from './rally';

const POSITIONS_ROUTE = 'GET /events/event/positions';

const getPositionDemand = (socket: FakeSocket) =>
  socket.sentMessages.findLast(({ name }) => name === 'positions')?.payload;

const selectTab = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole('tab', { name })));

async function renderVisibleMap() {
  const app = await renderLiveMap();
  await screen.findByLabelText(/Inés Carvallo/);
  return app;
}

it('asks for positions while the map is visible', async () => {
  const { socket } = await renderVisibleMap();

  expect(getPositionDemand(socket)).toBe(true);
});

it('turns positions off while another tab covers the map', async () => {
  const { socket } = await renderVisibleMap();

  await selectTab('Competitors');

  expect(getPositionDemand(socket)).toBe(false);
});

it('turns positions off again after a reconnect', async () => {
  const { socket, services } = await renderVisibleMap();
  await selectTab('Competitors');
  act(() => services.realtime.stop());
  socket.sentMessages.length = 0;

  await act(async () => services.realtime.start());

  expect(getPositionDemand(socket)).toBe(false);
});

it('fetches the missed positions when the map returns', async () => {
  const { api } = await renderVisibleMap();
  await selectTab('Competitors');

  await selectTab('Map');

  await waitFor(() => expect(api.getRequests(POSITIONS_ROUTE)).toHaveLength(2));
});
