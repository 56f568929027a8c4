import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useLibrary } from '../context/LibraryContext';
import { queryKeys } from '../context/queryClient';
import { useSnackbar } from '../context/SnackbarContext';
import type { Note } from '../database/entities';
import {
  getDocumentNotes,
  getFolderNotes,
  updateNote,
} from '../database/notes';
import { SAVE_FAILURE_MESSAGE } from '../database/saveFailureMessage';
import type { Library } from '../folders/openLibrary';
import { toggleResolvedAt } from './noteState';

export const NO_NOTES: Note[] = [];

/** Tells the user that the notes on the screen are missing or outdated. */
function useLoadFailureMessage(hasFailed: boolean): void {
  const showMessage = useSnackbar();
  useEffect(() => {
    if (hasFailed) {
      showMessage('Notes could not be loaded. They are still saved.');
    }
  }, [hasFailed, showMessage]);
}

/** The notes of a folder, ordered by path and line. */
export function useFolderNotes(folderId: string) {
  const { database } = useLibrary();
  const query = useQuery({
    queryKey: [...queryKeys.notes, 'folder', folderId],
    queryFn: () => getFolderNotes(database, folderId),
    staleTime: Infinity,
  });
  // A screen shows the failure of the first load in place of its notes.
  useLoadFailureMessage(query.isRefetchError);
  return query;
}

/** The notes that have a marker in the files at `relPaths`. */
export function useUnresolvedNotes(
  folderId: string,
  relPaths: string[],
): Note[] {
  const { database } = useLibrary();
  const { data, isError } = useQuery({
    queryKey: [...queryKeys.notes, 'unresolved', folderId, relPaths],
    queryFn: async () => {
      const notesByFile = await Promise.all(
        relPaths.map(relPath => getDocumentNotes(database, folderId, relPath)),
      );
      return notesByFile.flat().filter(note => note.resolvedAt === null);
    },
    // The markers of a page stay while the paths of its partials are added.
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
  useLoadFailureMessage(isError);
  return data ?? NO_NOTES;
}

/** Runs a change to notes, and settles once every query of notes shows it. */
export function useNotesMutation<Result, Argument = void>(
  action: (library: Library, argument: Argument) => Promise<Result>,
) {
  const library = useLibrary();
  return useMutation({
    mutationFn: (argument: Argument) => action(library, argument),
    onSuccess: () =>
      library.queryClient.invalidateQueries({ queryKey: queryKeys.notes }),
  });
}

/** Returns the function that resolves a note, or reopens a resolved one. */
export function useToggleResolved(): (note: Note) => void {
  const showMessage = useSnackbar();
  const { mutate } = useNotesMutation(({ database }, note: Note) =>
    updateNote(database, note.id, {
      body: note.body,
      resolvedAt: toggleResolvedAt(note),
    }),
  );
  return note =>
    mutate(note, { onError: () => showMessage(SAVE_FAILURE_MESSAGE) });
}
