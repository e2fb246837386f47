import { useSyncExternalStore } from 'react';

import type { OutgoingSos } from '../services/sos/outgoingSos';
import { useServices } from './useServices';

/** Returns the crew's latest SOS until they dismiss it, also after their sign-in has expired. */
export function useOwnSos(): OutgoingSos | undefined {
  const { sos } = useServices();
  return useSyncExternalStore(sos.subscribe, () => sos.getState().outbox.at(-1));
}

/** Returns the crew's SOS unless it has ended. */
export function useOngoingSos(): OutgoingSos | undefined {
  const { sos } = useServices();
  return useSyncExternalStore(sos.subscribe, sos.findOngoing);
}
