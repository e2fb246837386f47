const MINUS_SIGN = '−';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats as `9:41` or `53:08:52`. Hours never wrap, and fractions are truncated as in timing. */
export function formatDuration(durationMs: number, fractionDigits = 0): string {
  const wholeMs = Math.trunc(Math.abs(durationMs));
  const totalSeconds = Math.floor(wholeMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;

  const sign = durationMs < 0 ? MINUS_SIGN : '';
  const hoursAndMinutes = hours > 0 ? `${hours}:${padTwoDigits(minutes)}` : String(minutes);
  const milliseconds = String(wholeMs % 1000).padStart(3, '0');
  const fraction = fractionDigits > 0 ? `.${milliseconds.slice(0, fractionDigits)}` : '';
  return `${sign}${hoursAndMinutes}:${padTwoDigits(totalSeconds % 60)}${fraction}`;
}

/** Formats a signed difference: `+2:00`, `+1:06:08`, or `−0:30` for a time credit. */
export function formatGap(gapMs: number, fractionDigits = 0): string {
  return `${gapMs < 0 ? '' : '+'}${formatDuration(gapMs, fractionDigits)}`;
}

/** Returns the fewest fraction digits, from 0 to 3, that show every duration exactly. */
export function getFractionDigits(durationsMs: readonly (number | null | undefined)[]): number {
  const isExactAt = (digits: number) =>
    durationsMs.every((durationMs) => (durationMs ?? 0) % 10 ** (3 - digits) === 0);
  return [0, 1, 2].find(isExactAt) ?? 3;
}
