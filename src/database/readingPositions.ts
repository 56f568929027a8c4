import type { SqlDatabase } from '../services/sql';
import type { ReadingPosition } from './entities';

export async function getReadingLine(
  database: SqlDatabase,
  folderId: string,
  relPath: string,
): Promise<number | null> {
  const [row] = await database.execute<{ line: number }>(
    'SELECT line FROM readingPositions WHERE folderId = ? AND relPath = ?',
    [folderId, relPath],
  );
  return row?.line ?? null;
}

export async function saveReadingPosition(
  database: SqlDatabase,
  { folderId, relPath, line, updatedAt }: ReadingPosition,
): Promise<void> {
  await database.execute(
    `INSERT OR REPLACE INTO readingPositions (folderId, relPath, line, updatedAt)
     VALUES (?, ?, ?, ?)`,
    [folderId, relPath, line, updatedAt],
  );
}

export interface RecentDocument extends Omit<ReadingPosition, 'updatedAt'> {
  folderName: string;
  title: string | null;
  lineCount: number | null;
}

/** The last document read that still exists in an accessible folder. */
export async function getRecentDocument(
  database: SqlDatabase,
): Promise<RecentDocument | null> {
  const [row] = await database.execute<RecentDocument>(
    `SELECT folderId, relPath, line, title,
       lineCount, folders.name AS folderName
     FROM readingPositions
     JOIN documents USING (folderId, relPath)
     JOIN folders ON folders.id = folderId
     WHERE scanError IS NOT 'ACCESS_LOST'
     ORDER BY updatedAt DESC LIMIT 1`,
  );
  return row ?? null;
}
