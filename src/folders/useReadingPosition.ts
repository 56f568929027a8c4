import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useLibrary } from '../context/LibraryContext';
import { queryKeys } from '../context/queryClient';
import {
  getReadingLine,
  getRecentDocument,
  saveReadingPosition,
} from '../database/readingPositions';

/** The stored source line of a document, or null when it was never opened. */
export function useStoredLine(folderId: string, relPath: string) {
  const { database } = useLibrary();
  return useQuery({
    queryKey: ['readingLine', folderId, relPath],
    queryFn: () => getReadingLine(database, folderId, relPath),
  });
}

/** Returns a function that stores a position. It also updates "Continue reading". */
export function useSaveReadingLine(
  folderId: string,
): (relPath: string, line: number) => void {
  const { database, queryClient } = useLibrary();
  return useCallback(
    (relPath, line) => {
      saveReadingPosition(database, {
        folderId,
        relPath,
        line,
        updatedAt: Date.now(),
      }).then(
        () =>
          queryClient.invalidateQueries({ queryKey: queryKeys.recentDocument }),
        // A message on every scroll would get in the way of reading.
        () => undefined,
      );
    },
    [database, queryClient, folderId],
  );
}

export function useRecentDocument() {
  const { database } = useLibrary();
  return useQuery({
    queryKey: queryKeys.recentDocument,
    queryFn: () => getRecentDocument(database),
  });
}
