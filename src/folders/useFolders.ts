import { useMutation, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useLibrary } from '../context/LibraryContext';
import { queryKeys } from '../context/queryClient';
import { useSnackbar } from '../context/SnackbarContext';
import {
  PICKER_LOCK_TIMEOUT_MS,
  useExclusiveMutate,
} from '../context/useExclusiveMutate';
import type { Folder } from '../database/entities';
import { listFolders } from '../database/folders';
import { getNoteCounts } from '../database/notes';
import { SAVE_FAILURE_MESSAGE } from '../database/saveFailureMessage';
import { FolderAccessError } from '../services/folderAccess';
import { DuplicateFolderError, repickFolder } from './folderActions';
import type { Library } from './openLibrary';
import { INITIAL_SYNC_STATUS, type SyncStatus } from './syncStatus';

export function useFolders() {
  const { database } = useLibrary();
  return useQuery({
    queryKey: queryKeys.folders,
    queryFn: () => listFolders(database),
    staleTime: Infinity,
  });
}

/** Undefined only while the list of folders loads, or after a removal. */
export function useFolder(folderId: string): Folder | undefined {
  return useFolders().data?.find(folder => folder.id === folderId);
}

/** The note counts of every file that has notes, in all folders. */
export function useNoteCounts() {
  const { database } = useLibrary();
  return useQuery({
    queryKey: [...queryKeys.notes, 'counts'],
    queryFn: () => getNoteCounts(database),
    staleTime: Infinity,
  });
}

/** Renders again only when the selected value changes. */
export function useSyncStatus<Value>(
  folderId: string,
  select: (status: SyncStatus) => Value,
): Value {
  return useStore(useLibrary().folderSync.statusStore, statuses =>
    select(statuses[folderId] ?? INITIAL_SYNC_STATUS),
  );
}

function getFailureMessage(error: Error): string {
  if (error instanceof DuplicateFolderError) {
    return `“${error.folderName}” is already in your Library. Choose the folder that this one came from.`;
  }
  return error instanceof FolderAccessError
    ? 'That folder could not be opened. Try another location.'
    : SAVE_FAILURE_MESSAGE;
}

/** Runs a change to the library, then refreshes the folders or shows the failure. */
export function useFolderMutation<Result, Argument = void>(
  action: (library: Library, argument: Argument) => Promise<Result>,
) {
  const library = useLibrary();
  const showMessage = useSnackbar();
  return useMutation({
    mutationFn: (argument: Argument) => action(library, argument),
    onSuccess: () =>
      library.queryClient.invalidateQueries({ queryKey: queryKeys.folders }),
    onError: error => showMessage(getFailureMessage(error)),
  });
}

/** Returns the action of "Choose folder again". */
export function useRepickFolder(folderId: string): () => void {
  const folder = useFolder(folderId);
  const startPicking = useExclusiveMutate(
    useFolderMutation(repickFolder).mutate,
    PICKER_LOCK_TIMEOUT_MS,
  );
  return () => {
    if (folder) {
      startPicking(folder);
    }
  };
}
