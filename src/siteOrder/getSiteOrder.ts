import type { DocumentFile } from '../database/entities';
import { PathIndex } from '../documents/links/PathIndex';
import { getPagePath, removePageExtension } from '../documents/links/routes';
import { normalizeText } from '../utils/normalizeText';
import {
  foldPath,
  getBaseName,
  getDirectoryPath,
  listTreePaths,
} from '../utils/paths';
import {
  getCategoryPosition,
  listNavigationPaths,
  REST_ENTRY,
  type NavigationFile,
} from './listNavigationPaths';

type OrderedDocument = Pick<DocumentFile, 'relPath' | 'sidebarPosition'>;

/** A directory's own page comes first, unless the site positions it. */
const INDEX_PAGE_RANK = Number.MIN_SAFE_INTEGER;

function isIndexPage(relPath: string): boolean {
  return getPagePath(relPath) === getDirectoryPath(relPath);
}

function getEntryKey(path: string): string {
  return foldPath(removePageExtension(path));
}

/** Ranks the documents and directories that the files name, by first mention. */
function rankListedPaths(
  documents: readonly OrderedDocument[],
  files: readonly NavigationFile[],
): Map<string, number> {
  const entries = files.flatMap(file =>
    listNavigationPaths(file).map(path => ({
      path,
      rootPath: getDirectoryPath(file.relPath),
    })),
  );
  const ranks = new Map<string, number>();
  if (entries.length === 0) {
    return ranks;
  }
  const treePaths = [
    ...new Set(documents.flatMap(({ relPath }) => listTreePaths(relPath))),
  ];
  const pathsByKey = new PathIndex(treePaths, path => [getEntryKey(path)]);
  const pathsByParent = new PathIndex(treePaths, path => [
    getDirectoryPath(path),
  ]);
  const entryKeys = new Set(entries.map(({ path }) => getEntryKey(path)));

  function findPaths(entry: string): readonly string[] {
    return getBaseName(entry) === REST_ENTRY
      ? pathsByParent
          .findValues(getDirectoryPath(entry))
          .filter(path => !entryKeys.has(getEntryKey(path)))
          .filter(path => !isIndexPage(path))
      : pathsByKey.findValues(getEntryKey(entry));
  }

  entries.forEach(({ path: entry, rootPath }, rank) => {
    // A file orders only the paths inside its own directory.
    findPaths(entry)
      .flatMap(listTreePaths)
      .filter(path => path.length > rootPath.length && !ranks.has(path))
      .forEach(path => ranks.set(path, rank));
  });
  return ranks;
}

/** Lists the positions in `_category_` files, then those in front matter. */
function listPositions(
  documents: readonly OrderedDocument[],
  files: readonly NavigationFile[],
): [path: string, position: number | null][] {
  return [
    ...files.map((file): [string, number | null] => [
      getDirectoryPath(file.relPath),
      getCategoryPosition(file),
    ]),
    ...documents.flatMap(({ relPath, sidebarPosition }) =>
      [
        relPath,
        ...(isIndexPage(relPath) ? [getDirectoryPath(relPath)] : []),
      ].map((path): [string, number | null] => [path, sidebarPosition]),
    ),
  ];
}

/**
 * Ranks the paths of documents and directories. A rank compares only with the
 * ranks of its siblings. The map is empty when the folder has no order data.
 */
export function getSiteOrder(
  documents: readonly OrderedDocument[],
  navigationFiles: readonly NavigationFile[],
): Map<string, number> {
  // Where two files order the same directory, the outer one takes precedence.
  const files = navigationFiles
    .map(({ relPath, text }) => ({ relPath, text: normalizeText(text) }))
    .sort((a, b) => a.relPath.split('/').length - b.relPath.split('/').length);
  const ranks = rankListedPaths(documents, files);
  for (const [path, position] of listPositions(documents, files)) {
    if (position !== null && path !== '' && !ranks.has(path)) {
      ranks.set(path, position);
    }
  }
  if (ranks.size > 0) {
    documents
      .filter(({ relPath }) => isIndexPage(relPath) && !ranks.has(relPath))
      .forEach(({ relPath }) => ranks.set(relPath, INDEX_PAGE_RANK));
  }
  return ranks;
}
