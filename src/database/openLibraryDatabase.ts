import type { DatabaseProvider, SqlDatabase } from '../services/sql';
import { migrateDatabase } from './migrations';

/** Opens and migrates the library. On failure the file is closed, never deleted. */
export async function openLibraryDatabase(
  databases: DatabaseProvider,
): Promise<SqlDatabase> {
  const database = await databases.openDatabase('library');
  try {
    await database.execute('PRAGMA foreign_keys = ON');
    await migrateDatabase(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
