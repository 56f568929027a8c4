import type { StateBlock } from 'markdown-it';
import { getTagCategory } from '../../html/tagNames';
import {
  findLine,
  fitsInWindow,
  getLineText,
  getBlockEnvironment,
  getLineEnd,
  getLineStart,
  getMarkupLimit,
} from '../environment';
import type { Markup } from '../MarkupScanner';

/** Bounds the work on one very long line. */
const MAX_LEADING_MARKUP_COUNT = 200;

/** The text before a script tag that is neither in a code span nor followed by prose. */
const SCRIPT_START_PATTERN = /^[^`]*?(?=<(?:script|style)(?:\s|>(?![ .,])))/i;

/** The tags, comments and expressions at the start of a line. */
interface LeadingMarkup {
  markups: Markup[];
  /** The line on which the last of them ends. */
  lastLine: number;
  /** Whether no text follows them on `lastLine`. */
  isWholeLine: boolean;
}

/** Inside a block quote, the lines of the source still have their `>`. */
function isContiguous(
  state: StateBlock,
  firstLine: number,
  lastLine: number,
): boolean {
  for (let line = firstLine; line < lastLine; line++) {
    if (state.bMarks[line + 1] !== getLineEnd(state, line) + 1) {
      return false;
    }
  }
  return true;
}

/** Returns the last line of `markup`, which starts on `line`, or -1 if it cannot be read yet. */
function findMarkupLastLine(
  state: StateBlock,
  blockLine: number,
  line: number,
  markup: Markup,
): number {
  if (!fitsInWindow(state, blockLine, markup.end)) {
    return -1;
  }
  const lastLine = findLine(state, line, markup.end);
  return isContiguous(state, line, lastLine) ? lastLine : -1;
}

/** Returns the last line of a script or style sheet that starts inside `line`, or else `line`. */
export function skipScript(
  state: StateBlock,
  line: number,
  endLine: number,
): number {
  const text = getLineText(state, line);
  const match = text.includes('<') ? SCRIPT_START_PATTERN.exec(text) : null;
  if (!match) {
    return line;
  }
  const markup = getBlockEnvironment(state).scanner.scanMarkup(
    getLineStart(state, line) + match[0].length,
    getMarkupLimit(state, line, endLine),
  );
  return markup && fitsInWindow(state, line, markup.end)
    ? findLine(state, line, markup.end)
    : line;
}

export function scanLeadingMarkup(
  state: StateBlock,
  line: number,
  endLine: number,
): LeadingMarkup | null {
  let index = getLineStart(state, line);
  if (state.src[index] !== '<' && state.src[index] !== '{') {
    return null;
  }
  const { scanner } = getBlockEnvironment(state);
  const limit = getMarkupLimit(state, line, endLine);
  const markups: Markup[] = [];
  let lastLine = line;
  while (
    index < getLineEnd(state, lastLine) &&
    markups.length < MAX_LEADING_MARKUP_COUNT
  ) {
    const markup = scanner.scanMarkup(index, limit);
    const markupLastLine = markup
      ? findMarkupLastLine(state, line, lastLine, markup)
      : -1;
    if (!markup || markupLastLine < 0) {
      break;
    }
    markups.push(markup);
    lastLine = markupLastLine;
    index = state.skipSpaces(markup.end);
  }
  return markups.length > 0
    ? { markups, lastLine, isWholeLine: index >= getLineEnd(state, lastLine) }
    : null;
}

export function isBlockHtml(markup: Markup | undefined): boolean {
  return markup?.type === 'tag'
    ? getTagCategory(markup.tag.name) === 'block'
    : markup?.type === 'preformatted';
}
