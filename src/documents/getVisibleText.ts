import { getInlineNodes } from './inline/getInlineNodes';
import type { BlockNode, InlineNode } from './types';

function collapseWhitespace(text: string): string {
  // On Hermes, `includes` is far faster than a pattern that finds nothing.
  return text.includes('\n') || text.includes('\t') || text.includes('  ')
    ? text.replace(/[\t\n][ \t\n]*| [ \t\n]+/g, ' ')
    : text;
}

function getNodeText(node: InlineNode): string {
  switch (node.type) {
    case 'text':
      return collapseWhitespace(node.content);
    case 'inlineCode':
    case 'inlineMath':
    case 'expression':
      return node.content;
    case 'lineBreak':
      return '\n';
    case 'footnoteReference':
      return String(node.number);
    default:
      return getInlineText(node.children);
  }
}

export function getInlineText(nodes: readonly InlineNode[]): string {
  return nodes.map(getNodeText).join('');
}

/** Returns the text that `node` shows, without that of nested blocks. */
export function getVisibleText(node: BlockNode): string {
  switch (node.type) {
    case 'paragraph':
    case 'heading':
      return getInlineText(getInlineNodes(node));
    case 'code':
      return node.lines.join('\n');
    case 'math':
    case 'diagram':
      return node.content;
    case 'alert':
      return node.title ?? '';
    default:
      return '';
  }
}

/** Returns the text of `node` and its nested blocks, one block a line. */
export function getDescendantText(node: BlockNode): string {
  return [getVisibleText(node), ...node.children.map(getDescendantText)]
    .filter(text => text !== '')
    .join('\n');
}
