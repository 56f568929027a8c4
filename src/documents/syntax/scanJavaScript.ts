// Finds where JavaScript ends, without parsing it. Regular-expression literals
// and JSX text are not recognised, so quotes and slashes are read leniently.

const CLOSING_BRACKETS: Record<string, string> = {
  '{': '}',
  '(': ')',
  '[': ']',
};

function isAfterWord(text: string, index: number): boolean {
  return /[\w:]/.test(text.charAt(index - 1));
}

/** Returns the index after the string at `start`, or `start + 1` if unclosed. */
function skipString(text: string, start: number, max: number): number {
  const quote = text[start];
  for (let index = start + 1; index < max && text[index] !== '\n'; index++) {
    if (text[index] === quote) {
      return index + 1;
    }
    if (text[index] === '\\') {
      index++;
    }
  }
  return start + 1;
}

/** Returns the index of `needle` in `text` between `start` and `max`, or -1. */
export function findBefore(
  text: string,
  needle: string,
  start: number,
  max: number,
): number {
  const index = text.indexOf(needle, start);
  return index >= 0 && index + needle.length <= max ? index : -1;
}

/**
 * Returns the index after the string, comment or character at `index`, or -1
 * for a block comment that is still open at `max`.
 */
export function skipLexeme(text: string, index: number, max: number): number {
  switch (text[index]) {
    case '\\':
      return index + 2;
    case '"':
      return skipString(text, index, max);
    case "'":
      // After a letter, this is an apostrophe in JSX text.
      return /\w/.test(text.charAt(index - 1))
        ? index + 1
        : skipString(text, index, max);
    case '/': {
      const next = text[index + 1];
      // After a letter or colon, this is a URL or path in JSX text.
      if ((next !== '/' && next !== '*') || isAfterWord(text, index)) {
        return index + 1;
      }
      const end = findBefore(text, next === '*' ? '*/' : '\n', index + 2, max);
      if (end < 0) {
        return next === '*' ? -1 : max;
      }
      return next === '*' ? end + 2 : end;
    }
    default:
      return index + 1;
  }
}

/**
 * Returns the index after the bracket or template literal that opens at
 * `start`, or -1 if it is still open at `max`.
 */
export function findBracketEnd(
  text: string,
  start: number,
  max: number,
): number {
  const opener = text.charAt(start);
  const outerClosers: string[] = [];
  let closer: string | undefined = CLOSING_BRACKETS[opener] ?? '`';
  let index = start + 1;
  while (index >= 0 && index < max) {
    const character = text.charAt(index);
    if (character === closer) {
      closer = outerClosers.pop();
      index++;
      if (closer === undefined) {
        return index;
      }
    } else if (closer === '`') {
      if (character === '$' && text[index + 1] === '{') {
        outerClosers.push(closer);
        closer = '}';
        index++;
      }
      index += character === '\\' ? 2 : 1;
    } else if (character === '{' || character === '`' || character === opener) {
      outerClosers.push(closer);
      closer = CLOSING_BRACKETS[character] ?? '`';
      index++;
    } else {
      index = skipLexeme(text, index, max);
    }
  }
  return -1;
}

/** Whether `source` consists of comments and whitespace. */
export function hasOnlyComments(source: string): boolean {
  let index = 0;
  while (index >= 0 && index < source.length) {
    const isComment =
      source.startsWith('/*', index) || source.startsWith('//', index);
    if (!isComment && source.charAt(index).trim() !== '') {
      return false;
    }
    index = skipLexeme(source, index, source.length);
  }
  return true;
}
