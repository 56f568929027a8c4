import { queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useLibrary } from '../context/LibraryContext';
import { queryKeys } from '../context/queryClient';
import type { Library } from './openLibrary';
import { readFolderFile, recordDocumentText } from './readDocument';

/** The query of a text file. A rescan that finds the file changed reloads it. */
export function getFileTextQuery(
  library: Library,
  folderId: string,
  relPath: string,
) {
  return queryOptions({
    queryKey: [...queryKeys.fileContents(folderId), relPath],
    queryFn: () => readFolderFile(library, folderId, relPath),
  });
}

/** Reads a document. Hashing and re-anchoring follow the first render. */
export function useDocumentText(folderId: string, relPath: string) {
  const library = useLibrary();
  const query = useQuery(getFileTextQuery(library, folderId, relPath));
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
