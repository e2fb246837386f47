import type { DatabaseAdapter } from '../../adapters/database';
import { createTaskQueue } from '../../utils/createTaskQueue';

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

/** SQLite's texts for SQLITE_CORRUPT and SQLITE_NOTADB. expo-sqlite's errors carry no result code. */
const CORRUPTION_PATTERN = /database disk image is malformed|file is not a database/;

/**
 * Returns the same database, with the tables created before its first statement runs. A corrupt
 * file is replaced by an empty one, because it would otherwise block every later fix and SOS.
 */
export function withSchema(database: DatabaseAdapter): DatabaseAdapter {
  const runInOrder = createTaskQueue();
  let hasTables = false;

  function deleteFile() {
    hasTables = false;
    database.deleteFile();
  }

  async function runWithTables<Result>(runStatement: () => Promise<Result>): Promise<Result> {
    if (!hasTables) for (const sql of CREATE_TABLE_STATEMENTS) await database.execute(sql);
    hasTables = true;
    return runStatement();
  }

  function runWithRecovery<Result>(runStatement: () => Promise<Result>): Promise<Result> {
    // One statement at a time, so that none is in flight when the file is deleted.
    return runInOrder(() =>
      runWithTables(runStatement).catch((error: unknown) => {
        if (!CORRUPTION_PATTERN.test(String(error))) throw error;
        console.warn('Replacing the corrupt database', error);
        deleteFile();
        return runWithTables(runStatement);
      }),
    );
  }

  return {
    execute: (sql, parameters) => runWithRecovery(() => database.execute(sql, parameters)),
    selectRows: (sql, parameters) => runWithRecovery(() => database.selectRows(sql, parameters)),
    deleteFile,
  };
}
