import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPosition, renderLiveMap } from './rally';

const CAR = '204 Inés Carvallo';

async function selectCar(options?: Parameters<typeof renderLiveMap>[0]) {
  const app = await renderLiveMap(options);
  fireEvent.press(await screen.findByLabelText(CAR));
  await act(async () => {});
  const moveCar = () => {
    const fix = buildPosition(204, { lat: 36.6, recordedAt: new Date().toISOString() });
    act(() => app.socket.receive('position', [fix]));
  };
  return { map: app.adapters.map, moveCar };
}

it('shows the name, vehicle, speed and last fix time of a pressed marker', async () => {
  const recordedAt = new Date(Date.now() - 1000).toISOString();

  await selectCar({
    responses: { 'GET /events/event/positions': [buildPosition(204, { recordedAt })] },
  });

  expect(screen.getByRole('header', { name: /Inés Carvallo/ })).toBeOnTheScreen();
  expect(screen.getByText('Toyota Hilux T1+ · Cars')).toBeOnTheScreen();
  expect(screen.getByText('118')).toBeOnTheScreen();
  expect(screen.getByText(new RegExp(recordedAt.slice(13, 19)))).toBeOnTheScreen();
});

it("draws the trail of the current run, without yesterday's fixes", async () => {
  const trail = [86_400, 60, 30].map((ageS, index) => ({
    lat: 36.4 + index / 100,
    lng: -116.5,
    recordedAt: new Date(Date.now() - ageS * 1000).toISOString(),
  }));

  await selectCar({ responses: { 'GET /competitors/competitor-204/trail': trail } });

  await waitFor(() => {
    const lines = screen.getAllByTestId('map-polyline').map((line) => line.props.points);
    expect(lines).toContainEqual(trail.slice(1));
  });
});

it('keeps a followed vehicle in view', async () => {
  const { map, moveCar } = await selectCar();
  fireEvent.press(screen.getByRole('button', { name: 'Follow' }));

  moveCar();

  expect(map.cameraCommands.at(-1)?.center.lat).toBeCloseTo(36.6, 1);
});

it('stops following when the map is dragged', async () => {
  const { map, moveCar } = await selectCar();
  fireEvent.press(screen.getByRole('button', { name: 'Follow' }));

  act(() => map.surfaceProps?.onPan?.());
  moveCar();

  expect(map.cameraCommands.at(-1)?.center.lat).toBeCloseTo(36.5, 1);
});

it('closes the sheet when the map is pressed', async () => {
  const { map } = await selectCar();

  act(() => map.surfaceProps?.onPress?.());

  expect(screen.queryByRole('button', { name: 'Follow' })).toBeNull();
});

it.each(['204', 'ines'])('finds a competitor by searching for "%s"', async (query) => {
  await renderLiveMap();
  fireEvent.press(await screen.findByRole('button', { name: 'Find a competitor' }));

  fireEvent.changeText(screen.getByPlaceholderText('Number or name'), query);

  expect(await screen.findByText('Inés Carvallo')).toBeOnTheScreen();
  expect(screen.queryByText('Jonas Weiss')).toBeNull();
});

it('opens on the competitor that a link names', async () => {
  const { adapters } = await renderLiveMap({ competitorId: 'competitor-204' });

  expect(await screen.findByRole('header', { name: /Inés Carvallo/ })).toBeOnTheScreen();
  await waitFor(() => expect(adapters.map.cameraCommands.at(-1)?.zoom).toBeGreaterThanOrEqual(11));
});

it('says so when the selected competitor has no position', async () => {
  await renderLiveMap({
    competitorId: 'competitor-204',
    responses: { 'GET /events/event/positions': [] },
  });

  expect(await screen.findByText('No position yet')).toBeOnTheScreen();
});

it('keeps only a starred competitor under the Favourites filter', async () => {
  await selectCar();

  fireEvent.press(screen.getByRole('button', { name: /Inés Carvallo to favourites/i }));
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  fireEvent.press(screen.getByRole('button', { name: 'Favourites' }));

  expect(screen.getByLabelText(CAR)).toBeOnTheScreen();
  expect(screen.queryByLabelText('12 Jonas Weiss')).toBeNull();
});
