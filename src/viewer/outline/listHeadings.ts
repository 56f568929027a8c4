import { getVisibleText } from '../../documents/getVisibleText';
import { iterateBlocks } from '../../documents/iterateBlocks';
import type { PartialMap } from '../../documents/partials/types';
import type { DocumentTree, HeadingNode } from '../../documents/types';
import { findFirstIndex } from '../../utils/findFirstIndex';
import {
  createPosition,
  type DocumentPosition,
} from '../position/positionStore';
import { getFrontMatterHeading } from '../rows/getFrontMatterHeading';

export interface OutlineEntry {
  level: number;
  /** Lazy, because only the mounted rows of a long outline need their text. */
  getText: () => string;
  position: DocumentPosition;
}

interface OutlineHeading {
  node: HeadingNode;
  position: DocumentPosition;
}

/** Lists the headings of a document and of its partials, in reading order. */
export function listHeadings(
  document: DocumentTree,
  partials: PartialMap | null,
): OutlineHeading[] {
  // Without partials, the tree's own list spares a walk over every block.
  const blocks = partials?.size
    ? iterateBlocks(document.children, partials)
    : document.headings.map(block => ({ block, hostLine: block.startLine }));
  const headings: OutlineHeading[] = [];
  for (const { block, hostLine } of blocks) {
    if (block.type === 'heading') {
      const position = createPosition(document.origin.relPath, hostLine, {
        relPath: block.origin.relPath,
        line: block.startLine,
      });
      headings.push({ node: block, position });
    }
  }
  return headings;
}

/** Lists the headings, below the front-matter title when the page shows one. */
export function listOutlineEntries(
  document: DocumentTree,
  partials: PartialMap | null,
): OutlineEntry[] {
  const entries = listHeadings(document, partials).map(
    ({ node, position }) => ({
      level: node.level,
      getText: () => getVisibleText(node),
      position,
    }),
  );
  const title = getFrontMatterHeading(document);
  return title === null
    ? entries
    : [{ level: 1, getText: () => title, position: { line: 1 } }, ...entries];
}

function isAfter(first: DocumentPosition, second: DocumentPosition): boolean {
  return first.line === second.line
    ? (first.partial?.line ?? 0) > (second.partial?.line ?? 0)
    : first.line > second.line;
}

/** Returns the index of the heading whose section holds `position`, or 0 above the first. */
export function findCurrentHeadingIndex(
  headings: readonly OutlineEntry[],
  position: DocumentPosition,
): number {
  const nextIndex = findFirstIndex(headings, heading =>
    isAfter(heading.position, position),
  );
  return Math.max(0, nextIndex - 1);
}
