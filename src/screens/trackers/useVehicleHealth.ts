import { useIsFocused } from '@react-navigation/native';

import { useListVehicleHealthQuery } from '../../api/generated/endpoints';

/** Losing signal sends no message, so only polling notices it. */
const POLLING_INTERVAL_MS = 15_000;

export function useVehicleHealth(eventId: string) {
  const pollingInterval = useIsFocused() ? POLLING_INTERVAL_MS : 0;
  return useListVehicleHealthQuery({ eventId }, { pollingInterval, skipPollingIfUnfocused: true });
}
