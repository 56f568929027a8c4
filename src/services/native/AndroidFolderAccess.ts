import {
  getPersistedUriPermissions,
  listFiles,
  openDocument,
  openDocumentTree,
  readFile,
  releasePersistableUriPermission,
  stat,
  type DocumentFileDetail,
} from 'react-native-saf-x';
import { getBaseName, getDirectoryPath } from '../../utils/paths';
import {
  FolderAccessError,
  type DirectoryEntry,
  type DirectoryListing,
  type FolderAccess,
  type FolderAccessErrorCode,
  type PickedFolder,
} from '../folderAccess';
import { assertContained, isChildName } from '../relPath';
import { getNativeErrorCode } from './nativeError';
import { assertReportSize } from './reportSize';

/** The providers of internal storage, SD cards and Downloads, which need no network. */
const DEVICE_STORAGE_URI_PATTERN =
  /^content:\/\/com\.android\.(externalstorage|providers\.downloads)\.documents\//;

/** A folder at the scan limit has about this many directories with documents. */
const MAX_CACHED_DIRECTORY_COUNT = 5000;

type ChildUris = Map<string, string>;

/**
 * `FolderAccess` on the Storage Access Framework. A bookmark is the document
 * URI of the picked directory. A provider addresses an item by an opaque URI
 * that only the listing of its parent reveals, so those URIs are cached.
 */
export class AndroidFolderAccess implements FolderAccess {
  private readonly childUrisByDirectory = new Map<string, ChildUris>();

  constructor(private readonly fetchIsConnected: () => Promise<boolean>) {}

  async pick(): Promise<PickedFolder | null> {
    const directory = await openDocumentTree(true).catch(throwReadError);
    return (
      directory && {
        name: directory.name,
        bookmark: directory.documentUri,
        rootPath: getTreeUri(directory.documentUri),
      }
    );
  }

  async pickReport(): Promise<string | null> {
    const files = await openDocument({ persist: false }).catch(throwReadError);
    const file = files?.[0];
    if (!file) {
      return null;
    }
    assertReportSize(file.name, file.size);
    return readFile(file.documentUri).catch(throwReadError);
  }

  async list(bookmark: string, relPath: string): Promise<DirectoryListing> {
    const children = await this.listChildren(bookmark, relPath);
    return { entries: children.map(createEntry) };
  }

  read(bookmark: string, relPath: string): Promise<string> {
    return this.callProvider(bookmark, relPath, readFile);
  }

  async stat(bookmark: string, relPath: string): Promise<DirectoryEntry> {
    return createEntry(await this.callProvider(bookmark, relPath, stat));
  }

  async getImageUri(bookmark: string, relPath: string): Promise<string> {
    return (await this.callProvider(bookmark, relPath, stat)).documentUri;
  }

  async releaseAccess(bookmark: string): Promise<void> {
    if (await hasGrant(bookmark)) {
      await releasePersistableUriPermission(getTreeUri(bookmark)).catch(
        throwReadError,
      );
    }
  }

  private async callProvider<Result>(
    bookmark: string,
    relPath: string,
    operation: (documentUri: string) => Promise<Result>,
  ): Promise<Result> {
    assertContained(relPath);
    const uri =
      relPath === ''
        ? bookmark
        : (this.getCachedUri(bookmark, relPath) ??
          (await this.fetchUri(bookmark, relPath)));
    try {
      return await operation(uri);
    } catch (cause) {
      const code = await this.getErrorCode(bookmark, relPath, cause);
      if (code !== 'READ_FAILED' || relPath === '') {
        throw new FolderAccessError(code, relPath, { cause });
      }
      // Providers report a missing item and their own failures alike, so the
      // parent's listing decides. It also reveals the URI of a replaced item.
      const currentUri = await this.fetchUri(bookmark, relPath);
      return currentUri === uri
        ? throwReadError(cause, relPath)
        : operation(currentUri).catch(error => throwReadError(error, relPath));
    }
  }

  private async getErrorCode(
    bookmark: string,
    relPath: string,
    error: unknown,
  ): Promise<FolderAccessErrorCode> {
    const nativeCode = getNativeErrorCode(error);
    if (nativeCode === 'EILSEQ') {
      return 'INVALID_ENCODING';
    }
    if (!(await hasGrant(bookmark))) {
      return 'ACCESS_LOST';
    }
    const isDeviceStorage = DEVICE_STORAGE_URI_PATTERN.test(bookmark);
    if (!isDeviceStorage && !(await this.fetchIsConnected())) {
      return 'NOT_LOCAL';
    }
    // The grant outlives a directory that was moved, deleted or unmounted.
    const isRootMissing =
      relPath === '' && (isDeviceStorage || nativeCode !== 'EUNSPECIFIED');
    return isRootMissing ? 'ACCESS_LOST' : 'READ_FAILED';
  }

  private getCachedUri(bookmark: string, relPath: string): string | undefined {
    return this.childUrisByDirectory
      .get(`${bookmark}/${getDirectoryPath(relPath)}`)
      ?.get(getBaseName(relPath));
  }

  private async fetchUri(bookmark: string, relPath: string): Promise<string> {
    const name = getBaseName(relPath);
    const siblings = await this.listChildren(
      bookmark,
      getDirectoryPath(relPath),
    );
    const item = siblings.find(sibling => sibling.name === name);
    if (!item) {
      throw new FolderAccessError('NOT_FOUND', relPath);
    }
    return item.documentUri;
  }

  private async listChildren(
    bookmark: string,
    relPath: string,
  ): Promise<DocumentFileDetail[]> {
    const files = await this.callProvider(bookmark, relPath, listFiles);
    const childUris: ChildUris = new Map();
    const children: DocumentFileDetail[] = [];
    for (const file of files) {
      // Cloud providers allow equal names and "/", which no relPath can address.
      if (isChildName(file.name) && !childUris.has(file.name)) {
        childUris.set(file.name, file.documentUri);
        children.push(file);
      }
    }
    this.cacheChildUris(`${bookmark}/${relPath}`, childUris);
    return children;
  }

  private cacheChildUris(directoryKey: string, childUris: ChildUris): void {
    const cache = this.childUrisByDirectory;
    cache.delete(directoryKey);
    cache.set(directoryKey, childUris);
    const [oldestKey] = cache.keys();
    if (cache.size > MAX_CACHED_DIRECTORY_COUNT && oldestKey !== undefined) {
      cache.delete(oldestKey);
    }
  }
}

/** A document URI is the tree URI, then "/document/" and a percent-encoded id. */
function getTreeUri(documentUri: string): string {
  return documentUri.slice(0, documentUri.lastIndexOf('/document/'));
}

/** The library's `hasPermission` also accepts the grant of "docs" for "docs2". */
async function hasGrant(bookmark: string): Promise<boolean> {
  const treeUris = await getPersistedUriPermissions().catch(throwReadError);
  return treeUris.includes(getTreeUri(bookmark));
}

function throwReadError(cause: unknown, relPath = ''): never {
  const code =
    getNativeErrorCode(cause) === 'EILSEQ' ? 'INVALID_ENCODING' : 'READ_FAILED';
  throw new FolderAccessError(code, relPath, { cause });
}

/** A provider reports an unknown size as -1 or 0, and an unknown time as 0. */
function createEntry(file: DocumentFileDetail): DirectoryEntry {
  return {
    name: file.name,
    type: file.type,
    sizeBytes: Math.max(file.size, 0),
    modifiedAt: file.lastModified > 0 ? file.lastModified : null,
    availability: DEVICE_STORAGE_URI_PATTERN.test(file.documentUri)
      ? 'local'
      : 'unknown',
  };
}
