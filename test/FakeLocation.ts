import type {
  LocationAccess,
  LocationAdapter,
  LocationReading,
  PermissionState,
  ServiceNotification,
} from '../src/adapters/location';

export function buildReading(overrides: Partial<LocationReading> = {}): LocationReading {
  return {
    lat: 36.23,
    lng: -116.77,
    accuracyM: 5,
    speedKmh: 80,
    heading: 90,
    timestampMs: Date.now(),
    ...overrides,
  };
}

export class FakeLocation implements LocationAdapter {
  access: LocationAccess = {
    foreground: 'granted',
    background: 'granted',
    isPrecise: true,
    isServiceEnabled: true,
  };
  /** What the user answers to each system prompt. */
  promptAnswers: Record<'foreground' | 'background', PermissionState> = {
    foreground: 'granted',
    background: 'granted',
  };
  /** Set while background updates run. */
  notification: ServiceNotification | null = null;
  openedSettings: ('app' | 'location')[] = [];
  watchers = new Set<(reading: LocationReading) => void>();
  private handleReadings: ((readings: LocationReading[]) => Promise<void>) | null = null;

  /** Delivers a reading to the watchers and, while background updates run, to the task. */
  async emitReading(reading: LocationReading) {
    this.watchers.forEach((listener) => listener(reading));
    if (this.notification) await this.handleReadings?.([reading]);
  }

  async getAccess() {
    return { ...this.access };
  }

  async requestForegroundPermission() {
    this.access.foreground = this.promptAnswers.foreground;
  }

  async requestBackgroundPermission() {
    this.access.background = this.promptAnswers.background;
  }

  async watchPosition(listener: (reading: LocationReading) => void) {
    this.watchers.add(listener);
    return () => void this.watchers.delete(listener);
  }

  defineBackgroundTask(handleReadings: (readings: LocationReading[]) => Promise<void>) {
    this.handleReadings = handleReadings;
  }

  async startBackgroundUpdates(notification: ServiceNotification) {
    this.notification = notification;
  }

  async stopBackgroundUpdates() {
    this.notification = null;
  }

  async openAppSettings() {
    this.openedSettings.push('app');
  }

  async openLocationSettings() {
    this.openedSettings.push('location');
  }
}
