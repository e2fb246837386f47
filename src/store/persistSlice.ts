import type { Reducer } from '@reduxjs/toolkit';
import { type PersistedState, persistReducer } from 'redux-persist';

import type { KeyValueStorage } from '../adapters/storage';
import type { StoredSchema } from '../utils/parseStoredJson';

/**
 * Persists `slice` under a storage key of its own. Stored state that fails `schema` is discarded,
 * and the slice starts from its initial state.
 */
export function persistSlice<State extends object>(
  slice: { name: string; reducer: Reducer<State> },
  schema: StoredSchema<Partial<State>>,
  storage: KeyValueStorage,
): Reducer<State> {
  const reducer = persistReducer<State>(
    {
      key: slice.name,
      storage,
      // The default timeout continues with the initial state, which then overwrites the stored one.
      timeout: 0,
      migrate: async (storedState) => {
        const { _persist, ...values } = storedState ?? {};
        return schema.safeParse(values).data as PersistedState;
      },
      writeFailHandler: (error) => console.warn(`Failed to persist slice "${slice.name}"`, error),
    },
    slice.reducer,
  );
  // The wrapped state has one more key, `_persist`, which only redux-persist reads.
  return reducer as unknown as Reducer<State>;
}
