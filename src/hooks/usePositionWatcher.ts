import { useEffect, useEffectEvent } from 'react';

import type { LocationReading } from '../adapters/location';
import { useAdapters } from './useAdapters';

/** Calls `listener` with each reading while `isEnabled`. A new listener does not restart the receiver. */
export function usePositionWatcher(
  listener: (reading: LocationReading) => void,
  isEnabled = true,
): void {
  const { location } = useAdapters();
  const handleReading = useEffectEvent(listener);

  useEffect(() => {
    if (!isEnabled) return undefined;
    const watcher = location
      .watchPosition((reading) => handleReading(reading))
      .catch((error: unknown) => console.warn('Failed to watch the position', error));
    return () => void watcher.then((stopWatcher) => stopWatcher?.());
  }, [isEnabled, location]);
}
