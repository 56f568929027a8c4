import type { InlineNode } from '../../documents/types';

// Hebrew, Arabic, Syriac, Thaana, N'Ko and their presentation forms.
const RIGHT_TO_LEFT_LETTERS = '\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc';
const LEFT_TO_RIGHT_LETTERS = 'A-Za-z\u00c0-\u058f\u0904-\u1fff\u3040-\ud7af';

const FIRST_LETTER_PATTERN = new RegExp(
  `([${RIGHT_TO_LEFT_LETTERS}])|[${LEFT_TO_RIGHT_LETTERS}]`,
);

function findFirstLetter(nodes: readonly InlineNode[]): RegExpExecArray | null {
  for (const node of nodes) {
    const letter =
      node.type === 'text'
        ? FIRST_LETTER_PATTERN.exec(node.content)
        : findFirstLetter(node.children);
    if (letter) {
      return letter;
    }
  }
  return null;
}

/** Decides by the first letter outside code and formulas. */
export function isRightToLeft(nodes: readonly InlineNode[]): boolean {
  return findFirstLetter(nodes)?.[1] !== undefined;
}
