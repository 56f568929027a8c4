import {
  getBaseName,
  getDirectoryPath,
  resolvePath,
  listAncestorPaths,
} from '../../utils/paths';
import {
  listRoutes,
  type LinkableDocument,
  type LinkLookup,
} from './linkLookup';
import {
  getPagePath,
  getRoute,
  INDEX_NAMES,
  removePageExtension,
} from './routes';

type Matches = readonly LinkableDocument[];

/** Enough for a base URL, a locale and a version: `/product/en/v2/page`. */
const MAX_BASE_URL_SEGMENT_COUNT = 3;

/** The directories that frameworks serve as the root of a site. */
const CONTENT_ROOT_PATTERN = /(^|\/)(docs?|content|pages|app|src)$/;

const SOURCE_EXTENSION_PATTERN = /\.(mdx?|markdown)$/i;

const DOT_SEGMENT_PATTERN = /(^|\/)\.\.?(\/|$)/;

function findFirstMatches<Input>(
  inputs: readonly Input[],
  findMatches: (input: Input) => Matches,
): Matches {
  for (const input of inputs) {
    const matches = findMatches(input);
    if (matches.length > 0) {
      return matches;
    }
  }
  return [];
}

/** Matches the path as written, with another extension, or as a directory. */
function findByPath(lookup: LinkLookup, path: string): Matches {
  const fileMatches = lookup.documentsByStem.findValues(
    removePageExtension(path),
  );
  const exactMatch = fileMatches.find(
    ({ relPath }) => relPath.normalize('NFC') === path,
  );
  if (fileMatches.length > 0) {
    return exactMatch ? [exactMatch] : fileMatches;
  }
  return findFirstMatches([...INDEX_NAMES, 'README'], name =>
    lookup.documentsByStem.findValues(path === '' ? name : `${path}/${name}`),
  );
}

function findByRouteName(lookup: LinkLookup, route: string): Matches {
  return lookup.documentsByRouteName.findValues(getBaseName(route));
}

/** Ignores route groups, number prefixes and letter case, and reads slugs. */
function findByRoute(lookup: LinkLookup, path: string): Matches {
  const route = getRoute(path);
  return findByRouteName(lookup, route).filter(document =>
    listRoutes(document).includes(route),
  );
}

function findInDirectories(
  lookup: LinkLookup,
  directoryPaths: readonly string[],
  path: string,
): Matches {
  const paths = directoryPaths.flatMap(
    directoryPath => resolvePath(directoryPath, path) ?? [],
  );
  return findFirstMatches([findByPath, findByRoute], findMatches =>
    findFirstMatches(paths, fullPath => findMatches(lookup, fullPath)),
  );
}

/**
 * Matches a slug that is relative to the site's root. Each version or locale
 * repeats it, so the search starts in the directory of `sourcePath`.
 */
function findBySlug(
  lookup: LinkLookup,
  sourcePath: string,
  path: string,
): Matches {
  const route = getRoute(path);
  const matches = findByRouteName(lookup, route).filter(
    ({ slug }) => slug?.includes('/') && getRoute(slug) === route,
  );
  return findFirstMatches(listAncestorPaths(sourcePath).reverse(), ancestor =>
    matches.filter(
      ({ relPath }) => ancestor === '' || relPath.startsWith(`${ancestor}/`),
    ),
  );
}

/**
 * Matches a path under any directory, such as a site beside the source. A
 * content root takes precedence over its copies for other versions and locales.
 */
function findByRouteSuffix(lookup: LinkLookup, path: string): Matches {
  const suffix = `/${getRoute(path)}`;
  const listRoots = (document: LinkableDocument) =>
    listRoutes(document)
      .filter(route => `/${route}`.endsWith(suffix))
      .map(route => route.slice(0, -suffix.length));
  const matches = findByRouteName(lookup, suffix).filter(
    document => listRoots(document).length > 0,
  );
  const contentMatches = matches.filter(document =>
    listRoots(document).some(root => CONTENT_ROOT_PATTERN.test(root)),
  );
  return contentMatches.length > 0 ? contentMatches : matches;
}

/** A segment that names one of the folder's sections is not a base URL. */
function isBaseUrlSegment(lookup: LinkLookup, segment: string): boolean {
  return (
    CONTENT_ROOT_PATTERN.test(segment) ||
    lookup.documentsByDirectoryName.findValues(segment).length === 0
  );
}

/** Lists `path`, then `path` without each possible base URL. */
function listSitePaths(lookup: LinkLookup, path: string): string[] {
  const segments = path.split('/').filter(segment => segment !== '');
  const sitePaths = [segments.join('/')];
  const baseSegments = segments.slice(0, MAX_BASE_URL_SEGMENT_COUNT);
  for (const [index, segment] of baseSegments.entries()) {
    const sitePath = segments.slice(index + 1).join('/');
    if (!isBaseUrlSegment(lookup, segment)) {
      break;
    }
    // `/docs` is the home page, but `/blog` is another part of the site.
    if (sitePath !== '' || CONTENT_ROOT_PATTERN.test(segment)) {
      sitePaths.push(sitePath);
    }
  }
  return sitePaths;
}

/** The site's root is the picked directory or another ancestor of the source. */
function findFromSiteRoot(
  lookup: LinkLookup,
  sourcePath: string,
  path: string,
): Matches {
  const ancestorPaths = listAncestorPaths(sourcePath);
  const homePaths = [
    ...ancestorPaths.filter(ancestor => CONTENT_ROOT_PATTERN.test(ancestor)),
    '',
  ];
  return findFirstMatches(listSitePaths(lookup, path), sitePath => {
    const rootPaths = sitePath === '' ? homePaths : ancestorPaths;
    const matches = findInDirectories(lookup, rootPaths, sitePath);
    return matches.length > 0
      ? matches
      : findBySlug(lookup, sourcePath, sitePath);
  });
}

/** Applies the rules in order, and returns the matches of the first to match. */
export function findDocuments(
  lookup: LinkLookup,
  sourcePath: string,
  path: string,
): Matches {
  const pagePath = getPagePath(sourcePath);
  const rules: (() => Matches)[] = [];
  const isRelative = !path.startsWith('/');
  if (isRelative) {
    rules.push(() =>
      findInDirectories(lookup, [getDirectoryPath(sourcePath)], path),
    );
  }
  if (isRelative && !SOURCE_EXTENSION_PATTERN.test(path)) {
    // A browser resolves against the page's URL, with or without a final "/".
    rules.push(() =>
      findInDirectories(lookup, [pagePath, getDirectoryPath(pagePath)], path),
    );
  }
  if (!DOT_SEGMENT_PATTERN.test(path)) {
    rules.push(
      () => findFromSiteRoot(lookup, sourcePath, path),
      () => findByRouteSuffix(lookup, path),
    );
  }
  return findFirstMatches(rules, applyRule => applyRule());
}
