import type { PartialMap } from '../../documents/partials/types';
import type { DocumentTree, HeadingNode } from '../../documents/types';
import { findFirstIndex } from '../../utils/findFirstIndex';
import { iterateBlocks } from '../document/iterateBlocks';
import {
  createPosition,
  type DocumentPosition,
} from '../position/positionStore';

export interface OutlineHeading {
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

function isAfter(first: DocumentPosition, second: DocumentPosition): boolean {
  return first.line === second.line
    ? (first.partial?.line ?? 0) > (second.partial?.line ?? 0)
    : first.line > second.line;
}

/** Returns the index of the heading whose section holds `position`, or 0 above the first. */
export function findCurrentHeadingIndex(
  headings: readonly OutlineHeading[],
  position: DocumentPosition,
): number {
  const nextIndex = findFirstIndex(headings, heading =>
    isAfter(heading.position, position),
  );
  return Math.max(0, nextIndex - 1);
}
