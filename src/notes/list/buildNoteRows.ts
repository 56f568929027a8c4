import type { DocumentFile, Note } from '../../database/entities';
import { groupNotesByPath } from '../noteState';

type NoteRow = { key: string } & (
  | { type: 'file'; relPath: string; title: string | null; isMissing: boolean }
  | { type: 'note'; note: Note }
);

/** Returns a heading row for each file, followed by the rows of its notes. */
export function buildNoteRows(
  notes: Note[],
  documentsByPath: ReadonlyMap<string, DocumentFile>,
): NoteRow[] {
  return [...groupNotesByPath(notes)].flatMap(([relPath, fileNotes]) => [
    {
      type: 'file',
      key: `file:${relPath}`,
      relPath,
      title: documentsByPath.get(relPath)?.title ?? null,
      isMissing: !documentsByPath.has(relPath),
    },
    ...fileNotes.map((note): NoteRow => ({ type: 'note', key: note.id, note })),
  ]);
}
