/** react-native-nitro-sqlite 9.8.2, modelled on session.ts and operations.cpp, on real SQLite. */
import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { createWasmDatabase } from '../../browser/wasmDatabase';

let sqlite: Sqlite3Static;
const databasesByPath = new Map<string, Database>();
/** The names that the C++ side holds open. They survive a JavaScript reload. */
const openNames = new Set<string>();

export function resetLibrary(loadedSqlite: Sqlite3Static): void {
  sqlite = loadedSqlite;
  databasesByPath.clear();
  openNames.clear();
}

export function getDatabasePaths(): string[] {
  return [...databasesByPath.keys()];
}

function closeNative(name: string): void {
  if (!openNames.delete(name)) {
    throw new Error(`${name} is not open`);
  }
}

export const NitroSQLite = { native: { close: closeNative } };

export function open({ name, location }) {
  if (openNames.has(name)) {
    throw new Error(`Database ${name} is already open`);
  }
  openNames.add(name);
  const path = `${location}/${name}`;
  const file = databasesByPath.get(path) ?? new sqlite.oo1.DB();
  databasesByPath.set(path, file);
  const database = createWasmDatabase(file);
  let queuedCount = 0;

  async function enqueue(operation) {
    if (!openNames.has(name)) {
      throw new Error(`Database ${name} is not open`);
    }
    queuedCount += 1;
    try {
      await new Promise(resolve => setImmediate(resolve));
      return await operation();
    } finally {
      queuedCount -= 1;
    }
  }

  return {
    executeAsync: (query, params) =>
      enqueue(async () => ({
        rows: { _array: await database.execute(query, params) },
      })),
    executeBatchAsync: commands =>
      enqueue(() => {
        if (commands.length === 0) {
          throw new Error('No SQL batch commands provided');
        }
        return database.executeBatch(
          commands.map(({ query, params }) => ({
            sql: query,
            parameters: params,
          })),
        );
      }),
    close() {
      if (queuedCount > 0) {
        throw new Error(`Database ${name} is busy with another operation`);
      }
      closeNative(name);
    },
    delete() {
      openNames.delete(name);
      databasesByPath.delete(path);
    },
  };
}
