import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildCategory, buildCompetitor, buildEvent } from '../../../test/buildEvent';
import { renderRoute } from '../../../test/render';

jest.useFakeTimers();

// Longer than the first reconnect delay and the coalescing window together.
const advanceTime = () => act(() => jest.advanceTimersByTimeAsync(2000));

async function press(role: 'tab' | 'button', name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

/** Opens the Competitors tab above Home, leaves it for News, and then reconnects. */
async function reconnectOnNewsTab() {
  const responses = {
    'GET /events': [buildEvent({ name: 'Old name', status: 'upcoming' })],
    'GET /events/e1': buildEvent(),
    'GET /events/e1/categories': [buildCategory()],
    'GET /events/e1/competitors': [buildCompetitor({ name: 'Old crew' })],
    'GET /events/e1/news': { items: [], totalCount: 0, nextOffset: null },
  };
  const params = { eventId: 'e1', tab: 'competitors' } as const;
  const { api, socket } = await renderRoute('EventHub', params, { responses, canGoBack: true });
  await screen.findByText('Old crew');
  await press('tab', 'News');
  api.setResponse('GET /events', [buildEvent({ name: 'New name', status: 'upcoming' })]);
  api.setResponse('GET /events/e1/competitors', [buildCompetitor({ name: 'New crew' })]);

  act(() => socket.disconnect());
  await advanceTime();
  return api;
}

it('refetches the visible tab after a reconnect', async () => {
  const api = await reconnectOnNewsTab();

  expect(api.getRequests('GET /events/e1/news')).toHaveLength(2);
});

it.each(['GET /events', 'GET /events/e1/competitors'])('postpones the hidden %s', async (route) => {
  const api = await reconnectOnNewsTab();

  expect(api.getRequests(route)).toHaveLength(1);
});

it('refetches a hidden tab when it is selected', async () => {
  await reconnectOnNewsTab();

  await press('tab', 'Competitors');

  expect(screen.getByText('New crew')).toBeOnTheScreen();
});

it('refetches a covered screen when the user returns to it', async () => {
  await reconnectOnNewsTab();

  await press('button', 'Back');

  expect(screen.getByText('New name')).toBeOnTheScreen();
});
