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
  // These lower-case letters share their capital with another one.
  foldedText = replaceLetter(foldedText, 'ς', 'σ');
  foldedText = replaceLetter(foldedText, 'ı', 'i');
  foldedText = replaceLetter(foldedText, 'ſ', 's');
  return replaceLetter(foldedText, '\u00B5', '\u03BC'); // Micro sign to mu.
}
