const STALE_FIX_THRESHOLD_MS = 120_000;

interface TimedFix {
  competitorId: string;
  recordedAt: string;
  reportingIntervalS?: number | null;
}

/** Returns each competitor's newest fix: `current` itself when `fixes` has nothing newer. */
export function mergeNewestFixes<Fix extends TimedFix>(
  current: ReadonlyMap<string, Fix>,
  fixes: Iterable<Fix>,
): ReadonlyMap<string, Fix> {
  let merged: Map<string, Fix> | undefined;
  for (const fix of fixes) {
    const known = (merged ?? current).get(fix.competitorId);
    if (known && getFixTime(known) >= getFixTime(fix)) continue;
    merged ??= new Map(current);
    merged.set(fix.competitorId, fix);
  }
  return merged ?? current;
}

// The map compares every vehicle's time on each message, and parsing dominates that on Hermes.
const fixTimes = new WeakMap<object, number>();

export function getFixTime(fix: Pick<TimedFix, 'recordedAt'>): number {
  let time = fixTimes.get(fix);
  if (time === undefined) {
    time = Date.parse(fix.recordedAt);
    fixTimes.set(fix, time);
  }
  return time;
}

/**
 * Returns the fix's age in whole minutes once it is stale, else null. A tracker with a long
 * reporting interval is stale after it has missed two reports.
 */
export function getStaleMinutes(fix: TimedFix, serverTime: number): number | null {
  const thresholdMs = Math.max(STALE_FIX_THRESHOLD_MS, 2 * 1000 * (fix.reportingIntervalS ?? 0));
  const ageMs = serverTime - getFixTime(fix);
  return ageMs > thresholdMs ? Math.floor(ageMs / 60_000) : null;
}
