import type { DocumentFile } from '../database/entities';
import {
  buildTree,
  listTreeDocuments,
  type DirectoryNode,
  type SiteRanks,
} from '../directories/tree';
import { useFolderFiles, type FolderFiles } from './useFolderFiles';
import { useFolder } from './useFolders';
import { useSiteRanks } from './useSiteRanks';

export interface FolderTree extends FolderFiles {
  root: DirectoryNode;
  /** In tree order, which previous, next and search results follow. */
  documents: DocumentFile[];
}

/** Lets every mounted screen share one tree for each version of the files. */
const treeCache = new WeakMap<
  FolderFiles,
  { ranks?: SiteRanks; tree: FolderTree }
>();

function getTree(files: FolderFiles, ranks?: SiteRanks): FolderTree {
  const cached = treeCache.get(files);
  if (cached && cached.ranks === ranks) {
    return cached.tree;
  }
  const root = buildTree(files.documents, ranks);
  const tree = { ...files, root, documents: listTreeDocuments(root) };
  treeCache.set(files, { ranks, tree });
  return tree;
}

/** The folder's files in its chosen order. Undefined while they load. */
export function useFolderTree(folderId: string): FolderTree | undefined {
  const files = useFolderFiles(folderId).data;
  const ranks = useSiteRanks(
    folderId,
    useFolder(folderId)?.sortOrder === 'site',
  );
  return files && getTree(files, ranks);
}
