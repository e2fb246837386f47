import type { KeyValueStorage } from '../../adapters/storage';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { parseStoredJson } from '../../utils/parseStoredJson';
import { type Manifest, manifestSchema } from './types';

const MANIFEST_KEY = 'offlinePacks';

/** The list of packs is one storage row, so that one write swaps a pack in. */
export function createManifestStore(storage: KeyValueStorage) {
  const enqueue = createTaskQueue();

  async function load(): Promise<Manifest> {
    const text = await storage.getItem(MANIFEST_KEY);
    return parseStoredJson(text, manifestSchema) ?? { packs: {}, unfinished: {} };
  }

  return {
    read: () => enqueue(load),

    /** Applies `edit` to a fresh copy and returns that copy once it is stored. */
    update: (edit: (manifest: Manifest) => void) =>
      enqueue(async () => {
        const manifest = await load();
        edit(manifest);
        await storage.setItem(MANIFEST_KEY, JSON.stringify(manifest));
        return manifest;
      }),
  };
}
