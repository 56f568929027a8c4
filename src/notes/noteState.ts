import type { Note, NoteStatus } from '../database/entities';
import { groupBy } from '../utils/groupBy';

/** What the user sees as a note's status. Resolving leaves `status` as it is. */
export type NoteState = NoteStatus | 'resolved';

export function getNoteState(note: Note): NoteState {
  return note.resolvedAt === null ? note.status : 'resolved';
}

/** Returns the `resolvedAt` that resolves `note`, or reopens it if resolved. */
export function toggleResolvedAt(note: Note): number | null {
  return note.resolvedAt === null ? Date.now() : null;
}

/** Keeps the order of `notes`, for the files and within each file. */
export function groupNotesByPath(notes: Note[]): Map<string, Note[]> {
  return groupBy(notes, note => note.relPath);
}
