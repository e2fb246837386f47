import type { DatabaseAdapter } from '../../adapters/database';
import { parseStoredJson, type StoredSchema } from '../../utils/parseStoredJson';

/** A JSON value in SQLite, for state that the headless task needs without the Redux store. */
export function createDocument<Value>(
  database: DatabaseAdapter,
  key: string,
  schema: StoredSchema<Value>,
) {
  return {
    /** Resolves to null when the value is absent or corrupt. */
    async read(): Promise<Value | null> {
      const [row] = await database.selectRows<{ json: string }>(
        'SELECT json FROM documents WHERE key = ?',
        [key],
      );
      return parseStoredJson(row?.json ?? null, schema);
    },

    async write(value: Value): Promise<void> {
      await database.execute('INSERT OR REPLACE INTO documents (key, json) VALUES (?, ?)', [
        key,
        JSON.stringify(value),
      ]);
    },
  };
}
