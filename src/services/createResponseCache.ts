import { z } from 'zod/v3';

import type { KeyValueStorage } from '../adapters/storage';
import { createTaskQueue } from '../utils/createTaskQueue';
import { parseStoredJson } from '../utils/parseStoredJson';
import { RESPONSE_MIGRATIONS } from './responseMigrations';

// Android's AsyncStorage holds 6 MB in total and cannot read a row above about 2 MB.
const DEFAULT_LIMITS = { maxEntryCount: 300, maxEntryLength: 1e6, maxTotalLength: 3e6 };
/** Never evicted: without it, an offline start has no sharing toggle and no SOS button. */
export const MY_RACES_CACHE_KEY = 'listMyRaces(undefined)';

const INDEX_KEY = 'responses';

/** Cache keys with the length of each entry, oldest first. */
const indexSchema = z.array(z.tuple([z.string(), z.number()]));
const responseSchema = z.object({ data: z.unknown(), savedAt: z.number() });
/** Version 1.0.0 of the app wrote no `version`. */
const rowSchema = responseSchema.extend({ version: z.number().default(0) });

export type CachedResponse = z.infer<typeof responseSchema>;

/** Query responses for offline use, one storage row each. No method rejects. */
export interface ResponseCache {
  read(cacheKey: string): Promise<CachedResponse | null>;
  write(cacheKey: string, response: CachedResponse): Promise<void>;
  remove(cacheKey: string): Promise<void>;
  clear(): Promise<void>;
}

export function createResponseCache(
  storage: KeyValueStorage,
  limits = DEFAULT_LIMITS,
  migrationsByEndpoint = RESPONSE_MIGRATIONS,
): ResponseCache {
  const enqueue = createTaskQueue();
  const getRowKey = (cacheKey: string) => `response:${cacheKey}`;
  // RTK Query's cache keys have the form `endpointName(arguments)`.
  const getMigrations = (cacheKey: string) =>
    migrationsByEndpoint[cacheKey.replace(/\(.*/, '')] ?? [];

  async function readIndex() {
    return parseStoredJson(await storage.getItem(INDEX_KEY), indexSchema) ?? [];
  }

  async function read(cacheKey: string) {
    // clear() cannot find a row that a corrupt index has lost, so such a row must stay unread.
    const isIndexed = (await readIndex()).some(([indexedKey]) => indexedKey === cacheKey);
    if (!isIndexed) return null;
    const row = parseStoredJson(await storage.getItem(getRowKey(cacheKey)), rowSchema);
    const migrations = getMigrations(cacheKey);
    if (!row || row.version > migrations.length) return null;

    let { data } = row;
    for (const migrate of migrations.slice(row.version)) data = migrate(data as never);
    return { data, savedAt: row.savedAt };
  }

  /** Applies `edit` to the index, then evicts the oldest entries until the limits hold. */
  async function updateIndex(edit: (lengths: Map<string, number>) => void) {
    const entries = await readIndex();
    const lengths = new Map(entries);
    edit(lengths);

    let totalLength = [...lengths.values()].reduce((sum, length) => sum + length, 0);
    for (const [cacheKey, length] of lengths) {
      if (lengths.size <= limits.maxEntryCount && totalLength <= limits.maxTotalLength) break;
      if (cacheKey === MY_RACES_CACHE_KEY) continue;
      lengths.delete(cacheKey);
      totalLength -= length;
    }

    // Rows are removed before their index entry and written after it, so clear() finds every row.
    const removedEntries = entries.filter(([cacheKey]) => !lengths.has(cacheKey));
    await Promise.all(removedEntries.map(([cacheKey]) => storage.removeItem(getRowKey(cacheKey))));
    await storage.setItem(INDEX_KEY, JSON.stringify([...lengths]));
  }

  async function write(cacheKey: string, response: CachedResponse) {
    const text = JSON.stringify({ ...response, version: getMigrations(cacheKey).length });
    const isWithinLimit = text.length <= limits.maxEntryLength;
    await updateIndex((lengths) => {
      lengths.delete(cacheKey);
      if (isWithinLimit) lengths.set(cacheKey, text.length);
    });
    if (isWithinLimit) await storage.setItem(getRowKey(cacheKey), text);
  }

  function enqueueUpdate(update: () => Promise<void>) {
    return enqueue(update).catch((error: unknown) =>
      console.warn('Failed to update the response cache', error),
    );
  }

  return {
    read: (cacheKey) => enqueue(() => read(cacheKey)).catch(() => null),
    write: (cacheKey, response) => enqueueUpdate(() => write(cacheKey, response)),
    remove: (cacheKey) => enqueueUpdate(() => updateIndex((lengths) => lengths.delete(cacheKey))),
    clear: () => enqueueUpdate(() => updateIndex((lengths) => lengths.clear())),
  };
}
