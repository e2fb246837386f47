import { isAccurate } from './fixCadence';
import type { SharingState } from './sharingState';

const GOOD_ACCURACY_M = 25;
const READING_TIMEOUT_MS = 30_000;

/** `poor` readings are dropped, so it and `searching` both mean that no fix is being recorded. */
export type GpsQuality = 'searching' | 'poor' | 'fair' | 'good';

export function getGpsQuality(state: SharingState, nowMs: number): GpsQuality {
  const { lastReading, lastReadingReceivedAtMs } = state;
  if (!lastReading || nowMs - (lastReadingReceivedAtMs ?? 0) > READING_TIMEOUT_MS) {
    return 'searching';
  }
  if (!isAccurate(lastReading)) return 'poor';
  return lastReading.accuracyM <= GOOD_ACCURACY_M ? 'good' : 'fair';
}

/** `storing`: fixes are recorded, but cannot be uploaded. */
export type SharingStatus = 'off' | 'searching' | 'storing' | 'on';

export function getSharingStatus(
  state: SharingState,
  nowMs: number,
  isOnline: boolean,
): SharingStatus {
  if (!state.active) return 'off';
  const quality = getGpsQuality(state, nowMs);
  if (quality === 'searching' || quality === 'poor') return 'searching';
  return state.isUploadFailing || !isOnline ? 'storing' : 'on';
}
