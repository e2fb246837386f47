import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNetworkAdapter } from '../createNetworkAdapter';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function subscribeToAdapter() {
  const listener = jest.fn();
  createNetworkAdapter('https://api.example.com').subscribe(listener);
  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  return { listener, configuration, emitState };
}

it("probes the app's own server", () => {
  expect(subscribeToAdapter().configuration).toMatchObject({
    reachabilityUrl: 'https://api.example.com/health',
    reachabilityMethod: 'HEAD',
    useNativeReachability: false,
  });
});

it.each([
  [204, true],
  [200, false],
])('reports probe status %i as isOnline=%s', async (status, isOnline) => {
  const { listener, configuration } = subscribeToAdapter();

  await configuration.reachabilityTest?.(new Response(null, { status }));

  expect(listener).toHaveBeenCalledWith(isOnline);
});

it('reports nothing while a probe is in progress', () => {
  const { listener, emitState } = subscribeToAdapter();

  emitState({ isInternetReachable: null } as NetInfoState);

  expect(listener).not.toHaveBeenCalled();
});
