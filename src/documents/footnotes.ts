import type { Definitions, Origin } from './types';

interface Footnote {
  /** Null if nothing refers to the footnote. */
  number: number | null;
  line: number;
  /** The first line of each block that refers to it. */
  referenceLines: readonly number[];
}

const numberings = new WeakMap<
  Definitions,
  { revision: number; numbers: Map<string, number> }
>();

/** Numbers the defined labels in the order of their first reference. */
function getNumbers(definitions: Definitions): Map<string, number> {
  const { revision, footnoteLines, footnoteReferenceLines } = definitions;
  const numbering = numberings.get(definitions);
  if (numbering?.revision === revision) {
    return numbering.numbers;
  }
  const numbers = new Map<string, number>();
  footnoteReferenceLines.forEach((_, label) => {
    if (footnoteLines.has(label)) {
      numbers.set(label, numbers.size + 1);
    }
  });
  numberings.set(definitions, { revision, numbers });
  return numbers;
}

/** Returns the footnote with the `label` of a node, or null if it is undefined. */
export function getFootnote(
  { definitions }: Origin,
  label: string,
): Footnote | null {
  const line = definitions.footnoteLines.get(label);
  if (line === undefined) {
    return null;
  }
  return {
    number: getNumbers(definitions).get(label) ?? null,
    line,
    referenceLines: definitions.footnoteReferenceLines.get(label) ?? [],
  };
}
