import type { PickedFolder } from '../services/folderAccess';
import type { SqlDatabase } from '../services/sql';
import type { Folder } from './entities';

/** Lists the folders, most recently opened first. */
export function listFolders(database: SqlDatabase): Promise<Folder[]> {
  return database.execute(
    `SELECT * FROM folders ORDER BY lastOpenedAt DESC, rowid DESC`,
  );
}

export async function getFolder(
  database: SqlDatabase,
  folderId: string,
): Promise<Folder> {
  const [folder] = await database.execute<Folder>(
    `SELECT * FROM folders WHERE id = ?`,
    [folderId],
  );
  if (!folder) {
    throw new Error(`No folder has folderId "${folderId}"`);
  }
  return folder;
}

export async function insertFolder(
  database: SqlDatabase,
  { name, bookmark, rootPath }: PickedFolder,
): Promise<Folder> {
  const [folder] = await database.execute<Folder>(
    `INSERT INTO folders (name, bookmark, rootPath, lastOpenedAt)
     VALUES (?, ?, ?, ?) RETURNING *`,
    [name, bookmark, rootPath, Date.now()],
  );
  if (!folder) {
    throw new Error(`INSERT returned no row for rootPath "${rootPath}"`);
  }
  return folder;
}

export async function updateFolder(
  database: SqlDatabase,
  folderId: string,
  changes: Partial<Omit<Folder, 'id'>>,
): Promise<void> {
  const assignments = Object.keys(changes).map(column => `${column} = ?`);
  await database.execute(
    `UPDATE folders SET ${assignments.join(', ')} WHERE id = ?`,
    [...Object.values(changes), folderId],
  );
}

/** Also deletes the folder's documents, notes and reading positions. */
export async function deleteFolder(
  database: SqlDatabase,
  folderId: string,
): Promise<void> {
  await database.execute('DELETE FROM folders WHERE id = ?', [folderId]);
}
