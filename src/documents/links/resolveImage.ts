import { foldPath } from '../../utils/paths';
import { isOutsideFolder, listFileCandidates } from './fileCandidates';
import type { LinkLookup } from './linkLookup';
import type { ImageTarget } from './targets';
import { isEmbeddedImageUrl, parseUrl } from './urls';

/** The directories, relative to a site's root, that hold the files it serves. */
const STATIC_DIRECTORIES = ['', 'static', 'public', 'src', '.vuepress/public'];

function resolveRemoteImage(url: string): ImageTarget {
  const host = /^https?:\/*(?:[^/\\?#]*@)?([^/\\?#]+)/.exec(url)?.[1];
  return host === undefined
    ? { type: 'blocked', scheme: url.slice(0, url.indexOf(':')) }
    : { type: 'remote', url, host };
}

function resolveAsset(
  lookup: LinkLookup,
  sourcePath: string,
  path: string,
): ImageTarget {
  const candidates = listFileCandidates(sourcePath, path, STATIC_DIRECTORIES);
  // The site can also be beside the documents, as `website` is beside `docs`.
  const urls = path.startsWith('/') ? [path] : [];
  for (const candidate of [...candidates, ...urls]) {
    const matches = lookup.assetsByPath.findValues(foldPath(candidate));
    const relPath =
      matches.length === 1
        ? matches[0]
        : matches.find(match => match === candidate);
    if (relPath !== undefined) {
      return { type: 'asset', relPath };
    }
    if (matches.length > 0) {
      return { type: 'ambiguous', path, candidatePaths: [...matches] };
    }
  }
  return {
    type: isOutsideFolder(sourcePath, path) ? 'outside' : 'unresolved',
    path,
  };
}

/** Resolves the image `src`, as written in the document at `sourcePath`. */
export function resolveImage(
  lookup: LinkLookup,
  sourcePath: string,
  src: string,
): ImageTarget {
  if (isEmbeddedImageUrl(src)) {
    return { type: 'embedded', url: src };
  }
  const url = parseUrl(src);
  switch (url.type) {
    case 'blocked':
      return url;
    case 'external':
      return resolveRemoteImage(url.url);
    case 'local':
      return resolveAsset(lookup, sourcePath, url.path);
  }
}

/**
 * Returns the only colour scheme in which an image shows, or null for both.
 * Sites mark it with a URL fragment or with Tailwind classes.
 */
export function getImageColorScheme(
  src: string,
  className = '',
): 'light' | 'dark' | null {
  if (/#(gh-light-mode-only|only-light)$/.test(src)) {
    return 'light';
  }
  if (/#(gh-dark-mode-only|only-dark)$/.test(src)) {
    return 'dark';
  }
  if (/\bdark:hidden\b|\blight-only\b/.test(className)) {
    return 'light';
  }
  return /\bdark:(block|inline|flex)\b|\bdark-only\b/.test(className)
    ? 'dark'
    : null;
}
