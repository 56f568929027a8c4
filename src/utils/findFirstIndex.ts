/**
 * Binary search. `predicate` must be false for a prefix of `items` and true for
 * the rest. Returns the length of that prefix.
 */
export function findFirstIndex<Item>(
  items: ArrayLike<Item>,
  predicate: (item: Item) => boolean,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    const item = items[middle];
    if (item === undefined || predicate(item)) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}
