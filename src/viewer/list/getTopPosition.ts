import type { FlashListRef } from '@shopify/flash-list';

/** A row with less than this many dp on screen has been scrolled past. */
const MIN_VISIBLE_HEIGHT = 8;

/** Returns the item at the top of the list, and how far down it the top edge is. */
export function getTopPosition<Item>(list: FlashListRef<Item>) {
  const topOffset =
    list.getAbsoluteLastScrollOffset() -
    list.getFirstItemOffset() +
    MIN_VISIBLE_HEIGHT;
  const index = list.getFirstVisibleIndex();
  const { y = 0, height = 0 } = list.getLayout(index) ?? {};
  return topOffset >= y + height
    ? { index: index + 1, fraction: 0 }
    : { index, fraction: Math.max(0, topOffset - y) / (height || 1) };
}
