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
  let line = startLine;
  return splitContent(content, kind, markdown, openTagNames).map(
    (segment, index) => {
      const source = content.slice(segment.start, segment.end);
      const token = createToken(segment.type);
      if (segment.type === 'tag') {
        setTag(token, segment.tag);
      }
      token.content = markdown.utils.asciiTrim(source);
      const contentStart = source.indexOf(token.content.charAt(0));
      const contentEnd = contentStart + token.content.length;
      const firstLine = line + countLineBreaks(source.slice(0, contentStart));
      const lastLine = firstLine + countLineBreaks(token.content);
      token.map = [firstLine, lastLine + 1];
      // Only the first token starts a Markdown block, so no slice starts later.
      token.block = index === 0;
      line = lastLine + countLineBreaks(source.slice(contentEnd));
      return token;
    },
  );
}
