import type { SqlDatabase, SqlValue } from '../services/sql';
import type { Note, NoteLocation } from './entities';

const LOCATION_COLUMNS = [
  'fileId',
  'relPath',
  'startLine',
  'endLine',
  'quote',
  'quoteSuffix',
  'passageLength',
  'contextBefore',
  'contextAfter',
  'initialMatchCount',
  'uniqueContext',
  'positionFromStart',
  'positionFromEnd',
  'status',
  'anchoredHash',
  'checkedHash',
] as const satisfies (keyof NoteLocation)[];

const LOCATION_ASSIGNMENTS = `${LOCATION_COLUMNS.join(' = ?, ')} = ?,
  locationVersion = locationVersion + 1`;

const NOTE_ORDER = 'ORDER BY relPath, startLine, endLine, createdAt, rowid';

function getLocationValues(location: NoteLocation): SqlValue[] {
  return LOCATION_COLUMNS.map(column => location[column]);
}

export function getFolderNotes(
  database: SqlDatabase,
  folderId: string,
): Promise<Note[]> {
  return database.execute<Note>(
    `SELECT * FROM notes WHERE folderId = ? ${NOTE_ORDER}`,
    [folderId],
  );
}

export function getDocumentNotes(
  database: SqlDatabase,
  folderId: string,
  relPath: string,
): Promise<Note[]> {
  return database.execute<Note>(
    `SELECT * FROM notes WHERE folderId = ? AND relPath = ? ${NOTE_ORDER}`,
    [folderId, relPath],
  );
}

export interface NoteCount {
  folderId: string;
  relPath: string;
  /** Includes resolved notes. */
  noteCount: number;
  unresolvedCount: number;
}

/** Resolves to one row for each file that has notes. */
export function getNoteCounts(database: SqlDatabase): Promise<NoteCount[]> {
  return database.execute<NoteCount>(
    `SELECT folderId, relPath, COUNT(*) AS noteCount,
       SUM(resolvedAt IS NULL) AS unresolvedCount
     FROM notes GROUP BY folderId, relPath`,
  );
}

export interface NewNote extends NoteLocation {
  /** Generated when omitted. */
  id?: string;
  folderId: string;
  body: string;
  resolvedAt: number | null;
}

/** Inserts in one transaction, and skips a note whose `id` exists. */
export function insertNotes(
  database: SqlDatabase,
  notes: NewNote[],
): Promise<void> {
  const now = Date.now();
  const sql = `INSERT INTO notes
    (id, folderId, body, resolvedAt, createdAt, updatedAt, ${LOCATION_COLUMNS.join()})
    VALUES (COALESCE(?, lower(hex(randomblob(16)))), ?, ?, ?, ?, ?${', ?'.repeat(LOCATION_COLUMNS.length)})
    ON CONFLICT (id) DO NOTHING`;
  return database.executeBatch(
    notes.map(note => ({
      sql,
      parameters: [
        note.id ?? null,
        note.folderId,
        note.body,
        note.resolvedAt,
        now,
        now,
        ...getLocationValues(note),
      ],
    })),
  );
}

interface NoteChanges {
  body: string;
  resolvedAt: number | null;
  /** Present when the user re-attaches the note. */
  location?: NoteLocation;
}

export function updateNote(
  database: SqlDatabase,
  noteId: string,
  { body, resolvedAt, location }: NoteChanges,
): Promise<void> {
  const statements = [
    {
      sql: 'UPDATE notes SET body = ?, resolvedAt = ?, updatedAt = ? WHERE id = ?',
      parameters: [body, resolvedAt, Date.now(), noteId],
    },
  ];
  if (location) {
    statements.push({
      sql: `UPDATE notes SET ${LOCATION_ASSIGNMENTS} WHERE id = ?`,
      parameters: [...getLocationValues(location), noteId],
    });
  }
  return database.executeBatch(statements);
}

/**
 * Stores the location fields of `notes` in one transaction. Skips a note whose
 * location was updated after it was read.
 */
export function updateNoteLocations(
  database: SqlDatabase,
  notes: Note[],
): Promise<void> {
  return database.executeBatch(
    notes.map(note => ({
      sql: `UPDATE notes SET ${LOCATION_ASSIGNMENTS} WHERE id = ? AND locationVersion = ?`,
      parameters: [...getLocationValues(note), note.id, note.locationVersion],
    })),
  );
}

export async function deleteNote(
  database: SqlDatabase,
  noteId: string,
): Promise<void> {
  await database.execute('DELETE FROM notes WHERE id = ?', [noteId]);
}
