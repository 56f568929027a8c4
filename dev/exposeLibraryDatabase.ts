import type { DatabaseProvider, SqlDatabase } from '../src/services/sql';

declare global {
  interface Window {
    /** For the browser's console, and for benchmarks that need many notes. */
    libraryDatabase: SqlDatabase;
  }
}

export function exposeLibraryDatabase(
  databases: DatabaseProvider,
): DatabaseProvider {
  return {
    ...databases,
    async openDatabase(name) {
      const database = await databases.openDatabase(name);
      if (name === 'library') {
        window.libraryDatabase = database;
      }
      return database;
    },
  };
}
