import { InMemoryStorage } from '../../../../test/InMemoryStorage';
import { createServerClock } from '../createServerClock';

const PHONE_TIME_MS = 1_000_000;

beforeEach(() => void jest.spyOn(Date, 'now').mockReturnValue(PHONE_TIME_MS));

afterEach(() => jest.restoreAllMocks());

it('keeps the offset across a restart', async () => {
  const storage = new InMemoryStorage();
  createServerClock(storage).setOffset(-600_000);
  const clock = createServerClock(storage);

  await clock.restore();

  expect(clock.getTime()).toBe(PHONE_TIME_MS - 600_000);
});

it('prefers an offset that was measured while the stored one was being read', async () => {
  const storage = new InMemoryStorage();
  createServerClock(storage).setOffset(-600_000);
  const clock = createServerClock(storage);

  const restoration = clock.restore();
  clock.setOffset(0);
  await restoration;

  expect(clock.getTime()).toBe(PHONE_TIME_MS);
});
