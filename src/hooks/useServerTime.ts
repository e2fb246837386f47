import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/** Returns epoch milliseconds on the server's clock, updated every `intervalMs`. */
export function useServerTime(intervalMs: number): number {
  const { realtime } = useServices();
  const [time, setTime] = useState(realtime.getServerTime);

  useEffect(() => {
    const updateTime = () => setTime(realtime.getServerTime());
    const timer = setInterval(updateTime, intervalMs);
    const unsubscribe = realtime.subscribeToClockSync(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [realtime, intervalMs]);

  return time;
}
