const NUMBER_WIDTH = 12;

/** On Hermes, this loop is faster than `replace` with a callback. */
function padNumbers(name: string): string {
  let paddedName = '';
  let copiedLength = 0;
  let digitCount = 0;
  for (let index = 0; index <= name.length; index++) {
    const character = name[index] ?? '';
    if (character >= '0' && character <= '9') {
      digitCount++;
    } else if (digitCount > 0) {
      const numberStart = index - digitCount;
      paddedName +=
        name.slice(copiedLength, numberStart) +
        name.slice(numberStart, index).padStart(NUMBER_WIDTH, '0');
      copiedLength = index;
      digitCount = 0;
    }
  }
  return paddedName + name.slice(copiedLength);
}

/**
 * Returns a string whose code-unit order is the natural order of names: case
 * and accents are ignored, and "2" precedes "10". One key a name replaces
 * n log n calls of `Intl.Collator`, which on Hermes each enter native code.
 */
export function getSortKey(name: string): string {
  const decomposedName = /[^ -~]/.test(name)
    ? name.normalize('NFD').replace(/[\u0300-\u036f]/g, '')
    : name;
  return padNumbers(decomposedName.toLowerCase());
}
