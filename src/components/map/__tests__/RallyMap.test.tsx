import { screen, waitFor } from '@testing-library/react-native';

import { FakeMap } from '../../../../test/FakeMap';
import { renderWithProviders } from '../../../../test/render';
import { RallyMap } from '../RallyMap';

const points = [{ lat: 36, lng: -117 }];
const pyramid = { minZoom: 0, maxZoom: 13, tileSize: 256 };
const source = { ...pyramid, pathTemplate: '/tiles/{z}/{x}/{y}', attribution: '© Survey' };

it("draws the server's basemap with its attribution", async () => {
  const { adapters } = await renderWithProviders(<RallyMap initialPoints={points} />, {
    responses: { 'GET /basemap': { source } },
  });

  expect(await screen.findByText('© Survey · Natural Earth')).toBeOnTheScreen();
  expect(adapters.map.surfaceProps?.tiles).toEqual({
    ...pyramid,
    kind: 'online',
    urlTemplate: 'http://localhost/tiles/{z}/{x}/{y}',
  });
});

it('uses the system map when the server has no basemap', async () => {
  const { adapters } = await renderWithProviders(<RallyMap initialPoints={points} />, {
    responses: { 'GET /basemap': { source: null } },
  });

  await waitFor(() => expect(adapters.map.surfaceProps?.tiles.kind).toBe('system'));
});

it('uses the world layer offline without a basemap', async () => {
  const { adapters } = await renderWithProviders(<RallyMap initialPoints={points} />, {
    isOnline: false,
  });

  expect(adapters.map.surfaceProps?.tiles.kind).toBe('worldOnly');
});

it('draws a pack without asking the server', async () => {
  const pack = { ...pyramid, directoryUri: 'file:///packs/1', attribution: '' };

  const { adapters, api } = await renderWithProviders(
    <RallyMap initialPoints={points} pack={pack} />,
  );

  expect(adapters.map.surfaceProps?.tiles.kind).toBe('pack');
  expect(api.getRequests('GET /basemap')).toEqual([]);
});

it('explains itself and mounts no map in a build without a Google Maps key', async () => {
  const map = Object.assign(new FakeMap(), { isAvailable: false });

  await renderWithProviders(<RallyMap initialPoints={points} />, { adapters: { map } });

  expect(screen.getByText('The map isn’t available')).toBeOnTheScreen();
  expect(map.surfaceProps).toBeUndefined();
});
