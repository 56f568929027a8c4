import type { DocumentFile } from '../database/entities';
import { compareValues } from '../utils/compareValues';
import { getBaseName, getDirectoryPath } from '../utils/paths';
import { isIndexDocument } from './fileTypes';
import { getSortKey } from './sortKey';

export interface DocumentNode {
  type: 'document';
  name: string;
  relPath: string;
  document: DocumentFile;
}

export interface DirectoryNode {
  type: 'directory';
  name: string;
  relPath: string;
  children: TreeNode[];
  /** The number of documents at any depth below. */
  documentCount: number;
}

export type TreeNode = DocumentNode | DirectoryNode;

/** The position among its siblings of each relPath that the site orders. */
export type SiteRanks = ReadonlyMap<string, number>;

function sortChildren(directory: DirectoryNode, ranks?: SiteRanks): void {
  directory.children = directory.children
    .map(node => {
      const isDocument = node.type === 'document';
      const isIndex = isDocument && isIndexDocument(node.name);
      return {
        node,
        rank: ranks?.get(node.relPath) ?? (isIndex ? -Infinity : Infinity),
        // Without its extension, "api.md" precedes "api-keys.md".
        key: getSortKey(
          isDocument
            ? node.name.slice(0, node.name.lastIndexOf('.'))
            : node.name,
        ),
      };
    })
    .sort(
      (a, b) =>
        compareValues(a.rank, b.rank) ||
        compareValues(a.key, b.key) ||
        compareValues(b.node.type, a.node.type) ||
        compareValues(a.node.name, b.node.name),
    )
    .map(({ node }) => node);
}

/** Builds the sorted tree. A directory without documents does not appear. */
export function buildTree(
  documents: readonly DocumentFile[],
  ranks?: SiteRanks,
): DirectoryNode {
  const directories = new Map<string, DirectoryNode>();

  function ensureDirectory(relPath: string): DirectoryNode {
    let directory = directories.get(relPath);
    if (!directory) {
      directory = {
        type: 'directory',
        name: getBaseName(relPath),
        relPath,
        children: [],
        documentCount: 0,
      };
      directories.set(relPath, directory);
      if (relPath !== '') {
        ensureDirectory(getDirectoryPath(relPath)).children.push(directory);
      }
    }
    return directory;
  }

  function finishDirectory(directory: DirectoryNode): number {
    sortChildren(directory, ranks);
    for (const child of directory.children) {
      directory.documentCount +=
        child.type === 'document' ? 1 : finishDirectory(child);
    }
    return directory.documentCount;
  }

  const root = ensureDirectory('');
  for (const document of documents) {
    const { relPath } = document;
    ensureDirectory(getDirectoryPath(relPath)).children.push({
      type: 'document',
      name: getBaseName(relPath),
      relPath,
      document,
    });
  }
  finishDirectory(root);
  return root;
}

export interface TreeRow {
  node: TreeNode;
  depth: number;
}

/** Lists the visible rows, top to bottom. */
export function flattenTree(
  root: DirectoryNode,
  isExpanded: (directory: DirectoryNode) => boolean,
): TreeRow[] {
  const rows: TreeRow[] = [];
  function appendChildren(directory: DirectoryNode, depth: number): void {
    for (const node of directory.children) {
      rows.push({ node, depth });
      if (node.type === 'directory' && isExpanded(node)) {
        appendChildren(node, depth + 1);
      }
    }
  }
  appendChildren(root, 0);
  return rows;
}

/** Lists every document in the order of the fully expanded tree. */
export function listTreeDocuments(root: DirectoryNode): DocumentFile[] {
  const documents: DocumentFile[] = [];
  for (const { node } of flattenTree(root, () => true)) {
    if (node.type === 'document') {
      documents.push(node.document);
    }
  }
  return documents;
}
