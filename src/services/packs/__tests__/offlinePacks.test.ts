import { buildPack, buildRoute } from '../../../../test/buildRoute';
import { createFakeAdapters, type FakeAdapters } from '../../../../test/createFakeAdapters';
import { respondWithError } from '../../../../test/FakeApi';
import { getServices } from '../../getServices';
import { createOfflinePacks } from '../createOfflinePacks';

const ARCHIVE_URL = 'http://localhost/packs/pack-1/archive';
const PACK_REQUEST = 'POST /routes/route-1/pack';
const stage = {
  eventId: 'event-1',
  eventName: 'Badwater 500',
  stageId: 'stage-1',
  stageNumber: 3,
  stageName: 'Funeral Peak',
  stageDate: '2027-03-11',
  routeId: 'route-1',
};

let adapters: FakeAdapters;

function publishPack(revision = 1) {
  const { pack, archive } = buildPack(buildRoute({ revision }));
  adapters.api.setResponse(PACK_REQUEST, pack);
  adapters.files.remoteFiles.set(ARCHIVE_URL, archive);
  return pack;
}

async function launchService() {
  const service = createOfflinePacks(adapters, getServices(adapters).http);
  await service.restore();
  return service;
}

async function launchWithPack() {
  const service = await launchService();
  await service.download(stage);
  return service;
}

async function readRevision(service: ReturnType<typeof createOfflinePacks>) {
  const pack = service.getState().packs[stage.stageId];
  return pack && (await service.open(pack))?.route.revision;
}

/** Makes downloads write part of the file and then hang. Resolves once one has started. */
function stallDownloads() {
  return new Promise<void>((resolve) => {
    jest.spyOn(adapters.files, 'download').mockImplementation((_url, path, options) => {
      adapters.files.files.set(path, 'partial');
      options?.onProgress?.(3_100_000, -1);
      resolve();
      return new Promise((_resolve, reject) => options?.signal?.addEventListener('abort', reject));
    });
  });
}

beforeEach(() => {
  jest.useFakeTimers({ advanceTimers: true });
  adapters = createFakeAdapters();
  publishPack();
});

afterEach(() => void jest.useRealTimers());

it('opens a downloaded pack after a restart with no network', async () => {
  await launchWithPack();
  adapters.network.setOnline(false);

  expect(await readRevision(await launchService())).toBe(1);
});

it('repeats a failed range while the server answers', async () => {
  adapters.api.setResponse('GET /packs/pack-1', publishPack());
  jest.spyOn(adapters.files, 'download').mockRejectedValueOnce(new Error('status=401'));

  expect(await readRevision(await launchWithPack())).toBe(1);
});

it('waits for the server to build the pack', async () => {
  const pack = publishPack();
  adapters.api.setResponse(PACK_REQUEST, { ...pack, state: 'building', sha256: null });
  adapters.api.setResponse('GET /packs/pack-1', pack);

  expect(await readRevision(await launchWithPack())).toBe(1);
});

it('reports the received and total bytes', async () => {
  const service = await launchService();
  const started = stallDownloads();

  void service.download(stage);
  await started;

  expect(service.getState().downloads['stage-1']).toMatchObject({
    receivedBytes: 3_100_000,
    totalBytes: 12_400_000,
  });
});

it('leaves nothing behind after a cancellation', async () => {
  const service = await launchService();
  const started = stallDownloads();
  const download = service.download(stage);
  await started;

  await Promise.all([service.cancel('stage-1'), download]);

  expect([service.getState().downloads, adapters.files.files.size]).toEqual([{}, 0]);
});

it('fails a download that stops making progress', async () => {
  const service = await launchService();
  const started = stallDownloads();
  const download = service.download(stage);
  await started;

  jest.advanceTimersByTime(45_000);
  await download;

  expect(service.getState().downloads['stage-1']).toMatchObject({ failure: 'network' });
});

it('offers a download again after the app was closed during it, and removes its file', async () => {
  const started = stallDownloads();
  void (await launchService()).download(stage);
  await started;

  const service = await launchService();

  expect(service.getState().downloads['stage-1']).toMatchObject({ failure: 'interrupted' });
  expect(adapters.files.files.size).toBe(0);
});

