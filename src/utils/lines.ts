export function countLineBreaks(text: string): number {
  // On Hermes, one `split` is several times faster than `indexOf` for each line.
  return text.includes('\n') ? text.split('\n').length - 1 : 0;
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
