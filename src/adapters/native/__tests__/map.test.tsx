import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { createRef } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { unzip } from 'react-native-zip-archive';

import type { MapMarkerProps, MapSurfaceHandle, MapSurfaceProps } from '../../map';
import { createMapAdapter } from '../map/createMapAdapter';
import { convertToCamera, convertToRegion } from '../map/regions';

const mockAnimateToRegion = jest.fn();
const mockRedraw = jest.fn();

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
      useImperativeHandle(ref, () => ({
        animateToRegion: mockAnimateToRegion,
        redraw: mockRedraw,
      }));
      return createElement('View', { ...props, testID });
    };
  return {
    __esModule: true,
    default: createMock('map'),
    UrlTile: createMock('tiles'),
    Marker: createMock('marker'),
    Polyline: createMock('line'),
  };
});

const { Surface, Marker, Polyline } = createMapAdapter();
const isAndroid = Platform.OS === 'android';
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

it("keeps the user's camera when Android reports the map ready again", async () => {
  const ref = createRef<MapSurfaceHandle>();
  const pannedRegion = convertToRegion({ ...camera, center: { lat: 36, lng: -110 } }, size);
  await renderSurface({ ref });
  fireEvent(screen.getByTestId('map'), 'mapReady');
  ref.current?.setCamera({ ...camera, zoom: 12 }, { isAnimated: false });
  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', pannedRegion);

  fireEvent(screen.getByTestId('map'), 'mapReady');

  expect(mockAnimateToRegion).toHaveBeenLastCalledWith(
    expect.objectContaining({ longitude: -110 }),
    0,
  );
});

it('does not report a marker press as a map press', async () => {
  const onPress = jest.fn();
  await renderSurface({ onPress });

  screen.getByTestId('map').props.onPress({ nativeEvent: { action: 'marker-press' } });

  expect(onPress).not.toHaveBeenCalled();
});

it.each([3, 10])('converts a camera at zoom %d to a region and back', (zoom) => {
  expect(convertToCamera(convertToRegion({ ...camera, zoom }, size), size)).toEqual({
    center: { lat: expect.closeTo(36), lng: -117 },
    zoom: expect.closeTo(zoom),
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

describe('a marker', () => {
  const createMarker = (props: Partial<MapMarkerProps> = {}) => (
    <Marker
      position={camera.center}
      width={60}
      height={44}
      zIndex={1}
      appearanceKey="current"
      accessibilityLabel="204"
      {...props}
    >
      {null}
    </Marker>
  );

  function countRedrawsAfterUpdate(props: Partial<MapMarkerProps>) {
    jest.useFakeTimers();
    render(createMarker());
    jest.runAllTimers();
    mockRedraw.mockClear();
    screen.rerender(createMarker(props));
    jest.runAllTimers();
    return mockRedraw.mock.calls.length;
  }

  it('is redrawn on Android when its appearance changes', () => {
    expect(countRedrawsAfterUpdate({ appearanceKey: 'stale' })).toBe(isAndroid ? 1 : 0);
  });

  it('is not redrawn when it only moves', () => {
    expect(countRedrawsAfterUpdate({ position: { lat: 37, lng: -117 } })).toBe(0);
  });

  it.each([{ width: 50 }, { height: 30 }, { zIndex: 4 }])('is remounted for %j', (props) => {
    render(createMarker());
    const firstView = screen.getByTestId('marker');

    screen.rerender(createMarker(props));

    expect(screen.getByTestId('marker') === firstView).toBe(false);
  });

  it('labels its content for screen readers', () => {
    render(createMarker({ onPress: jest.fn() }));

    expect(within(screen.getByTestId('marker')).getByRole('button', { name: '204' })).toBeVisible();
  });
});

describe('a line', () => {
  const createLine = (isDashed: boolean) => (
    <Polyline points={[camera.center]} colour="blue" width={4} zIndex={1} isDashed={isDashed} />
  );

  it('has its dashes in pixels on Android and in points on iOS', () => {
    render(createLine(true));

    const dashLength = isAndroid ? 8 * PixelRatio.get() : 8;
    expect(screen.getByTestId('line').props.lineDashPattern).toEqual([dashLength, dashLength]);
  });

  it('is remounted when it becomes solid', () => {
    render(createLine(true));
    const dashedView = screen.getByTestId('line');

    screen.rerender(createLine(false));

    expect(screen.getByTestId('line') === dashedView).toBe(false);
  });
});
