const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 20_000;

/**
 * Returns an exponential backoff delay. `jitter`, from 0 to 1, picks between half of it and all of
 * it, so that the phones of a crowd do not reconnect in the same instant.
 */
export function getReconnectDelayMs(attemptIndex: number, jitter: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** attemptIndex, MAX_DELAY_MS);
  return (delayMs * (1 + jitter)) / 2;
}
