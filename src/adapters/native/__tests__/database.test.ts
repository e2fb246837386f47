import { deleteDatabaseSync, openDatabaseSync } from 'expo-sqlite';

import { nativeDatabase } from '../database';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn(), deleteDatabaseSync: jest.fn() }));

afterEach(() => nativeDatabase.deleteFile());

it('retries a failed open, then keeps one connection and binds the parameters', async () => {
  const runAsync = jest.fn().mockResolvedValue({ changes: 3 });
  const getAllAsync = jest.fn().mockResolvedValue([{ id: 1 }]);
  jest
    .mocked(openDatabaseSync)
    .mockImplementationOnce(() => {
      throw new Error('disk I/O error');
    })
    .mockReturnValueOnce({ runAsync, getAllAsync, closeSync: jest.fn() } as never);

  await expect(nativeDatabase.execute('DELETE', [1])).rejects.toThrow('disk I/O error');

  expect(await nativeDatabase.execute('DELETE', [1])).toBe(3);
  expect(await nativeDatabase.selectRows('SELECT', ['a'])).toEqual([{ id: 1 }]);
  expect([runAsync.mock.calls, getAllAsync.mock.calls]).toEqual([
    [['DELETE', [1]]],
    [['SELECT', ['a']]],
  ]);
});

it('closes the connection before it deletes the file', async () => {
  const calls: string[] = [];
  const closeSync = () => calls.push('close');
  jest.mocked(openDatabaseSync).mockReturnValueOnce({ getAllAsync: jest.fn(), closeSync } as never);
  jest.mocked(deleteDatabaseSync).mockImplementationOnce((name) => calls.push(`delete ${name}`));
  await nativeDatabase.selectRows('SELECT');

  nativeDatabase.deleteFile();

  expect(calls).toEqual(['close', 'delete dustline.db']);
});
