import type { DocumentFile } from '../../database/entities';
import {
  foldPath,
  getBaseName,
  getDirectoryPath,
  resolvePath,
} from '../../utils/paths';
import { PathIndex } from './PathIndex';
import { getRoute, removePageExtension } from './routes';

export type LinkableDocument = Pick<DocumentFile, 'relPath' | 'slug'>;

/** The indexes over a folder. Each one is built when a rule first needs it. */
export interface LinkLookup {
  /** Keyed by the path in NFC, without its extension. */
  documentsByStem: PathIndex<LinkableDocument>;
  /** Keyed by the last segment of each of the document's routes. */
  documentsByRouteName: PathIndex<LinkableDocument>;
  /** Keyed by the name of each directory above the document. */
  documentsByDirectoryName: PathIndex<LinkableDocument>;
  /** Keyed by the results of `listAssetKeys`. */
  assetsByPath: PathIndex<string>;
}

/** Lists the routes of a document: by its path, and by its slug. */
export function listRoutes({ relPath, slug }: LinkableDocument): string[] {
  const slugPath =
    slug === null || slug.startsWith('/')
      ? null
      : resolvePath(getDirectoryPath(relPath), slug);
  return (slugPath === null ? [relPath] : [relPath, slugPath]).map(getRoute);
}

function listRouteNames({ relPath, slug }: LinkableDocument): string[] {
  return (slug === null ? [relPath] : [relPath, slug]).map(path =>
    getBaseName(getRoute(path)),
  );
}

/** Lists the folded path, and for a file that a site serves, its "/" URL. */
function listAssetKeys(path: string): string[] {
  const key = foldPath(path);
  const url = /(?:^|\/)(?:static|public)(\/.+)$/.exec(key)?.[1];
  return url === undefined ? [key] : [key, url];
}

/** Costs constant time. Create a new lookup when the folder's files change. */
export function createLinkLookup(
  documents: readonly LinkableDocument[],
  assetPaths: readonly string[],
): LinkLookup {
  return {
    documentsByStem: new PathIndex(documents, ({ relPath }) => [
      removePageExtension(relPath).normalize('NFC'),
    ]),
    documentsByRouteName: new PathIndex(documents, listRouteNames),
    documentsByDirectoryName: new PathIndex(documents, ({ relPath }) =>
      relPath.split('/').slice(0, -1),
    ),
    assetsByPath: new PathIndex(assetPaths, listAssetKeys),
  };
}
