import type { DocumentFile, Note } from '../database/entities';
import {
  getDocumentNotes,
  getFolderNotes,
  updateNoteLocations,
} from '../database/notes';
import type { SqlDatabase } from '../services/sql';
import { groupBy } from '../utils/groupBy';
import { mapInSlices } from '../utils/mapInSlices';
import { reanchorPassage } from './anchoring/reanchorPassage';
import { buildTextIndex, type TextIndex } from './anchoring/textIndex';

function reanchorNote(
  note: Note,
  { id, contentHash }: DocumentFile,
  index: TextIndex,
): Note {
  const checkedFields = { fileId: id, checkedHash: contentHash };
  if (note.anchoredHash === contentHash) {
    return { ...note, ...checkedFields, status: 'open' };
  }
  const { status, anchor } = reanchorPassage(index, note);
  const anchoredHash = status === 'open' ? contentHash : note.anchoredHash;
  return { ...note, ...anchor, ...checkedFields, status, anchoredHash };
}

/**
 * Updates the notes of `document` that were last checked against other content.
 * `text` is the normalised text of `document.contentHash`. Resolves to whether
 * any note changed.
 */
export async function reanchorDocumentNotes(
  database: SqlDatabase,
  document: DocumentFile,
  text: string,
): Promise<boolean> {
  const { id, folderId, relPath, contentHash } = document;
  const notes = (await getDocumentNotes(database, folderId, relPath)).filter(
    note => note.checkedHash !== contentHash || note.fileId !== id,
  );
  if (notes.length === 0) {
    return false;
  }
  const index = await buildTextIndex(text);
  await updateNoteLocations(
    database,
    await mapInSlices(notes, note => reanchorNote(note, document, index)),
  );
  return true;
}

/** Returns the updated note, or null when it is already marked as missing. */
function relocateNote(note: Note, sameContent: DocumentFile[]): Note | null {
  // A file that is older than the note is a copy that was always there.
  const candidates = sameContent.filter(
    document => document.createdAt >= note.createdAt,
  );
  const [target] = candidates;
  if (target && candidates.length === 1) {
    const status = note.anchoredHash === target.contentHash ? 'open' : 'stale';
    return { ...note, fileId: target.id, relPath: target.relPath, status };
  }
  return note.fileId === null && note.status === 'stale'
    ? null
    : { ...note, fileId: null, status: 'stale' };
}

/**
 * Moves the notes of each missing file to its new path if it was renamed, and
 * otherwise marks them stale. Resolves to whether any note changed.
 */
export async function reconcileMissingFiles(
  database: SqlDatabase,
  folderId: string,
  documents: DocumentFile[],
  isConfirmedMissing: (relPath: string) => boolean,
): Promise<boolean> {
  const relPaths = new Set(documents.map(document => document.relPath));
  const documentsByHash = groupBy(
    documents.filter(document => document.contentHash !== null),
    document => document.contentHash,
  );
  const changedNotes = (await getFolderNotes(database, folderId))
    .filter(({ relPath }) => !relPaths.has(relPath))
    .filter(({ relPath }) => isConfirmedMissing(relPath))
    .flatMap(
      note =>
        relocateNote(note, documentsByHash.get(note.checkedHash) ?? []) ?? [],
    );
  await updateNoteLocations(database, changedNotes);
  return changedNotes.length > 0;
}
