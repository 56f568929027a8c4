import type { ParseSession } from '../document/ParseSession';
import type { DocumentPosition } from '../position/positionStore';
import type { RowPosition } from '../position/useRowTarget';
import { findRowIndex } from '../rows/findRow';
import { revealLine } from '../rows/revealLine';
import type { Row } from '../rows/types';

/** Searches the rows that start on the line of `rows[startIndex]`: a very long line has several. */
function findBlockRowIndex(
  rows: readonly Row[],
  startIndex: number,
  blockKey: string,
): number {
  const hostLine = rows[startIndex]?.passage.hostLine;
  for (let index = startIndex; index < rows.length; index++) {
    const row = rows[index];
    if (row === undefined || row.passage.hostLine !== hostLine) {
      break;
    }
    if (
      'source' in row &&
      !Array.isArray(row.source) &&
      row.source.key === blockKey
    ) {
      return index;
    }
  }
  return -1;
}

/** The inverse of `getRowPosition`. Both take the lines of a row to be equally tall. */
function getLineFraction(row: Row | undefined, line: number): number {
  if (
    row === undefined ||
    line < row.passage.startLine ||
    line > row.passage.endLine
  ) {
    return 0;
  }
  const { startLine, endLine } = row.passage;
  return (line - startLine) / (endLine - startLine + 1);
}

/** Waits until `position` is parsed, opens the tabs and accordions around it, and returns its row. */
export async function revealPosition(
  session: ParseSession,
  { line: hostLine, partial, block }: DocumentPosition,
): Promise<RowPosition> {
  await (partial ? session.waitForPartials() : session.waitForLine(hostLine));
  const line = partial?.line ?? hostLine;
  revealLine(session.rowStore, line, partial?.relPath);
  const { rows } = session.rowStore.getState();
  const rowIndex = findRowIndex(rows, line, partial?.relPath);
  const blockRowIndex = block
    ? findBlockRowIndex(rows, rowIndex, block.key)
    : -1;
  return block && blockRowIndex !== -1
    ? { rowIndex: blockRowIndex, rowFraction: block.fraction }
    : { rowIndex, rowFraction: getLineFraction(rows[rowIndex], line) };
}

/** Returns the position that is `rowFraction` of the way down `row`. */
export function getRowPosition(
  row: Row,
  rowFraction: number,
): DocumentPosition {
  const { relPath, startLine, endLine, hostLine } = row.passage;
  const line = startLine + Math.floor(rowFraction * (endLine - startLine + 1));
  return row.isInPartial
    ? { line: hostLine, partial: { relPath, line } }
    : { line };
}
