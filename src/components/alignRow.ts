import type { FlashListRef } from '@shopify/flash-list';

/** A position in a list. A new object requests a new scroll. */
export interface RowTarget {
  rowIndex: number;
  /** How far down the row the position is, from 0 to 1. */
  rowFraction: number;
  /** The space to leave above the position, in dp. */
  topInset: number;
}

const CHECK_INTERVAL_MS = 50;
/** Outlasts the 100 ms for which FlashList repeats its own initial scroll. */
const STABLE_CHECK_COUNT = 3;
const MAX_CHECK_COUNT = 40;

export function getMaxScrollOffset<Item>(list: FlashListRef<Item>): number {
  const contentHeight =
    list.getFirstItemOffset() + list.getChildContainerDimensions().height;
  return Math.max(0, contentHeight - list.getWindowSize().height);
}

/** Returns the scroll offset for `target`, clamped to the scrollable range. */
export function getTargetOffset<Item>(
  list: FlashListRef<Item>,
  { rowIndex, rowFraction, topInset }: RowTarget,
): number {
  if (rowIndex === 0 && rowFraction === 0) {
    return 0;
  }
  const { y = 0, height = 0 } = list.getLayout(rowIndex) ?? {};
  const offset =
    list.getFirstItemOffset() + y + height * rowFraction - topInset;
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

/**
 * A scroll view that is already at `offset` sends no event, so FlashList would
 * keep the rows of an initial offset that a short document never reaches. Only
 * `scrollToIndex` updates them without an event.
 */
function mountRowsAt<Item>(list: FlashListRef<Item>, offset: number) {
  return list.scrollToIndex({
    index: 0,
    viewOffset: offset - list.getFirstItemOffset(),
  });
}

/**
 * Scrolls to `target`, whose `rowIndex` is an index into the list's `data`,
 * until measuring the rows around it no longer moves it.
 *
 * `scrollToIndex` with the target's own index is not safe: it restarts
 * synchronously whenever a height estimate changes, and with uneven rows it
 * exceeds React's limit on nested updates.
 */
export async function alignRow<Item>(
  list: FlashListRef<Item>,
  target: RowTarget,
  isCancelled: () => boolean,
): Promise<void> {
  let previousOffset: number | null = null;
  let stableCount = 0;
  for (let count = 0; count < MAX_CHECK_COUNT && !isCancelled(); count++) {
    const offset = getTargetOffset(list, target);
    stableCount = offset === previousOffset ? stableCount + 1 : 0;
    previousOffset = offset;
    const isStable = stableCount === STABLE_CHECK_COUNT;
    if (!isAtTarget(list, target)) {
      list.scrollToOffset({ offset, animated: false });
      if (isStable || offset === 0) {
        void mountRowsAt(list, offset);
      }
    }
    if (isStable) {
      return;
    }
    await new Promise<void>(resolve => setTimeout(resolve, CHECK_INTERVAL_MS));
  }
}
