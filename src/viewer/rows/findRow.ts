import { findFirstIndex } from '../../utils/findFirstIndex';
import type { Passage } from './marks';
import type { Row } from './types';

function findPartialRowIndex(
  rows: readonly Row[],
  line: number,
  partialPath: string,
): number {
  const index = rows.findIndex(
    row => row.passage.relPath === partialPath && row.coveredEndLine >= line,
  );
  return Math.max(0, index);
}

/**
 * Returns the index of the row that shows `line` of the open file, or of the
 * included file `partialPath`. Hidden markup belongs to the row after it.
 */
export function findRowIndex(
  rows: readonly Row[],
  line: number,
  partialPath?: string,
): number {
  if (partialPath !== undefined) {
    return findPartialRowIndex(rows, line, partialPath);
  }
  const index = findFirstIndex(
    rows,
    row =>
      (row.isInPartial ? row.passage.hostLine : row.coveredEndLine) >= line,
  );
  return Math.max(0, Math.min(index, rows.length - 1));
}

/** Returns the passage of a code line, table row or file tree entry in `row`. */
export function getInnerPassage(
  { passage, isInPartial }: Row,
  startLine: number,
  endLine = startLine,
): Passage {
  const hostLine = isInPartial ? passage.hostLine : startLine;
  return { relPath: passage.relPath, startLine, endLine, hostLine };
}
