import type { FlashListRef } from '@shopify/flash-list';

/** A position in a list. A new object requests a new scroll. */
export interface RowTarget {
  rowIndex: number;
  /** How far down the row the position is, from 0 to 1. */
  rowFraction: number;
  /** The space to leave above the position, in dp. */
  topInset: number;
}

/** Rows are measured as they mount, which can move the target of an attempt. */
const MAX_ATTEMPT_COUNT = 4;

export function getMaxScrollOffset<Item>(list: FlashListRef<Item>): number {
  const contentHeight =
    list.getFirstItemOffset() + list.getChildContainerDimensions().height;
  return Math.max(0, contentHeight - list.getWindowSize().height);
}

/**
 * Returns the `viewOffset` for `target`, clamped to the scrollable range.
 * Unclamped, FlashList would mount the rows of an offset that the scroll view
 * never reaches, and leave the top of a short document blank.
 */
function getViewOffset<Item>(
  list: FlashListRef<Item>,
  { rowIndex, rowFraction, topInset }: RowTarget,
): number {
  const { y = 0, height = 0 } = list.getLayout(rowIndex) ?? {};
  const rowOffset = list.getFirstItemOffset() + y;
  const scrollOffset = rowOffset + height * rowFraction - topInset;
  const clampedOffset = Math.min(scrollOffset, getMaxScrollOffset(list));
  return Math.max(0, clampedOffset) - rowOffset;
}

/** Scrolls to `target`, whose `rowIndex` is an index into the list's `data`. */
export async function alignRow<Item>(
  list: FlashListRef<Item>,
  target: RowTarget,
  isCancelled: () => boolean,
): Promise<void> {
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    const viewOffset = getViewOffset(list, target);
    await list.scrollToIndex({ index: target.rowIndex, viewOffset });
    if (isCancelled()) {
      return;
    }
    const { y = 0 } = list.getLayout(target.rowIndex) ?? {};
    const expectedOffset =
      list.getFirstItemOffset() + y + getViewOffset(list, target);
    if (Math.abs(expectedOffset - list.getAbsoluteLastScrollOffset()) <= 1) {
      return;
    }
  }
}
