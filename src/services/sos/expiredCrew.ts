import { z } from 'zod/v3';

import type { DatabaseAdapter } from '../../adapters/database';
import { createObservableState } from '../../utils/createObservableState';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { MY_RACES_CACHE_KEY, type ResponseCache } from '../createResponseCache';
import { createDocument } from '../database/document';
import type { Session } from '../session/createSession';

/** The part of a `Race` that an SOS needs. */
const sosRaceSchema = z.object({
  eventId: z.string(),
  eventName: z.string(),
  eventStatus: z.string(),
  startDate: z.string(),
  endDate: z.string(),
  emergencyPhone: z.string().nullable(),
  raceNumber: z.number(),
  competitorName: z.string(),
});
const crewSchema = z.object({ userId: z.string(), races: z.array(sosRaceSchema).nonempty() });

export type SosRace = z.infer<typeof sosRaceSchema>;
type ExpiredCrew = z.infer<typeof crewSchema>;

interface ExpiredCrewDependencies {
  database: DatabaseAdapter;
  responseCache: Pick<ResponseCache, 'read'>;
  session: Pick<Session, 'subscribe'>;
}

/**
 * Keeps the account and the races of a crew whose sign-in has expired, so that they can still
 * raise an SOS and call for help. Create it before the listener that clears `responseCache`.
 */
export function createExpiredCrewStore(dependencies: ExpiredCrewDependencies) {
  const { database, responseCache, session } = dependencies;
  const state = createObservableState<{ crew: ExpiredCrew | null }>({ crew: null });
  const document = createDocument(database, 'expiredCrew', crewSchema.nullable());
  const runInOrder = createTaskQueue();
  let lastUserId: string | undefined;

  function enqueue(task: () => Promise<void>): Promise<void> {
    return runInOrder(task).catch((error: unknown) =>
      console.warn('Accessing the expired crew failed', error),
    );
  }

  async function load() {
    state.updateState({ crew: state.getState().crew ?? (await document.read()) });
  }

  async function save(crew: ExpiredCrew | null) {
    state.updateState({ crew });
    await document.write(crew);
  }

  function keepCrew(userId: string | undefined) {
    // Read outside the queue, because the cache is cleared by the next listener.
    const response = responseCache.read(MY_RACES_CACHE_KEY);
    return enqueue(async () => {
      const crew = crewSchema.safeParse({ userId, races: (await response)?.data }).data;
      if (crew) await save(crew);
    });
  }

  function removeOtherCrew(userId: string | undefined) {
    return enqueue(async () => {
      await load();
      const { crew } = state.getState();
      if (crew && crew.userId !== userId) await save(null);
    });
  }

  session.subscribe((event, { user }) => {
    if (event === 'expired') void keepCrew(lastUserId);
    if (event === 'signedIn' || event === 'signedOut') void removeOtherCrew(user?.id);
    lastUserId = user?.id;
  });

  return { getState: state.getState, subscribe: state.subscribe, restore: () => enqueue(load) };
}
