import { createTimeSlicer } from './timeSlicer';

/** Like `items.map`, but yields to the event loop between time slices. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const yieldIfDue = createTimeSlicer();
  const results: Result[] = [];
  for (const item of items) {
    await yieldIfDue();
    results.push(mapItem(item));
  }
  return results;
}
