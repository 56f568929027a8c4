import type { Span } from '../../src/notes/anchoring/textIndex';

/** Returns an integer from 0 to `limit - 1`. */
export type RandomInteger = (limit: number) => number;

/** A linear congruential generator, so that a seed reproduces a run. */
export function createRandomInteger(seed: number): RandomInteger {
  let state = seed;
  return limit => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return Math.floor((state / 2 ** 32) * limit);
  };
}

/** Part of an edited text, with its offset in the original unless it is new. */
export interface Segment {
  text: string;
  origin: number | null;
}

export const EDIT_KINDS = [
  'insert',
  'delete',
  'move',
  'reflow',
  'duplicate',
] as const;

type EditKind = (typeof EDIT_KINDS)[number];

/** Applies an edit to the lines in `block`. `target` is a line start outside it. */
export function applyEdit(
  text: string,
  kind: EditKind,
  block: Span,
  target: number,
): Segment[] {
  const copyRange = (start: number, end = text.length): Segment => ({
    text: text.slice(start, end),
    origin: start,
  });
  const { start, end } = block;
  const blockText = text.slice(start, end);
  switch (kind) {
    case 'insert':
      return [
        copyRange(0, start),
        { text: 'An inserted paragraph\nof two lines.\n\n', origin: null },
        copyRange(start),
      ];
    case 'delete':
      return [copyRange(0, start), copyRange(end)];
    case 'duplicate':
      return [copyRange(0, target), copyRange(start, end), copyRange(target)];
    case 'move':
      return target <= start
        ? [
            copyRange(0, target),
            copyRange(start, end),
            copyRange(target, start),
            copyRange(end),
          ]
        : [
            copyRange(0, start),
            copyRange(end, target),
            copyRange(start, end),
            copyRange(target),
          ];
    case 'reflow': {
      // Exchanges spaces and line breaks one for one, which keeps every offset.
      const reflowedText = blockText
        .replace(/(\S)\n(?=\S)/g, '$1 ')
        .replace(/(.{30,}?\S) (?=\S)/g, '$1\n');
      return [
        {
          text: text.slice(0, start) + reflowedText + text.slice(end),
          origin: 0,
        },
      ];
    }
  }
}

/** Returns the offsets of a character after the edit: none if deleted, two if copied. */
export function mapOffset(segments: Segment[], offset: number): number[] {
  const offsets: number[] = [];
  let segmentStart = 0;
  for (const { text, origin } of segments) {
    if (origin !== null && offset >= origin && offset < origin + text.length) {
      offsets.push(segmentStart + offset - origin);
    }
    segmentStart += text.length;
  }
  return offsets;
}
