import type { BlockNode } from '../types';

export interface HeadedGroup {
  head: BlockNode;
  /** The blocks between `head` and the next head. */
  tail: BlockNode[];
  startLine: number;
  endLine: number;
}

/** Splits `blocks` before each head, so that every block stays in the result. */
export function groupBlocks(
  blocks: readonly BlockNode[],
  isHead: (block: BlockNode, previous: BlockNode | undefined) => boolean,
): { leadingBlocks: BlockNode[]; groups: HeadedGroup[] } {
  const leadingBlocks: BlockNode[] = [];
  const groups: HeadedGroup[] = [];
  for (const [index, block] of blocks.entries()) {
    const { startLine, endLine } = block;
    const group = groups[groups.length - 1];
    if (isHead(block, blocks[index - 1])) {
      groups.push({ head: block, tail: [], startLine, endLine });
    } else if (group) {
      group.tail.push(block);
      group.endLine = endLine;
    } else {
      leadingBlocks.push(block);
    }
  }
  return { leadingBlocks, groups };
}
