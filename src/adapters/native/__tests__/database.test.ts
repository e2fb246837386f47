import { openDatabaseSync } from 'expo-sqlite';

import { nativeDatabase } from '../database';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

it('retries a failed open, then keeps one connection and binds the parameters', async () => {
  const runAsync = jest.fn().mockResolvedValue({ changes: 3 });
  const getAllAsync = jest.fn().mockResolvedValue([{ id: 1 }]);
  jest
    .mocked(openDatabaseSync)
    .mockImplementationOnce(() => {
      throw new Error('disk I/O error');
    })
    .mockReturnValueOnce({ runAsync, getAllAsync } as never);

  await expect(nativeDatabase.execute('DELETE', [1])).rejects.toThrow('disk I/O error');

  expect(await nativeDatabase.execute('DELETE', [1])).toBe(3);
  expect(await nativeDatabase.selectRows('SELECT', ['a'])).toEqual([{ id: 1 }]);
  expect([runAsync.mock.calls, getAllAsync.mock.calls]).toEqual([
    [['DELETE', [1]]],
    [['SELECT', ['a']]],
  ]);
});
