import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { getMaxScrollOffset, type RowTarget } from '../../components/alignRow';
import { useLatestCallback } from '../../components/useLatestCallback';
import { space } from '../../theme';
import { getTopPosition } from './getTopPosition';
import { useDrawDistance } from './useDrawDistance';
import { useRowAlignment } from './useRowAlignment';
import { useRowWindow } from './useRowWindow';
import { useStableArray } from './useStableArray';

export interface RowListProps<Row> {
  accessibilityLabel: string;
  rowCount: number;
  getRow: (rowIndex: number) => Row | undefined;
  getRowType?: (row: Row) => string;
  renderRow: (row: Row) => ReactElement;
  footer: ReactElement | null;
  target: RowTarget;
  /** Called when the user scrolls, with the position at the top of the list. */
  onTopRowChange: (row: Row, rowFraction: number) => void;
  /** `progress` runs from 0 at the start of the list to 1 at its end. */
  onProgressChange: (progress: number) => void;
}

interface WindowedListProps<Row> extends RowListProps<Row> {
  onFarTarget: () => void;
}

/** The footer is an item, because FlashList's scroll range leaves out `ListFooterComponent`. */
const FOOTER_ITEM = 'footer';

/** FlashList mounts two rows a pass by default, and each pass renders the list again. */
const FIRST_LAYOUT_PROPS = { initialDrawBatchSize: 8 };

type Item<Row> = Row | typeof FOOTER_ITEM;

function getItemKey(item: Item<{ key: string }>): string {
  return item === FOOTER_ITEM ? FOOTER_ITEM : item.key;
}

export default function WindowedList<Row extends { key: string }>({
  accessibilityLabel,
  rowCount,
  getRow,
  getRowType,
  renderRow,
  footer,
  target,
  onTopRowChange,
  onProgressChange,
  onFarTarget,
}: WindowedListProps<Row>) {
  const listRef = useRef<FlashListRef<Item<Row>>>(null);
  const {
    startIndex,
    endIndex,
    isAtEnd,
    extendStart,
    extendEnd,
    onFirstLayout,
  } = useRowWindow(target.rowIndex, rowCount);
  const hasFooter = footer !== null && isAtEnd;
  const windowItems = useMemo(
    () =>
      Array.from(
        { length: endIndex - startIndex + (hasFooter ? 1 : 0) },
        (_, index): Item<Row> => getRow(startIndex + index) ?? FOOTER_ITEM,
      ),
    [startIndex, endIndex, hasFooter, getRow],
  );

  // Most slices add rows after the window. While the props of FlashList stay
  // the same, it neither renders nor measures its rows again.
  const items = useStableArray(windowItems);

  const reportProgress = useLatestCallback(() => {
    const list = listRef.current;
    if (list !== null) {
      const windowProgress =
        list.getAbsoluteLastScrollOffset() / (getMaxScrollOffset(list) || 1);
      const rowIndex = startIndex + windowProgress * (endIndex - startIndex);
      onProgressChange(Math.max(0, Math.min(1, rowIndex / rowCount)));
    }
  });

  const alignment = useRowAlignment({
    listRef,
    target,
    startIndex,
    onFarTarget,
    onAligned: reportProgress,
  });

  const handleScroll = useLatestCallback(() => {
    const list = listRef.current;
    reportProgress();
    if (list !== null && alignment.hasUserScrolled(list)) {
      const { index, fraction } = getTopPosition(list);
      const row = getRow(startIndex + index);
      if (row) {
        onTopRowChange(row, fraction);
      }
    }
  });

  // In a browser, `keyboardDismissMode` would also blur the find field on each jump.
  const handleDragStart = useLatestCallback(() => {
    Keyboard.dismiss();
    alignment.release();
  });

  const drawDistance = useDrawDistance();
  const handleLoad = useLatestCallback(alignment.handleLoad);
  const renderItem = useCallback(
    ({ item }: { item: Item<Row> }) =>
      item === FOOTER_ITEM ? footer : renderRow(item),
    [footer, renderRow],
  );
  const getItemType = useCallback(
    (item: Item<Row>) => (item === FOOTER_ITEM ? item : getRowType?.(item)),
    [getRowType],
  );
  const { rowIndex: initialRowIndex, topInset } = alignment.initialTarget;
  const [initialScrollParams] = useState({ viewOffset: -topInset });

  return (
    <FlashList
      ref={listRef}
      accessibilityLabel={accessibilityLabel}
      data={items}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      initialScrollIndex={initialRowIndex - startIndex || undefined}
      initialScrollIndexParams={initialScrollParams}
      drawDistance={drawDistance}
      overrideProps={FIRST_LAYOUT_PROPS}
      onCommitLayoutEffect={onFirstLayout ?? alignment.handleLayout}
      onLoad={handleLoad}
      onScroll={handleScroll}
      onTouchStart={alignment.release}
      onScrollBeginDrag={handleDragStart}
      onStartReached={extendStart}
      onStartReachedThreshold={4}
      onEndReached={extendEnd}
      onEndReachedThreshold={4}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.sm },
});
