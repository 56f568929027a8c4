import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useLibrary } from '../../context/LibraryContext';
import { useSyncStatus } from '../../folders/useFolders';
import type { FolderTree } from '../../folders/useFolderTree';
import type { MatchTarget } from '../matcher';
import type { SearchResults } from '../searchChunks';

/** Results with the inputs that they were computed from. */
export interface SearchSnapshot extends SearchResults {
  target: MatchTarget;
  tree: FolderTree;
  indexVersion: number;
}

const DEBOUNCE_MS = 100;
/** The index changes with every batch. Results follow it at this interval. */
const REFRESH_INTERVAL_MS = 500;

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}

/**
 * Searches as `typedTarget` changes. The previous results stay until the next
 * arrive, and a superseded search is aborted and its results discarded.
 */
export function useSearchResults(
  folderId: string,
  tree: FolderTree,
  typedTarget: MatchTarget,
) {
  const { searchIndex } = useLibrary();
  const target = { ...typedTarget, query: useDebouncedText(typedTarget.query) };
  const indexVersion = useSyncStatus(folderId, status => status.indexVersion);
  const isIdle = useSyncStatus(folderId, status => status.phase === 'idle');
  const relPaths = useMemo(
    () =>
      tree.documents
        .filter(document => document.isLocal)
        .map(document => document.relPath),
    [tree],
  );
  const isOutdated = (snapshot?: SearchSnapshot) =>
    snapshot !== undefined &&
    (snapshot.indexVersion !== indexVersion || snapshot.tree !== tree);

  const { data, isError, refetch } = useQuery({
    queryKey: ['search', folderId, target],
    queryFn: async ({ signal }): Promise<SearchSnapshot> => {
      const request = { folderId, relPaths, target, signal };
      const results = await searchIndex.searchFolder(request);
      return { ...results, target, tree, indexVersion };
    },
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) =>
      isOutdated(state.data) && !state.error && REFRESH_INTERVAL_MS,
    structuralSharing: false,
  });
  return {
    snapshot: data,
    isIndexing: !isIdle || isOutdated(data),
    isError,
    retrySearch: () => void refetch(),
  };
}
