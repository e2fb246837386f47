import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Linking, PermissionsAndroid, Platform } from 'react-native';

import type { LocationAdapter, LocationReading, PermissionState } from '../location';

const TASK_NAME = 'dustline-position-sharing';
const KMH_PER_METRE_PER_SECOND = 3.6;
const NOTIFICATION_PERMISSION_API_LEVEL = 33;

/** CoreLocation reports an unknown speed, heading or accuracy as a negative number. */
function toKnownValue(value: number | null): number | null {
  return value === null || value < 0 ? null : value;
}

function toReading({ coords, timestamp }: Location.LocationObject): LocationReading {
  const speed = toKnownValue(coords.speed);
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    // Android reports an unknown accuracy as 0.
    accuracyM: coords.accuracy === 0 ? null : toKnownValue(coords.accuracy),
    speedKmh: speed === null ? null : speed * KMH_PER_METRE_PER_SECOND,
    heading: toKnownValue(coords.heading),
    timestampMs: Math.round(timestamp),
  };
}

function toPermissionState({ granted, canAskAgain }: Location.PermissionResponse): PermissionState {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

export const nativeLocation: LocationAdapter = {
  async getAccess() {
    const [foreground, background, isServiceEnabled] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
    ]);
    return {
      foreground: toPermissionState(foreground),
      background: toPermissionState(background),
      isPrecise: foreground.android?.accuracy === 'fine' || foreground.ios?.accuracy === 'full',
      isServiceEnabled,
    };
  },

  async requestForegroundPermission() {
    await Location.requestForegroundPermissionsAsync();
  },

  async requestBackgroundPermission() {
    await Location.requestBackgroundPermissionsAsync();
    // Without this permission Android 13 hides the notification of the foreground service.
    if (Platform.OS === 'android' && Platform.Version >= NOTIFICATION_PERMISSION_API_LEVEL) {
      await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
    }
  },

  async watchPosition(listener) {
    const subscription = await Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.BestForNavigation,
        timeInterval: 1000,
        distanceInterval: 0,
        // By default Android asks to enable network location, and a refusal rejects the watcher
        // although GPS works.
        mayShowUserSettingsDialog: false,
      },
      (location) => listener(toReading(location)),
    );
    return () => subscription.remove();
  },

  defineBackgroundTask(handleReadings) {
    // iOS invokes the task with an error and no locations while it has no position.
    TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(
      TASK_NAME,
      ({ data }) => handleReadings((data?.locations ?? []).map(toReading)),
    );
  },

  async startBackgroundUpdates({ title, body }) {
    await Location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: Location.Accuracy.Highest,
      // Android schedules one job per delivery. 2 s divides both fix intervals.
      timeInterval: 2000,
      // The default distance filter silences a parked vehicle.
      distanceInterval: 0,
      // The native default is true, and iOS does not resume a paused session in the background.
      pausesUpdatesAutomatically: false,
      // AutomotiveNavigation snaps positions to roads.
      activityType: Location.ActivityType.OtherNavigation,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        killServiceOnDestroy: false,
      },
    });
  },

  async stopBackgroundUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },

  openAppSettings: () => Linking.openSettings(),

  async openLocationSettings() {
    if (Platform.OS === 'android') {
      await startActivityAsync(ActivityAction.LOCATION_SOURCE_SETTINGS);
    } else {
      await Linking.openSettings();
    }
  },
};
