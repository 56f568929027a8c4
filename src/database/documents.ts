import type { SqlDatabase, SqlStatement } from '../services/sql';
import type { AssetFile, DocumentFile } from './entities';

type DocumentRow = Omit<DocumentFile, 'isLocal'> & { isLocal: number };

const SELECT_DOCUMENTS = 'SELECT * FROM documents WHERE folderId = ?';

function toDocument(row: DocumentRow): DocumentFile {
  return { ...row, isLocal: row.isLocal === 1 };
}

export async function listDocuments(
  database: SqlDatabase,
  folderId: string,
): Promise<DocumentFile[]> {
  const rows = await database.execute<DocumentRow>(SELECT_DOCUMENTS, [
    folderId,
  ]);
  return rows.map(toDocument);
}

export async function findDocument(
  database: SqlDatabase,
  folderId: string,
  relPath: string,
): Promise<DocumentFile | undefined> {
  const [row] = await database.execute<DocumentRow>(
    `${SELECT_DOCUMENTS} AND relPath = ?`,
    [folderId, relPath],
  );
  return row && toDocument(row);
}

export function listAssets(
  database: SqlDatabase,
  folderId: string,
): Promise<AssetFile[]> {
  return database.execute(
    `SELECT relPath, modifiedAt FROM assets WHERE folderId = ?`,
    [folderId],
  );
}

export type ScannedFields = Pick<
  DocumentFile,
  'relPath' | 'kind' | 'sizeBytes' | 'modifiedAt' | 'isLocal' | 'indexedAt'
>;

export interface ScanChanges {
  changedDocuments: ScannedFields[];
  removedRelPaths: string[];
  assets: AssetFile[];
}

/**
 * Stores the outcome of a scan in one transaction. The rows travel as JSON, so
 * that thousands of files cost a fixed number of statements.
 */
export function applyScanChanges(
  database: SqlDatabase,
  folderId: string,
  { changedDocuments, removedRelPaths, assets }: ScanChanges,
): Promise<void> {
  return database.executeBatch([
    {
      sql: `DELETE FROM documents WHERE folderId = ?
        AND relPath IN (SELECT value FROM json_each(?))`,
      parameters: [folderId, JSON.stringify(removedRelPaths)],
    },
    {
      // "WHERE true" keeps SQLite from parsing ON CONFLICT as a join constraint.
      sql: `INSERT INTO documents
        (folderId, createdAt, relPath, kind, sizeBytes, modifiedAt, isLocal, indexedAt)
        SELECT ?, ?, value ->> 'relPath', value ->> 'kind', value ->> 'sizeBytes',
          value ->> 'modifiedAt', value ->> 'isLocal', value ->> 'indexedAt'
        FROM json_each(?) WHERE true
        ON CONFLICT (folderId, relPath) DO UPDATE SET
          sizeBytes = excluded.sizeBytes, modifiedAt = excluded.modifiedAt,
          isLocal = excluded.isLocal, indexedAt = excluded.indexedAt`,
      parameters: [folderId, Date.now(), JSON.stringify(changedDocuments)],
    },
    { sql: 'DELETE FROM assets WHERE folderId = ?', parameters: [folderId] },
    {
      sql: `INSERT OR IGNORE INTO assets (folderId, relPath, modifiedAt)
        SELECT ?, value ->> 'relPath', value ->> 'modifiedAt' FROM json_each(?)`,
      parameters: [folderId, JSON.stringify(assets)],
    },
    {
      sql: `UPDATE folders SET scanState = 'idle', scanError = NULL,
        fileCount = (SELECT count(*) FROM documents WHERE folderId = folders.id)
        WHERE id = ?`,
      parameters: [folderId],
    },
  ]);
}

/**
 * A row whose size or time changed during the read is left alone, so that it
 * is read again.
 */
function createContentUpdate(document: DocumentFile): SqlStatement {
  return {
    sql: `UPDATE documents SET isLocal = ?, contentHash = ?, lineCount = ?,
      indexedAt = ?, title = ?, slug = ?, sidebarPosition = ?
      WHERE id = ? AND sizeBytes = ? AND modifiedAt IS ?`,
    parameters: [
      Number(document.isLocal),
      document.contentHash,
      document.lineCount,
      document.indexedAt,
      document.title,
      document.slug,
      document.sidebarPosition,
      document.id,
      document.sizeBytes,
      document.modifiedAt,
    ],
  };
}

/** Stores the fields that come from reading each document. */
export function updateDocumentContents(
  database: SqlDatabase,
  documents: DocumentFile[],
): Promise<void> {
  return database.executeBatch(documents.map(createContentUpdate));
}
