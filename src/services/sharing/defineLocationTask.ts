import type { Adapters } from '../../adapters/types';
import { getServices } from '../getServices';

/** Call it from the entry module: Android delivers locations without mounting the app. */
export function defineLocationTask(adapters: Adapters): void {
  adapters.location.defineBackgroundTask((readings) =>
    getServices(adapters).sharing.handleReadings(readings),
  );
}
