export function countLineBreaks(text: string): number {
  let count = 0;
  let offset = text.indexOf('\n');
  while (offset !== -1) {
    count += 1;
    offset = text.indexOf('\n', offset + 1);
  }
  return count;
}

/** Returns the offset of the first line break from `offset` on, or the length of `text`. */
export function findLineEnd(text: string, offset: number): number {
  const lineEnd = text.indexOf('\n', offset);
  return lineEnd < 0 ? text.length : lineEnd;
}

/** Returns the offset after `lineCount` line breaks from `start` on, or the length of `text`. */
export function skipLines(
  text: string,
  start: number,
  lineCount: number,
): number {
  let offset = start;
  for (let count = 0; count < lineCount && offset < text.length; count++) {
    offset = findLineEnd(text, offset) + 1;
  }
  return Math.min(offset, text.length);
}
