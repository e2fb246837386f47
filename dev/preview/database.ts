import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { DatabaseAdapter, SqlValue } from '../../src/adapters/database';

const STORAGE_KEY = 'preview.database';

/** SQLite as WebAssembly. The file lives in localStorage, so it survives a reload. */
async function openDatabase() {
  const { Database } = await initSqlJs();
  const file = localStorage.getItem(STORAGE_KEY) ?? '';
  return new Database(Uint8Array.from(atob(file), (character) => character.charCodeAt(0)));
}

let connection = openDatabase();

export const previewDatabase: DatabaseAdapter = {
  async execute(sql, parameters) {
    const database = await connection;
    const changedRowCount = database.run(sql, parameters).getRowsModified();
    const file = Array.from(database.export(), (byte) => String.fromCharCode(byte)).join('');
    localStorage.setItem(STORAGE_KEY, btoa(file));
    return changedRowCount;
  },

  async selectRows<Row>(sql: string, parameters?: SqlValue[]) {
    const statement = (await connection).prepare(sql, parameters);
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    statement.free();
    return rows;
  },

  deleteFile() {
    localStorage.removeItem(STORAGE_KEY);
    connection = openDatabase();
  },
};
