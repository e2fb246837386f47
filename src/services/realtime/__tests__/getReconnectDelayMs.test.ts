import { getReconnectDelayMs } from '../getReconnectDelayMs';

it('doubles the delay up to 20 s', () => {
  const delays = [0, 1, 2, 5, 5_000].map((attemptIndex) => getReconnectDelayMs(attemptIndex, 1));

  expect(delays).toEqual([1_000, 2_000, 4_000, 20_000, 20_000]);
});

it('shortens the delay by at most half for jitter', () => {
  expect(getReconnectDelayMs(2, 0)).toBe(2_000);
});
