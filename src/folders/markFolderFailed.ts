import { queryKeys } from '../context/queryClient';
import type { Folder } from '../database/entities';
import { updateFolder } from '../database/folders';
import type { FolderAccessError } from '../services/folderAccess';
import type { LibraryResources } from './openLibrary';

/** Shows the failure on every screen, also when the database cannot store it. */
export async function markFolderFailed(
  { database, queryClient }: LibraryResources,
  folderId: string,
  error: FolderAccessError,
): Promise<void> {
  // A root directory that no longer exists is repaired in the same way as a revoked grant.
  const isAccessLost =
    error.code === 'ACCESS_LOST' || error.code === 'NOT_FOUND';
  const changes = {
    scanState: 'failed',
    scanError: isAccessLost ? 'ACCESS_LOST' : 'SCAN_FAILED',
  } as const;
  try {
    await updateFolder(database, folderId, changes);
    await queryClient.invalidateQueries({ queryKey: queryKeys.folders });
  } catch {
    queryClient.setQueryData<Folder[]>(queryKeys.folders, folders =>
      folders?.map(folder =>
        folder.id === folderId ? { ...folder, ...changes } : folder,
      ),
    );
  }
}
