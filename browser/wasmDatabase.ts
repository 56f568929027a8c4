import type { Database } from '@sqlite.org/sqlite-wasm';
import type { SqlDatabase, SqlStatement, SqlValue } from '../src/services/sql';

/** Throws for input that the phone's SQLite binding would silently mishandle. */
function assertPortable({ sql, parameters = [] }: SqlStatement): void {
  if (/;\s*\S/.test(sql) && !/^\s*CREATE TRIGGER/i.test(sql)) {
    throw new Error(`sql must hold one statement: ${sql}`);
  }
  parameters.forEach((value, index) => {
    const isPortable =
      value === null ||
      typeof value === 'number' ||
      (typeof value === 'string' && !value.includes('\0'));
    if (!isPortable) {
      throw new Error(
        `parameters[${index}] must be null, a number or a string without NUL: ${sql}`,
      );
    }
  });
}

function runStatement(database: Database, statement: SqlStatement): unknown[] {
  assertPortable(statement);
  return database.exec({
    sql: statement.sql,
    bind: statement.parameters?.length ? statement.parameters : undefined,
    rowMode: 'object',
    returnValue: 'resultRows',
  });
}

function runAsync<Result>(operation: () => Result): Promise<Result> {
  return Promise.resolve().then(operation);
}

/** Adapts a sqlite-wasm connection to `SqlDatabase`. */
export function createWasmDatabase(database: Database): SqlDatabase {
  return {
    execute: <Row>(sql: string, parameters?: SqlValue[]) =>
      runAsync(() => runStatement(database, { sql, parameters }) as Row[]),
    executeBatch: statements =>
      runAsync(() =>
        database.transaction(() => {
          statements.forEach(statement => runStatement(database, statement));
        }),
      ),
    close: () => runAsync(() => database.close()),
  };
}
