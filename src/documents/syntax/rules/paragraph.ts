import type { StateBlock } from 'markdown-it';
import { MAX_PARAGRAPH_LENGTH } from '../../limits';
import { createContentTokens } from '../contentTokens';
import {
  CODE_INDENT,
  getBlockEnvironment,
  getIndent,
  getLineStart,
  getLineText,
  getRelativeIndent,
  hasIndentedCode,
} from '../environment';
import { trackTag } from '../openTags';
import { isBlockHtml, scanLeadingMarkup, skipScript } from './leadingMarkup';

// Replaces markdown-it's `paragraph` and `lheading` rules. Unlike them, it
// keeps a tag whole across blank lines, lets an indented block interrupt where
// there is no indented code, and has a maximum length.

function getContent(
  state: StateBlock,
  startLine: number,
  endLine: number,
): string {
  return state.md.utils.asciiTrim(
    endLine === startLine + 1
      ? getLineText(state, startLine)
      : state.getLines(startLine, endLine, state.blkIndent, false),
  );
}

/** Pushes the tokens for a range of lines with tags and inline content. */
export function pushContent(
  state: StateBlock,
  startLine: number,
  endLine: number,
): void {
  const { origin, openTagNames } = getBlockEnvironment(state);
  const tokens = createContentTokens(
    getContent(state, startLine, endLine),
    startLine,
    {
      kind: origin.kind,
      markdown: state.md,
      openTagNames,
      createToken: type => state.push(type, '', 0),
    },
  );
  for (const token of tokens) {
    if (token.type === 'tag') {
      trackTag(state, token, startLine);
    }
  }
  state.line = endLine;
}

/** Returns the heading level that `line` gives the lines above it, or 0. */
function getSetextLevel(state: StateBlock, line: number): number {
  const marker = state.src[getLineStart(state, line)];
  const indent = getRelativeIndent(state, line);
  if (
    (marker !== '=' && marker !== '-') ||
    indent < 0 ||
    indent >= CODE_INDENT
  ) {
    return 0;
  }
  if (!/^(?:=+|-+)[ \t]*$/.test(getLineText(state, line))) {
    return 0;
  }
  return marker === '=' ? 1 : 2;
}

function startsBlock(
  state: StateBlock,
  line: number,
  endLine: number,
): boolean {
  const indent = getRelativeIndent(state, line);
  // A block quote has already checked the lines that it marks as negative.
  if (
    getIndent(state, line) < 0 ||
    (indent >= CODE_INDENT && hasIndentedCode(state))
  ) {
    return false;
  }
  const { blkIndent, parentType } = state;
  state.blkIndent += indent >= CODE_INDENT ? indent : 0;
  state.parentType = 'paragraph';
  const isBlock = state.md.block.ruler
    .getRules('paragraph')
    .some(rule => rule(state, line, endLine, true));
  state.blkIndent = blkIndent;
  state.parentType = parentType;
  return isBlock;
}

function pushHeading(
  state: StateBlock,
  level: number,
  startLine: number,
  markerLine: number,
) {
  state.line = markerLine + 1;
  state.push('heading_open', `h${level}`, 1).map = [startLine, state.line];
  state.push('inline', '', 0).content = getContent(
    state,
    startLine,
    markerLine,
  );
  state.push('heading_close', `h${level}`, -1);
}

export function parseParagraph(
  state: StateBlock,
  startLine: number,
  endLine: number,
): boolean {
  const leading = scanLeadingMarkup(state, startLine, endLine);
  const isHtml =
    leading !== null &&
    (leading.isWholeLine || isBlockHtml(leading.markups[0]));
  const maxIndex = getLineStart(state, startLine) + MAX_PARAGRAPH_LENGTH;
  let line = skipScript(state, leading?.lastLine ?? startLine, endLine) + 1;
  while (line < endLine && !state.isEmpty(line)) {
    const setextLevel = isHtml ? 0 : getSetextLevel(state, line);
    if (getLineStart(state, line) > maxIndex) {
      break;
    }
    if (setextLevel > 0) {
      pushHeading(state, setextLevel, startLine, line);
      return true;
    }
    if (startsBlock(state, line, endLine)) {
      break;
    }
    const lastLine = scanLeadingMarkup(state, line, endLine)?.lastLine ?? line;
    line = skipScript(state, lastLine, endLine) + 1;
  }
  pushContent(state, startLine, line);
  return true;
}
