import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import {
  flattenTree,
  type DirectoryNode,
  type TreeRow,
} from '../directories/tree';
import type { FolderTree } from '../folders/useFolderTree';
import { filterDocuments } from '../search/filterDocuments';
import { getBaseName } from '../utils/paths';

function listMatchingRows(tree: FolderTree, query: string): TreeRow[] {
  return filterDocuments(tree.documents, query).map(document => ({
    node: {
      type: 'document',
      name: getBaseName(document.relPath),
      relPath: document.relPath,
      document,
    },
    depth: 0,
  }));
}

/** The visible rows: the expandable tree, or the files that match `query`. */
export function useTreeRows(
  tree: FolderTree,
  query: string,
  currentRelPath?: string,
) {
  const [choices, setChoices] = useState<ReadonlyMap<string, boolean>>(
    new Map(),
  );
  const filterQuery = useDeferredValue(query.trim());

  // Until the user chooses, a directory is expanded when it leads to the
  // current document or holds every document.
  const isExpanded = useCallback(
    ({ relPath, documentCount }: DirectoryNode) =>
      choices.get(relPath) ??
      (documentCount === tree.root.documentCount ||
        (currentRelPath?.startsWith(`${relPath}/`) ?? false)),
    [choices, tree, currentRelPath],
  );

  const toggleDirectory = useCallback(
    (directory: DirectoryNode) =>
      setChoices(
        new Map(choices).set(directory.relPath, !isExpanded(directory)),
      ),
    [choices, isExpanded],
  );

  const rows = useMemo(
    () =>
      filterQuery === ''
        ? flattenTree(tree.root, isExpanded)
        : listMatchingRows(tree, filterQuery),
    [tree, filterQuery, isExpanded],
  );

  return { rows, filterQuery, isExpanded, toggleDirectory };
}
