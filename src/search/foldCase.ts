/** Lower-case letters that share their capital with another lower-case letter. */
const LETTER_VARIANTS = [
  ['ς', 'σ'],
  ['ı', 'i'],
  ['ſ', 's'],
  ['\u00B5', '\u03BC'], // Micro sign, Greek mu.
] as const;

function replaceLetter(text: string, letter: string, replacement: string) {
  return text.includes(letter) ? text.split(letter).join(replacement) : text;
}

/**
 * Removes case distinctions and preserves the length, so that an offset in the
 * result is the same offset in `text`.
 */
export function foldCase(text: string): string {
  // "İ" is the only letter whose lower-case form is longer than itself.
  let foldedText = replaceLetter(text, 'İ', 'i').toLowerCase();
  for (const [variant, letter] of LETTER_VARIANTS) {
    foldedText = replaceLetter(foldedText, variant, letter);
  }
  return foldedText;
}
