import type { EventStatus, EventSummary, Race } from '../../api/generated/endpoints';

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

/** `preferredEventId` wins whatever its status, so that sharing or an SOS stays within reach. */
export function selectRace(races: Race[], preferredEventId?: string): Race | undefined {
  return (
    races.find((race) => race.eventId === preferredEventId) ??
    findLiveOrNext(races, (race) => race.eventStatus)
  );
}
