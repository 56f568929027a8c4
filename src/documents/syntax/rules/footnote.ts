import type { StateBlock, StateInline } from 'markdown-it';
import { getLineStart, getOrigin } from '../environment';

const REFERENCE_PATTERN = /\[\^([^\s[\]^]+)\]/y;

function matchReference(text: string, index: number): RegExpExecArray | null {
  if (text[index] !== '[' || text[index + 1] !== '^') {
    return null;
  }
  REFERENCE_PATTERN.lastIndex = index;
  return REFERENCE_PATTERN.exec(text);
}

/** Records the line of a definition, which markdown-it-footnote leaves out. */
export function markFootnoteLine(
  state: StateBlock,
  startLine: number,
): boolean {
  const start = getLineStart(state, startLine);
  const match = matchReference(state.src, start);
  if (match && state.src[start + match[0].length] === ':') {
    state.push('hidden', '', 0).map = [startLine, startLine + 1];
  }
  return false;
}

/**
 * `[^label]`. The plugin's own rule numbers footnotes in the order in which it
 * runs, and blocks here are parsed in the order in which they are shown.
 */
export function parseFootnoteReference(
  state: StateInline,
  isSilent: boolean,
): boolean {
  const [source, label] = matchReference(state.src, state.pos) ?? [];
  if (!source || !label || state.pos + source.length > state.posMax) {
    return false;
  }
  if (
    !getOrigin(state.env).definitions.footnoteLines.has(label.toLowerCase())
  ) {
    return false;
  }
  if (!isSilent) {
    state.push('footnote_ref', '', 0).content = label.toLowerCase();
  }
  state.pos += source.length;
  return true;
}
