import { useDeferredValue } from 'react';

/**
 * Returns no language in the render that first shows `contentKey`, and then
 * `language`. Highlighting is the slowest part of a row, and React can
 * interrupt the second render.
 */
export function useDeferredLanguage(
  language: string,
  contentKey: string,
): string {
  const shownKey = useDeferredValue<string | null>(contentKey, null);
  return shownKey === contentKey ? language : '';
}
