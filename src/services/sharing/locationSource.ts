import type {
  LocationAdapter,
  LocationReading,
  ServiceNotification,
} from '../../adapters/location';

/** Runs one source at a time, because the task and the watcher deliver the same readings. */
export function createLocationSource(
  location: LocationAdapter,
  handleReading: (reading: LocationReading) => void,
) {
  let stopWatcher: (() => void) | null = null;

  function removeWatcher(): void {
    stopWatcher?.();
    stopWatcher = null;
  }

  return {
    /** Starts the best source that the permissions allow. Call it in the foreground only. */
    async start(notification: ServiceNotification): Promise<void> {
      const access = await location.getAccess();
      removeWatcher();
      // Updates that already run resume by themselves when the user switches location back on.
      if (access.foreground !== 'granted' || !access.isServiceEnabled) return;
      if (access.background === 'granted') {
        await location.startBackgroundUpdates(notification);
      } else {
        await location.stopBackgroundUpdates();
        stopWatcher = await location.watchPosition(handleReading);
      }
    },

    async stop(): Promise<void> {
      removeWatcher();
      await location.stopBackgroundUpdates();
    },
  };
}
