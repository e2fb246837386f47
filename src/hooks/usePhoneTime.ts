import { useEffect, useState } from 'react';

/** Returns the phone's epoch milliseconds, updated every `intervalMs`, to age the phone's own data. */
export function usePhoneTime(intervalMs: number): number {
  const [time, setTime] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setTime(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return time;
}
