import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Vibration } from 'react-native';

import { buildEvent, buildStage } from '../../../../test/buildEvent';
import { buildPack, buildPoint, buildRoute, buildWaypoint } from '../../../../test/buildRoute';
import { buildUser } from '../../../../test/buildUser';
import { respondWithError } from '../../../../test/FakeApi';
import { buildReading, FakeLocation } from '../../../../test/FakeLocation';
import { InMemoryFileStorage } from '../../../../test/InMemoryFileStorage';
import { pressButton } from '../../../../test/pressButton';
import { type RenderOptions, renderRoute } from '../../../../test/render';
import { createFakeAdapters } from '../../../../test/createFakeAdapters';

const route = buildRoute({ stageId: 's1' });
const secondRoute = buildRoute({
  id: 'route-2',
  stageId: 's2',
  waypoints: [buildWaypoint(1, 500, { name: 'Old Mine' })],
});
const summaries = [route, secondRoute].map((each) => ({ ...each, isReleased: true, outline: [] }));
const { pack, archive } = buildPack(route);

async function renderNavigation(
  { responses, adapters }: RenderOptions = {},
  screenName: 'Navigation' | 'EventHub' = 'Navigation',
) {
  const files = new InMemoryFileStorage();
  files.remoteFiles.set(`http://localhost${pack.url}`, archive);
  const view = await renderRoute(
    screenName,
    { eventId: 'e1' },
    {
      user: buildUser(),
      adapters: { files, ...adapters },
      responses: {
        'GET /events/e1': buildEvent(),
        'GET /events/e1/stages': [buildStage(), buildStage({ id: 's2', number: 2, name: 'Dunes' })],
        'GET /events/e1/routes': summaries,
        'GET /routes/route-1': route,
        'GET /routes/route-2': secondRoute,
        'POST /routes/route-1/pack': pack,
        ...responses,
      },
    },
  );

  async function moveTo(eastM: number, northM = 0) {
    await screen.findByText('Bearing');
    await act(() => view.adapters.location.emitReading(buildReading(buildPoint(eastM, northM))));
  }
  return { ...view, moveTo };
}

