import type { PartialMap } from './partials/types';
import type { BlockNode } from './types';

export interface LocatedBlock {
  block: BlockNode;
  /** The line in the open file. Inside a partial, that of the including tag. */
  hostLine: number;
}

/** Yields every block in reading order, with the blocks of partials in place of their tags. */
export function* iterateBlocks(
  blocks: readonly BlockNode[],
  partials: PartialMap | null,
  includeLine?: number,
): Generator<LocatedBlock> {
  for (const block of blocks) {
    const hostLine = includeLine ?? block.startLine;
    const partial = partials?.get(block.key);
    if (partial?.status === 'loaded') {
      yield* iterateBlocks(partial.blocks, partials, hostLine);
    } else {
      yield { block, hostLine };
      if (block.children.length > 0) {
        yield* iterateBlocks(block.children, partials, includeLine);
      }
    }
  }
}
