import type { StateBlock } from 'markdown-it';
import { getLineText } from '../../syntax/environment';

/** Longer than any real marker line; bounds the patterns' backtracking. */
const MAX_MARKER_LINE_LENGTH = 1000;

export function matchLine(
  state: StateBlock,
  line: number,
  pattern: RegExp,
): RegExpExecArray | null {
  const text = getLineText(state, line);
  return text.length > MAX_MARKER_LINE_LENGTH
    ? null
    : pattern.exec(text.trimEnd());
}
