import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { createWasmDatabase } from '../browser/wasmDatabase';
import type {
  DatabaseName,
  DatabaseProvider,
  SqlDatabase,
} from '../src/services/sql';

let sqlitePromise: Promise<Sqlite3Static> | undefined;

/** Loads the ES module with Node's own loader, which Jest does not replace. */
export function loadSqlite(): Promise<Sqlite3Static> {
  const requireModule = process
    .getBuiltinModule('node:module')
    .createRequire(__filename);
  sqlitePromise ??= (
    requireModule('@sqlite.org/sqlite-wasm') as {
      default(): Promise<Sqlite3Static>;
    }
  ).default();
  return sqlitePromise;
}

/** Real SQLite in memory. Content survives `close`, as a file would. */
export class MemoryDatabases implements DatabaseProvider {
  private readonly connections = new Map<DatabaseName, Database>();
  private readonly openNames = new Set<DatabaseName>();

  /** Called before each statement. A test throws from it to inject a fault. */
  beforeStatement: (name: DatabaseName, sql: string) => void = () => {};

  async openDatabase(name: DatabaseName): Promise<SqlDatabase> {
    const sqlite = await loadSqlite();
    if (this.openNames.has(name)) {
      throw new Error(`Database "${name}" is already open`);
    }
    const connection = this.connections.get(name) ?? new sqlite.oo1.DB();
    this.connections.set(name, connection);
    this.openNames.add(name);
    const database = createWasmDatabase(connection);
    return {
      execute: async (sql, parameters) => {
        this.beforeStatement(name, sql);
        return await database.execute(sql, parameters);
      },
      executeBatch: async statements => {
        statements.forEach(({ sql }) => this.beforeStatement(name, sql));
        await database.executeBatch(statements);
      },
      close: () => Promise.resolve(void this.openNames.delete(name)),
    };
  }

  deleteDatabase(name: DatabaseName): Promise<void> {
    this.connections.get(name)?.close();
    this.connections.delete(name);
    return Promise.resolve();
  }

  /** Simulates the end of the process: every database can be opened again. */
  releaseConnections(): void {
    this.openNames.clear();
  }

  /** Makes every write to `name` fail, like a full disk. */
  failWrites(name: DatabaseName): void {
    this.beforeStatement = (statementDatabase, sql) => {
      if (statementDatabase === name && !/^\s*(SELECT|PRAGMA)/i.test(sql)) {
        throw new Error('SQLITE_FULL: database or disk is full');
      }
    };
  }

  clearFaults(): void {
    this.beforeStatement = () => {};
  }
}
