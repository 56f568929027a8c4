import { MAX_GROUP_LINE_COUNT } from '../../documents/limits';
import type { BlockNode, DocumentTree } from '../../documents/types';
import { findFirstIndex } from '../../utils/findFirstIndex';
import { createMarkdownSource, createPlainSource } from './inlineSources';
import { getFrontMatterHeading } from './getFrontMatterHeading';
import { RowWriter, type RowOptions, type Scope } from './RowWriter';
import type { Row } from './types';
import { writeBlock } from './writeBlock';
import { createParagraph } from './writeLeaves';

export interface RowInput extends RowOptions {
  document: DocumentTree;
  /** The rows that are already built. They are not modified. */
  rows: readonly Row[];
}

// A growing block is rebuilt from its start up to this length, because later
// lines can change its first rows (column widths, the number of digits).
const MAX_REBUILT_LINE_COUNT = 500;

function createRootScope(document: DocumentTree, blockIndex: number): Scope {
  return {
    blockIndex,
    relPath: document.origin.relPath,
    includeLine: null,
    frames: [],
    variant: 'body',
    alignment: null,
  };
}

/** Writes the title and description, unless the page starts with its own title. */
function writeFrontMatter(writer: RowWriter, document: DocumentTree) {
  const title = getFrontMatterHeading(document);
  const { description } = document.frontMatter;
  if (title === null) {
    return;
  }
  const scope = createRootScope(document, -1);
  const lines = { startLine: 1, endLine: document.frontMatterLineCount };
  const source = createPlainSource(title);
  writer.writeRow(
    { type: 'heading', source, variant: 'heading1', alignment: null },
    { key: 'title', ...lines },
    scope,
  );
  if (typeof description === 'string' && description.trim() !== '') {
    const lead = createMarkdownSource(description.trim(), document.origin);
    writer.writeRow(
      createParagraph(lead, { ...scope, variant: 'lead' }),
      { key: 'description', ...lines },
      scope,
    );
  }
}

function findFirstRowIndex(rows: readonly Row[], line: number): number {
  return findFirstIndex(rows, row => row.passage.hostLine >= line);
}

function findPreviousRow(rows: readonly Row[], line: number): Row | undefined {
  return rows[findFirstRowIndex(rows, line) - 1];
}

/** A long tab group keeps its rows while the slices only extend its last tab. */
function keepsTabRows(
  { startLine, endLine, children }: BlockNode,
  changedLine: number,
): boolean {
  return (
    endLine - startLine >= MAX_GROUP_LINE_COUNT &&
    children.every(child => child.startLine < changedLine)
  );
}

/**
 * Returns the first line of the tabs, steps or file tree around `row`, or else
 * its own. Later lines can change the earlier rows of such a group.
 */
function findGroupLine(
  rows: readonly Row[],
  row: Row,
  changedLine: number,
): number {
  const frame = row.frames
    .filter(frame => frame.type === 'tabs' || frame.type === 'step')
    .find(
      frame => frame.type === 'step' || !keepsTabRows(frame.node, changedLine),
    );
  const firstRow =
    row.type === 'fileTree'
      ? rows.find(({ key }) => key === `${row.chunk.blockKey}:0`)
      : row;
  return frame?.hostLine ?? firstRow?.passage.hostLine ?? 1;
}

/** Returns the first line whose row can differ after a change at `changedLine`. */
function findResumeLine({ document, rows }: RowInput, changedLine: number) {
  const blocks = document.children;
  const blockIndex = findFirstIndex(
    blocks,
    block => block.endLine >= changedLine,
  );
  const blockLine = blocks[blockIndex]?.startLine ?? changedLine;
  if (changedLine - blockLine <= MAX_REBUILT_LINE_COUNT) {
    return blockIndex === 0 ? 1 : Math.min(blockLine, changedLine);
  }
  // A caption can follow the last chunk of the growing block, so go back twice.
  const lastLine = findPreviousRow(rows, changedLine)?.passage.hostLine ?? 1;
  const lastRow = findPreviousRow(rows, lastLine);
  return lastRow ? findGroupLine(rows, lastRow, changedLine) : 1;
}

/** Returns the rows after the tree changed from `changedLine` on. */
export function buildRows(input: RowInput, changedLine: number): Row[] {
  const { document, rows } = input;
  const resumeLine = findResumeLine(input, changedLine);
  const keptRows = rows.slice(0, findFirstRowIndex(rows, resumeLine));
  const writer = new RowWriter(input, writeBlock, keptRows, resumeLine);
  writeFrontMatter(writer, document);
  const firstIndex = findFirstIndex(
    document.children,
    block => block.endLine >= resumeLine,
  );
  document.children.slice(firstIndex).forEach((block, offset) => {
    writeBlock(writer, block, createRootScope(document, firstIndex + offset));
  });
  return writer.rows;
}

/** Rebuilds each top-level block that has a row for which `isOutdated` is true. */
export function rebuildBlocks(
  input: RowInput,
  isOutdated: (row: Row) => boolean,
): Row[] {
  const { document, rows } = input;
  const blockIndexes = new Set(
    rows.filter(isOutdated).map(row => row.blockIndex),
  );
  const writer = new RowWriter(input, writeBlock, [], 1);
  let previousIndex = -1;
  for (const row of rows) {
    const { blockIndex } = row;
    const block = blockIndexes.has(blockIndex) && document.children[blockIndex];
    if (!block) {
      writer.rows.push(row);
    } else if (blockIndex !== previousIndex) {
      writeBlock(writer, block, createRootScope(document, blockIndex));
    }
    previousIndex = blockIndex;
  }
  return writer.rows;
}
