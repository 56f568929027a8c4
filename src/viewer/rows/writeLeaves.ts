import type { FileTreeEntry } from '../../documents/components/models';
import {
  getCodeModel,
  type CodeLine,
} from '../../documents/dialects/code/getCodeModel';
import type {
  BlockNode,
  CodeNode,
  DiagramNode,
  TableNode,
} from '../../documents/types';
import type { TextVariant } from '../inline/textVariants';
import type { RowSpan, RowWriter, Scope } from './RowWriter';
import type { Chunk, InlineSource, RowContent, TabGroup } from './types';

/** Small enough that mounting a few chunks is a short task on Hermes. */
export const CODE_CHUNK_SIZE = 12;
const TABLE_CHUNK_SIZE = 4;
const FILE_TREE_CHUNK_SIZE = 10;
/** A block of up to this many chunks stays in one row, which scrolls sideways as one. */
const MAX_UNDIVIDED_CHUNK_COUNT = 4;

interface ChunkedBlock<Item> {
  span: RowSpan;
  items: readonly Item[];
  chunkSize: number;
  getItemLine: (item: Item) => number;
  createContent: (chunk: Chunk) => RowContent;
}

function writeChunks<Item>(
  writer: RowWriter,
  block: ChunkedBlock<Item>,
  scope: Scope,
) {
  const { span, items, chunkSize, getItemLine, createContent } = block;
  const itemCount = items.length;
  const maxUndividedCount = MAX_UNDIVIDED_CHUNK_COUNT * chunkSize;
  const step = itemCount > maxUndividedCount ? chunkSize : maxUndividedCount;
  const getStartLine = (index: number) => {
    const item = items[index];
    return item === undefined ? span.endLine + 1 : getItemLine(item);
  };
  // A block that grows with each slice resumes at its first unwritten chunk.
  const writtenCount = writer.countWrittenItems(items, getItemLine, scope);
  const firstIndex = writtenCount - (writtenCount % step);
  for (
    let index = firstIndex;
    index === 0 || index < itemCount;
    index += step
  ) {
    const endIndex = Math.min(itemCount, index + step);
    const startLine = index === 0 ? span.startLine : getStartLine(index);
    const chunk = {
      blockKey: span.key,
      startIndex: index,
      endIndex,
      isFirst: index === 0,
      isLast: endIndex === itemCount,
    };
    const endLine = Math.max(startLine, getStartLine(endIndex) - 1);
    const key = `${span.key}:${index}`;
    writer.writeRow(createContent(chunk), { key, startLine, endLine }, scope);
  }
}

export function writeCode(
  writer: RowWriter,
  node: CodeNode,
  scope: Scope,
  tabs: TabGroup | null = null,
): void {
  const { lines } = getCodeModel(node);
  const block: ChunkedBlock<CodeLine> = {
    // The tabs share a key, so that choosing one keeps the tab bar mounted.
    span: { ...node, key: tabs?.key ?? node.key },
    items: lines,
    chunkSize: CODE_CHUNK_SIZE,
    getItemLine: line => line.sourceLine,
    createContent: chunk => ({ type: 'code', node, chunk, tabs }),
  };
  writeChunks(writer, block, scope);
}

/** A `mermaid-example` fence shows its source above the diagram. */
export function writeDiagram(
  writer: RowWriter,
  node: DiagramNode,
  scope: Scope,
): void {
  const { key, info, content, startLine, endLine } = node;
  if (!info.startsWith('mermaid-example')) {
    writer.writeRow({ type: 'diagram', node }, node, scope);
    return;
  }
  const source: CodeNode = {
    ...node,
    type: 'code',
    info: 'mermaid',
    lines: content.trimEnd().split('\n'),
    contentStartLine: startLine + 1,
  };
  writeCode(writer, source, scope);
  const span = { key: `${key}:diagram`, startLine: endLine, endLine };
  writer.writeRow({ type: 'diagram', node }, span, scope);
}

export function writeTable(writer: RowWriter, node: TableNode, scope: Scope) {
  const block: ChunkedBlock<BlockNode> = {
    span: node,
    items: node.children,
    chunkSize: TABLE_CHUNK_SIZE,
    getItemLine: tableRow => tableRow.startLine,
    createContent: chunk => ({ type: 'table', node, chunk }),
  };
  writeChunks(writer, block, scope);
}

export function writeFileTree(
  writer: RowWriter,
  span: RowSpan,
  entries: FileTreeEntry[],
  scope: Scope,
): void {
  const block: ChunkedBlock<FileTreeEntry> = {
    span,
    items: entries,
    chunkSize: FILE_TREE_CHUNK_SIZE,
    getItemLine: entry => entry.line,
    createContent: chunk => ({ type: 'fileTree', entries, chunk }),
  };
  writeChunks(writer, block, scope);
}

export function createParagraph(
  source: InlineSource,
  { variant, alignment }: Scope,
): RowContent {
  return { type: 'paragraph', source, variant, alignment };
}

/** A title that introduces the next row, and is not a heading of the document. */
export function createLabel(
  source: InlineSource,
  variant: TextVariant,
): RowContent {
  return { type: 'label', source, variant, alignment: null };
}

/** Returns the lines of a container before its first nested block. */
export function getHeaderSpan(
  { key, startLine, endLine }: RowSpan,
  blocks: readonly BlockNode[],
): RowSpan {
  const bodyLine = blocks[0]?.startLine ?? endLine + 1;
  return {
    key: `${key}:header`,
    startLine,
    endLine: Math.max(startLine, bodyLine - 1),
  };
}
