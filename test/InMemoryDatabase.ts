import { Database } from 'node-sqlite3-wasm';

import type { DatabaseAdapter, SqlValue } from '../src/adapters/database';

/** Real SQLite, so that tests run the statements that the phone runs. */
export class InMemoryDatabase implements DatabaseAdapter {
  private connection = new Database();

  async execute(sql: string, parameters: SqlValue[] = []) {
    return this.connection.run(sql, parameters).changes;
  }

  async selectRows<Row>(sql: string, parameters: SqlValue[] = []) {
    return this.connection.all(sql, parameters) as Row[];
  }

  deleteFile() {
    this.connection.close();
    this.connection = new Database();
  }
}
