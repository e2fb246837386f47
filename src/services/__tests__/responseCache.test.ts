import { InMemoryStorage } from '../../../test/InMemoryStorage';
import { createResponseCache } from '../createResponseCache';
import type { ResponseMigration } from '../responseMigrations';

const limits = { maxEntryCount: 3, maxEntryLength: 200, maxTotalLength: 300 };

async function createCache(dataByKey: [string, string][]) {
  const storage = new InMemoryStorage();
  const cache = createResponseCache(storage, limits);
  await Promise.all(dataByKey.map(([key, data]) => cache.write(key, { data, savedAt: 1 })));
  const getSavedKeys = () =>
    [...storage.items.keys()].flatMap((key) => key.match(/^response:(.*)/)?.[1] ?? []).sort();
  return { cache, storage, getSavedKeys };
}

it('evicts the least recently saved response beyond the entry count', async () => {
  const { getSavedKeys } = await createCache([...'abcad'].map((key) => [key, '']));

  expect(getSavedKeys()).toEqual(['a', 'c', 'd']);
});

it('evicts the oldest response beyond the total length', async () => {
  const { getSavedKeys } = await createCache([...'ab'].map((key) => [key, 'x'.repeat(150)]));

  expect(getSavedKeys()).toEqual(['b']);
});

it('drops the previous version of a response that has become too long', async () => {
  const { getSavedKeys } = await createCache([
    ['a', 'short'],
    ['a', 'x'.repeat(200)],
  ]);

  expect(getSavedKeys()).toEqual([]);
});

it('clears a response whose write is still pending', async () => {
  const { cache, getSavedKeys } = await createCache([]);

  await Promise.all([cache.write('a', { data: 'private', savedAt: 1 }), cache.clear()]);

  expect(getSavedKeys()).toEqual([]);
});

it('reads a corrupt row as missing', async () => {
  const { cache, storage } = await createCache([['a', '']]);
  storage.items.set('response:a', '{"data":');

  expect(await cache.read('a')).toBeNull();
});

it('does not reject when the storage is full', async () => {
  const { cache, storage } = await createCache([]);
  storage.error = new Error('database or disk is full');
  jest.spyOn(console, 'warn').mockImplementation();

  await expect(cache.write('a', { data: '', savedAt: 1 })).resolves.toBeUndefined();
});

describe('migrations', () => {
  const cacheKey = 'getEvent({"eventId":"1"})';
  const appendA = (data: string) => `${data}a`;
  const appendB = (data: string) => `${data}b`;

  async function readAfterUpdate(before: ResponseMigration[], after: ResponseMigration[]) {
    const storage = new InMemoryStorage();
    const response = { data: 'saved:', savedAt: 1 };
    await createResponseCache(storage, limits, { getEvent: before }).write(cacheKey, response);
    return createResponseCache(storage, limits, { getEvent: after }).read(cacheKey);
  }

  it('applies the migrations in order', async () => {
    expect(await readAfterUpdate([], [appendA, appendB])).toEqual({ data: 'saved:ab', savedAt: 1 });
  });

  it('skips a migration that is older than the row', async () => {
    expect((await readAfterUpdate([appendA], [appendA, appendB]))?.data).toBe('saved:b');
  });

  it('reads a row from a later version of the app as missing', async () => {
    expect(await readAfterUpdate([appendA], [])).toBeNull();
  });
});
