import { getServices } from '../src/services/getServices';
import { defineLocationTask } from '../src/services/sharing/defineLocationTask';
import { buildCredentials, buildUser } from './buildUser';
import { createFakeAdapters } from './createFakeAdapters';
import { buildReading } from './FakeLocation';
import { EVENT_ID, FakeRaceServer } from './FakeRaceServer';

export const START_TIME_MS = Date.parse('2027-03-10T12:00:00Z');

export const activeSharing = {
  userId: buildUser().id,
  eventId: EVENT_ID,
  notification: { title: 'Sharing your position', body: 'Badwater 500' },
};

/** A signed-in phone with the app's real services and no React tree. */
export async function createCrewPhone() {
  const adapters = createFakeAdapters();
  const server = new FakeRaceServer();
  server.attach(adapters);

  /** Starts a new JavaScript runtime on the same storage, as the entry module does. */
  function launch() {
    const runtimeAdapters = { ...adapters };
    defineLocationTask(runtimeAdapters);
    return getServices(runtimeAdapters);
  }

  const services = launch();
  await services.session.signIn(buildCredentials());

  return {
    ...adapters,
    ...services,
    server,
    launch,
    /** Delivers a reading that was taken `offsetS` after `START_TIME_MS`. */
    emitReading: (offsetS: number, fields = {}) =>
      adapters.location.emitReading(
        buildReading({ timestampMs: START_TIME_MS + offsetS * 1000, ...fields }),
      ),
    listStoredOffsets: () => [...server.fixTimes].map((timeMs) => (timeMs - START_TIME_MS) / 1000),
  };
}

export async function createSharingPhone() {
  const phone = await createCrewPhone();
  await phone.sharing.start(activeSharing);
  return phone;
}
