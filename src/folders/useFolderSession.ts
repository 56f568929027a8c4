import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { useLibrary } from '../context/LibraryContext';
import { updateFolder } from '../database/folders';
import { useFolderMutation } from './useFolders';

/**
 * Keeps an open folder current: scans it on opening, and whenever the user
 * returns from another app. Returns the function that rescans on request.
 */
export function useFolderSession(folderId: string): () => void {
  const { folderSync } = useLibrary();
  const rescan = useCallback(
    () => void folderSync.rescan(folderId),
    [folderSync, folderId],
  );
  const { mutate: recordOpening } = useFolderMutation(({ database }) =>
    updateFolder(database, folderId, { lastOpenedAt: Date.now() }),
  );

  useEffect(() => {
    recordOpening();
    rescan();
    const subscription = AppState.addEventListener('change', state => {
      if (
        state === 'active' &&
        folderSync.getStatus(folderId).phase === 'idle'
      ) {
        rescan();
      }
    });
    return () => {
      subscription.remove();
      folderSync.stop(folderId);
    };
  }, [folderSync, folderId, recordOpening, rescan]);

  return rescan;
}
