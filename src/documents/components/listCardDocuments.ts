import { getDirectoryPath } from '../../utils/paths';
import { getPagePath } from '../links/routes';

/**
 * Lists the pages of a generated card list on the page at `relPath`: its
 * siblings, and the index page of each directory beside it.
 */
export function listCardDocuments<Document extends { relPath: string }>(
  documents: readonly Document[],
  relPath: string,
): Document[] {
  const directoryPath = getDirectoryPath(relPath);
  return documents.filter(document => {
    const pagePath = getPagePath(document.relPath);
    return (
      document.relPath !== relPath &&
      pagePath !== directoryPath &&
      getDirectoryPath(pagePath) === directoryPath &&
      // A leading underscore marks a partial.
      !/(^|\/)_[^/]*$/.test(pagePath)
    );
  });
}
