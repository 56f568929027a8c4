import { foldPath, getBaseName, getDirectoryPath } from '../../utils/paths';

const PAGE_EXTENSION_PATTERN = /\.(mdx?|markdown|html?)$/i;

/** The names of a directory's own page. An earlier name takes precedence. */
export const INDEX_NAMES = ['index', '_index', 'page', 'readme'];

/** `(group)` and `[parameter]` directories do not appear in a page's URL. */
const HIDDEN_SEGMENT_PATTERN = /^(\(.*\)|\[.*\])$/;

/** Matches "01-" and "2. ", but not the start of a date or a version. */
const NUMBER_PREFIX_PATTERN = /^\d+\s*[-_.]+\s*(?=[^\d\s._-])/;

/** A blog post named `2026-01-31-title` has the URL `2026/01/31/title`. */
const DATE_PREFIX_PATTERN = /^(\d{4})-(\d\d)-(\d\d)-/;

export function removePageExtension(path: string): string {
  return path.replace(PAGE_EXTENSION_PATTERN, '');
}

/** Returns the path without its extension, or the directory of an index page. */
export function getPagePath(path: string): string {
  const stemPath = removePageExtension(path);
  return INDEX_NAMES.includes(getBaseName(stemPath).toLowerCase())
    ? getDirectoryPath(stemPath)
    : stemPath;
}

/** Returns a key that is equal for a file and for the URLs that sites give it. */
export function getRoute(path: string): string {
  return foldPath(getPagePath(path))
    .split('/')
    .filter(segment => segment !== '' && !HIDDEN_SEGMENT_PATTERN.test(segment))
    .map(segment =>
      segment
        .replace(NUMBER_PREFIX_PATTERN, '')
        .replace(DATE_PREFIX_PATTERN, '$1/$2/$3/')
        .replace(/ /g, '-'),
    )
    .join('/');
}
