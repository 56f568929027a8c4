/** Half of a frame at 60 Hz. */
const SLICE_DURATION_MS = 8;

/** Like `items.map`, but yields to the event loop between time slices. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let deadline = Date.now() + SLICE_DURATION_MS;
  for (const item of items) {
    if (Date.now() > deadline) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      deadline = Date.now() + SLICE_DURATION_MS;
    }
    results.push(mapItem(item));
  }
  return results;
}
