import { yieldToEventLoop } from './yieldToEventLoop';

const TIME_SLICE_MS = 12;

/** Returns a function that yields to the event loop once a time slice is used. */
export function createTimeSlicer(): () => Promise<void> {
  let deadline = Date.now() + TIME_SLICE_MS;
  return async function yieldIfDue() {
    if (Date.now() >= deadline) {
      await yieldToEventLoop();
      deadline = Date.now() + TIME_SLICE_MS;
    }
  };
}
