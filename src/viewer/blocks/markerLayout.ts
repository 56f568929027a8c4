import { isOverlapping, type NoteMark, type Passage } from '../rows/marks';
import type { Row } from '../rows/types';

export interface PassageOffset {
  passage: Passage;
  top: number;
}

interface MarkerGroup {
  top: number;
  notes: NoteMark[];
}

/** Closer markers would cover each other's touch targets. */
const MIN_MARKER_DISTANCE = 36;

export function startsInRow(row: Row, note: NoteMark): boolean {
  return (
    row.markerStartLine <= note.startLine &&
    note.startLine <= row.passage.endLine &&
    note.relPath === row.passage.relPath
  );
}

/** The last row takes such a note, whose lines can be gone from the file. */
export function isAfterRow(row: Row, note: NoteMark): boolean {
  const lastLine = row.isInPartial ? row.passage.hostLine : row.coveredEndLine;
  return note.startLine > lastLine;
}

/** Puts each note at the first passage that it overlaps, and merges near ones. */
export function groupMarkers(
  notes: readonly NoteMark[],
  offsets: readonly PassageOffset[],
  defaultTop: number,
): MarkerGroup[] {
  const positions = notes.map(note => {
    const tops = offsets
      .filter(({ passage }) => isOverlapping(passage, note))
      .map(offset => offset.top);
    return { note, top: tops.length > 0 ? Math.min(...tops) : defaultTop };
  });
  const groups: MarkerGroup[] = [];
  for (const { note, top } of positions.sort((a, b) => a.top - b.top)) {
    const lastGroup = groups[groups.length - 1];
    if (lastGroup && top - lastGroup.top < MIN_MARKER_DISTANCE) {
      lastGroup.notes.push(note);
    } else {
      groups.push({ top, notes: [note] });
    }
  }
  return groups;
}
