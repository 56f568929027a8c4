import { findFirstIndex } from '../../utils/findFirstIndex';
import { isInsideSurrogatePair } from '../../utils/surrogatePairs';
import type { DocumentPosition } from '../position/positionStore';
import type { RowPosition } from '../position/useRowTarget';

/** A longer line becomes several rows, because native text layout is not virtualised. */
const MAX_ROW_LENGTH = 1000;
/** Each row of a split line, except its last, is longer than this. */
const MIN_SPLIT_ROW_LENGTH = MAX_ROW_LENGTH / 2;

/** The rows of Source mode, as parallel arrays: a 20 MB file has too many for objects. */
export interface SourceIndex {
  text: string;
  rowOffsets: Uint32Array;
  rowLines: Uint32Array;
}

export interface SourceRow {
  key: string;
  line: number;
  /** The offset of `text` in the document. */
  offset: number;
  text: string;
  /** True for every row of a split line except the first. */
  isContinuation: boolean;
}

/** Returns where a full row from `offset` ends: after a space if possible, and never inside a surrogate pair. */
function findSplitOffset(text: string, offset: number): number {
  const rowText = text.slice(offset, offset + MAX_ROW_LENGTH);
  const spaceIndex = rowText.lastIndexOf(' ');
  if (spaceIndex > MIN_SPLIT_ROW_LENGTH) {
    return offset + spaceIndex + 1;
  }
  const endOffset = offset + MAX_ROW_LENGTH;
  return isInsideSurrogatePair(text, endOffset) ? endOffset - 1 : endOffset;
}

export function createSourceIndex(text: string): SourceIndex {
  // On Hermes, one `split` is several times faster than `indexOf` for each line.
  const lines = text.split('\n');
  const maxRowCount =
    lines.length + Math.ceil(text.length / MIN_SPLIT_ROW_LENGTH);
  const rowOffsets = new Uint32Array(maxRowCount);
  const rowLines = new Uint32Array(maxRowCount);
  let rowCount = 0;
  for (let offset = 0, line = 1; offset < text.length; line++) {
    const lineEnd = offset + (lines[line - 1]?.length ?? 0);
    while (lineEnd - offset > MAX_ROW_LENGTH) {
      rowOffsets[rowCount] = offset;
      rowLines[rowCount++] = line;
      offset = findSplitOffset(text, offset);
    }
    rowOffsets[rowCount] = offset;
    rowLines[rowCount++] = line;
    offset = lineEnd + 1;
  }
  return {
    text,
    rowOffsets: rowOffsets.subarray(0, rowCount),
    rowLines: rowLines.subarray(0, rowCount),
  };
}

export function getSourceRow(
  { text, rowOffsets, rowLines }: SourceIndex,
  rowIndex: number,
): SourceRow | undefined {
  const offset = rowOffsets[rowIndex];
  const nextOffset = rowOffsets[rowIndex + 1] ?? text.length;
  const line = rowLines[rowIndex];
  if (offset === undefined || line === undefined) {
    return undefined;
  }
  return {
    key: String(rowIndex),
    line,
    offset,
    text: text.slice(
      offset,
      text[nextOffset - 1] === '\n' ? nextOffset - 1 : nextOffset,
    ),
    isContinuation: rowLines[rowIndex - 1] === line,
  };
}

/** Returns the row of `offset` if given, or else the first row of `line`. A line past the end gives the last row. */
export function findSourcePosition(
  { text, rowOffsets, rowLines }: SourceIndex,
  { line, offset }: DocumentPosition,
): RowPosition {
  if (offset === undefined) {
    const rowIndex = findFirstIndex(rowLines, rowLine => rowLine >= line);
    return {
      rowIndex: Math.min(rowIndex, rowLines.length - 1),
      rowFraction: 0,
    };
  }
  const rowIndex = findFirstIndex(rowOffsets, start => start > offset) - 1;
  const start = rowOffsets[rowIndex] ?? 0;
  const end = rowOffsets[rowIndex + 1] ?? text.length;
  return {
    rowIndex,
    rowFraction: Math.min(1, (offset - start) / (end - start)),
  };
}
