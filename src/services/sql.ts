export type SqlValue = string | number | null;

export interface SqlStatement {
  /** Exactly one statement, with positional `?` parameters. */
  sql: string;
  parameters?: SqlValue[];
}

/** One SQLite connection. Calls run in the order in which they were made. */
export interface SqlDatabase {
  /** Runs one statement outside a transaction, and resolves to its rows. */
  execute<Row = never>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Runs the statements in one transaction. An empty array is allowed. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
  close(): Promise<void>;
}

export type DatabaseName = 'library' | 'search';

export interface DatabaseProvider {
  /** Rejects when `name` is already open. */
  openDatabase(name: DatabaseName): Promise<SqlDatabase>;
  /** Deletes a closed database. The type excludes `library`, which holds notes. */
  deleteDatabase(name: 'search'): Promise<void>;
}
