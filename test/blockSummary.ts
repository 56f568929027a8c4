import { getComponentModel } from '../src/documents/components/getComponentModel';
import { getVisibleText } from '../src/documents/getVisibleText';
import type { BlockNode } from '../src/documents/types';
import { parseText } from './documentTree';

export function parseBlocks(text: string, kind: 'md' | 'mdx' = 'mdx') {
  return parseText(text, kind).children;
}

/** Returns the model of the component that `text` starts with. */
export function parseModel(text: string, kind: 'md' | 'mdx' = 'mdx') {
  const [node] = parseBlocks(text, kind);
  if (node?.type !== 'component') {
    throw new Error(`The first block is ${node?.type}, not a component`);
  }
  return getComponentModel(node);
}

function getBlockName(block: BlockNode): string {
  if (block.type === 'component') {
    return getComponentModel(block).kind;
  }
  return block.type === 'html' ? block.name : block.type;
}

/** Describes blocks on one line, such as `callout(Hot, list(listItem(Cold)))`. */
export function summarizeBlocks(blocks: readonly BlockNode[]): string {
  return blocks
    .map(block =>
      block.type === 'paragraph'
        ? getVisibleText(block)
        : `${getBlockName(block)}(${summarizeBlocks(block.children) || getVisibleText(block)})`,
    )
    .join(', ');
}
