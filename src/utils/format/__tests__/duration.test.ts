import fc from 'fast-check';

import { formatDuration, formatGap, getFractionDigits } from '../duration';

describe('formatDuration', () => {
  it.each([
    [0, '0:00'],
    [581_000, '9:41'],
    [3_600_000, '1:00:00'],
    [191_332_000, '53:08:52'],
  ])('formats %i ms as %s', (durationMs, expected) => {
    expect(formatDuration(durationMs)).toBe(expected);
  });

  it('truncates a fraction and never rounds it up', () => {
    expect(formatDuration(59_999, 1)).toBe('0:59.9');
  });

  it('loses nothing at the precision that getFractionDigits returns', () => {
    fc.assert(
      fc.property(fc.nat(400_000_000), (durationMs) => {
        const parts = formatDuration(durationMs, getFractionDigits([durationMs])).split(':');
        const seconds = parts.reduce((total, part) => total * 60 + Number(part), 0);
        return Math.round(seconds * 1000) === durationMs;
      }),
      { seed: 1 },
    );
  });
});

describe('formatGap', () => {
  it.each([
    [120_000, '+2:00'],
    [3_968_000, '+1:06:08'],
    [-30_000, '−0:30'],
  ])('formats %i ms as %s', (gapMs, expected) => {
    expect(formatGap(gapMs)).toBe(expected);
  });
});

describe('getFractionDigits', () => {
  it('returns 0 for whole seconds and missing times', () => {
    expect(getFractionDigits([60_000, null])).toBe(0);
  });

  it('follows the most precise time', () => {
    expect(getFractionDigits([60_000, 62_450, 61_100])).toBe(2);
  });
});
