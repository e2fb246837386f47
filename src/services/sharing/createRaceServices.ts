import type { DatabaseAdapter } from '../../adapters/database';
import type { Adapters } from '../../adapters/types';
import type { HttpClient } from '../http/createHttpClient';
import { createLocationAccessService } from '../location/locationAccessService';
import type { Realtime } from '../realtime/createRealtime';
import type { Session } from '../session/createSession';
import { createSosService } from '../sos/sosService';
import { createFixTransport } from './fixTransport';
import { createSharingService } from './sharingService';

interface CoreServices {
  database: DatabaseAdapter;
  session: Session;
  http: HttpClient;
  realtime: Realtime;
}

/** Builds position sharing and the SOS outbox, which share a database and an upload order. */
export function createRaceServices(adapters: Adapters, coreServices: CoreServices) {
  const { database, session, http, realtime } = coreServices;

  async function getUserId(): Promise<string | null> {
    await session.restore();
    return session.getState().user?.id ?? null;
  }

  const sos = createSosService({ database, http, session, getUserId });
  const sharing = createSharingService({
    battery: adapters.battery,
    location: adapters.location,
    database,
    session,
    sos,
    sendFixes: createFixTransport(http, realtime),
    getUserId,
  });
  return { sharing, sos, locationAccess: createLocationAccessService(adapters) };
}
