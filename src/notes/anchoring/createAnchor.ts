import type { Anchor, UniqueContext } from '../../database/entities';
import { sliceCodePoints } from '../../utils/surrogatePairs';
import {
  createSelector,
  findMatches,
  getPositionKeys,
  groupByContext,
  MAX_MATCH_COUNT,
  type Selector,
} from './matches';
import {
  getLineRange,
  toCollapsedSpan,
  type Span,
  type TextIndex,
} from './textIndex';

export const MAX_QUOTE_LENGTH = 500;
const MAX_CONTEXT_LENGTH = 80;

/** Long enough to identify where a passage ends, short enough for a report. */
export const MAX_SUFFIX_LENGTH = 120;

/**
 * Blank lines at the edges of a selection stay in its range.
 * The limit leaves most of the quote and of the suffix for text.
 */
const MAX_PADDING_LENGTH = 40;

function trimSpan(source: string, { start, end }: Span): Span {
  const text = source.slice(start, end);
  return {
    start: end - text.trimStart().length,
    end: start + text.trimEnd().length,
  };
}

/** Returns the length to keep of the `whitespace` at an edge of a selection. */
function getPaddingLength(whitespace: string): number {
  return whitespace.includes('\n')
    ? Math.min(whitespace.length, MAX_PADDING_LENGTH)
    : 0;
}

function quoteSpan(
  index: TextIndex,
  span: Span,
): Pick<Anchor, 'startLine' | 'endLine' | 'quote' | 'quoteSuffix'> {
  const { source } = index;
  const { start, end } = span;
  const isTruncated = end - start > MAX_QUOTE_LENGTH;
  return {
    ...getLineRange(index, span),
    quote: sliceCodePoints(
      source,
      start,
      Math.min(end, start + MAX_QUOTE_LENGTH),
    ),
    quoteSuffix: isTruncated
      ? sliceCodePoints(source, end - MAX_SUFFIX_LENGTH, end)
      : null,
  };
}

/** Records what distinguishes the passage at `collapsedSpan` from other matches. */
function describeMatches(
  index: TextIndex,
  selector: Selector,
  collapsedSpan: Span,
) {
  const passageLength = collapsedSpan.end - collapsedSpan.start;
  const { starts, matchCount } = findMatches(index, selector);
  const { bothSides, oneSide } = groupByContext(
    index,
    selector,
    starts.map(start => ({ start, end: start + passageLength })),
  );
  // A match inside the context can take the passage's position after an edit.
  const hasAdjacentMatch = [selector.before, selector.after].some(context =>
    context.includes(selector.quote),
  );
  const needsBothSides =
    matchCount > 1 &&
    (oneSide.length > 0 || hasAdjacentMatch || matchCount === MAX_MATCH_COUNT);
  const requiredSides = needsBothSides ? 'bothSides' : 'eitherSide';
  const uniqueContext: UniqueContext =
    bothSides.length === 1 ? requiredSides : 'none';
  const spanIndex = bothSides.findIndex(
    span => span.start === collapsedSpan.start,
  );
  return {
    passageLength,
    initialMatchCount: matchCount,
    uniqueContext,
    ...getPositionKeys(index, bothSides, spanIndex),
  };
}

/** Describes `sourceSpan`, which must hold more than whitespace. */
export function createAnchor(index: TextIndex, sourceSpan: Span): Anchor {
  const { source } = index;
  const trimmedSpan = trimSpan(source, sourceSpan);
  if (trimmedSpan.start >= trimmedSpan.end) {
    throw new RangeError(
      `sourceSpan ${sourceSpan.start}..${sourceSpan.end} holds only whitespace`,
    );
  }
  const start =
    trimmedSpan.start -
    getPaddingLength(source.slice(sourceSpan.start, trimmedSpan.start));
  const end =
    trimmedSpan.end +
    getPaddingLength(source.slice(trimmedSpan.end, sourceSpan.end));
  const description = {
    ...quoteSpan(index, { start, end }),
    contextBefore: sliceCodePoints(source, start - MAX_CONTEXT_LENGTH, start),
    contextAfter: sliceCodePoints(source, end, end + MAX_CONTEXT_LENGTH),
  };
  const collapsedSpan = toCollapsedSpan(index, trimmedSpan);
  return {
    ...description,
    ...describeMatches(index, createSelector(description), collapsedSpan),
  };
}
