import { updateDocumentContents } from '../database/documents';
import type { DocumentFile } from '../database/entities';
import { FileTooLargeError, readText } from '../directories/readText';
import { hasErrorCode } from '../services/folderAccess';
import type { LibraryResources } from './openLibrary';
import { describeContent, reanchorNotes } from './recordContent';
import type { SyncRun } from './syncStatus';

// A batch is read concurrently and written in one transaction. These bounds
// keep the JavaScript work of one batch within a few frames.
const MAX_BATCH_COUNT = 16;
const MAX_BATCH_BYTES = 256 * 1024;

interface ReadResult {
  document: DocumentFile;
  /** Null when the file can never be read as it is: too large, or not UTF-8. */
  text: string | null;
}

export function splitIntoBatches(documents: DocumentFile[]): DocumentFile[][] {
  const batches: DocumentFile[][] = [];
  let batch: DocumentFile[] = [];
  let batchBytes = Infinity;
  for (const document of documents) {
    if (
      batch.length === MAX_BATCH_COUNT ||
      batchBytes + document.sizeBytes > MAX_BATCH_BYTES
    ) {
      batch = [];
      batchBytes = 0;
      batches.push(batch);
    }
    batch.push(document);
    batchBytes += document.sizeBytes;
  }
  return batches;
}

/** Resolves to null for a failure that a later read may not repeat. */
async function readDocument(
  resources: LibraryResources,
  bookmark: string,
  document: DocumentFile,
): Promise<ReadResult | null> {
  try {
    const text = await readText(
      resources.services.folderAccess,
      bookmark,
      document,
    );
    return { document: await describeContent(resources, document, text), text };
  } catch (error) {
    if (hasErrorCode(error, 'ACCESS_LOST')) {
      throw error;
    }
    if (
      error instanceof FileTooLargeError ||
      hasErrorCode(error, 'INVALID_ENCODING')
    ) {
      return {
        document: { ...document, contentHash: null, indexedAt: Date.now() },
        text: null,
      };
    }
    return null;
  }
}

export async function readBatch(
  resources: LibraryResources,
  bookmark: string,
  batch: DocumentFile[],
): Promise<ReadResult[]> {
  const results = await Promise.all(
    batch.map(document => readDocument(resources, bookmark, document)),
  );
  return results.filter(result => result !== null);
}

/** Runs a search index operation. Its failure must not stop re-anchoring. */
export async function tryIndexOperation<Result>(
  run: SyncRun,
  operation: Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await operation;
  } catch {
    run.updateStatus({ hasWriteFailed: true });
    return undefined;
  }
}

/** Re-anchors the notes of `results`, then writes their rows and search entries. */
export async function storeBatch(
  resources: LibraryResources,
  run: SyncRun,
  results: ReadResult[],
  indexedHashes: Map<string, string>,
): Promise<void> {
  const { database, searchIndex } = resources;
  const changedEntries = [];
  const unreadablePaths = [];
  for (const { document, text } of results) {
    const { relPath, contentHash } = document;
    if (text === null || contentHash === null) {
      unreadablePaths.push(relPath);
      continue;
    }
    await reanchorNotes(resources, document, text);
    if (indexedHashes.get(relPath) !== contentHash) {
      changedEntries.push({ relPath, contentHash, text });
    }
  }
  await updateDocumentContents(
    database,
    results.map(({ document }) => document),
  );
  if (run.signal.aborted) {
    return;
  }
  await tryIndexOperation(
    run,
    Promise.all([
      searchIndex.writeDocuments(run.folderId, changedEntries),
      searchIndex.removeDocuments(run.folderId, unreadablePaths),
    ]),
  );
  run.notifyIndexChange();
}