describe('after a lost connection', () => {
  /** Fails the third request of a download. Returns the spy, with no call recorded. */
  async function interruptDownload(service: ReturnType<typeof createOfflinePacks>) {
    const download = adapters.files.download.bind(adapters.files);
    const spy = jest
      .spyOn(adapters.files, 'download')
      .mockImplementationOnce(download)
      .mockImplementationOnce(download)
      .mockRejectedValueOnce(new Error('Connection lost'));
    await service.download(stage);
    return spy.mockClear();
  }

  it('continues from the received bytes, also after a restart', async () => {
    const download = await interruptDownload(await launchService());

    const service = await launchWithPack();

    expect(download.mock.calls[0]?.[2]?.headers?.Range).toMatch(/^bytes=4000000-/);
    expect(await readRevision(service)).toBe(1);
  });

  it('starts again when the pack has changed', async () => {
    await interruptDownload(await launchService());
    publishPack(2);

    expect(await readRevision(await launchWithPack())).toBe(2);
  });

  it('keeps the received bytes when a captive portal answers', async () => {
    const service = await launchService();
    const download = await interruptDownload(service);
    adapters.files.remoteFiles.set(ARCHIVE_URL, '<html>');
    await service.download(stage);
    publishPack();

    await service.download(stage);

    expect(download.mock.calls[1]?.[2]?.headers?.Range).toMatch(/^bytes=4000000-/);
  });

  it('frees the received bytes when the failure is dismissed', async () => {
    const service = await launchService();
    await interruptDownload(service);

    await service.cancel('stage-1');

    expect(adapters.files.files.size).toBe(0);
  });
});

it('accepts the whole archive from a proxy that ignores Range', async () => {
  const download = adapters.files.download.bind(adapters.files);
  jest.spyOn(adapters.files, 'download').mockImplementation((url, path) => download(url, path));

  expect(await readRevision(await launchWithPack())).toBe(1);
});

it('starts again after a damaged download', async () => {
  adapters.files.remoteFiles.set(ARCHIVE_URL, '{}'.padEnd(12_400_000));
  await launchWithPack();
  publishPack();

  expect(await readRevision(await launchWithPack())).toBe(1);
});

describe.each([
  ['network', () => adapters.files.remoteFiles.clear()],
  ['corrupt', () => adapters.files.remoteFiles.set(ARCHIVE_URL, '{}'.padEnd(12_400_000))],
  ['noSpace', () => (adapters.files.availableBytes = 20_000_000)],
  [
    'storage',
    () => jest.spyOn(adapters.files, 'extractArchive').mockRejectedValueOnce(new Error()),
  ],
  ['server', () => adapters.api.setResponse(PACK_REQUEST, { state: 'failed' })],
  [
    'notReleased',
    () => adapters.api.setResponse(PACK_REQUEST, respondWithError(403, 'route_not_released')),
  ],
  [
    'crewsOnly',
    () => adapters.api.setResponse(PACK_REQUEST, respondWithError(403, 'route_for_crews')),
  ],
])('an update that fails with "%s"', (failure, causeFailure) => {
  it('names the cause and keeps the previous pack', async () => {
    const service = await launchWithPack();
    publishPack(2);
    causeFailure();

    await service.download(stage);

    expect(service.getState().downloads['stage-1']).toMatchObject({ phase: 'failed', failure });
    expect(await readRevision(await launchService())).toBe(1);
  });
});

it('replaces the files of the previous pack with those of an update', async () => {
  const service = await launchWithPack();
  publishPack(2);

  await service.download(stage);

  expect(await readRevision(service)).toBe(2);
  expect(await adapters.files.listDirectory('packs')).toHaveLength(1);
});

it('turns a pack whose route cannot be read into a failure', async () => {
  const service = await launchWithPack();
  adapters.files.files.clear();

  await readRevision(service);

  expect(service.getState()).toMatchObject({ downloads: { 'stage-1': { failure: 'storage' } } });
});

it('forgets a pack whose files a restored backup lacks', async () => {
  await launchWithPack();
  adapters.files.files.clear();

  expect((await launchService()).getState().packs).toEqual({});
});

it('deletes the files of a removed pack', async () => {
  const service = await launchWithPack();

  await service.remove('stage-1');

  expect([service.getState().packs, adapters.files.files.size]).toEqual([{}, 0]);
});
