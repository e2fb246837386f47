import { runWithStallTimeout, StallTimeoutError } from '../runWithStallTimeout';

const delay = (durationMs: number) => new Promise((resolve) => setTimeout(resolve, durationMs));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('runWithStallTimeout', () => {
  it('lets a transfer that reports progress outlast the timeout', async () => {
    const result = runWithStallTimeout(
      async (_signal, reportProgress) => {
        await delay(900).then(reportProgress);
        await delay(900);
        return 'complete';
      },
      { timeoutMs: 1000 },
    );

    await jest.advanceTimersByTimeAsync(1800);

    await expect(result).resolves.toBe('complete');
  });

  it('aborts a transfer that reports no progress', async () => {
    const transfer = jest.fn((_signal: AbortSignal) => new Promise(() => {}));
    const result = runWithStallTimeout(transfer, { timeoutMs: 1000 });

    jest.advanceTimersByTime(1000);

    await expect(result).rejects.toThrow(StallTimeoutError);
    expect(transfer.mock.calls[0]?.[0].aborted).toBe(true);
  });
});
