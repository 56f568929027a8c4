import { queryKeys } from '../context/queryClient';
import { findDocument, updateDocumentContents } from '../database/documents';
import type { DocumentFile } from '../database/entities';
import { getFolder } from '../database/folders';
import { statAndReadText, type FileText } from '../directories/readText';
import { FolderAccessError } from '../services/folderAccess';
import { markFolderFailed } from './markFolderFailed';
import type { Library } from './openLibrary';
import { describeContent, reanchorNotes } from './recordContent';

/** Reads a text file as it is now. Rejects like `readText`. */
export async function readFolderFile(
  library: Library,
  folderId: string,
  relPath: string,
): Promise<FileText> {
  const { folderAccess } = library.services;
  const { bookmark } = await getFolder(library.database, folderId);
  try {
    return await statAndReadText(folderAccess, bookmark, relPath);
  } catch (error) {
    if (error instanceof FolderAccessError && error.code === 'ACCESS_LOST') {
      await markFolderFailed(library, folderId, error);
    }
    throw error;
  }
}

/**
 * Updates a document's notes, row and search entry from `text`, which
 * was just read. Resolves to undefined for a path that the scan did not list.
 */
export async function recordDocumentText(
  library: Library,
  folderId: string,
  relPath: string,
  text: string,
): Promise<DocumentFile | undefined> {
  const { database, searchIndex, queryClient, folderSync } = library;
  const stored = await findDocument(database, folderId, relPath);
  if (!stored) {
    return undefined;
  }
  const document = await describeContent(library, stored, text);
  await reanchorNotes(library, document, text);
  const { contentHash } = document;
  if (contentHash !== stored.contentHash || !stored.isLocal) {
    await updateDocumentContents(database, [document]);
    void queryClient.invalidateQueries({
      queryKey: queryKeys.folderFiles(folderId),
    });
    searchIndex.writeDocuments(folderId, [{ relPath, contentHash, text }]).then(
      () => folderSync.notifyIndexChange(folderId),
      // The next rescan sees that the indexed hash differs, and writes it again.
      () => undefined,
    );
  }
  return document;
}
