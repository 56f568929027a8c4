import { useContext, useEffect } from 'react';
import { useLatestCallback } from '../../components/useLatestCallback';
import { useBlockScope } from '../rows/BlockContext';
import { getCurrentMatchIndex, type MatchMark } from '../rows/marks';
import { MatchContext, useRenderEnvironment } from '../rows/RenderContext';
import type { RowOfType } from '../rows/types';

/** The horizontal extent of a match in a fence or table, in dp. */
interface MatchExtent {
  start: number;
  end: number;
}

/** Scrolls a fence or table sideways when the current match moves into it. */
export function useMatchScroll(
  row: RowOfType<'code' | 'table'>,
  contentWidth: number,
  findExtent: (match: MatchMark) => MatchExtent | null,
): void {
  const { scrollOffsets } = useRenderEnvironment().rowStore.getState();
  const viewWidth = useBlockScope().columnWidth;
  const pageMatch = useContext(MatchContext);
  const match =
    getCurrentMatchIndex(pageMatch, row.passage) === null ? null : pageMatch;
  const { blockKey } = row.chunk;

  const scrollToMatch = useLatestCallback(() => {
    const extent = match && findExtent(match);
    const offset = scrollOffsets.getState()[blockKey] ?? 0;
    if (extent && (extent.start < offset || extent.end > offset + viewWidth)) {
      const centeredOffset = (extent.start + extent.end - viewWidth) / 2;
      const maxOffset = Math.min(extent.start, contentWidth - viewWidth);
      scrollOffsets.setState({
        [blockKey]: Math.max(0, Math.min(centeredOffset, maxOffset)),
      });
    }
  });
  useEffect(scrollToMatch, [match, blockKey, scrollToMatch]);
}
