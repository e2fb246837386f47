import { useEffect, useRef, useState } from 'react';

import { usePositionWatcher } from '../../hooks/usePositionWatcher';
import type { Guidance } from '../../services/guidance/createGuidance';

const SIGNAL_TIMEOUT_MS = 10_000;

/** Feeds the phone's positions to `guidance`. Returns whether a usable one arrived lately. */
export function usePositionFeed(guidance: Guidance): boolean {
  const [hasSignal, setHasSignal] = useState(false);
  const signalTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  usePositionWatcher((reading) => {
    if (!guidance.handleReading(reading)) return;
    setHasSignal(true);
    clearTimeout(signalTimerRef.current);
    signalTimerRef.current = setTimeout(() => setHasSignal(false), SIGNAL_TIMEOUT_MS);
  });
  useEffect(() => () => clearTimeout(signalTimerRef.current), []);

  return hasSignal;
}
