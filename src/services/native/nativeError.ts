/** Returns the `code` with which a native module rejected. On iOS, `error` need not be an `Error`. */
export function getNativeErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error
    ? error.code
    : undefined;
}
