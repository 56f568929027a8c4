import { useCallback, useState } from 'react';

/**
 * FlashList lays out every item of its `data` in one task, so it gets only
 * this many rows on each side of the initial row, and as many more whenever
 * scrolling nears an end.
 */
const PAGE_ROW_COUNT = 500;

/** Returns the half-open range of row indices that the list holds. */
export function useRowWindow(initialRowIndex: number, rowCount: number) {
  const [startIndex, setStartIndex] = useState(
    Math.max(0, initialRowIndex - PAGE_ROW_COUNT),
  );
  const [endIndex, setEndIndex] = useState(initialRowIndex + PAGE_ROW_COUNT);

  const extendStart = useCallback(
    () => setStartIndex(index => Math.max(0, index - PAGE_ROW_COUNT)),
    [],
  );
  const extendEnd = useCallback(
    () => setEndIndex(index => index + PAGE_ROW_COUNT),
    [],
  );

  // While FlashList lays out `initialScrollIndex`, it moves the items up to
  // that index and leaves later ones at their estimated offsets. With tall rows
  // these overlap, and it mounts the wrong ones. So the later rows are added
  // after the first layout, which is still before the first paint.
  const [hasLaterRows, setHasLaterRows] = useState(initialRowIndex === 0);
  const currentEndIndex = hasLaterRows ? endIndex : initialRowIndex + 1;

  return {
    startIndex: Math.min(startIndex, rowCount),
    endIndex: Math.min(currentEndIndex, rowCount),
    isAtEnd: hasLaterRows && endIndex >= rowCount,
    extendStart: startIndex > 0 ? extendStart : undefined,
    extendEnd: hasLaterRows && endIndex < rowCount ? extendEnd : undefined,
    onFirstLayout: hasLaterRows ? undefined : () => setHasLaterRows(true),
  };
}
