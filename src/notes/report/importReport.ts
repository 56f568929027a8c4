import {
  getFolderNotes,
  insertNotes,
  type NewNote,
} from '../../database/notes';
import type { Services } from '../../services';
import type { SqlDatabase } from '../../services/sql';
import { mapInSlices } from '../../utils/mapInSlices';
import { collapseWhitespace } from '../anchoring/textIndex';
import { normalizeBody } from '../noteBody';
import { parseReport, type ReportEntry } from './parseReport';

/**
 * The note starts stale and unchecked. The next read of its file anchors it,
 * so an import needs no access to the folder.
 */
function createImportedNote(folderId: string, entry: ReportEntry): NewNote {
  const { relPath, startLine, endLine, quote, quoteSuffix } = entry;
  return {
    folderId,
    fileId: null,
    relPath,
    startLine,
    endLine,
    quote,
    quoteSuffix,
    passageLength: 0,
    contextBefore: '',
    contextAfter: '',
    initialMatchCount: entry.isQuoteRepeated ? 2 : 1,
    // The lines of a stale entry are outdated, so they identify no match.
    uniqueContext: entry.isStale ? 'none' : 'unknown',
    positionFromStart: null,
    positionFromEnd: null,
    status: 'stale',
    anchoredHash: null,
    checkedHash: null,
    body: normalizeBody(entry.body),
    resolvedAt: entry.isResolved ? Date.now() : null,
  };
}

/** Equal for two copies of one note, also after a unique quote moved or reflowed. */
function getContentKey(note: NewNote): string {
  return JSON.stringify([
    note.relPath,
    collapseWhitespace(note.quote),
    note.body,
    note.initialMatchCount > 1 ? note.startLine : null,
  ]);
}

/** Returns the content keys, with a sequence number that separates equal notes. */
function getNoteKeys(notes: NewNote[]): Promise<string[]> {
  const countsByKey = new Map<string, number>();
  return mapInSlices(notes, note => {
    const key = getContentKey(note);
    const count = (countsByKey.get(key) ?? 0) + 1;
    countsByKey.set(key, count);
    return `${key}${count}`;
  });
}

interface ImportTarget {
  database: SqlDatabase;
  folderId: string;
  /** The paths of the folder's documents. */
  relPaths: string[];
  hashText: Services['hashText'];
}

interface ImportResult {
  entryCount: number;
  addedCount: number;
}

/** Adds the entries of a report that the folder does not hold, in one transaction. */
export async function importReport(
  { database, folderId, relPaths, hashText }: ImportTarget,
  reportText: string,
): Promise<ImportResult> {
  // File systems differ in how they store accented names.
  const storedPaths = new Map(relPaths.map(path => [path.normalize(), path]));
  const notes = (await parseReport(reportText)).map(entry =>
    createImportedNote(folderId, {
      ...entry,
      relPath: storedPaths.get(entry.relPath.normalize()) ?? entry.relPath,
    }),
  );
  const existingNotes = await getFolderNotes(database, folderId);
  const existingIds = new Set(existingNotes.map(note => note.id));
  const existingKeys = new Set(await getNoteKeys(existingNotes));
  const keys = await getNoteKeys(notes);
  const addedNotes: NewNote[] = [];
  for (const [index, note] of notes.entries()) {
    const key = keys[index] ?? '';
    // A derived id recognises an imported note after any later edit or move.
    const id = await hashText(folderId + key);
    if (!existingIds.has(id) && !existingKeys.has(key)) {
      addedNotes.push({ ...note, id });
    }
  }
  await insertNotes(database, addedNotes);
  return { entryCount: notes.length, addedCount: addedNotes.length };
}
