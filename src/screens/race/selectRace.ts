import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { EventStatus, EventSummary, Race } from '../../api/generated/endpoints';
import { parseCalendarDate } from '../../utils/format';

// A crew looks for its result after the finish, and may still need SOS on the way out.
const FINISHED_RACE_DAY_COUNT = 2;

/** Returns the live item, or else the upcoming one that starts first. */
function findLiveOrNext<Item extends { startDate: string }>(
  items: Item[],
  getStatus: (item: Item) => EventStatus,
): Item | undefined {
  const sorted = [...items].sort((first, second) =>
    first.startDate.localeCompare(second.startDate),
  );
  return (
    sorted.find((item) => getStatus(item) === 'live') ??
    sorted.find((item) => getStatus(item) === 'upcoming')
  );
}

export function selectSpectatorEvent(events: EventSummary[]): EventSummary | undefined {
  return findLiveOrNext(events, (event) => event.status);
}

function isRecentlyFinished({ eventStatus, endDate }: Race): boolean {
  const elapsedDayCount = differenceInCalendarDays(Date.now(), parseCalendarDate(endDate));
  return eventStatus === 'finished' && elapsedDayCount <= FINISHED_RACE_DAY_COUNT;
}

/** `preferredEventId` wins whatever its status, so that sharing or an SOS stays within reach. */
export function selectRace(races: Race[], preferredEventId?: string): Race | undefined {
  return (
    races.find((race) => race.eventId === preferredEventId) ??
    findLiveOrNext(races, (race) => race.eventStatus) ??
    races.find(isRecentlyFinished)
  );
}
