import type { NoteCount } from '../database/notes';

export function sumNoteCounts(
  noteCounts: NoteCount[] | undefined,
  folderId: string,
) {
  const totals = { noteCount: 0, unresolvedCount: 0 };
  for (const count of noteCounts ?? []) {
    if (count.folderId === folderId) {
      totals.noteCount += count.noteCount;
      totals.unresolvedCount += count.unresolvedCount;
    }
  }
  return totals;
}
