import type { ScanChanges, ScannedFields } from '../database/documents';
import type { AssetFile, DocumentFile } from '../database/entities';
import type { ScannedDocument, ScanResult } from './scanDirectory';

/** Returns the row to write, or null when the stored row is current. */
function diffDocument(
  { relPath, kind, sizeBytes, modifiedAt, availability }: ScannedDocument,
  stored: DocumentFile | undefined,
): ScannedFields | null {
  const isUnchanged =
    modifiedAt !== null &&
    modifiedAt === stored?.modifiedAt &&
    sizeBytes === stored.sizeBytes;
  // Without a download status, a file counts as local once it has been read.
  const isLocal =
    availability === 'unknown'
      ? (stored?.isLocal ?? false)
      : availability === 'local';
  if (isUnchanged && isLocal === stored.isLocal) {
    return null;
  }
  return {
    relPath,
    kind,
    sizeBytes,
    modifiedAt,
    isLocal,
    indexedAt: isUnchanged ? stored.indexedAt : null,
  };
}

/** Compares a scan with the stored files. Files in a directory that failed to list stay. */
export function diffScan(
  scan: ScanResult,
  storedDocuments: DocumentFile[],
  storedAssets: AssetFile[],
): ScanChanges {
  const isUnlisted = (relPath: string) =>
    scan.omissions.failedDirectoryPaths.some(path =>
      relPath.startsWith(`${path}/`),
    );
  const storedByPath = new Map(
    storedDocuments.map(document => [document.relPath, document]),
  );
  const scannedPaths = new Set(scan.documents.map(({ relPath }) => relPath));
  return {
    changedDocuments: scan.documents.flatMap(
      document =>
        diffDocument(document, storedByPath.get(document.relPath)) ?? [],
    ),
    removedRelPaths: [...storedByPath.keys()].filter(
      relPath => !scannedPaths.has(relPath) && !isUnlisted(relPath),
    ),
    assets: [
      ...scan.assets,
      ...storedAssets.filter(({ relPath }) => isUnlisted(relPath)),
    ],
  };
}
