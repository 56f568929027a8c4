/**
 * Removes a byte order mark and converts line endings to LF. Line numbers do
 * not change. Parsing, search and anchoring all work on the result.
 */
export function normalizeText(text: string): string {
  const body = text.startsWith('\uFEFF') ? text.slice(1) : text;
  return body.includes('\r') ? body.replace(/\r\n?/g, '\n') : body;
}
