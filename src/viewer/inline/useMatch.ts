import { useShallow } from 'zustand/react/shallow';
import { getCurrentMatchIndex, type FileRange } from '../rows/marks';
import { useMarks } from '../rows/RenderContext';

const NO_MATCH = {
  matcher: null,
  currentIndex: null,
  currentBlockKey: undefined,
};

/** Moving the current match re-renders only the passages that it leaves and enters. */
export function useMatch(range: FileRange) {
  return useMarks(
    useShallow(marks => {
      if (marks.match === null) {
        return NO_MATCH;
      }
      const currentIndex = getCurrentMatchIndex(marks, range);
      return {
        matcher: marks.match.matcher,
        currentIndex,
        currentBlockKey:
          currentIndex === null ? undefined : marks.match.current?.blockKey,
      };
    }),
  );
}
