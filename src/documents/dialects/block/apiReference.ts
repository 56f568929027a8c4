import type { StateBlock } from 'markdown-it';
import { createProps } from '../../props';
import { pushTag } from '../../syntax/tokens';
import { listOptionLines } from './indentedBody';
import { matchLine } from './matchLine';

const MARKER_PATTERN = /^::: +([\w.]+)$/;

/**
 * mkdocstrings' `::: package.module`, which has no closing line. The site
 * generates its content from source code, so it becomes a placeholder.
 */
export function parseApiReference(
  state: StateBlock,
  startLine: number,
  endLine: number,
  isSilent: boolean,
): boolean {
  const identifier = matchLine(state, startLine, MARKER_PATTERN)?.[1];
  if (identifier === undefined) {
    return false;
  }
  const optionLines = listOptionLines(state, startLine, endLine);
  const isReference =
    /[._]\w/.test(identifier) ||
    /^(handler|options):/.test(optionLines[0] ?? '');
  if (isReference && !isSilent) {
    const props = createProps({ identifier });
    state.line = startLine + 1 + optionLines.length;
    pushTag(
      state,
      { kind: 'selfClosing', name: 'mkdocstrings', props },
      startLine,
      state.line,
    );
  }
  return isReference;
}
