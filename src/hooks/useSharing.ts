import { useSyncExternalStore } from 'react';

import type { SharingState } from '../services/sharing/sharingState';
import { useServices } from './useServices';

/** The state changes with every reading, so select only what the component shows. */
export function useSharing<Value>(select: (state: SharingState) => Value): Value {
  const { sharing } = useServices();
  return useSyncExternalStore(sharing.subscribe, () => select(sharing.getState()));
}
