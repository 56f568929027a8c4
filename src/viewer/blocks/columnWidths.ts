import { getDescendantText } from '../../documents/getVisibleText';
import type { BlockNode, TableNode } from '../../documents/types';

export const CELL_PADDING = 12;

// Widths come from the text of the first rows, so that all chunks agree without
// a measuring pass. The sizes below are in dp at 100% text.
const SAMPLE_ROW_COUNT = 40;
const CHARACTER_WIDTH = 7.6;
/** Added once to a text and for each wide letter, and twice for the widest. */
const EXTRA_WIDTH_RATIO = 0.4;
const MIN_TEXT_WIDTH = 24;
/** A longer word is broken. */
const MAX_WORD_WIDTH = 190;
/** Prose that is narrower than this is hard to read, so the table scrolls instead. */
const MIN_PROSE_WIDTH = 120;
const MAX_PROSE_WIDTH = 300;
/** In a table that scrolls, the few cells above this percentile wrap. */
const TYPICAL_PERCENTILE = 0.75;
const MAX_MEASURED_LENGTH = 200;

const WIDE_LETTER_PATTERN = /[A-Zmw@%\u0400-\u04ff]/g;
const WIDEST_LETTER_PATTERN = /[MWm@%ЖМШЩЮжшщю]/g;
const FULL_WIDTH_PATTERN = /[\u2e80-\ud7af\uff00-\uffef]/g;

interface CellExtent {
  wordWidth: number;
  lineWidth: number;
}

interface ColumnExtent extends CellExtent {
  typicalWidth: number;
}

function getColumnSpan(cell: BlockNode): number {
  return cell.type === 'tableCell' ? cell.columnSpan : 1;
}

function estimateWidth(text: string): number {
  const wideLetterCount = text.match(WIDE_LETTER_PATTERN)?.length ?? 0;
  const widestLetterCount = text.match(WIDEST_LETTER_PATTERN)?.length ?? 0;
  const extraLength =
    (wideLetterCount + widestLetterCount + 1) * EXTRA_WIDTH_RATIO;
  return (text.length + extraLength) * CHARACTER_WIDTH;
}

function measureLongest(texts: string[]): number {
  return Math.max(...texts.map(estimateWidth));
}

function measureCell(cell: BlockNode): CellExtent {
  // A full-width character is about two wide, and a line can break after it.
  const text = getDescendantText(cell)
    .slice(0, MAX_MEASURED_LENGTH)
    .replace(FULL_WIDTH_PATTERN, 'x ');
  const span = getColumnSpan(cell);
  return {
    wordWidth:
      Math.min(MAX_WORD_WIDTH, measureLongest(text.split(/\s/))) / span,
    lineWidth: measureLongest(text.split('\n')) / span,
  };
}

function measureColumn(cells: CellExtent[]): ColumnExtent {
  const lineWidths = cells.map(cell => cell.lineWidth).sort((a, b) => a - b);
  const typicalIndex = Math.floor(lineWidths.length * TYPICAL_PERCENTILE);
  return {
    wordWidth: Math.max(MIN_TEXT_WIDTH, ...cells.map(cell => cell.wordWidth)),
    lineWidth: Math.max(...lineWidths),
    typicalWidth: lineWidths[typicalIndex] ?? 0,
  };
}

function measureColumns(table: TableNode): ColumnExtent[] {
  const cellsByColumn: CellExtent[][] = [];
  for (const row of table.children.slice(0, SAMPLE_ROW_COUNT)) {
    const extents = row.children.flatMap(cell =>
      Array<CellExtent>(getColumnSpan(cell)).fill(measureCell(cell)),
    );
    extents.forEach((extent, index) => {
      (cellsByColumn[index] ??= []).push(extent);
    });
  }
  return cellsByColumn.map(measureColumn);
}

const extentCache = new WeakMap<
  TableNode,
  { rowCount: number; columns: ColumnExtent[] }
>();

/** Measures once for all chunks, and again when a slice adds sampled rows. */
function getColumnExtents(table: TableNode): ColumnExtent[] {
  const rowCount = Math.min(table.children.length, SAMPLE_ROW_COUNT);
  let entry = extentCache.get(table);
  if (entry?.rowCount !== rowCount) {
    entry = { rowCount, columns: measureColumns(table) };
    extentCache.set(table, entry);
  }
  return entry.columns;
}

export function sumWidths(widths: number[]): number {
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
  const columns = getColumnExtents(table);
  const mapWidths = (getTextWidth: (column: ColumnExtent) => number) =>
    columns.map(
      column =>
        Math.max(column.wordWidth, getTextWidth(column)) * layoutScale +
        2 * CELL_PADDING,
    );
  const minWidths = mapWidths(({ typicalWidth }) =>
    Math.min(typicalWidth, MIN_PROSE_WIDTH),
  );
  if (sumWidths(minWidths) > availableWidth) {
    // No column is wider than the view, so a cell can be read without scrolling.
    return mapWidths(({ typicalWidth }) =>
      Math.min(typicalWidth, MAX_PROSE_WIDTH),
    ).map(width => Math.ceil(Math.min(width, availableWidth)));
  }
  // The free width goes to the columns that wrap. When none does, to all.
  const fullWidths = mapWidths(({ lineWidth }) => lineWidth);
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
