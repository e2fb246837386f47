import { startActivityAsync } from 'expo-intent-launcher';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Linking, PermissionsAndroid, Platform } from 'react-native';

import { nativeLocation } from '../location';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { LOCATION_SOURCE_SETTINGS: 'android.settings.LOCATION_SOURCE_SETTINGS' },
  startActivityAsync: jest.fn(),
}));

const isAndroid = Platform.OS === 'android';

beforeEach(() => jest.clearAllMocks());

async function runTask(body: object) {
  const handleReadings = jest.fn();
  nativeLocation.defineBackgroundTask(handleReadings);
  await jest.mocked(TaskManager.defineTask).mock.calls[0]?.[1](body as never);
  return handleReadings.mock.calls[0][0];
}

function buildTaskBody(coords: object, timestamp = 1000) {
  const defaults = { latitude: 0, longitude: 0, accuracy: 5, speed: 10, heading: 90 };
  return { data: { locations: [{ coords: { ...defaults, ...coords }, timestamp }] } };
}

it('converts a location to km/h and whole milliseconds', async () => {
  expect(await runTask(buildTaskBody({}, 1530694263479.906))).toEqual([
    { lat: 0, lng: 0, accuracyM: 5, speedKmh: 36, heading: 90, timestampMs: 1530694263480 },
  ]);
});

it("converts CoreLocation's -1 to null", async () => {
  const readings = await runTask(buildTaskBody({ accuracy: -1, speed: -1, heading: -1 }));

  expect(readings).toMatchObject([{ accuracyM: null, speedKmh: null, heading: null }]);
});

it("converts Android's accuracy of 0 to null", async () => {
  expect(await runTask(buildTaskBody({ accuracy: 0 }))).toMatchObject([{ accuracyM: null }]);
});

it('runs the task with no readings when iOS reports an error', async () => {
  expect(await runTask({ data: null, error: { code: 0, message: 'unknown' } })).toEqual([]);
});

it('starts updates that continue for a parked vehicle and after a swipe from recents', async () => {
  await nativeLocation.startBackgroundUpdates({ title: 'Sharing', body: 'Badwater 500' });

  expect(jest.mocked(Location.startLocationUpdatesAsync).mock.calls[0]?.[1]).toMatchObject({
    accuracy: Location.Accuracy.Highest,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: 'Sharing',
      notificationBody: 'Badwater 500',
      killServiceOnDestroy: false,
    },
  });
});

it('does not stop updates that were never started, which would throw', async () => {
  jest.mocked(Location.hasStartedLocationUpdatesAsync).mockResolvedValue(false);

  await nativeLocation.stopBackgroundUpdates();

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

it('watches the position every second without a distance filter', async () => {
  await nativeLocation.watchPosition(jest.fn());

  expect(jest.mocked(Location.watchPositionAsync).mock.calls[0]?.[0]).toMatchObject({
    timeInterval: 1000,
    distanceInterval: 0,
  });
});

it("watches the position without Android's network location", async () => {
  await nativeLocation.watchPosition(jest.fn());

  expect(jest.mocked(Location.watchPositionAsync).mock.calls[0]?.[0]).toMatchObject({
    mayShowUserSettingsDialog: false,
  });
});

it.each([
  [{ android: { accuracy: 'fine' } }, true],
  [{ android: { accuracy: 'coarse' } }, false],
  [{ ios: { accuracy: 'full' } }, true],
  [{ ios: { accuracy: 'reduced' } }, false],
])('reads the permission details %j as isPrecise=%s', async (details, isPrecise) => {
  const denied = { granted: false, canAskAgain: false };
  jest
    .mocked(Location.getForegroundPermissionsAsync)
    .mockResolvedValue({ granted: true, ...details } as never);
  jest.mocked(Location.getBackgroundPermissionsAsync).mockResolvedValue(denied as never);
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(true);

  expect(await nativeLocation.getAccess()).toEqual({
    foreground: 'granted',
    background: 'blocked',
    isPrecise,
    isServiceEnabled: true,
  });
});

it('asks for notifications with the background permission on Android 13 only', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
  const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');

  await nativeLocation.requestBackgroundPermission();

  expect(request.mock.calls).toEqual(isAndroid ? [['android.permission.POST_NOTIFICATIONS']] : []);
});

it("opens Android's location switch, and the app's settings on iOS", async () => {
  await nativeLocation.openLocationSettings();

  expect(jest.mocked(isAndroid ? startActivityAsync : Linking.openSettings).mock.calls).toEqual([
    isAndroid ? ['android.settings.LOCATION_SOURCE_SETTINGS'] : [],
  ]);
});
