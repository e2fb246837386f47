import { useEffect, useSyncExternalStore } from 'react';

import type { OfflinePacksState } from '../services/packs/createOfflinePacks';
import { useServices } from './useServices';

/** Returns the packs on the phone and the downloads in progress. */
export function useOfflinePacks(): OfflinePacksState {
  const { offlinePacks } = useServices();
  useEffect(() => void offlinePacks.restore(), [offlinePacks]);
  return useSyncExternalStore(offlinePacks.subscribe, offlinePacks.getState);
}
