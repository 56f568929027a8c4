import { yieldToEventLoop } from './yieldToEventLoop';

const TIME_SLICE_MS = 12;

/**
 * Returns a function that yields to the event loop once a time slice is used.
 * Before that it returns null, so that a hot loop can skip the `await`.
 */
export function createTimeSlicer(): () => Promise<void> | null {
  let deadline = Date.now() + TIME_SLICE_MS;
  async function startNextSlice() {
    await yieldToEventLoop();
    deadline = Date.now() + TIME_SLICE_MS;
  }
  return () => (Date.now() >= deadline ? startNextSlice() : null);
}

/** Visits `items` in time slices, until `isDone`. */
export async function forEachInSlices<Item>(
  items: Iterable<Item>,
  visitItem: (item: Item) => void,
  isDone = () => false,
): Promise<void> {
  const yieldIfDue = createTimeSlicer();
  for (const item of items) {
    const nextSlice = yieldIfDue();
    if (nextSlice) {
      await nextSlice;
    }
    if (isDone()) {
      return;
    }
    visitItem(item);
  }
}
