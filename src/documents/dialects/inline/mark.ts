import type { StateInline } from 'markdown-it';
import { pushInlineTag } from '../../syntax/tokens';
import { matchBetweenWords } from './matchInline';

const MARKER_LENGTH = 2;

/** The length bound keeps a paragraph of unclosed markers linear. */
const MARK_PATTERN = /(==|\^\^)(?=[^\s=^>])[^=^]{0,500}?[^\s=^<]\1/y;

/** MkDocs' `==highlighted==` and `^^underlined^^`. */
export function parseMark(state: StateInline, isSilent: boolean): boolean {
  const [source, marker] = matchBetweenWords(state, MARK_PATTERN) ?? [];
  if (source === undefined) {
    return false;
  }
  const endOffset = state.pos + source.length;
  if (!isSilent) {
    const name = marker === '==' ? 'mark' : 'ins';
    const outerPosMax = state.posMax;
    pushInlineTag(state, { kind: 'open', name, props: [] });
    state.pos += MARKER_LENGTH;
    state.posMax = endOffset - MARKER_LENGTH;
    state.md.inline.tokenize(state);
    state.posMax = outerPosMax;
    pushInlineTag(state, { kind: 'close', name, props: [] });
  }
  state.pos = endOffset;
  return true;
}
