import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { useLibrary } from '../context/LibraryContext';
import { useServices } from '../context/ServicesContext';
import { updateFolder } from '../database/folders';
import { useFolderMutation } from './useFolders';

function subscribeToForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
}

/**
 * Keeps an open folder current: scans it on opening, and whenever the user
 * returns from another app. Returns the function that rescans on request.
 */
export function useFolderSession(folderId: string): () => void {
  const { folderSync } = useLibrary();
  const { desktop } = useServices();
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
    return () => folderSync.stop(folderId);
  }, [folderSync, folderId, recordOpening, rescan]);

  useEffect(
    () =>
      (desktop?.subscribeToWindowFocus ?? subscribeToForeground)(() => {
        // A rescan would cancel "Download all".
        if (folderSync.getStatus(folderId).phase !== 'downloading') {
          rescan();
        }
      }),
    [desktop, folderSync, folderId, rescan],
  );

  return rescan;
}
