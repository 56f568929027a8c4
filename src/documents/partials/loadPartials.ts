import { getDocumentKind } from '../../directories/fileTypes';
import { MAX_RENDERED_BYTES } from '../../directories/readText';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';
import { createGeneratedFields } from '../components/generatedFields';
import type { LineNumberRange } from '../dialects/code/lineRanges';
import { DocumentParser } from '../DocumentParser';
import type { BlockNode, DocumentTree } from '../types';
import { listIncludes, type Include } from './listIncludes';
import { PartialFileReader, type PartialSource } from './PartialFileReader';
import { findRegion, selectAnchoredBlocks } from './selectSection';
import type { PartialContent, PartialFailureReason, PartialMap } from './types';

/** With the length, this stops a few files that include each other many times. */
const MAX_INCLUDE_COUNT = 500;

/** The total characters that one document includes: the size it may have itself. */
const MAX_INCLUDED_LENGTH = MAX_RENDERED_BYTES;

/** Real partials nest two or three deep. */
const MAX_INCLUDE_DEPTH = 10;

const WHOLE_FILE: LineNumberRange = { first: 1, last: Infinity };

interface LoadContext {
  reader: PartialFileReader;
  partials: Map<string, PartialContent>;
  includeCount: number;
  includedLength: number;
}

/** The code keeps the lines of its tag, because its file is not a document. */
function createCodeNode(
  { node }: Include,
  info: string,
  lines: string[],
): BlockNode {
  return {
    ...createGeneratedFields(node),
    type: 'code',
    contentStartLine: node.startLine,
    info,
    lines,
  };
}

function createImageContent(
  { node, path }: Include,
  alt: string,
): PartialContent {
  const content = `![${alt.replace(/[[\]\\]/g, '\\$&')}](<${path}>)`;
  return {
    status: 'loaded',
    relPath: node.origin.relPath,
    blocks: [{ ...createGeneratedFields(node), type: 'paragraph', content }],
  };
}

async function parsePartial(
  relPath: string,
  text: string,
  keyPrefix: string,
): Promise<DocumentTree> {
  const kind = getDocumentKind(relPath) ?? 'md';
  const parser = new DocumentParser(text, { relPath, kind, keyPrefix });
  parser.parseNextSlice();
  while (!parser.document.isComplete) {
    await yieldToEventLoop();
    parser.parseNextSlice();
  }
  return parser.document;
}

/** Returns the selected blocks, and the tree that they belong to, if any. */
async function selectContent(
  include: Include,
  relPath: string,
  text: string,
): Promise<{ blocks: BlockNode[]; document?: DocumentTree } | null> {
  const { node, sectionName, lineRange, codeInfo } = include;
  const lines = text.trimEnd().split('\n');
  const region = sectionName === null ? null : findRegion(lines, sectionName);
  const anchor = region === null ? sectionName : null;
  const { first, last } = region ?? lineRange ?? WHOLE_FILE;
  const selectedLines = lines.slice(first - 1, last);
  if (codeInfo !== null) {
    return anchor === null
      ? { blocks: [createCodeNode(include, codeInfo, selectedLines)] }
      : null;
  }
  // Blank lines replace those before the range, so that line numbers stay.
  const padding = '\n'.repeat(Math.min(first - 1, lines.length));
  const source = padding + selectedLines.join('\n');
  const document = await parsePartial(relPath, source, `${node.key}/`);
  if (anchor === null) {
    return { blocks: document.children, document };
  }
  const blocks = selectAnchoredBlocks(document, anchor);
  return blocks.length > 0 ? { blocks, document } : null;
}

/** `ancestorIds` names the files and sections that are being included. */
async function loadInclude(
  context: LoadContext,
  include: Include,
  ancestorIds: string[],
): Promise<PartialContent | PartialFailureReason | null> {
  const { node, path, sectionName, codeInfo, isPartialTag } = include;
  context.includeCount += 1;
  if (
    context.includeCount > MAX_INCLUDE_COUNT ||
    ancestorIds.length > MAX_INCLUDE_DEPTH
  ) {
    return 'tooLarge';
  }
  const file = await context.reader.readFile(node.origin.relPath, path);
  if (typeof file === 'string') {
    return file;
  }
  const id = `${file.relPath}#${sectionName ?? ''}`;
  if (codeInfo === null && ancestorIds.includes(id)) {
    return 'cycle';
  }
  if (context.includedLength + file.text.length > MAX_INCLUDED_LENGTH) {
    return 'tooLarge';
  }
  context.includedLength += file.text.length;
  const content = await selectContent(include, file.relPath, file.text);
  if (content === null) {
    return 'missing';
  }
  const { blocks, document } = content;
  if (isPartialTag && blocks.length === 0) {
    // The file only exports code, so the tag stays a placeholder.
    return null;
  }
  if (document) {
    const includes = await listIncludes(document, blocks);
    await loadIncludes(context, includes, [...ancestorIds, id]);
  }
  return {
    status: 'loaded',
    relPath: document ? file.relPath : node.origin.relPath,
    blocks: isPartialTag ? [...blocks, ...node.children] : blocks,
  };
}

async function loadIncludes(
  context: LoadContext,
  includes: Include[],
  ancestorIds: string[],
): Promise<void> {
  for (const include of includes) {
    const result =
      include.imageAlt === undefined
        ? await loadInclude(context, include, ancestorIds)
        : createImageContent(include, include.imageAlt);
    if (result !== null) {
      context.partials.set(
        include.node.key,
        typeof result === 'string'
          ? { status: 'failed', path: include.path, reason: result }
          : result,
      );
    }
  }
}

/** Loads what a completely parsed `document` imports or includes. */
export async function loadPartials(
  document: DocumentTree,
  source: PartialSource,
): Promise<PartialMap> {
  const context: LoadContext = {
    reader: new PartialFileReader(source),
    partials: new Map(),
    includeCount: 0,
    includedLength: 0,
  };
  const includes = await listIncludes(document, document.children);
  await loadIncludes(context, includes, [`${document.origin.relPath}#`]);
  return context.partials;
}
