import type { EventSummary } from '../../api/generated/endpoints';
import { matchesSearch } from '../../utils/search';

type EventStatus = EventSummary['status'];

export type StatusFilter = EventStatus | 'all';

export type EventListItem =
  | { type: 'featured' | 'next' | 'card'; key: string; event: EventSummary }
  | { type: 'section'; key: EventStatus };

const SECTION_ORDER: EventStatus[] = ['live', 'upcoming', 'draft', 'finished'];

function sortSection(events: EventSummary[], status: EventStatus): EventSummary[] {
  const direction = status === 'finished' ? -1 : 1;
  return [...events].sort(
    (first, second) => direction * (Date.parse(first.startDate) - Date.parse(second.startDate)),
  );
}

/**
 * Returns Home's rows: the first live event as the feature, then a section per status.
 * While nothing is live, the unfiltered list features the next event instead.
 * Events to come are listed soonest first, and finished events latest first.
 */
export function listEventItems(
  events: EventSummary[],
  { status: statusFilter, query }: { status: StatusFilter; query: string },
): EventListItem[] {
  const matches = events.filter((event) =>
    matchesSearch(query, event.name, event.location, event.series?.name),
  );
  const statuses = statusFilter === 'all' ? SECTION_ORDER : [statusFilter];
  const isFiltered = statusFilter !== 'all' || query.trim() !== '';
  const isNextFeatured = !isFiltered && events.every((event) => event.status !== 'live');

  return statuses.flatMap((status) => {
    const cards = sortSection(
      matches.filter((event) => event.status === status),
      status,
    );
    const featured = status === 'live' ? cards.shift() : undefined;
    const next = status === 'upcoming' && isNextFeatured ? cards.shift() : undefined;

    const items: EventListItem[] = [];
    if (featured) items.push({ type: 'featured', key: featured.id, event: featured });
    if (next) items.push({ type: 'next', key: next.id, event: next });
    if (cards.length > 0) items.push({ type: 'section', key: status });
    return items.concat(cards.map((event) => ({ type: 'card', key: event.id, event })));
  });
}
