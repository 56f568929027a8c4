import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useLibrary } from '../../context/LibraryContext';
import { formatCount } from '../../utils/formatCount';
import { recheckFolderNotes } from '../recheckNotes';

/** Checks the lines of a folder's notes against its files, before they are reported. */
export function useLineCheck(folderId: string) {
  const library = useLibrary();
  const [isSkipped, setIsSkipped] = useState(false);
  const { data: uncheckedCount, isFetching } = useQuery({
    // Outside the prefix of notes, which the check itself invalidates.
    queryKey: ['lineCheck', folderId],
    queryFn: ({ signal }) => recheckFolderNotes(library, folderId, signal),
  });
  const isChecking = isFetching && !isSkipped;

  function getWarning(): string | null {
    if (isChecking || uncheckedCount === 0) {
      return null;
    }
    return uncheckedCount === undefined
      ? 'Line numbers were not checked, and may be out of date.'
      : `${formatCount(uncheckedCount, 'file')} could not be checked, so some line numbers may be out of date.`;
  }

  return {
    isChecking,
    warning: getWarning(),
    skipCheck: () => setIsSkipped(true),
  };
}
