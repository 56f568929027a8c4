import { MAX_RENDERED_BYTES } from '../../src/directories/readText';
import { scanDirectory } from '../../src/directories/scanDirectory';
import { createLinkLookup, resolveLink } from '../../src/documents/links';
import { parseUrl } from '../../src/documents/links/urls';
import { parseDocument } from '../../src/documents/parseDocument';
import { loadPartials } from '../../src/documents/partials/loadPartials';
import { readDocumentMetadata } from '../../src/documents/readDocumentMetadata';
import { collectFindings, type DocumentFindings } from './collectFindings';
import { diskFolderAccess, readDiskText } from './diskFolderAccess';

interface DocumentReport extends DocumentFindings {
  relPath: string;
  /** The links to other documents. */
  internalLinks: { href: string; isResolved: boolean }[];
}

interface DirectoryReport {
  /** The documents that could not be read or parsed. */
  failedPaths: string[];
  reports: DocumentReport[];
}

interface DirectoryCounts {
  documentCount: number;
  failedDocumentCount: number;
  componentCount: number;
  placeholderCount: number;
  internalLinkCount: number;
  resolvedLinkCount: number;
  unparsedMarkupDocumentCount: number;
}

function hasLocalPath(href: string): boolean {
  const url = parseUrl(href);
  return url.type === 'local' && url.path !== '';
}

async function readDirectory(directory: string) {
  const { documents, assets } = await scanDirectory(
    diskFolderAccess,
    directory,
  );
  const files = [];
  for (const document of documents) {
    const text = await readDiskText(directory, document.relPath).catch(
      () => null,
    );
    const slug = text === null ? null : readDocumentMetadata(text).slug;
    files.push({ ...document, text, slug });
  }
  const assetPaths = assets.map(asset => asset.relPath);
  return { files, lookup: createLinkLookup(files, assetPaths) };
}

/** Scans, parses and resolves a directory as the app does. */
export async function inspectDirectory(
  directory: string,
): Promise<DirectoryReport> {
  const { files, lookup } = await readDirectory(directory);
  const readText = (relPath: string) => readDiskText(directory, relPath);

  async function inspectDocument(file: (typeof files)[number], text: string) {
    const { relPath, kind, sizeBytes } = file;
    // A larger file opens as source, so none of it is rendered.
    const source = sizeBytes > MAX_RENDERED_BYTES ? '' : text;
    const document = parseDocument(source, { relPath, kind });
    const partials = await loadPartials(document, { lookup, readText });
    const findings = collectFindings(document, partials);
    const internalLinks = findings.hrefs.filter(hasLocalPath).flatMap(href => {
      const { type } = resolveLink(lookup, relPath, href);
      return type === 'file' ? [] : [{ href, isResolved: type === 'document' }];
    });
    return { ...findings, relPath, internalLinks };
  }

  const reports: DocumentReport[] = [];
  const failedPaths: string[] = [];
  for (const file of files) {
    const report =
      file.text === null
        ? null
        : await inspectDocument(file, file.text).catch(() => null);
    if (report) {
      reports.push(report);
    } else {
      failedPaths.push(file.relPath);
    }
  }
  return { failedPaths, reports };
}

export function countFindings(
  directories: readonly DirectoryReport[],
): DirectoryCounts {
  const reports = directories.flatMap(directory => directory.reports);
  const links = reports.flatMap(report => report.internalLinks);
  const failedPaths = directories.flatMap(directory => directory.failedPaths);
  return {
    documentCount: reports.length + failedPaths.length,
    failedDocumentCount: failedPaths.length,
    componentCount: reports.flatMap(report => report.componentTags).length,
    placeholderCount: reports.flatMap(report => report.placeholderTags).length,
    internalLinkCount: links.length,
    resolvedLinkCount: links.filter(link => link.isResolved).length,
    unparsedMarkupDocumentCount: reports.filter(
      report => report.unparsedLines.length > 0,
    ).length,
  };
}
