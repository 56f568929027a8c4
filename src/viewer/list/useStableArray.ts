import { useState } from 'react';

function hasSameItems<Item>(first: Item[], second: Item[]): boolean {
  return (
    first === second ||
    (first.length === second.length &&
      first.every((item, index) => item === second[index]))
  );
}

/** Returns the previous array while `items` has the same items. */
export function useStableArray<Item>(items: Item[]): Item[] {
  const [stableItems, setStableItems] = useState(items);
  if (hasSameItems(stableItems, items)) {
    return stableItems;
  }
  setStableItems(items);
  return items;
}
