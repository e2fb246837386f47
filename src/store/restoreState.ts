import { persistStore } from 'redux-persist';

import type { Adapters } from '../adapters/types';
import { getServices } from '../services/getServices';
import type { AppStore } from './createStore';

/** Reads the persisted slices, the session and the clock offset, and starts persisting changes. */
export async function restoreState(store: AppStore, adapters: Adapters): Promise<void> {
  const { session, serverClock, expiredCrew } = getServices(adapters);
  // Not awaited, so that opening SQLite does not delay the first screen.
  void expiredCrew.restore();
  await Promise.all([
    new Promise<void>((resolve) => persistStore(store, null, resolve)),
    session.restore(),
    serverClock.restore(),
  ]);
}
