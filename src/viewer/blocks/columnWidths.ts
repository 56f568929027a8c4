import { getDescendantText } from '../../documents/getVisibleText';
import type { BlockNode, TableNode } from '../../documents/types';

export const CELL_PADDING = 12;

// Widths come from the text of the first rows, so that all chunks agree without
// a measuring pass. The sizes below are in dp at 100% text.
const SAMPLE_ROW_COUNT = 40;
const CHARACTER_WIDTH = 7.9;
const MIN_TEXT_WIDTH = 24;
/** A longer word is broken. */
const MAX_WORD_WIDTH = 240;
/** Prose that is narrower than this is hard to read, so the table scrolls instead. */
const MIN_PROSE_WIDTH = 120;
const MAX_PROSE_WIDTH = 240;
const MAX_MEASURED_LENGTH = 200;

const fullWidthPattern = /[\u2e80-\ud7af\uff00-\uffef]/g;

interface ColumnExtent {
  wordWidth: number;
  lineWidth: number;
}

function getColumnSpan(cell: BlockNode): number {
  return cell.type === 'tableCell' ? cell.columnSpan : 1;
}

function measureLongest(texts: string[]): number {
  return Math.max(...texts.map(text => text.length)) * CHARACTER_WIDTH;
}

function measureCell(cell: BlockNode): ColumnExtent {
  // A full-width character is about two wide, and a line can break after it.
  const text = getDescendantText(cell)
    .slice(0, MAX_MEASURED_LENGTH)
    .replace(fullWidthPattern, 'x ');
  return {
    wordWidth: Math.min(MAX_WORD_WIDTH, measureLongest(text.split(/\s/))),
    lineWidth: measureLongest(text.split('\n')),
  };
}

function measureColumns(table: TableNode): ColumnExtent[] {
  const columns: ColumnExtent[] = [];
  for (const row of table.children.slice(0, SAMPLE_ROW_COUNT)) {
    let index = 0;
    for (const cell of row.children) {
      const span = getColumnSpan(cell);
      const { wordWidth, lineWidth } = measureCell(cell);
      for (const endIndex = index + span; index < endIndex; index++) {
        const column = columns[index];
        columns[index] = {
          wordWidth: Math.max(
            column?.wordWidth ?? MIN_TEXT_WIDTH,
            wordWidth / span,
          ),
          lineWidth: Math.max(
            column?.lineWidth ?? MIN_TEXT_WIDTH,
            lineWidth / span,
          ),
        };
      }
    }
  }
  return columns;
}

function sumWidths(widths: number[]): number {
  return widths.reduce((sum, width) => sum + width, 0);
}

/**
 * Returns the width of each column with its padding. Their sum is
 * `availableWidth` when the text fits legibly, and greater otherwise.
 */
export function getColumnWidths(
  table: TableNode,
  availableWidth: number,
  layoutScale: number,
): number[] {
  const columns = measureColumns(table);
  const limitWidths = (proseWidth: number) =>
    columns.map(
      ({ wordWidth, lineWidth }) =>
        Math.max(wordWidth, Math.min(lineWidth, proseWidth)) * layoutScale +
        2 * CELL_PADDING,
    );
  const minWidths = limitWidths(MIN_PROSE_WIDTH);
  const freeWidth = availableWidth - sumWidths(minWidths);
  if (freeWidth < 0) {
    return limitWidths(MAX_PROSE_WIDTH).map(Math.ceil);
  }
  // The free width goes to the columns that wrap. When none does, to all.
  const fullWidths = limitWidths(Infinity);
  const isWrapping = sumWidths(fullWidths) > availableWidth;
  const baseWidths = isWrapping ? minWidths : fullWidths;
  const weights = fullWidths.map(
    (width, index) => width - (isWrapping ? (minWidths[index] ?? 0) : 0),
  );
  const share = (availableWidth - sumWidths(baseWidths)) / sumWidths(weights);
  return baseWidths.map(
    (width, index) => width + share * (weights[index] ?? 0),
  );
}

/** Returns the width of each cell of a row, which can span columns. */
export function getCellWidths(
  row: BlockNode,
  columnWidths: number[],
): number[] {
  let index = 0;
  return row.children.map(cell => {
    const startIndex = index;
    index += getColumnSpan(cell);
    // A row after the sampled ones can have more cells than there are columns.
    return sumWidths(columnWidths.slice(startIndex, index)) || MIN_PROSE_WIDTH;
  });
}
