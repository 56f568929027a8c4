import { queryKeys } from '../../context/queryClient';
import { findDocument } from '../../database/documents';
import type { Note, NoteLocation } from '../../database/entities';
import { insertNotes, updateNote } from '../../database/notes';
import type { Library } from '../../folders/openLibrary';
import { createAnchor } from '../anchoring/createAnchor';
import { buildTextIndex, type Span } from '../anchoring/textIndex';
import { normalizeBody } from '../noteBody';
import { recheckFileNotes } from '../recheckNotes';
import type { SourcePassage } from '../types';

interface NoteDraft {
  folderId: string;
  /** Absent for a new note. */
  note?: Note;
  /** Absent when the note keeps its passage. */
  selection?: { passage: SourcePassage; span: Span };
  body: string;
  resolvedAt: number | null;
}

export async function saveNote(
  library: Library,
  { folderId, note, selection, body, resolvedAt }: NoteDraft,
): Promise<void> {
  const { database, services, queryClient } = library;
  const changes = { body: normalizeBody(body), resolvedAt };
  if (!selection) {
    return note && (await updateNote(database, note.id, changes));
  }
  const { relPath, text } = selection.passage;
  const contentHash = await services.hashText(text);
  const document = await findDocument(database, folderId, relPath);
  const location: NoteLocation = {
    ...createAnchor(await buildTextIndex(text), selection.span),
    fileId: document?.id ?? null,
    relPath,
    status: 'open',
    anchoredHash: contentHash,
    checkedHash: contentHash,
  };
  await (note
    ? updateNote(database, note.id, { ...changes, location })
    : insertNotes(database, [{ ...location, ...changes, folderId }]));

  // The file may have been deleted or edited while the editor was open.
  if (!document) {
    void library.folderSync.rescan(folderId);
  } else if (document.contentHash !== contentHash) {
    recheckFileNotes(library, folderId, relPath).then(
      () => queryClient.invalidateQueries({ queryKey: queryKeys.notes }),
      // The note is saved, and the next successful read re-anchors it.
      () => undefined,
    );
  }
}
