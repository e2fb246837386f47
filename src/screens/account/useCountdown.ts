import { useEffect, useState } from 'react';

/** Counts down by the clock, so that the time spent in a mail app counts too. */
export function useCountdown(durationSeconds: number) {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [currentTime, setCurrentTime] = useState(startedAt);
  const elapsedSeconds = Math.max(0, Math.floor((currentTime - startedAt) / 1000));
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setCurrentTime(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return { remainingSeconds, restartCountdown: () => setStartedAt(Date.now()) };
}
