import { MAX_MARKUP_LENGTH } from '../limits';
import { getMarkdown } from '../syntax/getMarkdown';
import type { HeadingNode, InlineNode, Origin, ParagraphNode } from '../types';
import { buildInlineNodes } from './buildInlineNodes';

/** Matches whatever an inline rule could act on. */
const INLINE_SYNTAX_PATTERN = /[\n\0\\`*_[<{&$~:@=+^]|www\./i;

const cache = new WeakMap<
  ParagraphNode | HeadingNode,
  { revision: number; nodes: InlineNode[] }
>();

export function parseInlineContent(
  content: string,
  origin: Origin,
): InlineNode[] {
  // Paragraphs are divided before they reach this length; a heading is not.
  const isTooLong =
    content.length > MAX_MARKUP_LENGTH && !content.includes(';base64,');
  if (isTooLong || !INLINE_SYNTAX_PATTERN.test(content)) {
    return content === ''
      ? []
      : [{ type: 'text', key: '0', children: [], content }];
  }
  const [token] = getMarkdown(origin.hasDialects).parseInline(content, {
    origin,
    references: origin.definitions.links,
  });
  return buildInlineNodes(token?.children ?? [], origin);
}

/** Parses the content of `block` on first use, and again if a definition could change it. */
export function getInlineNodes(
  block: ParagraphNode | HeadingNode,
): InlineNode[] {
  const { revision } = block.origin.definitions;
  const entry = cache.get(block);
  if (entry && (entry.revision === revision || !block.content.includes('['))) {
    return entry.nodes;
  }
  const nodes = parseInlineContent(block.content, block.origin);
  cache.set(block, { revision, nodes });
  return nodes;
}
