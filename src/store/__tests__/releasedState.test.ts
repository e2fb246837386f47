import { createFakeAdapters } from '../../../test/createFakeAdapters';
import { FakeRaceServer } from '../../../test/FakeRaceServer';
import { listSchemaViolations } from '../../../test/listSchemaViolations';
import phone from '../../../test/released/phone.json';
import responses from '../../../test/released/responses.json';
import { api } from '../../api/generated/endpoints';
import { getServices } from '../../services/getServices';
import { createStore } from '../createStore';
import { restoreState } from '../restoreState';

// Phones hold the data in test/released, so a failure here is never fixed by editing those files.
// phone.json is what version 1.0.0 wrote; responses.json has one body of each query that it saved.

const PAGE_ENDPOINT_NAMES: Record<string, string> = {
  listNewsPages: 'listNews',
  listPhotoPages: 'listPhotos',
  pageTimingChanges: 'listTimingChanges',
};

async function launchUpdatedApp(storageRows: Record<string, string> = phone.storage) {
  const adapters = createFakeAdapters();
  const server = new FakeRaceServer();
  server.attach(adapters);
  const { secureStorage, storage, files, database } = adapters;
  for (const [key, text] of Object.entries(phone.secureStorage)) secureStorage.items.set(key, text);
  for (const [key, text] of Object.entries(storageRows)) storage.items.set(key, text);
  for (const [path, text] of Object.entries(phone.files)) files.files.set(path, text);
  for (const statement of phone.databaseStatements) await database.execute(statement);

  const store = createStore(adapters);
  const services = getServices(adapters);
  await Promise.all([restoreState(store, adapters), services.offlinePacks.restore()]);
  return { ...services, network: adapters.network, server, store };
}

it('stays signed in', async () => {
  const { session } = await launchUpdatedApp();

  expect(session.getState()).toMatchObject({ status: 'signedIn', user: { id: 'user-1' } });
});

it('restores every persisted slice', async () => {
  const { store } = await launchUpdatedApp();

  expect(store.getState()).toMatchObject({
    favourites: { competitorIds: ['competitor-31'] },
    guidance: { lastOpenedStage: { stageId: 'stage-1' } },
    registrationDrafts: { drafts: [{ values: { licenceNo: 'MA-20417' } }] },
    settings: { theme: 'dark', units: 'imperial', isDataSaverEnabled: true },
    timeOutbox: { entries: [{ competitorId: 'competitor-31', timeMs: 3_600_000 }] },
  });
});

it('resumes sharing and uploads the queued fixes', async () => {
  const { sharing, server } = await launchUpdatedApp();

  await sharing.resume();

  expect([sharing.getState().active?.eventId, server.fixTimes.size]).toEqual(['event-1', 2]);
});

it('sends the unsent SOS', async () => {
  const { sos, server } = await launchUpdatedApp();

  await sos.deliver();

  expect(server.sosReports).toMatchObject([{ kind: 'medical', position: { lat: 36.23 } }]);
});

it('opens the offline pack with a route of the current shape', async () => {
  const { offlinePacks } = await launchUpdatedApp();

  const [content] = await Promise.all(
    Object.values(offlinePacks.getState().packs).map(offlinePacks.open),
  );

  expect(listSchemaViolations('getRoute', content?.route)).toEqual([]);
});

it('answers a query from its saved response while offline', async () => {
  const { store, network } = await launchUpdatedApp();
  network.setOnline(false);

  const { data } = await store.dispatch(api.endpoints.listMyRaces.initiate());
  store.dispatch(api.util.resetApiState());

  expect(data).toMatchObject([{ emergencyPhone: '+17605550100' }]);
});

// A violation needs an entry in RESPONSE_MIGRATIONS, or a field that is optional.
it.each(Object.entries(responses))('reads %s in its current shape', async (endpointName, data) => {
  const cacheKey = `${endpointName}(undefined)`;
  const row = JSON.stringify({ data, savedAt: 1 });
  const { responseCache } = await launchUpdatedApp({
    responses: JSON.stringify([[cacheKey, row.length]]),
    [`response:${cacheKey}`]: row,
  });

  const response = await responseCache.read(cacheKey);

  const pageEndpointName = PAGE_ENDPOINT_NAMES[endpointName];
  const body = pageEndpointName ? (response?.data as { pages: [] }).pages.at(0) : response?.data;
  expect(listSchemaViolations(pageEndpointName ?? endpointName, body)).toEqual([]);
});
