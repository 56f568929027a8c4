import { isInsideSurrogatePair } from '../utils/surrogatePairs';
import type { MatchingLine } from './matcher';

export interface SnippetSegment {
  text: string;
  isMatch: boolean;
}

/** Keeps the first match within the first row of text on a narrow phone. */
const MAX_LEADING_LENGTH = 24;
/** Enough to fill two rows of text on a tablet. */
const MAX_TRAILING_LENGTH = 160;

function alignToCodePoint(text: string, offset: number): number {
  return isInsideSurrogatePair(text, offset) ? offset + 1 : offset;
}

/** Returns the text before `matchStart`, cut at a word when it is too long. */
function getLeadingText(text: string, matchStart: number): string {
  const leadingText = text.slice(0, matchStart).trimStart();
  if (leadingText.length <= MAX_LEADING_LENGTH) {
    return leadingText;
  }
  const start = alignToCodePoint(text, matchStart - MAX_LEADING_LENGTH);
  const context = text.slice(start, matchStart);
  return `…${context.replace(/^\S*\s+(?=\S)/, '')}`;
}

/** Returns the part of a line around its first match, split at the matches. */
export function createSnippet({
  text,
  ranges,
}: MatchingLine): SnippetSegment[] {
  const { start = 0, end: firstMatchEnd = 0 } = ranges[0] ?? {};
  const end = alignToCodePoint(text, firstMatchEnd + MAX_TRAILING_LENGTH);
  const segments = [{ text: getLeadingText(text, start), isMatch: false }];
  let offset = start;
  for (const range of ranges.filter(candidate => candidate.end <= end)) {
    segments.push(
      { text: text.slice(offset, range.start), isMatch: false },
      { text: text.slice(range.start, range.end), isMatch: true },
    );
    offset = range.end;
  }
  const ellipsis = end < text.length ? '…' : '';
  segments.push({ text: text.slice(offset, end) + ellipsis, isMatch: false });
  return segments.filter(segment => segment.text !== '');
}
