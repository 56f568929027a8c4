/** Returns a function that starts each operation after the previous one has settled. */
export function createSerialQueue() {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return function enqueueOperation<Result>(
    operation: () => Result | Promise<Result>,
  ): Promise<Result> {
    const result = lastOperation.then(operation);
    // The caller receives the failure. The next operation runs regardless.
    lastOperation = result.catch(() => undefined);
    return result;
  };
}
