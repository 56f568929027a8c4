import type { StateBlock } from 'markdown-it';
import { getIndent } from '../../syntax/environment';
import { closeElement, openElement } from '../../syntax/tokens';
import { matchLine } from './matchLine';

const MARKER_PATTERN = /^: {3}(?=\S)/;

/**
 * A `:   definition` that markdown-it-deflist does not take, because its term
 * is a tag, a comment or several lines. Its body would otherwise show as code.
 */
export function parseDefinition(
  state: StateBlock,
  startLine: number,
  endLine: number,
  isSilent: boolean,
): boolean {
  const marker = matchLine(state, startLine, MARKER_PATTERN)?.[0];
  if (marker === undefined || isSilent) {
    return marker !== undefined;
  }
  const token = openElement(state, 'dd', [], startLine);
  const outerIndent = state.blkIndent;
  const lineIndent = getIndent(state, startLine);
  const lineShift = state.tShift[startLine] ?? 0;
  state.blkIndent = lineIndent + marker.length;
  state.sCount[startLine] = state.blkIndent;
  state.tShift[startLine] = lineShift + marker.length;
  state.md.block.tokenize(state, startLine, endLine);
  state.blkIndent = outerIndent;
  state.sCount[startLine] = lineIndent;
  state.tShift[startLine] = lineShift;
  closeElement(state, token);
  return true;
}
