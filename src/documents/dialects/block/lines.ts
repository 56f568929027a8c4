import type { StateBlock } from 'markdown-it';

/** Longer than any real marker line; bounds the patterns' backtracking. */
const MAX_MARKER_LINE_LENGTH = 1000;

/** Returns the text of `line` without its indent and its container's markers. */
export function getLineText(state: StateBlock, line: number): string {
  return state.src.slice(getTextOffset(state, line), state.eMarks[line]);
}

function getTextOffset(state: StateBlock, line: number): number {
  return (state.bMarks[line] ?? 0) + (state.tShift[line] ?? 0);
}

export function getIndent(state: StateBlock, line: number): number {
  return state.sCount[line] ?? 0;
}

/** Matches `pattern` against `line`, if it starts with one of `firstCharacters`. */
export function matchLine(
  state: StateBlock,
  line: number,
  firstCharacters: string,
  pattern: RegExp,
): RegExpExecArray | null {
  // Every rule sees every line, so this test comes before any allocation.
  if (!firstCharacters.includes(state.src.charAt(getTextOffset(state, line)))) {
    return null;
  }
  const text = getLineText(state, line);
  return text.length > MAX_MARKER_LINE_LENGTH
    ? null
    : pattern.exec(text.trimEnd());
}
