import { getExtension } from '../../utils/paths';
import { isOutsideFolder, ROOT_ALIAS_PATTERN } from './fileCandidates';
import { findDocuments } from './findDocuments';
import type { LinkLookup } from './linkLookup';
import { removePageExtension } from './routes';
import type { LinkTarget } from './targets';
import { parseUrl } from './urls';

/** Resolves `href`, as written in the document at `sourcePath`. */
export function resolveLink(
  lookup: LinkLookup,
  sourcePath: string,
  href: string,
): LinkTarget {
  const url = parseUrl(href);
  if (url.type !== 'local') {
    return url;
  }
  const { path, anchor } = url;
  if (path === '') {
    return { type: 'document', relPath: sourcePath, anchor };
  }
  const candidatePaths = findDocuments(
    lookup,
    sourcePath.normalize('NFC'),
    path.replace(ROOT_ALIAS_PATTERN, '/'),
  ).map(document => document.relPath);
  const [relPath] = candidatePaths;
  if (relPath !== undefined) {
    return candidatePaths.length === 1
      ? { type: 'document', relPath, anchor }
      : { type: 'ambiguous', path, candidatePaths };
  }
  if (getExtension(path) !== '' && removePageExtension(path) === path) {
    return { type: 'file', path };
  }
  return {
    type: isOutsideFolder(sourcePath, path) ? 'outside' : 'unresolved',
    path,
  };
}
