import type { Adapters } from '../../adapters/types';
import type { RouteRead } from '../../api/generated/endpoints';
import { createObservableState } from '../../utils/createObservableState';
import type { HttpClient } from '../http/createHttpClient';
import { createManifestStore } from './createManifestStore';
import { installPack } from './installPack';
import { type ReadyPack, requestPack } from './requestPack';
import {
  type DownloadStatus,
  getPackFailure,
  type PackDownload,
  type PackStage,
  type StoredPack,
} from './types';

const PACKS_DIRECTORY = 'packs';
/** Holds a directory per stage whose archive is incomplete. */
const PARTIALS_DIRECTORY = 'partial-packs';

/** Both records are keyed by stage id. A stage is in both while its pack is being updated. */
export interface OfflinePacksState {
  isRestored: boolean;
  packs: Record<string, StoredPack>;
  downloads: Record<string, PackDownload>;
}

function buildStoredPack(stage: PackStage, pack: ReadyPack, directory: string): StoredPack {
  const { routeRevision, basemapVersion, restrictedUntil = null, sizeBytes } = pack;
  const { maxZoom, tileSize, attribution } = pack;
  const hasTiles = maxZoom !== null && tileSize !== null;
  const tiles = hasTiles ? { maxZoom, tileSize, attribution: attribution ?? '' } : null;
  const downloadedAt = Date.now();
  return {
    ...stage,
    routeRevision,
    basemapVersion,
    restrictedUntil,
    directory,
    downloadedAt,
    sizeBytes,
    tiles,
  };
}

const getPartialDirectory = (stageId: string) => `${PARTIALS_DIRECTORY}/${stageId}`;

function logStorageError(error: unknown) {
  console.warn('Failed to update offline packs', error);
}

export function createOfflinePacks(
  { apiUrl, files, storage }: Pick<Adapters, 'apiUrl' | 'files' | 'storage'>,
  http: HttpClient,
) {
  const manifestStore = createManifestStore(storage);
  const { getState, subscribe, updateState } = createObservableState<OfflinePacksState>({
    isRestored: false,
    packs: {},
    downloads: {},
  });
  const controllers = new Map<string, AbortController>();
  let restoration: Promise<void> | undefined;
  let downloadCount = 0;

  function setDownloadStatus(stage: PackStage, status: DownloadStatus) {
    updateState({ downloads: { ...getState().downloads, [stage.stageId]: { ...status, stage } } });
  }

  function clearDownload(stageId: string) {
    controllers.delete(stageId);
    const { [stageId]: _cleared, ...downloads } = getState().downloads;
    updateState({ downloads });
  }

  async function readStoredState() {
    const { packs, unfinished } = await manifestStore.read();
    const directories = (await files.listDirectory(PACKS_DIRECTORY)).map(
      (name) => `${PACKS_DIRECTORY}/${name}`,
    );
    // A restored backup has the manifest and none of the files.
    const presentPacks = Object.values(packs).filter((pack) =>
      directories.includes(pack.directory),
    );
    updateState({ packs: Object.fromEntries(presentPacks.map((pack) => [pack.stageId, pack])) });
    for (const stage of Object.values(unfinished)) {
      setDownloadStatus(stage, { phase: 'failed', failure: 'interrupted' });
    }
    for (const directory of directories) {
      const isOrphan = !presentPacks.some((pack) => pack.directory === directory);
      if (isOrphan) void files.remove(directory).catch(logStorageError);
    }
    for (const stageId of await files.listDirectory(PARTIALS_DIRECTORY)) {
      if (!unfinished[stageId]) await files.remove(getPartialDirectory(stageId));
    }
  }

  function restore(): Promise<void> {
    restoration ??= readStoredState()
      .catch(logStorageError)
      .then(() => updateState({ isRestored: true }));
    return restoration;
  }

  /** Makes `pack` the stage's pack in one write, then deletes the files of the previous one. */
  async function replacePack(stageId: string, pack: StoredPack | null) {
    await manifestStore.update((manifest) => {
      delete manifest.unfinished[stageId];
      if (pack) manifest.packs[stageId] = pack;
      else delete manifest.packs[stageId];
    });
    const { [stageId]: previousPack, ...otherPacks } = getState().packs;
    updateState({ packs: pack ? { ...otherPacks, [stageId]: pack } : otherPacks });
    if (previousPack) void files.remove(previousPack.directory).catch(logStorageError);
  }

  /** Never rejects: a failure appears in `downloads`, and an earlier pack keeps working. */
  async function download(stage: PackStage): Promise<void> {
    await restore();
    if (controllers.has(stage.stageId)) return;
    const controller = new AbortController();
    const { signal } = controller;
    controllers.set(stage.stageId, controller);
    const directory = `${PACKS_DIRECTORY}/${Date.now()}-${(downloadCount += 1)}`;
    const onStatus = (status: DownloadStatus) => {
      if (!signal.aborted) setDownloadStatus(stage, status);
    };
    const onProgress = (progress: number) => onStatus({ phase: 'preparing', progress });

    try {
      onProgress(0);
      await manifestStore.update(({ unfinished }) => void (unfinished[stage.stageId] = stage));
      const pack = await requestPack(http, stage.routeId, { signal, onProgress });
      const paths = { directory, partialDirectory: getPartialDirectory(stage.stageId) };
      await installPack({ apiUrl, files, http }, pack, paths, { signal, onStatus });
      await replacePack(stage.stageId, buildStoredPack(stage, pack, directory));
      if (!signal.aborted) clearDownload(stage.stageId);
    } catch (error) {
      await files.remove(directory).catch(logStorageError);
      if (!signal.aborted) controllers.delete(stage.stageId);
      onStatus({ phase: 'failed', failure: getPackFailure(error) });
    }
  }

  /** Stops a running download, or dismisses a failed one. */
  async function cancel(stageId: string): Promise<void> {
    controllers.get(stageId)?.abort();
    clearDownload(stageId);
    await manifestStore
      .update(({ unfinished }) => void delete unfinished[stageId])
      .catch(logStorageError);
    await files.remove(getPartialDirectory(stageId)).catch(logStorageError);
  }

  async function remove(stageId: string): Promise<void> {
    await cancel(stageId);
    await replacePack(stageId, null);
  }

  /** Returns the pack's route and the address of its tiles. An unreadable pack becomes a failure. */
  async function open(
    pack: StoredPack,
  ): Promise<{ route: RouteRead; tileDirectoryUri: string } | null> {
    try {
      const route = JSON.parse(await files.readText(`${pack.directory}/route.json`)) as RouteRead;
      return { route, tileDirectoryUri: await files.getUri(`${pack.directory}/tiles`) };
    } catch {
      // An update removes the previous directory, possibly during this read.
      if (getState().packs[pack.stageId] !== pack) return null;
      const { [pack.stageId]: _damaged, ...packs } = getState().packs;
      updateState({ packs });
      setDownloadStatus(pack, { phase: 'failed', failure: 'storage' });
      return null;
    }
  }

  return { getState, subscribe, restore, download, cancel, remove, open };
}
