import { queryKeys } from '../context/queryClient';
import { listDocuments, updateDocumentContents } from '../database/documents';
import type { DocumentFile } from '../database/entities';
import { getFolder } from '../database/folders';
import { FileTooLargeError, readText } from '../directories/readText';
import { hasErrorCode } from '../services/folderAccess';
import { yieldToEventLoop } from '../utils/yieldToEventLoop';
import type { LibraryResources } from './openLibrary';
import { describeContent, reanchorNotes } from './recordContent';
import type { SyncRun } from './syncStatus';

// A batch is read concurrently and written in one transaction. These bounds
// keep the JavaScript work of one batch within a few frames.
const MAX_BATCH_COUNT = 16;
const MAX_BATCH_BYTES = 256 * 1024;
/** Titles reach the tree at this interval, because each refresh rebuilds it. */
const TREE_REFRESH_INTERVAL_MS = 3000;
/** After this many writes, merging the index makes queries measurably faster. */
const OPTIMIZE_DOCUMENT_COUNT = 500;

interface ReadResult {
  document: DocumentFile;
  /** Null when the file can never be read as it is: too large, or not UTF-8. */
  text: string | null;
}

function splitIntoBatches(documents: DocumentFile[]): DocumentFile[][] {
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

/** Resolves to no result for a failure that a later read may not repeat. */
async function readDocument(
  resources: LibraryResources,
  bookmark: string,
  document: DocumentFile,
): Promise<ReadResult[]> {
  try {
    const text = await readText(
      resources.services.folderAccess,
      bookmark,
      document,
    );
    return [
      { document: await describeContent(resources, document, text), text },
    ];
  } catch (error) {
    if (hasErrorCode(error, 'ACCESS_LOST')) {
      throw error;
    }
    if (
      error instanceof FileTooLargeError ||
      hasErrorCode(error, 'INVALID_ENCODING')
    ) {
      return [
        {
          document: { ...document, contentHash: null, indexedAt: Date.now() },
          text: null,
        },
      ];
    }
    return [];
  }
}

/** Runs a search index operation. Its failure must not stop re-anchoring. */
async function tryIndexOperation<Result>(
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

async function storeBatch(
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

/** Removes deleted files from the search index, and resolves to its hashes. */
async function pruneIndex(
  { searchIndex }: LibraryResources,
  run: SyncRun,
  documents: DocumentFile[],
): Promise<Map<string, string>> {
  const indexedHashes = await searchIndex.getIndexedHashes(run.folderId);
  const readablePaths = new Set(
    documents
      .filter(({ contentHash }) => contentHash !== null)
      .map(({ relPath }) => relPath),
  );
  const removedPaths = [...indexedHashes.keys()].filter(
    relPath => !readablePaths.has(relPath),
  );
  if (removedPaths.length > 0 && !run.signal.aborted) {
    removedPaths.forEach(relPath => indexedHashes.delete(relPath));
    await searchIndex.removeDocuments(run.folderId, removedPaths);
    run.notifyIndexChange();
  }
  return indexedHashes;
}

/**
 * Reads each document that changed or is missing from the search index, then
 * re-anchors its notes and indexes it. Progress is stored after each batch.
 */
export async function indexFolder(
  resources: LibraryResources,
  run: SyncRun,
  phase: 'indexing' | 'downloading',
): Promise<void> {
  const { database, queryClient } = resources;
  const { bookmark } = await getFolder(database, run.folderId);
  const documents = await listDocuments(database, run.folderId);
  const indexedHashes =
    (await tryIndexOperation(run, pruneIndex(resources, run, documents))) ??
    new Map<string, string>();
  const isOutdated = ({ relPath, indexedAt, contentHash }: DocumentFile) =>
    indexedAt === null ||
    (contentHash !== null && indexedHashes.get(relPath) !== contentHash);
  const pendingDocuments = documents.filter(document =>
    document.isLocal ? isOutdated(document) : phase === 'downloading',
  );
  if (pendingDocuments.length === 0) {
    return;
  }

  const refreshTree = () =>
    queryClient.invalidateQueries({
      queryKey: queryKeys.folderFiles(run.folderId),
    });
  let nextRefreshTime = Date.now() + TREE_REFRESH_INTERVAL_MS;
  let completedCount = 0;
  run.updateStatus({
    phase,
    completedCount,
    totalCount: pendingDocuments.length,
  });
  try {
    for (const batch of splitIntoBatches(pendingDocuments)) {
      await yieldToEventLoop();
      if (run.signal.aborted) {
        return;
      }
      const results = await Promise.all(
        batch.map(document => readDocument(resources, bookmark, document)),
      );
      if (run.signal.aborted) {
        return;
      }
      await storeBatch(resources, run, results.flat(), indexedHashes);
      completedCount += batch.length;
      run.updateStatus({ completedCount });
      if (Date.now() >= nextRefreshTime) {
        await refreshTree();
        nextRefreshTime = Date.now() + TREE_REFRESH_INTERVAL_MS;
      }
    }
  } finally {
    await refreshTree();
  }
  if (
    pendingDocuments.length >= OPTIMIZE_DOCUMENT_COUNT &&
    !run.signal.aborted
  ) {
    await tryIndexOperation(run, resources.searchIndex.optimizeIndex());
  }
}
