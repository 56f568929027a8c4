import type { Anchor } from '../../database/entities';
import { isWordBoundary } from '../../utils/wordBoundary';
import { collapseWhitespace, type Span, type TextIndex } from './textIndex';

/** Bounds the work for a quote such as "}" in a large file. */
export const MAX_MATCH_COUNT = 1000;

/** The strings of an anchor, with whitespace collapsed. */
export interface Selector {
  quote: string;
  suffix: string | null;
  before: string;
  after: string;
}

export function createSelector(
  anchor: Pick<
    Anchor,
    'quote' | 'quoteSuffix' | 'contextBefore' | 'contextAfter'
  >,
): Selector {
  return {
    quote: collapseWhitespace(anchor.quote),
    suffix:
      anchor.quoteSuffix === null
        ? null
        : collapseWhitespace(anchor.quoteSuffix),
    before: collapseWhitespace(anchor.contextBefore),
    after: collapseWhitespace(anchor.contextAfter),
  };
}

/** Returns the first `MAX_MATCH_COUNT` offsets of `pattern`, overlaps included. */
export function findOffsets(text: string, pattern: string): number[] {
  const offsets: number[] = [];
  let offset = text.indexOf(pattern);
  while (offset !== -1 && offsets.length < MAX_MATCH_COUNT) {
    offsets.push(offset);
    offset = text.indexOf(pattern, offset + 1);
  }
  return offsets;
}

interface Matches {
  /** Offsets in the collapsed text at which the quote starts. */
  starts: number[];
  /** The number of matches in the document, at most `MAX_MATCH_COUNT`. */
  matchCount: number;
}

/**
 * Finds the quote as whole words. For a quote with `MAX_MATCH_COUNT` matches,
 * `starts` holds only those that follow the context, or none if they are as many.
 */
export function findMatches(
  { collapsed }: TextIndex,
  { quote, suffix, before }: Selector,
): Matches {
  const isWholeWords = (start: number) =>
    isWordBoundary(collapsed, start) &&
    (suffix !== null || isWordBoundary(collapsed, start + quote.length));

  const offsets = findOffsets(collapsed, quote);
  if (offsets.length < MAX_MATCH_COUNT) {
    const starts = offsets.filter(isWholeWords);
    return { starts, matchCount: starts.length };
  }
  const starts = [before, `${before} `].flatMap(prefix =>
    findOffsets(collapsed, prefix + quote).map(start => start + prefix.length),
  );
  return {
    starts: starts.length < MAX_MATCH_COUNT ? starts.filter(isWholeWords) : [],
    matchCount: MAX_MATCH_COUNT,
  };
}

/** An empty context, as at the start of a file, agrees with any text. */
function hasContextBefore(
  { collapsed }: TextIndex,
  { before }: Selector,
  { start }: Span,
): boolean {
  const contextEnd = collapsed[start - 1] === ' ' ? start - 1 : start;
  return collapsed.endsWith(before, contextEnd);
}

export function hasContextAfter(
  { collapsed }: TextIndex,
  { after }: Selector,
  { end }: Span,
): boolean {
  return collapsed.startsWith(after, collapsed[end] === ' ' ? end + 1 : end);
}

/** Groups `spans` by the sides on which the context of `selector` agrees. */
export function groupByContext(
  index: TextIndex,
  selector: Selector,
  spans: Span[],
): { bothSides: Span[]; oneSide: Span[] } {
  const bothSides: Span[] = [];
  const oneSide: Span[] = [];
  for (const span of spans) {
    const agreesBefore = hasContextBefore(index, selector, span);
    const agreesAfter = hasContextAfter(index, selector, span);
    if (agreesBefore && agreesAfter) {
      bothSides.push(span);
    } else if (
      (agreesBefore && selector.before !== '') ||
      (agreesAfter && selector.after !== '')
    ) {
      oneSide.push(span);
    }
  }
  return { bothSides, oneSide };
}

/**
 * Identifies `spans[spanIndex]` among matches whose context is identical: by its
 * rank, their number, and its distance from each end of the document. An edit on
 * one side of the passage keeps the key of the other side.
 */
export function getPositionKeys(
  { collapsed }: TextIndex,
  spans: Span[],
  spanIndex: number,
): Pick<Anchor, 'positionFromStart' | 'positionFromEnd'> {
  const span = spans[spanIndex];
  const rank = `${spanIndex}/${spans.length}`;
  return {
    positionFromStart: span ? `${rank}@${span.start}` : null,
    positionFromEnd: span ? `${rank}@${collapsed.length - span.end}` : null,
  };
}
