// A report is read as plain text as often as it is rendered, so these functions
// escape only what Markdown, or `parseReport`, would otherwise interpret.

const INLINE_SYNTAX = new RegExp(
  [
    /\\(?![A-Za-z0-9])/, // an escape or a hard break
    /[`*~$]/, // code, emphasis, strikethrough and maths
    /<(?! )/, // a tag or an autolink
    /&(?=#|\w+;)/, // a character reference
    /:(?=L\d)/, // the location of an entry
    /\^(?=\[)/, // an inline footnote
  ]
    .map(pattern => pattern.source)
    .join('|'),
  'g',
);

/** A line that would start a block: the group is the text before the marker. */
const BLOCK_MARKER = /^([ \t]*(?:\d+(?=[.)](?:\s|$))|(?=[#>+\-=|:[])))/;

/** The indentation that makes the first line of a paragraph a code block. */
const CODE_INDENT = /^(?: {4}| *\t)/;

/** Characters that a file or a clipboard may drop or treat as a line ending. */
const CONTROL_CHARACTER = /[^\t -\u2027\u202A-\uFEFE\uFF00-\uFFFF]/g;

const ESCAPE_SEQUENCE = /\\([!-/:-@[-`{-~])|&#(\d{1,5});/g;

function encodeCharacter(character: string): string {
  return `&#${character.charCodeAt(0)};`;
}

/** Underscores that no letter or digit follows can close an emphasis. */
function escapeUnderscores(underscores: string, wordCharacter: string): string {
  return wordCharacter
    ? underscores + wordCharacter
    : '\\_'.repeat(underscores.length);
}

function escapeLine(line: string): string {
  return line
    .replace(INLINE_SYNTAX, '\\$&')
    .replace(/(_+)([A-Za-z0-9]?)/g, (_, underscores: string, next: string) =>
      escapeUnderscores(underscores, next),
    )
    .replaceAll('](', ']\\(')
    .replace(BLOCK_MARKER, '$1\\')
    .replace(CONTROL_CHARACTER, encodeCharacter);
}

/** Escapes text so that it renders as paragraphs of the same characters. */
export function escapeLines(text: string): string[] {
  const lines = text.split('\n');
  return lines.map((line, index) => {
    const startsParagraph = (lines[index - 1] ?? '').trim() === '';
    const isCode = startsParagraph && CODE_INDENT.test(line);
    const escapedLine = escapeLine(line);
    return isCode ? escapedLine.replace(/^\s/, encodeCharacter) : escapedLine;
  });
}

/** Makes whitespace at either end survive `trim`. */
export function encodeEdgeWhitespace(text: string): string {
  return text.replace(/^\s|\s$/g, encodeCharacter);
}

/** Escapes a path or a name, which must stay on one line. */
export function escapeName(name: string): string {
  return encodeEdgeWhitespace(escapeLine(name));
}

export function unescapeText(text: string): string {
  return text.replace(
    ESCAPE_SEQUENCE,
    (_, punctuation: string | undefined, code: string) =>
      punctuation ?? String.fromCodePoint(Number(code)),
  );
}
