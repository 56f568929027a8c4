import type { StateBlock } from 'markdown-it';
import { CODE_INDENT, getRelativeIndent } from '../../syntax/environment';
import { closeGroup, openGroup } from '../../syntax/tokens';
import { matchLine } from './matchLine';

const OPENER_PATTERN = /^(`{3,}|~{3,}) *mdx-code-block$/;

const CLOSER_PATTERN = /^(`+|~+)$/;

/** Finds the end of the fence that `marker` opens, by CommonMark's rules. */
function findFenceEnd(
  state: StateBlock,
  marker: string,
  startLine: number,
  endLine: number,
): { contentEndLine: number; isClosed: boolean } {
  let line = startLine + 1;
  for (; line < endLine; line += 1) {
    const indent = getRelativeIndent(state, line);
    if (indent < 0 && !state.isEmpty(line)) {
      break;
    }
    const closer = matchLine(state, line, CLOSER_PATTERN)?.[0];
    if (indent < CODE_INDENT && closer?.startsWith(marker)) {
      return { contentEndLine: line, isClosed: true };
    }
  }
  return { contentEndLine: line, isClosed: false };
}

/** Docusaurus' `mdx-code-block` fence holds live MDX, often a single tag. */
export function parseMdxCodeBlock(
  state: StateBlock,
  startLine: number,
  endLine: number,
  isSilent: boolean,
): boolean {
  const marker = matchLine(state, startLine, OPENER_PATTERN)?.[1];
  if (marker === undefined || isSilent) {
    // The `fence` rule decides whether the line ends a paragraph.
    return false;
  }
  const { contentEndLine, isClosed } = findFenceEnd(
    state,
    marker,
    startLine,
    endLine,
  );
  const token = openGroup(state, startLine);
  const outerLineMax = state.lineMax;
  state.lineMax = contentEndLine;
  state.md.block.tokenize(state, startLine + 1, contentEndLine);
  state.lineMax = outerLineMax;
  state.line = contentEndLine + (isClosed ? 1 : 0);
  closeGroup(state, token);
  return true;
}
