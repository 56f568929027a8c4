/** Whether `offset` is between the two halves of a surrogate pair. */
export function isInsideSurrogatePair(text: string, offset: number): boolean {
  return (text.codePointAt(offset - 1) ?? 0) > 0xffff;
}

/** Like `slice`, but drops half of a surrogate pair at either end. */
export function sliceCodePoints(
  text: string,
  start: number,
  end: number,
): string {
  return text.slice(
    isInsideSurrogatePair(text, start) ? start + 1 : Math.max(start, 0),
    isInsideSurrogatePair(text, end) ? end - 1 : end,
  );
}
