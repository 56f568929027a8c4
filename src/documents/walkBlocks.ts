import type { BlockNode } from './types';

/** Visits blocks in document order. `ancestors` starts with the outermost. */
export function walkBlocks(
  blocks: readonly BlockNode[],
  visit: (node: BlockNode, ancestors: readonly BlockNode[]) => void,
  ancestors: readonly BlockNode[] = [],
): void {
  for (const node of blocks) {
    visit(node, ancestors);
    if (node.children.length > 0) {
      walkBlocks(node.children, visit, [...ancestors, node]);
    }
  }
}

/** Returns the blocks that contain `line`, from the outermost to the innermost. */
export function findBlockPath(
  blocks: readonly BlockNode[],
  line: number,
): BlockNode[] {
  const node = blocks.find(block => block.endLine >= line);
  return node && node.startLine <= line
    ? [node, ...findBlockPath(node.children, line)]
    : [];
}
