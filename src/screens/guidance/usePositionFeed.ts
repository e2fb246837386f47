import { useEffect, useEffectEvent, useState } from 'react';

import { useAdapters } from '../../hooks/useAdapters';
import type { Guidance } from '../../services/guidance/createGuidance';

const SIGNAL_TIMEOUT_MS = 10_000;

/** Feeds the phone's positions to `guidance`. Returns whether a usable one arrived lately. */
export function usePositionFeed(guidance: Guidance): boolean {
  const { location } = useAdapters();
  const [hasSignal, setHasSignal] = useState(false);
  // The receiver keeps running when an edited route replaces `guidance`.
  const handleReading = useEffectEvent(guidance.handleReading);

  useEffect(() => {
    let signalTimer: ReturnType<typeof setTimeout> | undefined;
    const watcher = location
      .watchPosition((reading) => {
        if (!handleReading(reading)) return;
        setHasSignal(true);
        clearTimeout(signalTimer);
        signalTimer = setTimeout(() => setHasSignal(false), SIGNAL_TIMEOUT_MS);
      })
      .catch((error: unknown) => console.warn('Failed to watch the position', error));

    return () => {
      clearTimeout(signalTimer);
      void watcher.then((stopWatcher) => stopWatcher?.());
    };
  }, [location]);

  return hasSignal;
}
