import type { Adapters } from '../../adapters/types';
import { getServices } from '../../services/getServices';
import type { AppStore } from '../createStore';
import { syncConnectivity } from './syncConnectivity';
import { syncPackAccess } from './syncPackAccess';
import { syncRace } from './syncRace';
import { syncRealtime } from './syncRealtime';
import { syncSession } from './syncSession';
import { syncTimeOutbox } from './syncTimeOutbox';

/** Connects `store` to the services. Returns the function that disconnects it. */
export function syncStore(store: AppStore, adapters: Adapters): () => void {
  const { dispatch } = store;
  const services = getServices(adapters);
  const subscriptions = [
    syncSession(dispatch, services),
    syncRealtime(store, services.realtime),
    syncConnectivity(store, adapters.network, services.realtime),
    syncPackAccess(services),
    syncRace(services, adapters.network),
    syncTimeOutbox(store),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
