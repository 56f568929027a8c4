import {
  getDirectoryPath,
  resolvePath,
  listAncestorPaths,
} from '../../utils/paths';
import { getPagePath } from './routes';

/** Bundler aliases for a site's root or its `src` directory. */
export const ROOT_ALIAS_PATTERN = /^(@site|@|~)\//;

/** By convention, `@components/` is an alias for the `components` directory. */
const DIRECTORY_ALIAS_PATTERN = /^[@~][\w-]+\//;

/** A first segment that can be a base URL, or the picked directory's name. */
const FIRST_SEGMENT_PATTERN = /^(?:\/[^/]+|docs|content)(\/.+)$/;

function listDirectCandidates(
  sourcePath: string,
  path: string,
  rootDirectories: readonly string[],
): string[] {
  const sitePath = path.replace(ROOT_ALIAS_PATTERN, '/');
  const directoryPaths: string[] = [];
  if (!sitePath.startsWith('/')) {
    directoryPaths.push(getDirectoryPath(sourcePath), getPagePath(sourcePath));
  }
  if (!sitePath.startsWith('.')) {
    for (const ancestorPath of listAncestorPaths(sourcePath)) {
      directoryPaths.push(
        ...rootDirectories.map(name => `${ancestorPath}/${name}`),
      );
    }
  }
  const candidates = directoryPaths.flatMap(
    directoryPath => resolvePath(directoryPath, sitePath) ?? [],
  );
  return [...new Set(candidates)];
}

/**
 * Lists, most specific first, the paths inside the folder that `path` can
 * denote in an image, import or include of the document at `sourcePath`.
 * A site-absolute path starts in one of `rootDirectories` of any ancestor.
 */
export function listFileCandidates(
  sourcePath: string,
  path: string,
  rootDirectories: readonly string[],
): string[] {
  const sitePath = path.replace(ROOT_ALIAS_PATTERN, '/');
  const alternativePath = DIRECTORY_ALIAS_PATTERN.test(sitePath)
    ? `/${sitePath.slice(1)}`
    : FIRST_SEGMENT_PATTERN.exec(sitePath)?.[1];
  return (alternativePath ? [path, alternativePath] : [path]).flatMap(
    candidate => listDirectCandidates(sourcePath, candidate, rootDirectories),
  );
}

/** Whether `path`, relative to the document at `sourcePath`, is above the root. */
export function isOutsideFolder(sourcePath: string, path: string): boolean {
  const directoryPath = path.startsWith('/')
    ? ''
    : getDirectoryPath(sourcePath);
  return resolvePath(directoryPath, path) === null;
}
