import { deleteDatabaseSync, openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

import type { DatabaseAdapter } from '../database';

const DATABASE_NAME = 'dustline.db';

let connection: SQLiteDatabase | undefined;

/** Opens on first use, so that a failure rejects one call and does not abort the app's start. */
function getConnection(): SQLiteDatabase {
  connection ??= openDatabaseSync(DATABASE_NAME);
  return connection;
}

export const nativeDatabase: DatabaseAdapter = {
  async execute(sql, parameters = []) {
    const { changes } = await getConnection().runAsync(sql, parameters);
    return changes;
  },

  selectRows: async (sql, parameters = []) => getConnection().getAllAsync(sql, parameters),

  deleteFile() {
    // expo-sqlite refuses to delete an open database.
    connection?.closeSync();
    connection = undefined;
    deleteDatabaseSync(DATABASE_NAME);
  },
};
