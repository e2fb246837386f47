import { useEffect, useEffectEvent } from 'react';

import { useServices } from './useServices';

export function useSocketEvent<Payload>(name: string, listener: (payload: Payload) => void): void {
  const { realtime } = useServices();
  const handleMessage = useEffectEvent(listener);

  useEffect(
    () => realtime.subscribe<Payload>(name, (payload) => handleMessage(payload)),
    [realtime, name],
  );
}
