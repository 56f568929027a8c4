import type { StateBlock } from 'markdown-it';
import {
  CODE_INDENT,
  getRelativeIndent,
  hasIndentedCode,
} from '../environment';

/** Where there is no indented code, parses an indented block as if it were not. */
export function parseIndentedBlock(
  state: StateBlock,
  startLine: number,
  endLine: number,
): boolean {
  const indent = getRelativeIndent(state, startLine);
  if (indent < CODE_INDENT || hasIndentedCode(state)) {
    return false;
  }
  state.blkIndent += indent;
  const isParsed = state.md.block.ruler
    .getRules('')
    .some(rule => rule(state, startLine, endLine, false));
  state.blkIndent -= indent;
  return isParsed;
}
