import type { Markup, MarkupScanner } from './MarkupScanner';

/** Bounds the work on one very long line. Later markup is read as inline. */
const MAX_LEXEME_COUNT = 4_000;

/** Returns the index after the code span that `delimiter` opens, or `start`. */
function skipCodeSpan(
  content: string,
  delimiter: string,
  start: number,
): number {
  const runPattern = /`+/g;
  runPattern.lastIndex = start;
  for (
    let run = runPattern.exec(content);
    run;
    run = runPattern.exec(content)
  ) {
    if (run[0] === delimiter) {
      return runPattern.lastIndex;
    }
  }
  return start;
}

/** Lists the markup of inline `content` that is outside code spans. */
export function listMarkup(content: string, scanner: MarkupScanner): Markup[] {
  const markups: Markup[] = [];
  const unclosedDelimiters = new Set<string>();
  const pattern = /\\[^]|`+|\]\(<|[<{]/g;
  for (let count = 0; count < MAX_LEXEME_COUNT; count++) {
    const match = pattern.exec(content);
    if (!match) {
      break;
    }
    const [lexeme] = match;
    if (lexeme === '<' || lexeme === '{') {
      const markup = scanner.scanMarkup(match.index, content.length);
      if (markup) {
        markups.push(markup);
        pattern.lastIndex = markup.end;
      }
    } else if (lexeme.startsWith('`') && !unclosedDelimiters.has(lexeme)) {
      const end = skipCodeSpan(content, lexeme, pattern.lastIndex);
      if (end === pattern.lastIndex) {
        unclosedDelimiters.add(lexeme);
      }
      pattern.lastIndex = end;
    }
  }
  return markups;
}
