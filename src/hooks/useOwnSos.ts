import { useSyncExternalStore } from 'react';

import { isFinal, type OutgoingSos } from '../services/sos/outgoingSos';
import { useCurrentUser } from './useCurrentUser';
import { useServices } from './useServices';

/** Returns the signed-in user's latest SOS, until they dismiss it. */
export function useOwnSos(): OutgoingSos | undefined {
  const { sos } = useServices();
  const userId = useCurrentUser()?.id;
  const outbox = useSyncExternalStore(sos.subscribe, () => sos.getState().outbox);
  return outbox.filter((item) => item.userId === userId).at(-1);
}

/** Returns the user's SOS unless it has ended. */
export function useOngoingSos(): OutgoingSos | undefined {
  const ownSos = useOwnSos();
  return ownSos && !isFinal(ownSos) ? ownSos : undefined;
}
