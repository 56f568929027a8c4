import type { StateBlock } from 'markdown-it';
import {
  CODE_INDENT,
  getIndent,
  getLineStart,
  getLineText,
  getOrigin,
  getRelativeIndent,
  hasIndentedCode,
} from '../environment';

/**
 * Where indentation means nothing, the lines of a fence need not align with its
 * opening marker. This records them as aligned, and leaves the fence itself to
 * the rules that follow.
 */
export function alignFenceLines(
  state: StateBlock,
  startLine: number,
  endLine: number,
): boolean {
  const character = state.src[getLineStart(state, startLine)];
  if ((character !== '`' && character !== '~') || hasIndentedCode(state)) {
    return false;
  }
  const marker = /^(?:`{3,}(?=[^`]*$)|~{3,})/.exec(
    getLineText(state, startLine),
  )?.[0];
  if (marker === undefined) {
    return false;
  }
  const markerIndent = getIndent(state, startLine);
  const maxClosingIndent =
    getOrigin(state.env).kind === 'md'
      ? markerIndent + CODE_INDENT - 1
      : Infinity;
  for (let line = startLine + 1; line < endLine; line++) {
    const indent = getIndent(state, line);
    if (getRelativeIndent(state, line) < 0 && !state.isEmpty(line)) {
      break;
    }
    const isClosing =
      state.src.startsWith(marker, getLineStart(state, line)) &&
      indent <= maxClosingIndent &&
      /^(?:`+|~+)[ \t]*$/.test(getLineText(state, line));
    state.sCount[line] = isClosing
      ? markerIndent
      : Math.max(indent, markerIndent);
    if (isClosing) {
      break;
    }
  }
  return false;
}
