import { useEffect } from 'react';

import { useServices } from './useServices';

/** Receives the event's socket messages while the calling component is mounted. */
export function useEventRoom(eventId: string | undefined): void {
  const { realtime } = useServices();

  useEffect(() => (eventId ? realtime.joinEvent(eventId) : undefined), [realtime, eventId]);
}
