/** A comparator for ascending order. Strings compare by code unit, in any locale. */
export function compareValues<Value extends string | number>(
  first: Value,
  second: Value,
): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}
