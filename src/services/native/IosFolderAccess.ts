import {
  errorCodes,
  pick,
  pickDirectory,
  releaseSecureAccess,
  type BookmarkingResponse,
} from '@react-native-documents/picker';
import type {
  NativeEntry,
  Spec,
} from '../../../modules/folder-access/src/NativePilcrowFolderAccess';
import { getBaseName } from '../../utils/paths';
import {
  FolderAccessError,
  type DirectoryEntry,
  type DirectoryListing,
  type FolderAccess,
  type FolderAccessErrorCode,
  type PickedFolder,
} from '../folderAccess';
import { assertContained } from '../relPath';
import { getNativeErrorCode } from './nativeError';
import { assertReportSize } from './reportSize';

const SPECIFIC_ERROR_CODES: FolderAccessErrorCode[] = [
  'ACCESS_LOST',
  'NOT_LOCAL',
  'NOT_FOUND',
  'INVALID_ENCODING',
];

/** `FolderAccess` on security-scoped bookmarks. */
export class IosFolderAccess implements FolderAccess {
  constructor(private readonly nativeModule: Spec) {}

  async pick(): Promise<PickedFolder | null> {
    const directory = await pickBookmark(() =>
      pickDirectory({ requestLongTermAccess: true }),
    );
    if (!directory) {
      return null;
    }
    const rootPath = decodeURIComponent(
      directory.uri.replace(/^file:\/\/|\/$/g, ''),
    );
    return {
      name: getBaseName(rootPath),
      bookmark: directory.bookmark,
      rootPath,
    };
  }

  /** Reads the picked file where it is. The picker's `keepLocalCopy` would move it. */
  async pickReport(): Promise<string | null> {
    const file = await pickBookmark(async () => {
      const [response] = await pick({
        mode: 'open',
        requestLongTermAccess: true,
      });
      return response;
    });
    if (!file) {
      return null;
    }
    const { name, sizeBytes } = await this.stat(file.bookmark, '');
    assertReportSize(name, sizeBytes);
    return this.read(file.bookmark, '');
  }

  async list(bookmark: string, relPath: string): Promise<DirectoryListing> {
    const listing = await callNative(relPath, () =>
      this.nativeModule.listDirectory(bookmark, relPath),
    );
    return { ...listing, entries: listing.entries.map(createEntry) };
  }

  read(bookmark: string, relPath: string): Promise<string> {
    return callNative(relPath, () =>
      this.nativeModule.readText(bookmark, relPath),
    );
  }

  stat(bookmark: string, relPath: string): Promise<DirectoryEntry> {
    return callNative(relPath, () =>
      this.nativeModule.getEntry(bookmark, relPath).then(createEntry),
    );
  }

  getImageUri(bookmark: string, relPath: string): Promise<string> {
    return callNative(relPath, () =>
      this.nativeModule.copyToCache(bookmark, relPath),
    );
  }

  /** The bookmark is the whole grant: the system keeps nothing to release. */
  releaseAccess(): Promise<void> {
    return Promise.resolve();
  }
}

/** Resolves to null when the user cancels. */
async function pickBookmark(
  openPicker: () => Promise<{ uri: string } & BookmarkingResponse>,
): Promise<{ uri: string; bookmark: string } | null> {
  try {
    const response = await openPicker();
    // The picker leaves its security scope open. Each later call starts its own.
    await releaseSecureAccess([response.uri]);
    if (response.bookmarkStatus !== 'success') {
      throw new Error(`No bookmark for uri "${response.uri}"`);
    }
    return response;
  } catch (cause) {
    if (getNativeErrorCode(cause) === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw new FolderAccessError('READ_FAILED', '', { cause });
  }
}

async function callNative<Result>(
  relPath: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  assertContained(relPath);
  try {
    return await operation();
  } catch (cause) {
    const nativeCode = getNativeErrorCode(cause);
    const code = SPECIFIC_ERROR_CODES.find(known => known === nativeCode);
    throw new FolderAccessError(code ?? 'READ_FAILED', relPath, { cause });
  }
}

function createEntry(entry: NativeEntry): DirectoryEntry {
  return {
    name: entry.name,
    type: entry.isDirectory ? 'directory' : 'file',
    sizeBytes: entry.sizeBytes,
    modifiedAt: entry.modifiedAt ?? null,
    availability: entry.isDownloaded ? 'local' : 'remote',
  };
}
