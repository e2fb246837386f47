import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { LocationAccessState } from '../services/location/locationAccessService';
import { useServices } from './useServices';

/** Android's quick settings switch location off without any app state change. */
const POLL_INTERVAL_MS = 5000;

export function useLocationAccess(): LocationAccessState {
  const { locationAccess } = useServices();

  useEffect(() => {
    const refresh = () => void locationAccess.refresh();
    const timer = setInterval(refresh, POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', refresh);
    refresh();
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [locationAccess]);

  return useSyncExternalStore(locationAccess.subscribe, locationAccess.getState);
}
