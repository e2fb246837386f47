import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { type FakeResponses, respondWithError } from '../../../../test/FakeApi';
import { createDeferred } from '../../../../test/createDeferred';
import { renderWithProviders } from '../../../../test/render';
import { useListEventsQuery } from '../../../api/generated/endpoints';
import { Text } from '../../ui';
import { OfflineScope } from '../OfflineScope';
import { QueryView } from '../QueryView';

function EventList() {
  return (
    <OfflineScope>
      <QueryView
        query={useListEventsQuery()}
        skeleton={<Text>Skeleton</Text>}
        isEmpty={(events) => events.length === 0}
        empty={<Text>Empty</Text>}
      >
        {(events) => <Text>{events[0]?.name}</Text>}
      </QueryView>
    </OfflineScope>
  );
}

function renderList(response: FakeResponses[string]) {
  return renderWithProviders(<EventList />, { responses: { 'GET /events': response } });
}

async function renderLoadedList() {
  const app = await renderList([{ name: 'Badwater 500' }]);
  await screen.findByText('Badwater 500');
  return app;
}

it('shows the skeleton until the response arrives', async () => {
  const response = createDeferred();
  await renderList(() => response.promise);
  expect(screen.getByText('Skeleton')).toBeOnTheScreen();

  response.resolve([]);

  expect(await screen.findByText('Empty')).toBeOnTheScreen();
});

it('loads again on Retry', async () => {
  const { api } = await renderList(respondWithError(500, 'internal_error'));
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.setResponse('GET /events', [{ name: 'Badwater 500' }]);

  fireEvent.press(retryButton);

  expect(await screen.findByText('Badwater 500')).toBeOnTheScreen();
});

it.each([
  [401, 'Sign in to continue'],
  [403, 'No access'],
  [404, 'Not available'],
])('explains status %i', async (status, title) => {
  await renderList(respondWithError(status, 'any_code'));

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

it('explains that nothing is saved when first opened offline', async () => {
  await renderWithProviders(<EventList />, { isOnline: false });

  expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
});

it('shows the saved response and its time after a restart without a network', async () => {
  const { adapters, unmount } = await renderLoadedList();
  unmount();

  await renderWithProviders(<EventList />, {
    isOnline: false,
    adapters: { storage: adapters.storage },
  });

  expect(await screen.findByText('Badwater 500')).toBeOnTheScreen();
  expect(screen.getByText(/^Offline · showing what was saved/)).toBeOnTheScreen();
});

it('keeps the data under the banner when a refetch gets no response', async () => {
  const { api, socket } = await renderLoadedList();
  api.setResponse('GET /events', () => Promise.reject(new TypeError('Network request failed')));

  socket.receive('resync');

  await screen.findByText(/^Offline/);
  expect(screen.getByText('Badwater 500')).toBeOnTheScreen();
});

it('hides and forgets data that the server no longer offers', async () => {
  const { api, socket, adapters } = await renderLoadedList();
  api.setResponse('GET /events', respondWithError(404, 'not_found'));

  socket.receive('resync');

  await screen.findByText('Not available');
  await waitFor(() => expect([...adapters.storage.items.values()].join()).not.toMatch('Badwater'));
});

it("shows the banner while an event's socket cannot reconnect", async () => {
  const { socket, services } = await renderLoadedList();
  services.realtime.joinEvent('e1');

  act(() => {
    socket.disconnect();
    socket.receive('connect_error');
  });

  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
});
