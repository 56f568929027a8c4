// Hebrew, Arabic, Syriac, Thaana, N'Ko and their presentation forms.
const RIGHT_TO_LEFT_LETTERS = '\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc';
const LEFT_TO_RIGHT_LETTERS = 'A-Za-z\u00c0-\u058f\u0904-\u1fff\u3040-\ud7af';

const firstLetterPattern = new RegExp(
  `([${RIGHT_TO_LEFT_LETTERS}])|[${LEFT_TO_RIGHT_LETTERS}]`,
);

/** Decides by the first letter, as the Unicode bidirectional algorithm does. */
export function isRightToLeft(text: string): boolean {
  return firstLetterPattern.exec(text)?.[1] !== undefined;
}
