/** Rules of the finish-line keypad. Digits fill `h:mm:ss` from the right, as on a timer. */

import { getDateTimeFormat } from './format/intlFormats';

const SECOND_MS = 1_000;
const MINUTE_MS = 60 * SECOND_MS;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

const TIME_DIGITS_PATTERN = /^\d{0,6}(\.\d{0,3})?$/;
const RACE_NUMBER_PATTERN = /^\d{0,5}$/;

const MIN_REFERENCE_COUNT = 3;
const FASTEST_PLAUSIBLE_RATIO = 0.7;
const SLOWEST_PLAUSIBLE_RATIO = 1.8;
const SHORTEST_PLAUSIBLE_MS = MINUTE_MS;
const LONGEST_PLAUSIBLE_MS = 18 * HOUR_MS;

/** A digit, `.` or `delete`. */
export type KeypadKey = string;

export function applyKey(text: string, key: KeypadKey, field: 'raceNumber' | 'time'): string {
  if (key === 'delete') return text.slice(0, -1);
  const pattern = field === 'time' ? TIME_DIGITS_PATTERN : RACE_NUMBER_PATTERN;
  return pattern.test(text + key) ? text + key : text;
}

/** Formats `21407.4` as `2:14:07.4`, and `941` as `0:09:41`. */
export function formatTimeDigits(text: string): string {
  const [digits = '', fraction] = text.split('.');
  const clock = digits.padStart(5, '0').replace(/(\d\d)(\d\d)$/, ':$1:$2');
  return fraction === undefined ? clock : `${clock}.${fraction}`;
}

/** Returns milliseconds, or null when the minutes or seconds are above 59. */
export function parseTimeDigits(text: string): number | null {
  const [hours = 0, minutes = 0, seconds = 0] = formatTimeDigits(text).split(':').map(Number);
  if (minutes >= 60 || seconds >= 60) return null;
  return hours * HOUR_MS + minutes * MINUTE_MS + Math.round(seconds * SECOND_MS);
}

/** Returns the keypad digits (`143208`) of the time of day that `instant` is in `timeZone`. */
export function toClockDigits(instant: string | number, timeZone: string): string {
  return getDateTimeFormat({ tag: 'en-GB', timeZone, second: '2-digit' })
    .format(new Date(instant))
    .replace(/\D/g, '');
}

/** Returns null for an impossible time of day. A finish before the start is on the next day. */
export function computeElapsedMs(startDigits: string, finishDigits: string): number | null {
  const startMs = parseTimeDigits(startDigits);
  const finishMs = parseTimeDigits(finishDigits);
  if (startMs === null || finishMs === null || finishMs >= DAY_MS) return null;
  return (finishMs - startMs + DAY_MS) % DAY_MS;
}

/** Returns the median, or undefined while too few times exist to judge another by them. */
export function findTypicalTimeMs(timesMs: number[]): number | undefined {
  if (timesMs.length < MIN_REFERENCE_COUNT) return undefined;
  return [...timesMs].sort((first, second) => first - second)[Math.floor(timesMs.length / 2)];
}

export function isOutlier(timeMs: number, typicalMs: number | undefined): boolean {
  return typicalMs === undefined
    ? timeMs < SHORTEST_PLAUSIBLE_MS || timeMs > LONGEST_PLAUSIBLE_MS
    : timeMs < typicalMs * FASTEST_PLAUSIBLE_RATIO || timeMs > typicalMs * SLOWEST_PLAUSIBLE_RATIO;
}
