import { useDeferredValue } from 'react';

/**
 * False in a component's first render, and true from a later one that React can
 * interrupt. An icon takes as long to mount as a paragraph, so it waits for this.
 */
export function useIsPainted(): boolean {
  return useDeferredValue(true, false);
}
