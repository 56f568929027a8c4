import type { StateBlock } from 'markdown-it';
import { getLineStart, getLineText } from '../../syntax/environment';

/** Longer than any real marker line; bounds the patterns' backtracking. */
const MAX_MARKER_LINE_LENGTH = 1000;

/** Matches `pattern` against `line`, if it starts with one of `firstCharacters`. */
export function matchLine(
  state: StateBlock,
  line: number,
  firstCharacters: string,
  pattern: RegExp,
): RegExpExecArray | null {
  // Every rule sees every line, so this test comes before any allocation.
  if (!firstCharacters.includes(state.src.charAt(getLineStart(state, line)))) {
    return null;
  }
  const text = getLineText(state, line);
  return text.length > MAX_MARKER_LINE_LENGTH
    ? null
    : pattern.exec(text.trimEnd());
}
