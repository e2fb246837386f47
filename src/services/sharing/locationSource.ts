import { AppState } from 'react-native';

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
    /**
     * Starts the best source that the permissions allow. With `isEmergency` the task also runs on
     * the foreground permission alone, which both platforms permit with a visible indicator.
     */
    async start(
      notification: ServiceNotification,
      { isEmergency }: { isEmergency: boolean },
    ): Promise<void> {
      const access = await location.getAccess();
      removeWatcher();
      // Updates that already run resume by themselves when the user switches location back on.
      if (access.foreground !== 'granted' || !access.isServiceEnabled) return;
      if (isEmergency || access.background === 'granted') {
        // Android rejects a start from the background, where running updates simply continue.
        if (AppState.currentState !== 'background')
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
