import { randomUUID } from 'node:crypto';

import type {
  CategoryCreate,
  CategoryRead,
  CompetitorCreate,
  CompetitorRead,
  EventCreate,
  EventRead,
  StageCreate,
  StageRead,
} from '../../src/api/generated/endpoints';
import type { ApiClient } from './ApiClient';

/** Returns the calendar date `dayCount` days from today. */
export function getDateAfter(dayCount: number): string {
  return new Date(Date.now() + dayCount * 86_400_000).toISOString().slice(0, 10);
}

/** Creates a live event. Its name is unique, because tests share a database. */
export function createEvent(organizer: ApiClient, fields: Partial<EventCreate> = {}) {
  return organizer.post<EventRead>('/events', {
    name: `Rally ${randomUUID().slice(0, 8)}`,
    startDate: getDateAfter(0),
    endDate: getDateAfter(2),
    status: 'live',
    ...fields,
  });
}

export function createCategory(
  organizer: ApiClient,
  event: EventRead,
  fields: Partial<CategoryCreate> = {},
) {
  return organizer.post<CategoryRead>(`/events/${event.id}/categories`, {
    name: 'Cars',
    colour: '#c2410c',
    ...fields,
  });
}

export function createStage(
  organizer: ApiClient,
  event: EventRead,
  fields: Partial<StageCreate> = {},
) {
  return organizer.post<StageRead>(`/events/${event.id}/stages`, {
    number: 1,
    name: 'Salt Pan',
    date: event.startDate,
    ...fields,
  });
}

export function createCompetitor(
  organizer: ApiClient,
  event: EventRead,
  fields: Pick<CompetitorCreate, 'categoryId' | 'raceNumber'> & Partial<CompetitorCreate>,
) {
  return organizer.post<CompetitorRead>(`/events/${event.id}/competitors`, {
    name: `Driver ${fields.raceNumber}`,
    vehicle: 'Toyota Hilux T1+',
    ...fields,
  });
}

/** Creates an event with one category and one stage. */
export async function createRally(organizer: ApiClient, fields: Partial<EventCreate> = {}) {
  const event = await createEvent(organizer, fields);
  const category = await createCategory(organizer, event);
  const stage = await createStage(organizer, event);
  return { event, category, stage };
}
