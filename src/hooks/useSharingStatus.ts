import { getSharingStatus, type SharingStatus } from '../services/sharing/sharingStatus';
import { useIsOnline } from './useIsOnline';
import { usePhoneTime } from './usePhoneTime';
import { useSharing } from './useSharing';

/** A receiver that goes silent changes no state, so the status is also recomputed on a timer. */
const UPDATE_INTERVAL_MS = 5000;

export function useSharingStatus(): SharingStatus {
  const nowMs = usePhoneTime(UPDATE_INTERVAL_MS);
  const isOnline = useIsOnline();
  return useSharing((state) => getSharingStatus(state, nowMs, isOnline));
}
