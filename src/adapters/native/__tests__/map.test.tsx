import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { unzip } from 'react-native-zip-archive';

import type { MapSurfaceHandle, MapSurfaceProps } from '../../map';
import { createMapAdapter } from '../map/createMapAdapter';
import { convertToCamera, convertToRegion } from '../map/regions';

const mockAnimateToRegion = jest.fn();

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: jest.fn((parent, name) => ({ uri: `${parent}/${name}/` })),
}));

jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///My%20App/a.zip' }) }),
  },
}));

jest.mock('react-native-zip-archive', () => ({ unzip: jest.fn() }));

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  const createMock = (testID: string) =>
    function MockView({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
      return createElement('View', { ...props, testID });
    };
  return {
    __esModule: true,
    default: createMock('map'),
    UrlTile: createMock('tiles'),
    Marker: createMock('marker'),
  };
});

const { Surface, Marker } = createMapAdapter();
const size = { width: 390, height: 600 };
const camera = { center: { lat: 36, lng: -117 }, zoom: 10 };
const pyramid = { minZoom: 6, maxZoom: 13, tileSize: 512 };

async function renderSurface(props: Partial<MapSurfaceProps>) {
  const defaults = { ref: null, size, initialCamera: camera, onCameraChange: jest.fn() };
  render(<Surface {...defaults} tiles={{ kind: 'worldOnly' }} {...props} />);
  await act(async () => {});
  return screen.queryAllByTestId('tiles').map((layer) => layer.props);
}

afterEach(() => {
  jest.clearAllMocks();
  jest.useRealTimers();
});

it.each([true, false])('needs a Google Maps key on Android only (key: %s)', (hasGoogleMapsKey) => {
  Object.assign(Constants, { expoConfig: { extra: { hasGoogleMapsKey } } });

  expect(createMapAdapter().isAvailable).toBe(hasGoogleMapsKey || Platform.OS === 'ios');
});

it('reads a pack from a plain decoded path and never fetches', async () => {
  const directoryUri = 'file:///data/My%20Packs/1/';

  const [, pack] = await renderSurface({ tiles: { kind: 'pack', directoryUri, ...pyramid } });

  expect(pack).toMatchObject({
    tileCachePath: '/data/My Packs/1',
    offlineMode: true,
    maximumNativeZ: 13,
    tileSize: 512,
    urlTemplate: expect.any(String),
  });
  expect(pack?.maximumZ).toBeUndefined();
});

it('gives online tiles no cache path', async () => {
  const urlTemplate = 'https://example.com/{z}/{x}/{y}';

  const [, online] = await renderSurface({ tiles: { kind: 'online', urlTemplate, ...pyramid } });

  expect(online?.urlTemplate).toBe(urlTemplate);
  expect(online?.tileCachePath).toBeUndefined();
});

it('replaces the system map with the world layer, under the other tiles', async () => {
  const [world, online] = await renderSurface({
    tiles: { kind: 'online', urlTemplate: '', ...pyramid },
  });

  expect(world).toMatchObject({
    tileCachePath: '/cache/world-tiles',
    shouldReplaceMapContent: true,
  });
  expect(world?.zIndex).toBeLessThan(online?.zIndex);
  expect(screen.getByTestId('map').props.mapType).toBe(
    Platform.OS === 'android' ? 'none' : 'standard',
  );
});

it('extracts the world tiles between plain paths', async () => {
  await renderSurface({});

  expect(unzip).toHaveBeenCalledWith('/My App/a.zip', '/cache/world-tiles/');
});

it('shows the map when the world tiles cannot be extracted', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.mocked(unzip).mockRejectedValueOnce(new Error('No space left on device'));

  await renderSurface({});

  expect(screen.getByTestId('map')).toBeOnTheScreen();
});

it('covers the system map with no tile layer', async () => {
  expect(await renderSurface({ tiles: { kind: 'system' } })).toEqual([]);
  expect(screen.getByTestId('map').props.mapType).toBe('standard');
});

it('repeats a camera command that was given before the map was ready', async () => {
  const ref = createRef<MapSurfaceHandle>();
  const target = { ...camera, zoom: 12 };
  await renderSurface({ ref });
  ref.current?.setCamera(target, { isAnimated: true });

  fireEvent(screen.getByTestId('map'), 'mapReady');

  expect(mockAnimateToRegion).toHaveBeenLastCalledWith(convertToRegion(target, size), 0);
});

it('does not report a marker press as a map press', async () => {
  const onPress = jest.fn();
  await renderSurface({ onPress });

  screen.getByTestId('map').props.onPress({ nativeEvent: { action: 'marker-press' } });

  expect(onPress).not.toHaveBeenCalled();
});

it('converts a camera to a region and back', () => {
  expect(convertToCamera(convertToRegion(camera, size), size)).toEqual({
    center: { lat: expect.closeTo(36), lng: -117 },
    zoom: expect.closeTo(10),
  });
});

it("reads Android's negative span across longitude 180", () => {
  const region = convertToRegion({ center: { lat: -17, lng: 180 }, zoom: 10 }, size);

  const { zoom } = convertToCamera(
    { ...region, longitudeDelta: region.longitudeDelta - 360 },
    size,
  );

  expect(zoom).toBeCloseTo(10);
});

it('tracks view changes only for a moment after the appearance changes', () => {
  jest.useFakeTimers();
  const renderMarker = (appearanceKey: string) => (
    <Marker
      position={camera.center}
      {...size}
      appearanceKey={appearanceKey}
      accessibilityLabel="204"
    >
      {null}
    </Marker>
  );
  const isTracking = () => screen.getByTestId('marker').props.tracksViewChanges;
  render(renderMarker('current'));

  act(() => jest.runAllTimers());
  const wasTrackingAtRest = isTracking();
  screen.rerender(renderMarker('stale'));

  expect([wasTrackingAtRest, isTracking()]).toEqual([false, true]);
});
