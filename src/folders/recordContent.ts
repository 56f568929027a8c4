import { queryKeys } from '../context/queryClient';
import type { DocumentFile } from '../database/entities';
import { readDocumentMetadata } from '../documents/readDocumentMetadata';
import { reanchorDocumentNotes } from '../notes/syncNotes';
import { countLineBreaks } from '../utils/lines';
import type { LibraryResources } from './openLibrary';

function countLines(text: string): number {
  return countLineBreaks(text) + (text.endsWith('\n') ? 0 : 1);
}

/** Returns `document` with the fields that its text determines. */
export async function describeContent(
  { services }: LibraryResources,
  document: DocumentFile,
  text: string,
): Promise<DocumentFile & { contentHash: string }> {
  return {
    ...document,
    ...readDocumentMetadata(text),
    contentHash: await services.hashText(text),
    lineCount: countLines(text),
    indexedAt: Date.now(),
    isLocal: true,
  };
}

/** Call this before storing `document`, so that an interrupted run repeats it. */
export async function reanchorNotes(
  { database, queryClient }: LibraryResources,
  document: DocumentFile,
  text: string,
): Promise<void> {
  if (await reanchorDocumentNotes(database, document, text)) {
    void queryClient.invalidateQueries({ queryKey: queryKeys.notes });
  }
}
