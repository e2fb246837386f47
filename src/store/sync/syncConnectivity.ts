import { AppState } from 'react-native';

import type { NetworkAdapter } from '../../adapters/network';
import { baseApi } from '../../api/baseApi';
import type { Realtime } from '../../services/realtime/createRealtime';
import { connectivityChanged } from '../connectivitySlice';
import type { AppStore } from '../createStore';
import { markAllQueriesStale, markFailedQueriesStale } from './markQueriesStale';

const { onFocus, onFocusLost } = baseApi.internalActions;

/** Keeps the socket open in the foreground, and refetches when the app or the network returns. */
export function syncConnectivity(store: AppStore, network: NetworkAdapter, realtime: Realtime) {
  const { dispatch } = store;
  let isOnline = true;
  let hasConnectedWhileOffline = false;
  let isInBackground = AppState.currentState === 'background';

  const unsubscribeFromNetwork = network.subscribe((isNowOnline) => {
    if (isNowOnline === isOnline) return;
    isOnline = isNowOnline;
    dispatch(connectivityChanged({ isOnline }));
    if (!isOnline) return;
    // A reconnect marks every query by itself, and a crowd must not refetch twice.
    if (hasConnectedWhileOffline) markFailedQueriesStale(store);
    else markAllQueriesStale(store);
    hasConnectedWhileOffline = false;
    if (!isInBackground) realtime.start();
  });

  const unsubscribeFromStatus = realtime.subscribeToStatus((status) => {
    const isInterrupted = status === 'interrupted';
    dispatch(connectivityChanged({ isRealtimeInterrupted: isInterrupted && realtime.hasRooms() }));
    hasConnectedWhileOffline = !isOnline && status === 'connected';
    // The socket notices a change long before the next periodic reachability check.
    if (isOnline ? isInterrupted : status === 'connected') network.refresh();
  });

  // iOS reports `inactive` during calls and in the app switcher, where live data should go on.
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') {
      isInBackground = true;
      realtime.stop();
      dispatch(onFocusLost());
    } else if (appState === 'active' && isInBackground) {
      isInBackground = false;
      network.refresh();
      realtime.start();
      dispatch(onFocus());
      markAllQueriesStale(store);
    }
  });

  if (!isInBackground) realtime.start();

  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromStatus();
    appStateSubscription.remove();
    realtime.stop();
  };
}
