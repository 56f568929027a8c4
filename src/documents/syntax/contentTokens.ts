import type { MarkdownIt, Token } from 'markdown-it';
import type { DocumentKind } from '../../database/entities';
import { countLineBreaks } from '../../utils/lines';
import { splitContent } from './splitContent';
import { setTag } from './tokens';

interface ContentContext {
  kind: DocumentKind;
  markdown: MarkdownIt;
  openTagNames: readonly string[];
  createToken: (type: string) => Token;
}

/**
 * Converts the source of a paragraph to `inline`, `tag`, `preformatted` and
 * `hidden` tokens, each with its own lines.
 */
export function createContentTokens(
  content: string,
  startLine: number,
  { kind, markdown, openTagNames, createToken }: ContentContext,
): Token[] {
  const isOneLine = !content.includes('\n');
  let line = startLine;

  /** Moves `line` past `source`, and returns the lines of its trimmed `text`. */
  function consumeLineRange(source: string, text: string): [number, number] {
    const textStart = source.indexOf(text.charAt(0));
    const firstLine = line + countLineBreaks(source.slice(0, textStart));
    const lastLine = firstLine + countLineBreaks(text);
    line = lastLine + countLineBreaks(source.slice(textStart + text.length));
    return [firstLine, lastLine + 1];
  }

  return splitContent(content, kind, markdown, openTagNames).map(
    (segment, index) => {
      const source = content.slice(segment.start, segment.end);
      const token = createToken(segment.type);
      if (segment.type === 'tag') {
        setTag(token, segment.tag);
      }
      token.content = markdown.utils.asciiTrim(source);
      token.map = isOneLine
        ? [line, line + 1]
        : consumeLineRange(source, token.content);
      // Only the first token starts a Markdown block, so no slice starts later.
      token.block = index === 0;
      return token;
    },
  );
}
