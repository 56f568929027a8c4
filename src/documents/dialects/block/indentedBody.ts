import type { StateBlock } from 'markdown-it';
import { getIndent, getLineText } from '../../syntax/environment';
import { closeElement, openElement } from '../../syntax/tokens';
import type { Prop } from '../../types';

const BODY_INDENT = 4;

/** Returns by how much the first text after `line` is indented beyond it. */
export function getBodyIndent(
  state: StateBlock,
  line: number,
  endLine: number,
): number {
  const bodyLine = state.skipEmptyLines(line + 1);
  return bodyLine < endLine
    ? getIndent(state, bodyLine) - getIndent(state, line)
    : 0;
}

/** Adds an element that holds the indented lines after `startLine`. */
export function pushIndentedElement(
  state: StateBlock,
  name: string,
  props: readonly Prop[],
  startLine: number,
  endLine: number,
): void {
  const token = openElement(state, name, props, startLine);
  const bodyIndent = Math.min(
    getBodyIndent(state, startLine, endLine),
    BODY_INDENT,
  );
  state.line = startLine + 1;
  if (bodyIndent > 0) {
    const outerIndent = state.blkIndent;
    state.blkIndent = getIndent(state, startLine) + bodyIndent;
    state.md.block.tokenize(state, startLine + 1, endLine);
    state.blkIndent = outerIndent;
  }
  closeElement(state, token);
}

/** Lists the indented lines that directly follow `line`, such as YAML options. */
export function listOptionLines(
  state: StateBlock,
  line: number,
  endLine: number,
): string[] {
  const lines: string[] = [];
  for (let next = line + 1; next < endLine; next += 1) {
    const text = getLineText(state, next);
    const isOption = lines.length > 0 || /^[\w-]+:(\s|$)/.test(text);
    if (
      !isOption ||
      !text ||
      getIndent(state, next) <= getIndent(state, line)
    ) {
      break;
    }
    lines.push(text);
  }
  return lines;
}
