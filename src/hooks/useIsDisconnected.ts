import { useAppSelector } from '../store/hooks';

/** Returns whether live updates have stopped: the API is unreachable or the socket is down. */
export function useIsDisconnected(): boolean {
  return useAppSelector(
    ({ connectivity }) => !connectivity.isOnline || connectivity.isRealtimeInterrupted,
  );
}
