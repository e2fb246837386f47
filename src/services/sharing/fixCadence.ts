import type { LocationReading } from '../../adapters/location';

const MAX_FIX_ACCURACY_M = 100;
const MOVING_SPEED_KMH = 5;
const MOVING_INTERVAL_MS = 10_000;
const STATIONARY_INTERVAL_MS = 30_000;
/** Receivers jitter, and a reading at 9.98 s must not postpone the fix to the next delivery. */
const JITTER_TOLERANCE_MS = 500;
/** A larger step backwards is a corrected clock; waiting for the old time would record nothing. */
const CLOCK_CORRECTION_THRESHOLD_MS = 120_000;

export type AccurateReading = LocationReading & { accuracyM: number };

export function isAccurate(reading: LocationReading): reading is AccurateReading {
  return reading.accuracyM !== null && reading.accuracyM <= MAX_FIX_ACCURACY_M;
}

/** Decides from timestamps, not timers, because the system delivers readings late and in bursts. */
export function isFixDue(reading: LocationReading, lastFixAtMs: number | null): boolean {
  if (lastFixAtMs === null) return true;
  const elapsedMs = reading.timestampMs - lastFixAtMs;
  const isMoving = (reading.speedKmh ?? 0) > MOVING_SPEED_KMH;
  const intervalMs = isMoving ? MOVING_INTERVAL_MS : STATIONARY_INTERVAL_MS;
  return (
    elapsedMs >= intervalMs - JITTER_TOLERANCE_MS || elapsedMs < -CLOCK_CORRECTION_THRESHOLD_MS
  );
}
