import type { Token } from 'markdown-it';
import { extractHtmlText } from '../html/sanitize';
import type { BlockNode } from '../types';
import type { BlockFields } from './BlockStack';

function splitLines(content: string): string[] {
  const lines = content.split('\n');
  if (lines[lines.length - 1] === '') {
    lines.pop();
  }
  return lines;
}

/** Returns the node for a `fence`, `code_block` or `preformatted` token. */
export function createCodeNode(token: Token, fields: BlockFields): BlockNode {
  if (token.type === 'preformatted') {
    const text = extractHtmlText(token.content);
    const startsOnNextLine = text.startsWith('\n');
    return {
      type: 'code',
      ...fields,
      info:
        /^[^>]*(?:>\s*<code[^>]*)?\blang(?:uage)?-([\w+#-]+)/i.exec(
          token.content.slice(0, 200),
        )?.[1] ?? '',
      lines: splitLines(text.slice(startsOnNextLine ? 1 : 0).trimEnd()),
      contentStartLine: fields.startLine + (startsOnNextLine ? 1 : 0),
    };
  }
  const info = token.info.trim();
  const lines = splitLines(token.content);
  if (/^math(?:\s|$)/i.test(info)) {
    return { type: 'math', ...fields, content: lines.join('\n') };
  }
  if (/^mermaid(?:-example)?(?:[\s{]|$)/i.test(info)) {
    return { type: 'diagram', ...fields, info, content: lines.join('\n') };
  }
  const contentStartLine = fields.startLine + (token.type === 'fence' ? 1 : 0);
  return { type: 'code', ...fields, info, lines, contentStartLine };
}

/** Adds the lines that a later slice has found to a node of `createCodeNode`. */
export function continueCodeNode(
  node: BlockNode,
  token: Token,
  endLine: number,
): void {
  const lines = splitLines(token.content);
  if (node.type === 'code') {
    lines.forEach(line => node.lines.push(line));
  } else if (node.type === 'math' || node.type === 'diagram') {
    const hasLines = node.endLine > node.startLine;
    node.content = [...(hasLines ? [node.content] : []), ...lines].join('\n');
  }
  node.endLine = endLine;
}
