import type { DocumentFile, Note } from '../../database/entities';
import { compareValues } from '../../utils/compareValues';

/** The current note, or else the reading position. */
type NoteOrigin = Pick<Note, 'relPath' | 'startLine'> & { id?: string };

/**
 * Returns the unresolved note after `origin` (`step` 1) or before it (`step` -1),
 * in the order of `documents`, wrapping at the ends. Notes of missing files come last.
 */
export function findAdjacentNote(
  notes: readonly Note[],
  documents: readonly DocumentFile[],
  origin: NoteOrigin,
  step: 1 | -1,
): Note | undefined {
  const ranks = new Map(
    documents.map(({ relPath }, index) => [relPath, index]),
  );
  const getRank = ({ relPath }: NoteOrigin) => ranks.get(relPath) ?? ranks.size;

  const compareNotes = (first: NoteOrigin, second: NoteOrigin) =>
    step *
    (getRank(first) - getRank(second) ||
      compareValues(first.relPath, second.relPath) ||
      first.startLine - second.startLine ||
      compareValues(first.id ?? '', second.id ?? ''));
  const orderedNotes = notes
    .filter(note => note.resolvedAt === null)
    .sort(compareNotes);
  return (
    orderedNotes.find(note => compareNotes(note, origin) > 0) ?? orderedNotes[0]
  );
}
