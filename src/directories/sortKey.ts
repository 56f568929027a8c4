const NUMBER_WIDTH = 12;

/**
 * Returns a string whose code-unit order is the natural order of names: case
 * and accents are ignored, and "2" precedes "10". One key a name replaces
 * n log n calls of `Intl.Collator`, which on Hermes each enter native code.
 */
export function getSortKey(name: string): string {
  const decomposedName = /[^ -~]/.test(name)
    ? name.normalize('NFD').replace(/[\u0300-\u036f]/g, '')
    : name;
  return decomposedName
    .toLowerCase()
    .replace(/\d+/g, digits => digits.padStart(NUMBER_WIDTH, '0'));
}
