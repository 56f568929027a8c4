import type { AssetFile, DocumentKind } from '../database/entities';
import {
  hasErrorCode,
  type DirectoryEntry,
  type FolderAccess,
} from '../services/folderAccess';
import { isNavigationFile } from '../siteOrder/isNavigationFile';
import { compareValues } from '../utils/compareValues';
import { joinPath } from '../utils/paths';
import { getDocumentKind, isImageFile } from './fileTypes';

export const MAX_DOCUMENT_COUNT = 5000;
/** The picked directory is level 1. */
export const MAX_DIRECTORY_LEVEL = 20;
/** Listings in flight at once. Each mostly waits for the provider. */
const LISTING_CONCURRENCY = 8;

export interface ScannedDocument extends Pick<
  DirectoryEntry,
  'sizeBytes' | 'modifiedAt' | 'availability'
> {
  relPath: string;
  kind: DocumentKind;
}

/** What a scan left out. */
export interface ScanOmissions {
  isCountLimitReached: boolean;
  isDepthLimitReached: boolean;
  failedDirectoryPaths: string[];
}

export interface ScanResult {
  documents: ScannedDocument[];
  assets: AssetFile[];
  omissions: ScanOmissions;
  refreshedBookmark?: string;
}

interface ScanProgress {
  documentCount: number;
  listedDirectoryCount: number;
  knownDirectoryCount: number;
}

interface ScanOptions {
  signal?: AbortSignal;
  onProgress?: (progress: ScanProgress) => void;
}

/** Hidden files include the "._name.md" metadata files that macOS writes. */
function isSkipped({ name }: DirectoryEntry): boolean {
  return name.startsWith('.') || name === 'node_modules';
}

/** Adds the entries to `result`, and returns the subdirectories to list. */
function collectEntries(
  result: ScanResult,
  directoryPath: string,
  entries: DirectoryEntry[],
): string[] {
  const subdirectoryPaths: string[] = [];
  // A fixed order makes the count limit keep the same documents in every scan.
  const sortedEntries = entries
    .filter(entry => !isSkipped(entry))
    .sort((a, b) => compareValues(a.name, b.name));
  for (const {
    name,
    type,
    sizeBytes,
    modifiedAt,
    availability,
  } of sortedEntries) {
    const relPath = joinPath(directoryPath, name);
    if (type === 'directory') {
      if (relPath.split('/').length < MAX_DIRECTORY_LEVEL) {
        subdirectoryPaths.push(relPath);
      } else {
        result.omissions.isDepthLimitReached = true;
      }
      continue;
    }
    const kind = getDocumentKind(name);
    if (kind && result.documents.length === MAX_DOCUMENT_COUNT) {
      result.omissions.isCountLimitReached = true;
    } else if (kind) {
      result.documents.push({
        relPath,
        kind,
        sizeBytes,
        modifiedAt,
        availability,
      });
    }
    if (isImageFile(name) || isNavigationFile(relPath)) {
      result.assets.push({ relPath, modifiedAt });
    }
  }
  return subdirectoryPaths;
}

/**
 * Walks the folder breadth first, with one listing for each directory and no
 * read. Rejects when the root cannot be listed, access is lost or `signal` aborts.
 */
export async function scanDirectory(
  folderAccess: Pick<FolderAccess, 'list'>,
  bookmark: string,
  { signal, onProgress }: ScanOptions = {},
): Promise<ScanResult> {
  const { entries, refreshedBookmark } = await folderAccess.list(bookmark, '');
  const result: ScanResult = {
    documents: [],
    assets: [],
    omissions: {
      isCountLimitReached: false,
      isDepthLimitReached: false,
      failedDirectoryPaths: [],
    },
    refreshedBookmark,
  };

  async function listSubdirectory(relPath: string) {
    try {
      return {
        relPath,
        ...(await folderAccess.list(refreshedBookmark ?? bookmark, relPath)),
      };
    } catch (error) {
      if (hasErrorCode(error, 'ACCESS_LOST')) {
        throw error;
      }
      result.omissions.failedDirectoryPaths.push(relPath);
      return { relPath, entries: [] };
    }
  }

  const queue = collectEntries(result, '', entries);
  let listedCount = 0;
  while (listedCount < queue.length && !result.omissions.isCountLimitReached) {
    if (signal?.aborted) {
      throw new Error('The scan was aborted');
    }
    const batch = queue.slice(listedCount, listedCount + LISTING_CONCURRENCY);
    for (const listing of await Promise.all(batch.map(listSubdirectory))) {
      queue.push(...collectEntries(result, listing.relPath, listing.entries));
    }
    listedCount += batch.length;
    onProgress?.({
      documentCount: result.documents.length,
      listedDirectoryCount: listedCount,
      knownDirectoryCount: queue.length,
    });
  }
  return result;
}
