import { useEffect, useState } from 'react';

import { useAdapters } from '../../hooks/useAdapters';
import type { Guidance } from '../../services/guidance/createGuidance';

const SIGNAL_TIMEOUT_MS = 10_000;

/** Feeds the phone's positions to `guidance`. Returns whether a usable one arrived lately. */
export function usePositionFeed(guidance: Guidance): boolean {
  const { location } = useAdapters();
  const [hasSignal, setHasSignal] = useState(false);

  useEffect(() => {
    let signalTimer: ReturnType<typeof setTimeout> | undefined;
    const restartSignalTimer = () => {
      clearTimeout(signalTimer);
      signalTimer = setTimeout(() => setHasSignal(false), SIGNAL_TIMEOUT_MS);
    };
    const watch = location
      .watchPosition((reading) => {
        if (!guidance.handleReading(reading)) return;
        setHasSignal(true);
        restartSignalTimer();
      })
      .catch((error: unknown) => console.warn('Failed to watch the position', error));
    restartSignalTimer();

    return () => {
      clearTimeout(signalTimer);
      void watch.then((stop) => stop?.());
    };
  }, [guidance, location]);

  return hasSignal;
}
