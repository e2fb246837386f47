import type { DatabaseAdapter } from '../../adapters/database';
import { createObservableState } from '../../utils/createObservableState';
import { createDocument } from '../database/document';
import { initialSharingState, storedSharingSchema, type StoredSharing } from './sharingState';

export type SharingStore = ReturnType<typeof createSharingStore>;

/** The sharing state in memory, and the part of it that is kept in SQLite. */
export function createSharingStore(database: DatabaseAdapter) {
  const state = createObservableState(initialSharingState);
  const document = createDocument(database, 'sharing', storedSharingSchema);
  let isLoaded = false;

  return {
    ...state,

    async load(): Promise<void> {
      if (isLoaded) return;
      const stored = await document.read();
      // An overlapping call may have finished, and changed the state, during the read.
      if (!isLoaded) state.updateState(stored ?? {});
      isLoaded = true;
    },

    async save(changedFields: Partial<StoredSharing>): Promise<void> {
      state.updateState(changedFields);
      await document.write(storedSharingSchema.parse(state.getState()));
    },
  };
}
