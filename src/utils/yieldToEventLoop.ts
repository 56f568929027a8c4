/** Resolves in a later task, so that input and rendering can run first. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}
