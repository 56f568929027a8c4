import { getInlineText } from '../getVisibleText';
import { getInlineNodes } from '../inline/getInlineNodes';
import type { BlockNode, ComponentNode, ParagraphNode } from '../types';
import type { FileTreeEntry, FileTreeModel, WrapperModel } from './models';
import { getRenderer, hasFlag, readText } from './readProps';

type EntryFields = Omit<FileTreeEntry, 'depth' | 'line'>;

function readElementEntry(node: ComponentNode): EntryFields {
  return {
    name: readText(node, 'title') ?? '',
    comment: readText(node, 'description'),
    isDirectory: getRenderer(node) === 'directory',
    isHighlighted: hasFlag(node, 'active', 'highlight'),
  };
}

/** The first word or inline element is the name, and the rest is a comment. */
function readListEntry(
  label: ParagraphNode,
  hasChildren: boolean,
): EntryFields {
  const nodes = getInlineNodes(label);
  const text = getInlineText(nodes).trim();
  const name =
    nodes[0]?.type === 'text'
      ? (text.split(/\s/, 1)[0] ?? '')
      : getInlineText(nodes.slice(0, 1)).trim();
  return {
    name: name.replace(/(.)\/$/, '$1'),
    comment: text.slice(name.length).trim() || null,
    isDirectory: hasChildren || name.endsWith('/'),
    isHighlighted: nodes[0]?.type === 'styled' && nodes[0].style === 'strong',
  };
}

function addBlocks(model: FileTreeModel, blocks: BlockNode[], depth: number) {
  for (const block of blocks) {
    const renderer = getRenderer(block);
    const [label, ...nestedBlocks] = block.children;
    const line = block.startLine;
    if (
      block.type === 'component' &&
      (renderer === 'file' || renderer === 'directory')
    ) {
      model.entries.push({ ...readElementEntry(block), depth, line });
      addBlocks(model, block.children, depth + 1);
    } else if (block.type === 'listItem' && label?.type === 'paragraph') {
      const hasChildren = nestedBlocks.some(nested => nested.type === 'list');
      model.entries.push({ ...readListEntry(label, hasChildren), depth, line });
      addBlocks(model, nestedBlocks, depth + 1);
    } else if (block.type === 'list' || block.type === 'listItem') {
      addBlocks(model, block.children, depth);
    } else {
      model.trailingBlocks.push(block);
    }
  }
}

/** Reads file and directory elements, or a nested list, from `blocks`. */
export function createFileTreeModel(
  blocks: BlockNode[],
): FileTreeModel | WrapperModel {
  const model: FileTreeModel = {
    kind: 'fileTree',
    entries: [],
    trailingBlocks: [],
  };
  addBlocks(model, blocks, 0);
  return model.entries.length > 0 ? model : { kind: 'wrapper' };
}
