import { queryKeys } from '../context/queryClient';
import { findDocument } from '../database/documents';
import { getNoteCounts } from '../database/notes';
import type { Library } from '../folders/openLibrary';
import { readFolderFile } from '../folders/readDocument';
import { hasErrorCode } from '../services/folderAccess';
import { reanchorDocumentNotes } from './syncNotes';

/** Re-anchors the notes of one file against its current text. Rejects if it cannot be read. */
export async function recheckFileNotes(
  library: Library,
  folderId: string,
  relPath: string,
): Promise<void> {
  const document = await findDocument(library.database, folderId, relPath);
  if (document) {
    const { text } = await readFolderFile(library, folderId, relPath);
    const contentHash = await library.services.hashText(text);
    await reanchorDocumentNotes(
      library.database,
      { ...document, contentHash },
      text,
    );
  }
}

/**
 * Re-anchors every note of a folder against the files as they are now. Resolves
 * to the number of files that could not be checked; their notes are unchanged.
 */
export async function recheckFolderNotes(
  library: Library,
  folderId: string,
  signal?: AbortSignal,
): Promise<number> {
  const files = (await getNoteCounts(library.database)).filter(
    file => file.folderId === folderId,
  );
  let uncheckedCount = 0;
  let hasMissingFile = false;
  for (const { relPath } of files) {
    if (signal?.aborted) {
      break;
    }
    try {
      await recheckFileNotes(library, folderId, relPath);
    } catch (error) {
      if (hasErrorCode(error, 'ACCESS_LOST')) {
        uncheckedCount = files.length;
        break;
      }
      const isMissing = hasErrorCode(error, 'NOT_FOUND');
      hasMissingFile ||= isMissing;
      uncheckedCount += isMissing ? 0 : 1;
    }
  }
  // Only a scan can tell a renamed file from a deleted one.
  if (hasMissingFile && !signal?.aborted) {
    await library.folderSync.rescan(folderId);
  }
  await library.queryClient.invalidateQueries({ queryKey: queryKeys.notes });
  return uncheckedCount;
}
