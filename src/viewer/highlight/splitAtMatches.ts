import type { Matcher } from '../../search/matcher';

export interface TextSegment {
  text: string;
  match: 'current' | 'other' | null;
}

/** Bounds the number of spans in one very long paragraph or line. */
const MAX_HIGHLIGHT_COUNT = 200;

/**
 * Splits each of `texts` at the matches in their concatenation, so that a
 * match can span several differently styled texts.
 */
export function splitAtMatches(
  texts: readonly string[],
  matcher: Matcher,
  currentIndex: number | 'all' | null,
): TextSegment[][] {
  const ranges = matcher.findMatches(texts.join(''), MAX_HIGHLIGHT_COUNT);
  let rangeIndex = 0;
  let offset = 0;
  return texts.map(text => {
    const segments: TextSegment[] = [];
    const textStart = offset;
    const textEnd = textStart + text.length;
    while (offset < textEnd) {
      const range = ranges[rangeIndex] ?? { start: Infinity, end: Infinity };
      const isMatch = range.start <= offset;
      const isCurrent = currentIndex === 'all' || currentIndex === rangeIndex;
      const matchKind = isCurrent ? 'current' : 'other';
      const end = Math.min(textEnd, isMatch ? range.end : range.start);
      segments.push({
        text: text.slice(offset - textStart, end - textStart),
        match: isMatch ? matchKind : null,
      });
      offset = end;
      if (offset === range.end) {
        rangeIndex += 1;
      }
    }
    return segments;
  });
}
