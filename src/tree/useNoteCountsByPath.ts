import { useMemo } from 'react';
import { useNoteCounts } from '../folders/useFolders';
import { listTreePaths } from '../utils/paths';

/** The unresolved notes of each file, and their sum for each directory. */
export function useNoteCountsByPath(
  folderId: string,
): ReadonlyMap<string, number> {
  const { data: noteCounts } = useNoteCounts();
  return useMemo(() => {
    const countsByPath = new Map<string, number>();
    const folderCounts =
      noteCounts?.filter(count => count.folderId === folderId) ?? [];
    for (const { relPath, unresolvedCount } of folderCounts) {
      for (const path of listTreePaths(relPath)) {
        countsByPath.set(path, (countsByPath.get(path) ?? 0) + unresolvedCount);
      }
    }
    return countsByPath;
  }, [noteCounts, folderId]);
}
