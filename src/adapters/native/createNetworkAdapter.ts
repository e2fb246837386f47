import NetInfo from '@react-native-community/netinfo';

import { createEmitter } from '../../utils/createEmitter';
import type { NetworkAdapter } from '../network';

export function createNetworkAdapter(apiUrl: string): NetworkAdapter {
  const probeResults = createEmitter<[boolean]>();

  // configure() removes every listener, so it must run before the first subscription.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'HEAD',
    useNativeReachability: false,
    async reachabilityTest(response) {
      const isReachable = response.status === 204;
      // On Android NetInfo also forwards the system's verdict, and then does not correct it while
      // the probe's result stays the same.
      probeResults.emit(isReachable);
      return isReachable;
    },
  });

  return {
    subscribe(listener) {
      const subscriptions = [
        probeResults.subscribe(listener),
        NetInfo.addEventListener(({ isInternetReachable }) => {
          // There is no boolean while a probe is in progress.
          if (typeof isInternetReachable === 'boolean') listener(isInternetReachable);
        }),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    refresh: () => void NetInfo.refresh(),
  };
}
