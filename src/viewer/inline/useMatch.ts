import { useContext } from 'react';
import { getCurrentMatchIndex, type FileRange } from '../rows/marks';
import { MatchContext } from '../rows/RenderContext';

/** Returns the query's matcher, and the current match if it is in `range`. */
export function useMatch(range: FileRange) {
  const match = useContext(MatchContext);
  const currentIndex = getCurrentMatchIndex(match, range);
  return {
    matcher: match?.matcher ?? null,
    currentIndex,
    currentBlockKey:
      currentIndex === null ? undefined : match?.current?.blockKey,
  };
}
