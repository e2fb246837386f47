import type { Adapters } from '../adapters/types';
import { createResponseCache } from './createResponseCache';
import { withSchema } from './database/schema';
import { createHttpClient } from './http/createHttpClient';
import { createTransport } from './http/createTransport';
import { createOfflinePacks } from './packs/createOfflinePacks';
import { createConnection } from './realtime/createConnection';
import { createRealtime } from './realtime/createRealtime';
import { createServerClock } from './realtime/createServerClock';
import { createSession } from './session/createSession';
import { createCredentialStore } from './session/credentials';
import { createRaceServices } from './sharing/createRaceServices';
import { createExpiredCrewStore } from './sos/expiredCrew';

export type Services = ReturnType<typeof createServices>;

function createServices(adapters: Adapters) {
  const transport = createTransport(adapters);
  const session = createSession(createCredentialStore(adapters.secureStorage), transport);
  const http = createHttpClient(transport, session);
  const serverClock = createServerClock(adapters.storage);
  const realtime = createRealtime(createConnection(adapters, session), serverClock);
  const responseCache = createResponseCache(adapters.storage);
  const database = withSchema(adapters.database);
  const expiredCrew = createExpiredCrewStore({ database, responseCache, session });
  // Not in the store: a session can also expire in the headless task, which has none.
  session.subscribe((event) => {
    if (event === 'signedOut' || event === 'expired') void responseCache.clear();
  });
  const offlinePacks = createOfflinePacks(adapters, http);
  const raceServices = createRaceServices(adapters, { database, session, http, realtime });

  return {
    session,
    http,
    realtime,
    serverClock,
    responseCache,
    offlinePacks,
    expiredCrew,
    ...raceServices,
  };
}

const servicesByAdapters = new WeakMap<Adapters, Services>();

/** Returns the one set of services that the app and the headless location task share. */
export function getServices(adapters: Adapters): Services {
  const services = servicesByAdapters.get(adapters) ?? createServices(adapters);
  servicesByAdapters.set(adapters, services);
  return services;
}
