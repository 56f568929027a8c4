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

function getRowOffset<Item>(
  list: FlashListRef<Item>,
  rowIndex: number,
): number {
  return list.getFirstItemOffset() + (list.getLayout(rowIndex)?.y ?? 0);
}

/**
 * Returns the scroll offset for `target`, clamped to the scrollable range.
 * Unclamped, FlashList would mount the rows of an offset that the scroll view
 * never reaches, and leave the top of a short document blank.
 */
export function getTargetOffset<Item>(
  list: FlashListRef<Item>,
  { rowIndex, rowFraction, topInset }: RowTarget,
): number {
  if (rowIndex === 0 && rowFraction === 0) {
    return 0;
  }
  const rowHeight = list.getLayout(rowIndex)?.height ?? 0;
  const offset =
    getRowOffset(list, rowIndex) + rowHeight * rowFraction - topInset;
  return Math.max(0, Math.min(offset, getMaxScrollOffset(list)));
}

export function isAtTarget<Item>(
  list: FlashListRef<Item>,
  target: RowTarget,
): boolean {
  const distance =
    getTargetOffset(list, target) - list.getAbsoluteLastScrollOffset();
  return Math.abs(distance) <= 1;
}

/** Scrolls to `target`, whose `rowIndex` is an index into the list's `data`. */
export async function alignRow<Item>(
  list: FlashListRef<Item>,
  target: RowTarget,
  isCancelled: () => boolean,
): Promise<void> {
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    const targetOffset = getTargetOffset(list, target);
    await list.scrollToIndex({
      index: target.rowIndex,
      viewOffset: targetOffset - getRowOffset(list, target.rowIndex),
    });
    if (
      isCancelled() ||
      isAtTarget(list, target) ||
      // The target has not moved, so the user has scrolled away from it.
      getTargetOffset(list, target) === targetOffset
    ) {
      return;
    }
  }
}
