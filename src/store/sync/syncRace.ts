import { AppState } from 'react-native';

import type { NetworkAdapter } from '../../adapters/network';
import type { Services } from '../../services/getServices';
import { RETRY_INTERVAL_MS } from '../../services/sharing/uploader';

/**
 * Resumes sharing, and retries the SOS outbox and the fix queue, while the app is mounted.
 * On a locked phone the location task does the retrying.
 */
export function syncRace(services: Services, network: NetworkAdapter): () => void {
  const { sharing, sos, locationAccess, realtime, session } = services;

  function sendPending() {
    void sos.refresh();
    void sharing.upload();
  }

  function resumeSharing() {
    if (AppState.currentState !== 'background') void sharing.resume();
  }

  const timer = setInterval(sendPending, RETRY_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') resumeSharing();
  });
  const unsubscribers = [
    locationAccess.subscribe(resumeSharing),
    network.subscribe((isOnline) => isOnline && sendPending()),
    realtime.subscribeToStatus((status) => status === 'connected' && sendPending()),
    realtime.subscribe<{ topic: string }>('changed', ({ topic }) => {
      if (topic === 'sos') void sos.refresh();
    }),
    session.subscribe((event) => event === 'signedIn' && resumeSharing()),
  ];
  resumeSharing();

  return () => {
    clearInterval(timer);
    appStateSubscription.remove();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
