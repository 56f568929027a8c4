import type { PartialMap } from '../../documents/partials/types';
import type { Alignment, BlockNode } from '../../documents/types';
import { findFirstIndex } from '../../utils/findFirstIndex';
import type { TextVariant } from '../inline/textVariants';
import type { Choices } from './choices';
import { getRowGap } from './getRowGap';
import type { Frame, FrameContent, Row, RowContent } from './types';

export interface RowOptions {
  choices: Choices;
  partials: PartialMap;
}

type BlockRule = (writer: RowWriter, node: BlockNode, scope: Scope) => void;

/** What a block inherits from its ancestors. */
export interface Scope {
  blockIndex: number;
  relPath: string;
  /** The line of the outermost including tag, or null outside a partial. */
  includeLine: number | null;
  frames: readonly Frame[];
  variant: TextVariant;
  alignment: Alignment | null;
}

/** The identity and the source lines of a row. */
export type RowSpan = Pick<BlockNode, 'key' | 'startLine' | 'endLine'>;

export function addFrame(
  scope: Scope,
  key: string,
  frame: FrameContent,
  variant = scope.variant,
): Scope {
  return { ...scope, variant, frames: [...scope.frames, { ...frame, key }] };
}

function countSharedFrames(first: readonly Frame[], second: readonly Frame[]) {
  let count = 0;
  while (count < first.length && first[count]?.key === second[count]?.key) {
    count++;
  }
  return count;
}

/** A row also marks the notes that start on the hidden lines before it. */
function getMarkerStartLine(
  previousRow: Row | undefined,
  relPath: string,
  startLine: number,
): number {
  if (!previousRow) {
    return 1;
  }
  return previousRow.passage.relPath === relPath
    ? previousRow.coveredEndLine + 1
    : startLine;
}

/** Appends rows to `rows`, and relates each to the row before it. */
export class RowWriter {
  constructor(
    readonly options: RowOptions,
    private readonly writeBlock: BlockRule,
    readonly rows: Row[],
    /** `rows` already holds the rows before this line of the open file. */
    private readonly resumeLine: number,
  ) {}

  /** Counts the leading `items` whose line is before `resumeLine`. */
  countWrittenItems<Item>(
    items: readonly Item[],
    getLine: (item: Item) => number,
    scope: Scope,
  ): number {
    return findFirstIndex(items, item => !this.isWritten(getLine(item), scope));
  }

  listUnwrittenBlocks(blocks: readonly BlockNode[], scope: Scope): BlockNode[] {
    return blocks.slice(
      this.countWrittenItems(blocks, block => block.endLine, scope),
    );
  }

  writeBlocks(blocks: readonly BlockNode[], scope: Scope): void {
    for (const block of this.listUnwrittenBlocks(blocks, scope)) {
      this.writeBlock(this, block, scope);
    }
  }

  writeRow(content: RowContent, span: RowSpan, scope: Scope): void {
    const { key, startLine, endLine } = span;
    if (this.isWritten(startLine, scope)) {
      return;
    }
    const { blockIndex, relPath, includeLine, frames } = scope;
    const previousRow = this.rows[this.rows.length - 1];
    const sharedCount = countSharedFrames(frames, previousRow?.frames ?? []);
    if (previousRow) {
      this.updateLastRow('nextSharedCount', sharedCount);
    }
    const hostLine = includeLine ?? startLine;

    this.rows.push({
      ...content,
      key,
      passage: { relPath, startLine, endLine, hostLine },
      isInPartial: includeLine !== null,
      blockIndex,
      frames,
      previousSharedCount: sharedCount,
      nextSharedCount: 0,
      gap: getRowGap(previousRow, content, frames, sharedCount),
      markerStartLine: getMarkerStartLine(previousRow, relPath, startLine),
      coveredEndLine: endLine,
    });
  }

  /** Records that the lines up to `endLine` are in a closed tab or disclosure. */
  skipClosedLines(endLine: number, scope: Scope): void {
    const lastRow = this.rows[this.rows.length - 1];
    if (
      lastRow?.passage.relPath === scope.relPath &&
      lastRow.coveredEndLine < endLine
    ) {
      this.updateLastRow('coveredEndLine', endLine);
    }
  }

  private isWritten(line: number, scope: Scope): boolean {
    return (scope.includeLine ?? line) < this.resumeLine;
  }

  /** Replaces the row, because a mounted row re-renders only for a new object. */
  private updateLastRow(
    field: 'nextSharedCount' | 'coveredEndLine',
    value: number,
  ): void {
    const lastIndex = this.rows.length - 1;
    const lastRow = this.rows[lastIndex];
    if (lastRow && lastRow[field] !== value) {
      this.rows[lastIndex] = { ...lastRow, [field]: value };
    }
  }
}
