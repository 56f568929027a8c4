import type { StateBlock } from 'markdown-it';
import { MAX_NESTING_DEPTH } from '../../limits';
import { pushContent } from './paragraph';

/** Keeps too deeply nested lines as text. markdown-it would drop them. */
export function parseTooDeepLine(
  state: StateBlock,
  startLine: number,
): boolean {
  if (state.level < MAX_NESTING_DEPTH) {
    return false;
  }
  pushContent(state, startLine, startLine + 1);
  return true;
}
