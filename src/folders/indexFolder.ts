import { queryKeys } from '../context/queryClient';
import { listDocuments } from '../database/documents';
import type { DocumentFile } from '../database/entities';
import { getFolder } from '../database/folders';
import { yieldToEventLoop } from '../utils/yieldToEventLoop';
import {
  readBatch,
  splitIntoBatches,
  storeBatch,
  tryIndexOperation,
} from './indexBatch';
import type { LibraryResources } from './openLibrary';
import type { SyncRun } from './syncStatus';

/** Titles reach the tree at this interval, because each refresh rebuilds it. */
const TREE_REFRESH_INTERVAL_MS = 3000;
/** After this many writes, merging the index makes queries measurably faster. */
const OPTIMIZE_DOCUMENT_COUNT = 500;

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
      const results = await readBatch(resources, bookmark, batch);
      if (run.signal.aborted) {
        return;
      }
      await storeBatch(resources, run, results, indexedHashes);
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
