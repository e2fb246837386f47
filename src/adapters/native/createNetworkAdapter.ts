import NetInfo from '@react-native-community/netinfo';

import type { NetworkAdapter } from '../network';

export function createNetworkAdapter(apiUrl: string): NetworkAdapter {
  // configure() removes every listener, so it must run before the first subscription.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'HEAD',
    useNativeReachability: false,
  });

  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isInternetReachable }) => {
        // null means that a check is in progress.
        if (isInternetReachable !== null) listener(isInternetReachable);
      }),
    refresh: () => void NetInfo.refresh(),
  };
}
