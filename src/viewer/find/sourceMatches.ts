import type { Matcher } from '../../search/matcher';
import type { SourceIndex } from '../source/sourceIndex';
import { MAX_MATCH_COUNT, type PageMatch } from './types';

export function findSourceMatches(
  sourceIndex: SourceIndex,
  matcher: Matcher,
): PageMatch[] {
  const { text, rowOffsets, rowLines } = sourceIndex;
  let rowIndex = -1;
  let index = 0;
  return matcher.findMatches(text, MAX_MATCH_COUNT).map(({ start }) => {
    index += 1;
    while ((rowOffsets[rowIndex + 1] ?? Infinity) <= start) {
      rowIndex += 1;
      index = 0;
    }
    return {
      position: { line: rowLines[rowIndex] ?? 1, offset: start },
      index,
    };
  });
}
