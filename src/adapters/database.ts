export type SqlValue = string | number | null;

/** A durable SQLite database. Each call is one statement in a transaction of its own. */
export interface DatabaseAdapter {
  /** Resolves to the number of rows that the statement changed. */
  execute(sql: string, parameters?: SqlValue[]): Promise<number>;
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Deletes the database file. The next statement runs on an empty one. */
  deleteFile(): void;
}
