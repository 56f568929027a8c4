export const MAX_BODY_LENGTH = 2000;

/** Returns typed or imported text as it is stored. SQLite cannot store NUL. */
export function normalizeBody(text: string): string {
  return text.replaceAll('\0', '\uFFFD').trim();
}

/** Counts code points, so that an emoji is not two characters. */
export function getBodyLength(text: string): number {
  return Array.from(normalizeBody(text)).length;
}

export function isValidBody(text: string): boolean {
  const bodyLength = getBodyLength(text);
  return bodyLength >= 1 && bodyLength <= MAX_BODY_LENGTH;
}
