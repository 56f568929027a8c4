import { useQuery } from '@tanstack/react-query';
import { useLibrary } from '../context/LibraryContext';
import { queryKeys } from '../context/queryClient';
import { listAssets, listDocuments } from '../database/documents';
import type { AssetFile, DocumentFile } from '../database/entities';
import type { SqlDatabase } from '../services/sql';

export interface FolderFiles {
  documents: DocumentFile[];
  documentsByPath: ReadonlyMap<string, DocumentFile>;
  assets: AssetFile[];
}

async function loadFolderFiles(
  database: SqlDatabase,
  folderId: string,
): Promise<FolderFiles> {
  const documents = await listDocuments(database, folderId);
  return {
    documents,
    documentsByPath: new Map(
      documents.map(document => [document.relPath, document]),
    ),
    assets: await listAssets(database, folderId),
  };
}

/** The stored files of a folder, in no particular order. */
export function useFolderFiles(folderId: string) {
  const { database } = useLibrary();
  return useQuery({
    queryKey: queryKeys.folderFiles(folderId),
    queryFn: () => loadFolderFiles(database, folderId),
    staleTime: Infinity,
    // Comparing thousands of rows costs more than rendering the visible ones.
    structuralSharing: false,
  });
}
