import { decodeUrlComponent } from '../documents/links/urls';
import { getBaseName, getDirectoryPath, resolvePath } from '../utils/paths';
import {
  getProperty,
  listStrings,
  parseNavigationData,
} from './navigationData';

export interface NavigationFile {
  relPath: string;
  text: string;
}

/** Stands for the files of a directory that `meta.json` does not name. */
export const REST_ENTRY = '...';

function listMintlifyEntries(data: unknown): string[] {
  return listStrings(
    getProperty(data, 'navigation'),
    (key, child) => key === 'root' || typeof child === 'object',
  );
}

function listMkDocsEntries(data: unknown): string[] {
  const directory = getProperty(data, 'docs_dir');
  const directoryPath = typeof directory === 'string' ? directory : 'docs';
  return listStrings(getProperty(data, 'nav'), () => true).map(
    entry => `${directoryPath}/${entry}`,
  );
}

function listFumadocsEntries(data: unknown): string[] {
  return listStrings(getProperty(data, 'pages'), () => false).map(entry =>
    /^z?\.\.\.a?$/.test(entry) ? REST_ENTRY : entry.replace(/^\.\.\./, ''),
  );
}

/** Nextra keys an object by page name; Rspress lists names or objects. */
function listMetaEntries(data: unknown): string[] {
  return Array.isArray(data)
    ? listStrings(data, key => key === 'name')
    : Object.keys(data ?? {});
}

function listSummaryEntries(text: string): string[] {
  return Array.from(text.matchAll(/\]\(<?([^()<>#\n]+)/g), ([, href = '']) =>
    decodeUrlComponent(href.replace(/ "[^"]*"$/, '').trim()),
  );
}

function listEntries({ relPath, text }: NavigationFile): string[] {
  switch (getBaseName(relPath).toLowerCase()) {
    case 'docs.json':
    case 'mint.json':
      return listMintlifyEntries(parseNavigationData(relPath, text));
    case 'mkdocs.yml':
    case 'mkdocs.yaml':
      return listMkDocsEntries(parseNavigationData(relPath, text));
    case 'meta.json':
      return listFumadocsEntries(parseNavigationData(relPath, text));
    case '_meta.json':
      return listMetaEntries(parseNavigationData(relPath, text));
    case 'summary.md':
      return listSummaryEntries(text);
    default:
      return [];
  }
}

/** Lists the paths that `file` names, in order. They may have no extension. */
export function listNavigationPaths(file: NavigationFile): string[] {
  const directoryPath = getDirectoryPath(file.relPath);
  return listEntries(file).flatMap(
    entry => resolvePath(directoryPath, entry) ?? [],
  );
}

/** Returns the position that a `_category_` file gives to its directory. */
export function getCategoryPosition(file: NavigationFile): number | null {
  if (!getBaseName(file.relPath).toLowerCase().startsWith('_category_.')) {
    return null;
  }
  const data = parseNavigationData(file.relPath, file.text);
  const position = getProperty(data, 'position');
  return typeof position === 'number' && Number.isFinite(position)
    ? position
    : null;
}
