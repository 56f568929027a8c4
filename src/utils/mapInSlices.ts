import { forEachInSlices } from './timeSlicer';

/** Like `items.map`, but yields to the event loop between time slices. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  await forEachInSlices(items, item => results.push(mapItem(item)));
  return results;
}