describe('guidance', () => {
  it('shows the next waypoint with its distance and bearing, the speed and the distance to finish', async () => {
    await (await renderNavigation()).moveTo(500);

    for (const text of ['Next · WP 1 Gate 1', '1.5 km', '090°', '80 km/h', '9.5 km']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('says that it is finding GPS until a position arrives', async () => {
    await renderNavigation();

    expect(await screen.findByText('Finding GPS…')).toBeOnTheScreen();
  });

  it('guides without a map', async () => {
    const map = { ...createFakeAdapters().map, isAvailable: false };

    await (await renderNavigation({ adapters: { map } })).moveTo(500);

    expect(screen.getByText('1.5 km')).toBeOnTheScreen();
  });

  it('vibrates once while the vehicle stays off route', async () => {
    const vibrate = jest.spyOn(Vibration, 'vibrate').mockClear();
    const { moveTo } = await renderNavigation();

    await moveTo(500, 250);
    await moveTo(600, 300);

    expect(screen.getByText('Route is 300 m away at 180°')).toBeOnTheScreen();
    expect(vibrate).toHaveBeenCalledTimes(1);
  });

  it('skips a waypoint with the next button', async () => {
    await renderNavigation();

    await pressButton('Next waypoint');

    expect(await screen.findByText('Next · WP 2 Gate 2')).toBeOnTheScreen();
  });

  it('keeps a masked waypoint off the instruments and the map', async () => {
    const waypoints = [
      buildWaypoint(1, 2000, { guidance: 'within_open_radius', openRadiusM: 800 }),
    ];
    const { moveTo } = await renderNavigation({
      responses: { 'GET /routes/route-1': { ...route, waypoints } },
    });

    await moveTo(500);

    expect(screen.getByText('Masked')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Gate 1')).toBeNull();
  });

  it('opens the stage that is chosen in the picker', async () => {
    await renderNavigation();

    await pressButton(/Stage 1 · Salt Pan/);
    fireEvent.press(screen.getByRole('radio', { name: /Dunes/ }));

    expect(await screen.findByText('Next · WP 1 Old Mine')).toBeOnTheScreen();
  });

  it('links to settings when location is blocked', async () => {
    const location = new FakeLocation();
    location.access.foreground = 'blocked';
    await renderNavigation({ adapters: { location } });

    await pressButton(/settings/i);

    await waitFor(() => expect(location.openedSettings).toEqual(['app']));
  });

  it('explains a route that is not released', async () => {
    await renderNavigation({
      responses: { 'GET /routes/route-1': respondWithError(403, 'route_not_released') },
    });

    expect(await screen.findByText('Route not released yet')).toBeOnTheScreen();
  });

  it('explains a route that is for crews only', async () => {
    await renderNavigation({
      responses: { 'GET /routes/route-1': respondWithError(403, 'route_for_crews') },
    });

    expect(await screen.findByText('For crews only')).toBeOnTheScreen();
  });

  it('keeps guiding without a pack when the route is refused later', async () => {
    const { api, socket, moveTo } = await renderNavigation();
    await moveTo(500);
    api.setResponse('GET /routes/route-1', respondWithError(403, 'route_for_crews'));

    act(() => socket.receive('changed', { topic: 'routes' }));
    await waitFor(() => expect(api.getRequests('GET /routes/route-1')).toHaveLength(2));
    await moveTo(600);

    expect(screen.getByText('Next · WP 1 Gate 1')).toBeOnTheScreen();
  });

  it('explains an event without routes', async () => {
    await renderNavigation({ responses: { 'GET /events/e1/routes': [] } });

    expect(await screen.findByText('No routes yet')).toBeOnTheScreen();
  });
});

describe('offline pack', () => {
  it('shows its size before the download', async () => {
    await renderNavigation();

    expect(await screen.findByRole('button', { name: '12.4 MB' })).toBeOnTheScreen();
  });

  it('succeeds on Retry after a storage error', async () => {
    const { adapters } = await renderNavigation();
    jest.spyOn(adapters.files, 'extractArchive').mockRejectedValueOnce(new Error('Disk error'));

    await pressButton(/Download for offline/);
    await pressButton('Retry');

    expect(await screen.findByText('Offline map ready')).toBeOnTheScreen();
  });

  it('does not interrupt guidance when it is installed', async () => {
    await (await renderNavigation()).moveTo(500);

    await pressButton(/Download for offline/);
    await screen.findByText('Offline map ready');
    await act(async () => {});

    expect(screen.getByText('1.5 km')).toBeOnTheScreen();
  });

  it('says when it has no map', async () => {
    await renderNavigation({
      responses: { 'POST /routes/route-1/pack': { ...pack, maxZoom: null } },
    });

    await pressButton(/Download for offline/);

    expect(await screen.findByText('Route saved, without a map')).toBeOnTheScreen();
  });

  it.each([
    ['basemap-1', 'Offline map ready'],
    ['basemap-2', 'Update available'],
  ])('with the basemap at version %s reads "%s"', async (version, expectedLabel) => {
    const source = { version, minZoom: 0, maxZoom: 14, tileSize: 256, pathTemplate: '/tiles' };
    await renderNavigation({ responses: { 'GET /basemap': { source } } });

    await pressButton(/Download for offline/);

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });

  it('is flagged when the route has changed', async () => {
    await renderNavigation({
      responses: { 'GET /events/e1/routes': [{ ...summaries[0], revision: 2 }] },
    });

    await pressButton(/Download for offline/);

    expect(await screen.findByText('Update available')).toBeOnTheScreen();
  });
});

describe('Event Hub', () => {
  it('takes a competitor to Navigation', async () => {
    const responses = {
      'GET /events/e1': buildEvent({ status: 'upcoming' }),
      'GET /me/races': [{ eventId: 'e1' }],
    };
    await renderNavigation({ responses }, 'EventHub');

    await pressButton('Navigate');

    expect(await screen.findByText('Next · WP 1 Gate 1')).toBeOnTheScreen();
  });
});
