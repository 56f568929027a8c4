import type { ParseSession } from '../document/ParseSession';
import type { DocumentPosition } from '../position/positionStore';
import type { RowPosition } from '../position/useRowTarget';
import { findRowIndex, getLineFraction } from '../rows/findRow';
import { revealLine } from '../rows/revealLine';
import type { Row } from '../rows/types';

/** Waits until `position` is parsed, opens the tabs and accordions around it, and returns its row. */
export async function revealPosition(
  session: ParseSession,
  { line: hostLine, partial }: DocumentPosition,
): Promise<RowPosition> {
  await (partial ? session.waitForPartials() : session.waitForLine(hostLine));
  const line = partial?.line ?? hostLine;
  revealLine(session.rowStore, line, partial?.relPath);
  const { rows } = session.rowStore.getState();
  const rowIndex = findRowIndex(rows, line, partial?.relPath);
  const row = rows[rowIndex];
  return { rowIndex, rowFraction: row ? getLineFraction(row, line) : 0 };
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
