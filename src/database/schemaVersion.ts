import type { SqlDatabase } from '../services/sql';

/** Resolves to the `user_version` of `database`, which is 0 for a new one. */
export async function readSchemaVersion(
  database: SqlDatabase,
): Promise<number> {
  const [row] = await database.execute<{ user_version: number }>(
    'PRAGMA user_version',
  );
  return row?.user_version ?? 0;
}
