import type { StateBlock } from 'markdown-it';
import { getTagCategory } from '../../html/tagNames';
import {
  findLine,
  getBlockEnvironment,
  getLineEnd,
  getLineStart,
  getMarkupLimit,
  reportUnclosedMarkup,
} from '../environment';
import type { Markup } from '../MarkupScanner';

/** Bounds the work on one very long line. */
const MAX_LEADING_MARKUP_COUNT = 200;

/** The tags, comments and expressions at the start of a line. */
export interface LeadingMarkup {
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
    const markup = scanner.scan(index, limit);
    if (scanner.hasReachedLimit) {
      reportUnclosedMarkup(state, line, limit);
    }
    const markupLastLine = markup
      ? findLine(state, lastLine, markup.end)
      : lastLine;
    if (!markup || !isContiguous(state, lastLine, markupLastLine)) {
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
