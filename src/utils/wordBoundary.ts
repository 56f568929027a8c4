import { isInsideSurrogatePair } from './surrogatePairs';

const WORD_CHARACTER = /[\p{L}\p{M}\p{N}_]/u;

/** By code point. On Hermes, a table is faster than a regular expression. */
const IS_ASCII_WORD_CHARACTER = Array.from({ length: 0x80 }, (_, codePoint) =>
  /\w/.test(String.fromCodePoint(codePoint)),
);

/** Scripts that write no space between words: each character is a word. */
const UNSPACED_SCRIPT =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}\p{sc=Tibetan}ー]/u;

/** Marks that select a glyph, such as the one after an emoji. */
const VARIATION_SELECTOR = /[\uFE00-\uFE0F]/;

const HANGUL = /\p{sc=Hangul}/u;

/** Korean attaches particles to foreign words, so Hangul is its own class. */
type WordClass = 'hangul' | 'other' | null;

function getWordClass(codePoint: number | undefined): WordClass {
  if (codePoint === undefined) {
    return null;
  }
  if (codePoint < IS_ASCII_WORD_CHARACTER.length) {
    return IS_ASCII_WORD_CHARACTER[codePoint] ? 'other' : null;
  }
  const character = String.fromCodePoint(codePoint);
  if (
    !WORD_CHARACTER.test(character) ||
    UNSPACED_SCRIPT.test(character) ||
    VARIATION_SELECTOR.test(character)
  ) {
    return null;
  }
  return HANGUL.test(character) ? 'hangul' : 'other';
}

/** Whether `offset` is anywhere but between two characters of one word. */
export function isWordBoundary(text: string, offset: number): boolean {
  const previousLength = isInsideSurrogatePair(text, offset - 1) ? 2 : 1;
  const previousClass = getWordClass(text.codePointAt(offset - previousLength));
  return (
    previousClass === null ||
    previousClass !== getWordClass(text.codePointAt(offset))
  );
}
