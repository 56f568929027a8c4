import { useMemo } from 'react';
import { useNoteCounts } from '../folders/useFolders';
import { getDirectoryPath } from '../utils/paths';

/** The unresolved notes of each file, and their sum for each directory. */
export function useNoteCountsByPath(
  folderId: string,
): ReadonlyMap<string, number> {
  const { data: noteCounts } = useNoteCounts();
  return useMemo(() => {
    const countsByPath = new Map<string, number>();
    for (const count of noteCounts ?? []) {
      if (count.folderId === folderId) {
        for (
          let path = count.relPath;
          path !== '';
          path = getDirectoryPath(path)
        ) {
          countsByPath.set(
            path,
            (countsByPath.get(path) ?? 0) + count.unresolvedCount,
          );
        }
      }
    }
    return countsByPath;
  }, [noteCounts, folderId]);
}
