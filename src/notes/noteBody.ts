import { replaceNul } from './anchoring/textIndex';

export const MAX_BODY_LENGTH = 2000;

/** Returns typed or imported text as it is stored. */
export function normalizeBody(text: string): string {
  return replaceNul(text).trim();
}

/** Counts code points, so that an emoji is not two characters. */
export function getBodyLength(text: string): number {
  return Array.from(normalizeBody(text)).length;
}

export function isValidBody(text: string): boolean {
  const bodyLength = getBodyLength(text);
  return bodyLength >= 1 && bodyLength <= MAX_BODY_LENGTH;
}
