import type { LineNumberRange } from '../dialects/code/lineRanges';
import { findAnchorLine } from '../outline';
import type { BlockNode, DocumentTree } from '../types';
import { findBlockPath } from '../walkBlocks';

/** `#region name` (VitePress, Fumadocs) and `--8<-- [start:name]` (MkDocs). */
const REGION_MARKER_PATTERN =
  /#(region|endregion)\b(?: +(\w[\w-]*))?|8<-+ \[(start|end):([\w-]+)\]/;

/** Returns the lines between the markers of the region `name`. */
export function findRegion(
  lines: string[],
  name: string,
): LineNumberRange | null {
  let first: number | null = null;
  for (const [index, line] of lines.entries()) {
    const match = REGION_MARKER_PATTERN.exec(line) ?? [];
    const isEnd = (match[1] ?? match[3])?.startsWith('end');
    const markerName = match[2] ?? match[4];
    if (first === null && !isEnd && markerName === name) {
      first = index + 2;
    } else if (first !== null && isEnd && (markerName ?? name) === name) {
      return { first, last: index };
    }
  }
  return first === null ? null : { first, last: lines.length };
}

/** Returns the element with the id `name`, or that heading and its section. */
export function selectAnchoredBlocks(
  document: DocumentTree,
  name: string,
): BlockNode[] {
  const line = findAnchorLine(document, name);
  const path = line === null ? [] : findBlockPath(document.children, line);
  const depth = path.findIndex(block => block.startLine === line);
  const head = path[depth];
  if (head?.type !== 'heading') {
    return head ? [head] : [];
  }
  const siblings = (path[depth - 1] ?? document).children;
  const section = siblings.slice(siblings.indexOf(head));
  const endIndex = section.findIndex(
    block =>
      block !== head && block.type === 'heading' && block.level <= head.level,
  );
  return endIndex < 0 ? section : section.slice(0, endIndex);
}
