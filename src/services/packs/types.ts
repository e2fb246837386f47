import { z } from 'zod/v3';

import { createStoredRecordSchema } from '../../utils/storedCollections';

/** What names a pack on screen, so that it can be listed and opened with no network. */
const packStageSchema = z.object({
  eventId: z.string(),
  eventName: z.string(),
  stageId: z.string(),
  stageNumber: z.number(),
  stageName: z.string(),
  stageDate: z.string(),
  routeId: z.string(),
});

const storedPackSchema = packStageSchema.extend({
  routeRevision: z.number(),
  /** Version 1.0.0 of the app did not record it. */
  basemapVersion: z.string().optional(),
  directory: z.string(),
  downloadedAt: z.number(),
  sizeBytes: z.number(),
  /** The route's release time, when an organizer downloaded the pack before it. */
  restrictedUntil: z.string().nullable(),
  /** Null when the server had no map for the route. */
  tiles: z
    .object({ maxZoom: z.number(), tileSize: z.number(), attribution: z.string() })
    .nullable(),
});

/** Both records are keyed by stage id. */
export const manifestSchema = z.object({
  packs: createStoredRecordSchema(storedPackSchema),
  /** Downloads that have started and not finished. After a restart they count as failed. */
  unfinished: createStoredRecordSchema(packStageSchema),
});

export type PackStage = z.infer<typeof packStageSchema>;
export type StoredPack = z.infer<typeof storedPackSchema>;
export type Manifest = z.infer<typeof manifestSchema>;

export type PackFailure =
  | 'network'
  | 'server'
  | 'notReleased'
  | 'crewsOnly'
  | 'noSpace'
  | 'storage'
  | 'corrupt'
  | 'interrupted';

export type DownloadStatus =
  | { phase: 'preparing'; progress: number }
  | { phase: 'downloading'; receivedBytes: number; totalBytes: number }
  | { phase: 'installing' }
  | { phase: 'failed'; failure: PackFailure };

export type PackDownload = DownloadStatus & { stage: PackStage };

export class PackError extends Error {
  constructor(readonly failure: PackFailure) {
    super(`Offline pack failed with failure=${failure}`);
  }
}

/** Every step that is not a file operation throws `PackError`, so any other error is storage's. */
export function getPackFailure(error: unknown): PackFailure {
  return error instanceof PackError ? error.failure : 'storage';
}

export function isPackOutdated(pack: StoredPack, route: { id: string; revision: number }): boolean {
  return pack.routeId !== route.id || pack.routeRevision < route.revision;
}

/** `currentVersion` is undefined when the server has no basemap, which is no reason to update. */
export function isBasemapOutdated(pack: StoredPack, currentVersion: string | undefined): boolean {
  if (currentVersion === undefined) return false;
  if (pack.basemapVersion === undefined) return pack.tiles === null;
  return pack.basemapVersion !== currentVersion;
}

export function sumPackBytes(packs: Record<string, StoredPack>): number {
  return Object.values(packs).reduce((sum, pack) => sum + pack.sizeBytes, 0);
}
