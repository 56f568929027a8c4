import { queryKeys } from '../context/queryClient';
import {
  applyScanChanges,
  listAssets,
  listDocuments,
  type ScanChanges,
} from '../database/documents';
import { getFolder, updateFolder } from '../database/folders';
import { diffScan } from '../directories/diffScan';
import { scanDirectory } from '../directories/scanDirectory';
import type { LibraryResources } from './openLibrary';
import type { SyncRun } from './syncStatus';

/** Reloads the open files that changed, and those whose last read failed. */
function reloadChangedFiles(
  { queryClient }: LibraryResources,
  folderId: string,
  changes: ScanChanges,
): void {
  const changedPaths = new Set<unknown>([
    ...changes.changedDocuments.map(({ relPath }) => relPath),
    ...changes.removedRelPaths,
  ]);
  const queryKey = queryKeys.fileContents(folderId);
  void queryClient.invalidateQueries({
    queryKey,
    predicate: query =>
      query.state.status === 'error' ||
      changedPaths.has(query.queryKey[queryKey.length]) ||
      (changedPaths.size > 0 && query.meta?.readsSeveralFiles === true),
  });
}

/** Lists the folder and stores its files. Reads none of them. */
export async function scanFolder(
  resources: LibraryResources,
  run: SyncRun,
): Promise<void> {
  const { database, services, queryClient } = resources;
  const { folderId, signal } = run;
  const { bookmark } = await getFolder(database, folderId);
  await updateFolder(database, folderId, { scanState: 'scanning' });
  const scan = await scanDirectory(services.folderAccess, bookmark, {
    signal,
    onProgress: progress =>
      run.updateStatus({
        foundCount: progress.documentCount,
        completedCount: progress.listedDirectoryCount,
        totalCount: progress.knownDirectoryCount,
      }),
  });
  const changes = diffScan(
    scan,
    await listDocuments(database, folderId),
    await listAssets(database, folderId),
  );
  if (signal.aborted) {
    return;
  }
  if (scan.refreshedBookmark !== undefined) {
    await updateFolder(database, folderId, {
      bookmark: scan.refreshedBookmark,
    });
  }
  await applyScanChanges(database, folderId, changes);
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: queryKeys.folders }),
    queryClient.invalidateQueries({
      queryKey: queryKeys.folderFiles(folderId),
    }),
  ]);
  run.updateStatus({ omissions: scan.omissions });
  reloadChangedFiles(resources, folderId, changes);
}
