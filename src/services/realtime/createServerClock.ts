import { z } from 'zod/v3';

import type { KeyValueStorage } from '../../adapters/storage';
import { createEmitter } from '../../utils/createEmitter';
import { parseStoredJson } from '../../utils/parseStoredJson';

const STORAGE_KEY = 'serverClockOffsetMs';

export type ServerClock = ReturnType<typeof createServerClock>;

function logStorageError(error: unknown) {
  console.warn('Failed to access the stored clock offset', error);
}

/** The offset of the server's clock from the phone's. It is stored for a start without network. */
export function createServerClock(storage: KeyValueStorage) {
  const changes = createEmitter<[]>();
  let offsetMs: number | null = null;

  return {
    /** Returns epoch milliseconds on the server's clock. */
    getTime: () => Math.round(Date.now() + (offsetMs ?? 0)),

    subscribe: changes.subscribe,

    setOffset(measuredOffsetMs: number): void {
      offsetMs = measuredOffsetMs;
      changes.emit();
      storage.setItem(STORAGE_KEY, JSON.stringify(offsetMs)).catch(logStorageError);
    },

    /** Reads the stored offset, unless a newer one has been measured. Never rejects. */
    async restore(): Promise<void> {
      const text = await storage.getItem(STORAGE_KEY).catch(logStorageError);
      offsetMs ??= parseStoredJson(text ?? null, z.number());
    },
  };
}
