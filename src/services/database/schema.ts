import type { DatabaseAdapter } from '../../adapters/database';

const CREATE_TABLE_STATEMENTS = [
  // AUTOINCREMENT: an acknowledgement deletes by id, so an id must never be reused.
  `CREATE TABLE IF NOT EXISTS queued_fixes (
     id INTEGER PRIMARY KEY AUTOINCREMENT,
     user_id TEXT NOT NULL,
     event_id TEXT NOT NULL,
     recorded_at_ms INTEGER NOT NULL,
     lat REAL NOT NULL,
     lng REAL NOT NULL,
     accuracy_m REAL NOT NULL,
     speed_kmh REAL,
     heading REAL,
     UNIQUE (user_id, recorded_at_ms))`,
  'CREATE TABLE IF NOT EXISTS documents (key TEXT PRIMARY KEY, json TEXT NOT NULL)',
];

/** Returns the same database, with the tables created before its first statement runs. */
export function withSchema(database: DatabaseAdapter): DatabaseAdapter {
  let hasTables = false;

  async function createTables(): Promise<void> {
    if (hasTables) return;
    for (const statement of CREATE_TABLE_STATEMENTS) await database.execute(statement);
    hasTables = true;
  }

  return {
    async execute(sql, parameters) {
      await createTables();
      return database.execute(sql, parameters);
    },
    async selectRows(sql, parameters) {
      await createTables();
      return database.selectRows(sql, parameters);
    },
  };
}
