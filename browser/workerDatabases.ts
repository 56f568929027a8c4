import { wrap } from 'comlink';
import type { DatabaseProvider, SqlValue } from '../src/services/sql';
import type { DatabaseWorkerApi } from './databaseWorker';

/** SQLite in a worker, stored in the origin's private file system. */
export function createWorkerDatabases(): DatabaseProvider {
  const worker = wrap<DatabaseWorkerApi>(
    new Worker(new URL('./databaseWorker.ts', import.meta.url), {
      type: 'module',
    }),
  );
  return {
    async openDatabase(name) {
      const database = await worker.openDatabase(name);
      return {
        execute: <Row>(sql: string, parameters?: SqlValue[]) =>
          database.execute(sql, parameters) as Promise<Row[]>,
        executeBatch: statements => database.executeBatch(statements),
        close: () => database.close(),
      };
    },
    deleteDatabase: name => worker.deleteDatabase(name),
  };
}
