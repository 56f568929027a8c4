/** Joins the results of `getItem` for 1 to `count` with line breaks. */
export function joinLines(count: number, getItem: (number: number) => string) {
  return Array.from({ length: count }, (_, index) => getItem(index + 1)).join(
    '\n',
  );
}

/** "Section N" is on line 4N - 3, and "Body N" on line 4N - 1. */
export function createSections(count: number) {
  return joinLines(count, number => `## Section ${number}\n\nBody ${number}\n`);
}
