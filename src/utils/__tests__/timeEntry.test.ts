import fc from 'fast-check';

import {
  applyKey,
  computeElapsedMs,
  findTypicalTimeMs,
  formatTimeDigits,
  isOutlier,
  parseTimeDigits,
  toClockDigits,
} from '../timeEntry';

const HOUR_MS = 3_600_000;

it.each([
  ['941', '0:09:41', 581_000],
  ['21407.4', '2:14:07.4', 8_047_400],
  ['530852', '53:08:52', 191_332_000],
  ['102.45', '0:01:02.45', 62_450],
])('reads the digits %s as %s', (digits, expectedText, expectedMs) => {
  expect([formatTimeDigits(digits), parseTimeDigits(digits)]).toEqual([expectedText, expectedMs]);
});

it.each(['16000', '10060'])('refuses the digits %s', (digits) => {
  expect(parseTimeDigits(digits)).toBeNull();
});

it('yields whole milliseconds or null for any sequence of keys', () => {
  const keys = fc.array(fc.constantFrom(...'0123456789.', 'delete'), { maxLength: 15 });
  fc.assert(
    fc.property(keys, (sequence) => {
      const digits = sequence.reduce((text, key) => applyKey(text, key, 'time'), '');
      return Number.isInteger(parseTimeDigits(digits) ?? 0);
    }),
    { seed: 1 },
  );
});

it('ignores the decimal point in a race number', () => {
  expect(applyKey('20', '.', 'raceNumber')).toBe('20');
});

it('counts a finish after midnight on the next day', () => {
  expect(computeElapsedMs('233000', '013000')).toBe(2 * HOUR_MS);
});

it('refuses a finish clock time of 24 hours or more', () => {
  expect(computeElapsedMs('080000', '240000')).toBeNull();
});

it('gives the time of day in the time zone of the event', () => {
  expect(toClockDigits('2027-03-09T08:05:09Z', 'America/Los_Angeles')).toBe('000509');
});

it('finds a typical time that one mistyped entry does not move', () => {
  expect(findTypicalTimeMs([62, 9000, 60])).toBe(62);
});

it.each([
  [0.5 * HOUR_MS, HOUR_MS, true],
  [1.3 * HOUR_MS, HOUR_MS, false],
  [2 * HOUR_MS, HOUR_MS, true],
  [21_000, undefined, true],
  [5 * HOUR_MS, undefined, false],
])('judges %d ms against a typical %s ms as an outlier: %s', (timeMs, typicalMs, expected) => {
  expect(isOutlier(timeMs, typicalMs)).toBe(expected);
});
