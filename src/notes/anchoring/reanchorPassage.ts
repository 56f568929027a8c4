import type { Anchor, NoteStatus } from '../../database/entities';
import { createAnchor } from './createAnchor';
import {
  createSelector,
  findMatches,
  findOffsets,
  getPositionKeys,
  groupByContext,
  hasContextAfter,
  type Selector,
} from './matches';
import {
  getLineRange,
  getLineSpan,
  toSourceSpan,
  type Span,
  type TextIndex,
} from './textIndex';

/** A long passage that grew more than this has probably lost its end. */
const MAX_GROWTH_FACTOR = 2;

function getOnlySpan(spans: Span[]): Span | undefined {
  return spans.length === 1 ? spans[0] : undefined;
}

/** Extends a match over the whitespace that the quote had at its edges. */
function toPaddedSpan(index: TextIndex, anchor: Anchor, match: Span): Span {
  const { source } = index;
  const head = anchor.quote;
  const tail = anchor.quoteSuffix ?? anchor.quote;
  let { start, end } = toSourceSpan(index, match);
  let headOffset = head.length - head.trimStart().length;
  while (headOffset > 0 && head[headOffset - 1] === source[start - 1]) {
    headOffset -= 1;
    start -= 1;
  }
  let tailOffset = tail.trimEnd().length;
  while (tailOffset < tail.length && tail[tailOffset] === source[end]) {
    tailOffset += 1;
    end += 1;
  }
  return { start, end };
}

/** Completes a long passage whose length changed or is unknown. */
function findSuffix(
  index: TextIndex,
  anchor: Anchor,
  selector: Selector,
  { start, end }: Span,
): Span | undefined {
  const suffix = selector.suffix ?? '';
  const getLines = (span: Span) =>
    getLineRange(index, toPaddedSpan(index, anchor, span));
  const findSpans = (searchLength: number) =>
    findOffsets(index.collapsed.slice(start, start + searchLength), suffix)
      .map(offset => ({ start, end: start + offset + suffix.length }))
      .filter(span => span.end >= end);

  if (anchor.passageLength > 0) {
    const spans = findSpans(anchor.passageLength * MAX_GROWTH_FACTOR);
    return getOnlySpan(
      spans.filter(span => hasContextAfter(index, selector, span)),
    );
  }
  const { startLine } = getLines({ start, end });
  const endLine = startLine + anchor.endLine - anchor.startLine;
  const lineSpan = getLineSpan(index, { startLine, endLine });
  return findSpans(lineSpan.end - lineSpan.start)
    .filter(span => getLines(span).endLine === endLine)
    .pop();
}

/** Returns the passage that starts with the quote at `start`, if it ends as expected. */
function completeMatch(
  index: TextIndex,
  anchor: Anchor,
  selector: Selector,
  start: number,
): Span | undefined {
  const quoteMatch = { start, end: start + selector.quote.length };
  if (selector.suffix === null) {
    return quoteMatch;
  }
  const end = start + anchor.passageLength;
  const suffixStart = end - selector.suffix.length;
  return end > start && index.collapsed.startsWith(selector.suffix, suffixStart)
    ? { start, end }
    : findSuffix(index, anchor, selector, quoteMatch);
}

function countParagraphs(text: string): number {
  return text.trim().split(/\n\s*\n/).length;
}

/**
 * A deletion can join two pieces of text into a new match of a unique quote. So a
 * match with no agreeing context must hold a word, and have the same paragraphs.
 */
function isPlausibleMatch(
  index: TextIndex,
  anchor: Anchor,
  selector: Selector,
  span: Span,
): boolean {
  const { bothSides, oneSide } = groupByContext(index, selector, [span]);
  if (bothSides.length + oneSide.length > 0 || selector.suffix !== null) {
    return true;
  }
  const { start, end } = toSourceSpan(index, span);
  return (
    /[\p{L}\p{N}]/u.test(anchor.quote) &&
    countParagraphs(index.source.slice(start, end)) ===
      countParagraphs(anchor.quote)
  );
}

/** Chooses among several matches, or a single match of a repeated quote. */
function disambiguateMatches(
  index: TextIndex,
  anchor: Anchor,
  selector: Selector,
  spans: Span[],
  matchCount: number,
): Span | undefined {
  if (anchor.uniqueContext === 'unknown') {
    const spansOnSameLines = spans.filter(span => {
      const range = getLineRange(index, toPaddedSpan(index, anchor, span));
      return (
        range.startLine === anchor.startLine && range.endLine === anchor.endLine
      );
    });
    return matchCount >= anchor.initialMatchCount
      ? spansOnSameLines[0]
      : undefined;
  }
  const { bothSides, oneSide } = groupByContext(index, selector, spans);
  if (anchor.uniqueContext === 'none') {
    return bothSides.find((_, spanIndex) => {
      const keys = getPositionKeys(index, bothSides, spanIndex);
      return (
        keys.positionFromStart === anchor.positionFromStart ||
        keys.positionFromEnd === anchor.positionFromEnd
      );
    });
  }
  if (bothSides.length > 0) {
    return getOnlySpan(bothSides);
  }
  // With fewer matches than before, the passage itself may be the one removed.
  return anchor.uniqueContext === 'eitherSide' &&
    matchCount >= anchor.initialMatchCount
    ? getOnlySpan(oneSide)
    : undefined;
}

interface ReanchorResult {
  status: NoteStatus;
  anchor: Anchor;
}

/**
 * Finds the passage of `anchor` in a changed document. The result describes the
 * passage as it is now, or keeps the old lines when it is absent or ambiguous.
 */
export function reanchorPassage(
  index: TextIndex,
  anchor: Anchor,
): ReanchorResult {
  const selector = createSelector(anchor);
  const { starts, matchCount } = findMatches(index, selector);
  const spans = starts.flatMap(
    start => completeMatch(index, anchor, selector, start) ?? [],
  );
  const match =
    matchCount === 1 && anchor.initialMatchCount === 1
      ? spans.find(span => isPlausibleMatch(index, anchor, selector, span))
      : disambiguateMatches(index, anchor, selector, spans, matchCount);
  if (match) {
    const span = toPaddedSpan(index, anchor, match);
    return { status: 'open', anchor: createAnchor(index, span) };
  }
  // Once the quote is known to repeat, a later single match proves nothing.
  const initialMatchCount = Math.max(anchor.initialMatchCount, matchCount);
  return { status: 'stale', anchor: { ...anchor, initialMatchCount } };
}
