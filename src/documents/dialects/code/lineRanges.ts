export interface LineNumberRange {
  first: number;
  last: number;
}

/** Parses "1,3-4" or "1 3-4". Ranges stay ranges, because one can be huge. */
export function parseLineRanges(text: string): LineNumberRange[] {
  return Array.from(text.matchAll(/(\d+)(?:-(\d+))?/g), ([, first, last]) => ({
    first: Number(first),
    last: Number(last ?? first),
  }));
}
