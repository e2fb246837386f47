import { persistStore } from 'redux-persist';

import type { Adapters } from '../adapters/types';
import { getServices } from '../services/getServices';
import type { AppStore } from './createStore';

/** Reads the persisted slices and the session, and starts persisting changes. */
export async function restoreState(store: AppStore, adapters: Adapters): Promise<void> {
  await Promise.all([
    new Promise<void>((resolve) => persistStore(store, null, resolve)),
    getServices(adapters).session.restore(),
  ]);
}
