import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { respondWithError } from '../../../../test/FakeApi';
import { FakeSocket } from '../../../../test/FakeSocket';
import { buildEntry, buildPosition, renderLiveMap, ROUTE_SEGMENTS } from './rally';

const CAR = '204 Inés Carvallo';
const BIKE = '12 Jonas Weiss';
const POSITIONS = 'GET /events/event/positions';

const getTimeAgo = (seconds: number) => new Date(Date.now() - seconds * 1000).toISOString();
const getMarkerLat = (label: string) => screen.getByLabelText(label).props.position.lat;

afterEach(() => jest.useRealTimers());

it('draws the route of the current stage', async () => {
  await renderLiveMap();

  const [casing] = await screen.findAllByTestId('map-polyline');

  expect(casing?.props.points).toEqual(ROUTE_SEGMENTS[0]);
});

it('moves a marker on a position message', async () => {
  const { socket } = await renderLiveMap();
  await screen.findByLabelText(CAR);

  act(() =>
    socket.receive('position', [buildPosition(204, { lat: 36.8, recordedAt: getTimeAgo(0) })]),
  );

  expect(getMarkerLat(CAR)).toBe(36.8);
});

it('ignores a fix that is older than the shown one', async () => {
  const { socket } = await renderLiveMap();
  await screen.findByLabelText(CAR);

  act(() =>
    socket.receive('position', [buildPosition(204, { lat: 36.8, recordedAt: getTimeAgo(60) })]),
  );

  expect(getMarkerLat(CAR)).toBe(36.5);
});

it('draws a fix at latitude 0 and longitude 0', async () => {
  await renderLiveMap({
    responses: {
      [POSITIONS]: [buildPosition(204, { lat: 0, lng: 0 })],
      'GET /routes/route/overview': respondWithError(403, 'route_not_released'),
    },
  });

  expect((await screen.findByLabelText(CAR)).props.position).toEqual({ lat: 0, lng: 0 });
});

it('re-renders one marker when one of 500 vehicles moves', async () => {
  const raceNumbers = Array.from({ length: 500 }, (_, index) => index + 1);
  const positions = raceNumbers.map((raceNumber) =>
    buildPosition(raceNumber, {
      lat: 35.9 + Math.floor((raceNumber - 1) / 20) * 0.06,
      lng: -117.4 + ((raceNumber - 1) % 20) * 0.095,
    }),
  );
  const { socket, adapters } = await renderLiveMap({
    responses: {
      'GET /events/event/competitors': raceNumbers.map((number) => buildEntry(number)),
      [POSITIONS]: positions,
    },
  });
  const getRenderedLabels = () =>
    adapters.map.markerRenders.map((marker) => marker.accessibilityLabel);
  await waitFor(
    () =>
      expect(getRenderedLabels()).toEqual(
        expect.arrayContaining(['1 Driver 1', '500 Driver 500', 'Start']),
      ),
    { timeout: 30_000 },
  );
  await act(async () => {});
  adapters.map.markerRenders.length = 0;

  act(() =>
    socket.receive('position', [{ ...positions[0], lat: 35.899, recordedAt: getTimeAgo(0) }]),
  );

  expect(getRenderedLabels()).toEqual(['1 Driver 1']);
});

it('greys a marker after 2 minutes without a message', async () => {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['requestAnimationFrame', 'nextTick', 'setImmediate'],
  });
  await renderLiveMap();
  await screen.findByLabelText(CAR);

  jest.setSystemTime(Date.now() + 180_000);
  act(() => jest.advanceTimersByTime(5000));

  expect(screen.getByLabelText(`${CAR}, last seen 3 min ago`)).toHaveTextContent(
    /last seen 3 min ago/,
  );
});

it("measures a fix's age on the server's clock", async () => {
  const socket = new FakeSocket();
  socket.serverTime = new Date(Date.now() + 5 * 60_000);

  await renderLiveMap({ adapters: { createSocket: () => socket as never } });

  expect(await screen.findByLabelText(`${CAR}, last seen 5 min ago`)).toBeOnTheScreen();
});

it('filters by category', async () => {
  await renderLiveMap();
  await screen.findByLabelText(CAR);

  fireEvent.press(screen.getByRole('button', { name: 'Bikes' }));

  expect(screen.queryByLabelText(CAR)).toBeNull();
  expect(screen.getByLabelText(BIKE)).toBeOnTheScreen();
});

it('explains a filter that matches no vehicle', async () => {
  await renderLiveMap();
  await screen.findByLabelText(CAR);

  fireEvent.press(screen.getByRole('button', { name: 'Favourites' }));

  expect(screen.getByText('No vehicles match this filter.')).toBeOnTheScreen();
});

it('separates a cluster when it is pressed', async () => {
  const positions = [buildPosition(204), buildPosition(12, { lat: 36.505 })];
  await renderLiveMap({ responses: { [POSITIONS]: positions } });

  fireEvent.press(await screen.findByLabelText('2 vehicles'));

  expect(screen.getByLabelText(CAR)).toBeOnTheScreen();
});

it('lists the vehicles of a cluster that zooming cannot separate', async () => {
  await renderLiveMap({ responses: { [POSITIONS]: [buildPosition(204), buildPosition(12)] } });

  fireEvent.press(await screen.findByLabelText('2 vehicles'));
  fireEvent.press(screen.getByLabelText('2 vehicles'));

  expect(await screen.findByText('Jonas Weiss')).toBeOnTheScreen();
});

it('shows the last received positions with a warning after an offline restart', async () => {
  const { socket, adapters, unmount } = await renderLiveMap();
  await screen.findByLabelText(CAR);
  act(() =>
    socket.receive('position', [buildPosition(204, { lat: 36.8, recordedAt: getTimeAgo(0) })]),
  );
  unmount();

  await renderLiveMap({ adapters: { storage: adapters.storage }, isOnline: false });

  expect(await screen.findByText(/Showing last known positions/)).toBeOnTheScreen();
  await waitFor(() => expect(getMarkerLat(CAR)).toBe(36.8));
});

it('loads the positions again on Retry', async () => {
  const { api } = await renderLiveMap({
    responses: { [POSITIONS]: respondWithError(500, 'internal_error') },
  });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.setResponse(POSITIONS, [buildPosition(204)]);

  fireEvent.press(retryButton);

  expect(await screen.findByLabelText(CAR)).toBeOnTheScreen();
});
