import { useSyncExternalStore } from 'react';

import type { SosRace } from '../services/sos/expiredCrew';
import { toCalendarDate } from '../utils/format';
import { useMyRaces } from './useMyRaces';
import { usePhoneTime } from './usePhoneTime';
import { useServices } from './useServices';

const UPDATE_INTERVAL_MS = 3_600_000;
const DAY_MS = 86_400_000;

/** The saved status is never refreshed, so the dates decide, with a day's margin for time zones. */
function isInProgress({ eventStatus, startDate, endDate }: SosRace, nowMs: number): boolean {
  const hasStarted =
    eventStatus === 'live' || startDate <= toCalendarDate(new Date(nowMs + DAY_MS));
  const hasEnded = eventStatus === 'finished' || endDate < toCalendarDate(new Date(nowMs - DAY_MS));
  return hasStarted && !hasEnded;
}

/**
 * Returns the account and the running race of a crew whose sign-in has expired, until their races
 * have been loaded again. `preferredEventId` chooses among their races.
 */
export function useExpiredCrew(
  preferredEventId?: string,
): { userId: string; race: SosRace } | undefined {
  const { expiredCrew } = useServices();
  const { crew } = useSyncExternalStore(expiredCrew.subscribe, expiredCrew.getState);
  const nowMs = usePhoneTime(UPDATE_INTERVAL_MS);
  const hasLoadedRaces = useMyRaces().currentData !== undefined;
  if (!crew || hasLoadedRaces) return undefined;

  const race = crew.races.find((candidate) =>
    preferredEventId ? candidate.eventId === preferredEventId : isInProgress(candidate, nowMs),
  );
  return race && { userId: crew.userId, race };
}
