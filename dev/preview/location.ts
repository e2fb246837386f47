import { latLng } from 'leaflet';

import type {
  LocationAccess,
  LocationAdapter,
  LocationReading,
  PermissionState,
} from '../../src/adapters/location';

/** A partial `LocationAccess` in localStorage, for the states that a browser does not have. */
const ACCESS_OVERRIDE_KEY = 'preview.locationAccess';
const READING_INTERVAL_MS = 1000;
/** A position that has not changed for this long belongs to a parked vehicle. */
const STANDSTILL_TIMEOUT_MS = 15_000;

const PERMISSION_STATES: Record<globalThis.PermissionState, PermissionState> = {
  granted: 'granted',
  prompt: 'requestable',
  denied: 'blocked',
};

function readAccessOverride(): Partial<LocationAccess> {
  return JSON.parse(localStorage.getItem(ACCESS_OVERRIDE_KEY) ?? '{}');
}

function writeAccessOverride(override: Partial<LocationAccess>) {
  localStorage.setItem(ACCESS_OVERRIDE_KEY, JSON.stringify(override));
}

/** An emulated position has no speed, so it is derived from the previous position. */
function toReading({ coords }: GeolocationPosition, previous?: LocationReading): LocationReading {
  const point = { lat: coords.latitude, lng: coords.longitude };
  const timestampMs = Date.now();
  const derivedSpeed = previous
    ? (latLng(point).distanceTo(previous) * 1000) /
      Math.max(timestampMs - previous.timestampMs, READING_INTERVAL_MS)
    : 0;
  return {
    ...point,
    accuracyM: coords.accuracy,
    speedKmh: Math.min((coords.speed ?? derivedSpeed) * 3.6, 200),
    heading: coords.heading,
    timestampMs,
  };
}

/** A browser reports changes only; like a receiver, this repeats the position by the page's clock. */
function watchGeolocation(listener: (reading: LocationReading) => void): () => void {
  let latest: LocationReading | undefined;
  const watchId = navigator.geolocation.watchPosition((position) => {
    latest = toReading(position, latest);
    listener(latest);
  });
  const timer = setInterval(() => {
    if (!latest) return;
    const timestampMs = Date.now();
    const isParked = timestampMs - latest.timestampMs > STANDSTILL_TIMEOUT_MS;
    listener({ ...latest, timestampMs, speedKmh: isParked ? 0 : latest.speedKmh });
  }, READING_INTERVAL_MS);
  return () => {
    navigator.geolocation.clearWatch(watchId);
    clearInterval(timer);
  };
}

let handleTaskReadings: ((readings: LocationReading[]) => Promise<void>) | undefined;
let stopTaskUpdates: (() => void) | undefined;

async function resetAccess() {
  writeAccessOverride({ background: 'granted' });
}

export const previewLocation: LocationAdapter = {
  async getAccess() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return {
      foreground: PERMISSION_STATES[state],
      background: 'requestable',
      isPrecise: true,
      isServiceEnabled: true,
      ...readAccessOverride(),
    };
  },

  requestForegroundPermission: () =>
    new Promise((resolve) => {
      const finish = () => resolve();
      navigator.geolocation.getCurrentPosition(finish, finish);
    }),

  async requestBackgroundPermission() {
    writeAccessOverride({ ...readAccessOverride(), background: 'granted' });
  },

  watchPosition: async (listener) => watchGeolocation(listener),

  defineBackgroundTask(handleReadings) {
    handleTaskReadings = handleReadings;
  },

  async startBackgroundUpdates() {
    stopTaskUpdates ??= watchGeolocation((reading) => void handleTaskReadings?.([reading]));
  },

  async stopBackgroundUpdates() {
    stopTaskUpdates?.();
    stopTaskUpdates = undefined;
  },

  openAppSettings: resetAccess,
  openLocationSettings: resetAccess,
};
