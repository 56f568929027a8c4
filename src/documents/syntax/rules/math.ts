import type { StateBlock, StateInline } from 'markdown-it';
import {
  CODE_INDENT,
  findLine,
  fitsInWindow,
  getBlockEnvironment,
  getLineEnd,
  getLineStart,
  getMarkupLimit,
  getRelativeIndent,
} from '../environment';
import { findBefore } from '../scanJavaScript';

/** Returns the line that ends the display maths of `startLine`, or -1. */
function findClosingLine(
  state: StateBlock,
  startLine: number,
  endLine: number,
): number {
  const contentStart = getLineStart(state, startLine) + '$$'.length;
  const limit = getMarkupLimit(state, startLine, endLine);
  const end = getBlockEnvironment(state).scanner.search.findEnd(
    '$$',
    contentStart,
    limit,
  );
  if (end < 0 || !fitsInWindow(state, startLine, end)) {
    return -1;
  }
  const closingLine = findLine(state, startLine, end);
  // Only a formula that starts on a line of its own may hold blank lines.
  const allowsBlankLines =
    state.skipSpaces(contentStart) >= getLineEnd(state, startLine);
  for (let line = startLine + 1; line <= closingLine; line++) {
    if (
      state.isEmpty(line)
        ? !allowsBlankLines
        : getRelativeIndent(state, line) < 0
    ) {
      return -1;
    }
  }
  return state.skipSpaces(end) >= getLineEnd(state, closingLine)
    ? closingLine
    : -1;
}

/** `$$...$$` from the start of a line to the end of the same or a later line. */
export function parseMathBlock(
  state: StateBlock,
  startLine: number,
  endLine: number,
  isSilent: boolean,
): boolean {
  if (
    !state.src.startsWith('$$', getLineStart(state, startLine)) ||
    getRelativeIndent(state, startLine) >= CODE_INDENT
  ) {
    return false;
  }
  const closingLine = findClosingLine(state, startLine, endLine);
  if (closingLine < 0) {
    return false;
  }
  const source = state.getLines(
    startLine,
    closingLine + 1,
    state.blkIndent,
    false,
  );
  const content = source.trim().slice(2, -2).trim();
  if (content !== '' && !isSilent) {
    state.line = closingLine + 1;
    const token = state.push('math_block', '', 0);
    token.content = content;
    token.map = [startLine, state.line];
  }
  return content !== '';
}

/** Returns the index of the next `delimiter` that has no backslash before it. */
function findDelimiter(
  state: StateInline,
  delimiter: string,
  start: number,
): number {
  let index = findBefore(state.src, delimiter, start, state.posMax);
  while (index >= 0 && state.src[index - 1] === '\\') {
    index = findBefore(state.src, delimiter, index + 1, state.posMax);
  }
  return index;
}

/**
 * `$...$` by Pandoc's rule, so that prices stay text: no space inside either
 * dollar sign, and no digit after the closing one. Also `$$...$$`, and GitHub's
 * form with backticks inside the dollar signs.
 */
export function parseInlineMath(
  state: StateInline,
  isSilent: boolean,
): boolean {
  const { src, pos } = state;
  // Pending text that ends with a dollar sign is the start of an unclosed `$$`.
  if (src[pos] !== '$' || (src[pos - 1] === '$' && state.pending !== '')) {
    return false;
  }
  const delimiter = src[pos + 1] === '$' ? '$$' : '$';
  const closingIndex = findDelimiter(state, delimiter, pos + delimiter.length);
  if (closingIndex < 0) {
    return false;
  }
  const content = src
    .slice(pos + delimiter.length, closingIndex)
    .replace(/^`([^`]+)`$/, '$1');
  const end = closingIndex + delimiter.length;
  const followsPandocRule =
    content === content.trim() && !/\d/.test(src.charAt(end));
  // A backtick means that one of the dollar signs is inside a code span.
  if (
    content.trim() === '' ||
    content.includes('`') ||
    (delimiter === '$' && !followsPandocRule)
  ) {
    return false;
  }
  if (!isSilent) {
    const token = state.push('math_inline', '', 0);
    token.content = content.trim();
    token.markup = delimiter;
  }
  state.pos = end;
  return true;
}
