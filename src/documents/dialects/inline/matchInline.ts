import type { StateInline } from 'markdown-it';

const WORD_CHARACTER_PATTERN = /\w/;

/** Matches a sticky `pattern` at the position of `state`, within its range. */
export function matchInline(
  state: StateInline,
  pattern: RegExp,
): RegExpExecArray | null {
  pattern.lastIndex = state.pos;
  const match = pattern.exec(state.src);
  return match && pattern.lastIndex <= state.posMax ? match : null;
}

/** Like `matchInline`, but not inside a word, as in `a==b==c` or `10:100:5`. */
export function matchBetweenWords(
  state: StateInline,
  pattern: RegExp,
): RegExpExecArray | null {
  const match = matchInline(state, pattern);
  const isInsideWord =
    match !== null &&
    WORD_CHARACTER_PATTERN.test(
      state.src.charAt(state.pos - 1) + state.src.charAt(pattern.lastIndex),
    );
  return isInsideWord ? null : match;
}
