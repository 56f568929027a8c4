import type { SqlDatabase } from '../services/sql';

export async function readSettingsJson(
  database: SqlDatabase,
): Promise<string | null> {
  const [row] = await database.execute<{ json: string }>(
    'SELECT json FROM settings',
  );
  return row?.json ?? null;
}

export async function writeSettingsJson(
  database: SqlDatabase,
  json: string,
): Promise<void> {
  await database.execute(
    'INSERT OR REPLACE INTO settings (id, json) VALUES (1, ?)',
    [json],
  );
}
