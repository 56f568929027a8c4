import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useLibrary } from '../context/LibraryContext';
import { queryKeys } from '../context/queryClient';
import { readFolderFile, recordDocumentText } from './readDocument';

/**
 * Reads a document, and again when a rescan finds it changed. Hashing and
 * re-anchoring follow the first render.
 */
export function useDocumentText(folderId: string, relPath: string) {
  const library = useLibrary();
  const query = useQuery({
    queryKey: [...queryKeys.fileContents(folderId), relPath],
    queryFn: () => readFolderFile(library, folderId, relPath),
  });
  const text = query.isFetching ? undefined : query.data?.text;
  useEffect(() => {
    if (text !== undefined) {
      // After a failed write the next read or rescan records the text again.
      recordDocumentText(library, folderId, relPath, text).catch(
        () => undefined,
      );
    }
  }, [library, folderId, relPath, text]);
  return query;
}
