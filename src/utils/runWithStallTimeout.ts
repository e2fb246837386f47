export class StallTimeoutError extends Error {}

interface StallTimeoutOptions {
  timeoutMs: number;
  signal?: AbortSignal;
}

/**
 * Runs a transfer, which may take any time as long as it keeps calling `reportProgress`.
 * Aborts it and rejects with `StallTimeoutError` after `timeoutMs` without such a call.
 */
export async function runWithStallTimeout<Result>(
  transfer: (signal: AbortSignal, reportProgress: () => void) => Promise<Result>,
  { timeoutMs, signal }: StallTimeoutOptions,
): Promise<Result> {
  const controller = new AbortController();
  const abortTransfer = () => controller.abort();
  let timer: ReturnType<typeof setTimeout> | undefined;
  if (signal?.aborted) abortTransfer();
  signal?.addEventListener('abort', abortTransfer);
  try {
    return await new Promise<Result>((resolve, reject) => {
      const restartTimer = () => {
        clearTimeout(timer);
        timer = setTimeout(() => {
          reject(new StallTimeoutError(`No progress within timeoutMs=${timeoutMs}`));
          abortTransfer();
        }, timeoutMs);
      };
      restartTimer();
      transfer(controller.signal, restartTimer).then(resolve, reject);
    });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortTransfer);
  }
}
