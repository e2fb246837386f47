/** One position from the phone's receiver. A value that the receiver does not know is null. */
export interface LocationReading {
  lat: number;
  lng: number;
  accuracyM: number | null;
  speedKmh: number | null;
  heading: number | null;
  /** Whole milliseconds since the epoch. */
  timestampMs: number;
}

/** `requestable`: the system still shows its prompt. `blocked`: only Settings can grant it. */
export type PermissionState = 'granted' | 'requestable' | 'blocked';

export interface LocationAccess {
  foreground: PermissionState;
  background: PermissionState;
  isPrecise: boolean;
  isServiceEnabled: boolean;
}

/** The content of Android's foreground-service notification. */
export interface ServiceNotification {
  title: string;
  body: string;
}

export interface LocationAdapter {
  getAccess(): Promise<LocationAccess>;
  requestForegroundPermission(): Promise<void>;
  requestBackgroundPermission(): Promise<void>;
  /** Delivers about one reading a second while the app is in the foreground. Resolves to the function that stops it. */
  watchPosition(listener: (reading: LocationReading) => void): Promise<() => void>;
  /** Must run while the entry module loads: the system also launches the task without a React tree. */
  defineBackgroundTask(handleReadings: (readings: LocationReading[]) => Promise<void>): void;
  /** Feeds the background task, in the foreground too. Android rejects a call from the background. */
  startBackgroundUpdates(notification: ServiceNotification): Promise<void>;
  stopBackgroundUpdates(): Promise<void>;
  openAppSettings(): Promise<void>;
  /** Opens the system's location switch, or the app's settings where the platform has no such link. */
  openLocationSettings(): Promise<void>;
}
