import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

import type { DatabaseAdapter } from '../database';

let connection: SQLiteDatabase | undefined;

/** Opens on first use, so that a failure rejects one call and does not abort the app's start. */
function getConnection(): SQLiteDatabase {
  connection ??= openDatabaseSync('dustline.db');
  return connection;
}

export const nativeDatabase: DatabaseAdapter = {
  async execute(sql, parameters = []) {
    const { changes } = await getConnection().runAsync(sql, parameters);
    return changes;
  },

  selectRows: async (sql, parameters = []) => getConnection().getAllAsync(sql, parameters),
};
