import { queryKeys } from '../context/queryClient';
import { listDocuments } from '../database/documents';
import { getFolder } from '../database/folders';
import { getNoteCounts } from '../database/notes';
import { reconcileMissingFiles } from '../notes/syncNotes';
import { hasErrorCode, type FolderAccess } from '../services/folderAccess';
import { getBaseName } from '../utils/paths';
import type { LibraryResources } from './openLibrary';
import type { SyncRun } from './syncStatus';

/** A listing can be partial, so only `stat` proves that a file is gone. */
async function isFileMissing(
  folderAccess: FolderAccess,
  bookmark: string,
  relPath: string,
): Promise<boolean> {
  try {
    // A case-insensitive volume finds "a.md" after its rename to "A.md".
    return (
      (await folderAccess.stat(bookmark, relPath)).name !== getBaseName(relPath)
    );
  } catch (error) {
    return hasErrorCode(error, 'NOT_FOUND');
  }
}

/** Moves the notes of renamed files, and marks those of deleted files stale. */
export async function reconcileNotes(
  { database, services, queryClient }: LibraryResources,
  { folderId, signal }: SyncRun,
): Promise<void> {
  const noteCounts = (await getNoteCounts(database)).filter(
    count => count.folderId === folderId,
  );
  if (noteCounts.length === 0) {
    return;
  }
  const { bookmark } = await getFolder(database, folderId);
  const documents = await listDocuments(database, folderId);
  const listedPaths = new Set(documents.map(({ relPath }) => relPath));
  const missingPaths = new Set<string>();
  for (const { relPath } of noteCounts) {
    if (
      !listedPaths.has(relPath) &&
      (await isFileMissing(services.folderAccess, bookmark, relPath))
    ) {
      missingPaths.add(relPath);
    }
  }
  if (
    !signal.aborted &&
    (await reconcileMissingFiles(database, folderId, documents, relPath =>
      missingPaths.has(relPath),
    ))
  ) {
    await queryClient.invalidateQueries({ queryKey: queryKeys.notes });
  }
}
