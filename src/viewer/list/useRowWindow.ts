import { useCallback, useState } from 'react';

/**
 * FlashList lays out every item of its `data` in one task, so it gets only
 * this many rows on each side of the initial row, and as many more whenever
 * scrolling nears an end.
 */
const PAGE_ROW_COUNT = 2000;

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

  return {
    startIndex: Math.min(startIndex, rowCount),
    endIndex: Math.min(endIndex, rowCount),
    extendStart: startIndex > 0 ? extendStart : undefined,
    extendEnd: endIndex < rowCount ? extendEnd : undefined,
  };
}
