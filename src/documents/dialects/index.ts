import type { MarkdownIt } from 'markdown-it';
import type { BlockNode } from '../types';

export const applyDialects: (markdown: MarkdownIt) => void = () => {};

export function splitHeadingId(content: string): {
  content: string;
  id: string | null;
} {
  return { content, id: null };
}

export const getGroupName: (
  node: BlockNode,
  parent: BlockNode | null,
) => string | null = () => null;
