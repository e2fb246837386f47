import { createSharingPhone } from '../../../test/createCrewPhone';
import { createFakeAdapters, type FakeAdapters } from '../../../test/createFakeAdapters';
import { downloadPack } from '../../../test/downloadPack';
import { getServices } from '../../services/getServices';
import { createStore } from '../createStore';
import { restoreState } from '../restoreState';

let adapters: FakeAdapters;

/** Starts a new JavaScript runtime on the same storage. */
async function launchApp() {
  const runtimeAdapters = { ...adapters };
  const store = createStore(runtimeAdapters);
  const services = getServices(runtimeAdapters);
  await Promise.all([restoreState(store, runtimeAdapters), services.offlinePacks.restore()]);
  return { state: store.getState(), ...services };
}

function storeSlice(name: string, field: string, value: unknown) {
  adapters.storage.items.set(`persist:${name}`, JSON.stringify({ [field]: JSON.stringify(value) }));
}

function editRow(key: string, edit: (text: string) => string) {
  adapters.storage.items.set(key, edit(adapters.storage.items.get(key) ?? ''));
}

const truncateRow = (key: string) => editRow(key, (text) => text.slice(0, text.length / 2));

beforeEach(() => {
  adapters = createFakeAdapters();
  // redux-persist and the database log what they discard.
  jest.spyOn(console, 'log').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
});

afterEach(() => jest.restoreAllMocks());

describe('slices', () => {
  const entries = ['a', 'b', 'c'].map((id) => ({
    id,
    userId: 'user-1',
    stageId: 'stage-1',
    competitorId: id,
    status: 'finished',
    timeMs: 3_600_000,
    version: 0,
  }));

  it('loses one of three unsent times when one is invalid', async () => {
    storeSlice('timeOutbox', 'entries', [entries[0], { ...entries[1], timeMs: '?' }, entries[2]]);

    const { state } = await launchApp();

    expect(state.timeOutbox.entries.map(({ id }) => id)).toEqual(['a', 'c']);
  });

  it('loses one slice and no other when its row is truncated', async () => {
    storeSlice('timeOutbox', 'entries', entries);
    storeSlice('favourites', 'competitorIds', ['a', 'b']);
    truncateRow('persist:favourites');

    const { state } = await launchApp();

    expect(state.favourites.competitorIds).toHaveLength(0);
    expect(state.timeOutbox.entries).toHaveLength(3);
  });
});

describe('saved responses', () => {
  const cacheKeys = ['a', 'b', 'c'];

  async function listReadableKeys() {
    const { responseCache } = await launchApp();
    const responses = await Promise.all(cacheKeys.map(responseCache.read));
    return cacheKeys.filter((_key, index) => responses[index]);
  }

  beforeEach(async () => {
    const { responseCache } = await launchApp();
    await Promise.all(cacheKeys.map((key) => responseCache.write(key, { data: [], savedAt: 1 })));
  });

  it('loses one of three when its row is truncated', async () => {
    truncateRow('response:b');

    expect(await listReadableKeys()).toEqual(['a', 'c']);
  });

  it('loses all three with the index, because a sign-out could no longer clear them', async () => {
    truncateRow('responses');

    expect(await listReadableKeys()).toEqual([]);
  });
});

describe('offline packs', () => {
  const listPackIds = async () => Object.keys((await launchApp()).offlinePacks.getState().packs);

  beforeEach(async () => {
    const { offlinePacks } = await launchApp();
    await downloadPack(adapters, offlinePacks, 'stage-1');
    await downloadPack(adapters, offlinePacks, 'stage-2');
  });

  it('loses one of two when its manifest entry is invalid', async () => {
    editRow('offlinePacks', (text) => text.replace('"routeRevision"', '"routeRevisiom"'));

    expect(await listPackIds()).toEqual(['stage-2']);
  });

  it('loses both, and frees their files, when the manifest is truncated', async () => {
    truncateRow('offlinePacks');

    expect(await listPackIds()).toEqual([]);
    expect(adapters.files.files.size).toBe(0);
  });
});

describe('fix queue', () => {
  it.each(['database disk image is malformed', 'file is not a database'])(
    'loses the two queued fixes and no later one after "%s"',
    async (message) => {
      const phone = await createSharingPhone();
      phone.network.setOnline(false);
      await phone.emitReading(0);
      await phone.emitReading(30);
      jest.spyOn(phone.database, 'execute').mockRejectedValueOnce(new Error(message));

      await phone.emitReading(60);
      phone.network.setOnline(true);
      await phone.emitReading(90);

      expect(phone.listStoredOffsets()).toEqual([60, 90]);
    },
  );

  it('loses no queued fix to an error that is not corruption', async () => {
    const phone = await createSharingPhone();
    phone.network.setOnline(false);
    await phone.emitReading(0);
    jest.spyOn(phone.database, 'execute').mockRejectedValueOnce(new Error('disk is full'));

    await phone.emitReading(30);
    phone.network.setOnline(true);
    await phone.emitReading(60);

    expect(phone.listStoredOffsets()).toEqual([0, 60]);
  });
});
