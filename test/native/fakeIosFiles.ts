/**
 * @react-native-documents/picker 12.1.0, modelled on DocPicker.swift, and the
 * module in modules/folder-access, on one file system.
 */
import { posix } from 'node:path';
import type { NativeEntry } from '../../modules/folder-access/src/NativePilcrowFolderAccess';
import type { DirectoryEntry } from '../../src/services/folderAccess';
import type { MemoryDirectory } from '../MemoryFolderAccess';
import { createNativeError, decodeUtf8, findEntry } from './nativeResults';

interface Item {
  directory: MemoryDirectory;
  relPath: string;
}

function createNativeEntry(entry: DirectoryEntry): NativeEntry {
  return {
    name: entry.name,
    isDirectory: entry.type === 'directory',
    isDownloaded: entry.availability === 'local',
    sizeBytes: entry.sizeBytes,
    modifiedAt: entry.modifiedAt ?? undefined,
  };
}

class FakeFileSystem {
  itemToPick: Item | null = null;
  canCreateBookmark = true;
  isBookmarkStale = false;
  isOnline = true;
  readonly itemsByBookmark = new Map<string, Item>();
  /** The URIs whose security scope the picker has left open. */
  readonly openScopeUris = new Set<string>();
  private bookmarkCount = 0;

  createBookmark(item: Item): string {
    const bookmark = btoa(`bookmark ${(this.bookmarkCount += 1)}`);
    this.itemsByBookmark.set(bookmark, item);
    return bookmark;
  }

  async listDirectory(bookmark: string, relPath: string) {
    const item = this.resolveItem(bookmark, relPath);
    return {
      entries: item.directory.listEntries(item.relPath).map(createNativeEntry),
      refreshedBookmark: this.isBookmarkStale
        ? this.createBookmark({ ...item, relPath: '' })
        : undefined,
    };
  }

  async readText(bookmark: string, relPath: string) {
    return decodeUtf8(this.readBytes(bookmark, relPath), 'INVALID_ENCODING');
  }

  async getEntry(bookmark: string, relPath: string) {
    return createNativeEntry(this.resolveItem(bookmark, relPath).entry);
  }

  async copyToCache(bookmark: string, relPath: string) {
    const { length } = this.readBytes(bookmark, relPath);
    return `file:///Caches/folder-images/${length}${posix.extname(relPath)}`;
  }

  async createBackupExcludedDirectory() {}

  /** Follows "..", as the file system does: only the adapter refuses it. */
  private resolveItem(bookmark: string, relPath: string) {
    const root = this.itemsByBookmark.get(bookmark);
    if (!root) {
      throw createNativeError('ACCESS_LOST');
    }
    const { directory } = root;
    const rootPath = `/${directory.name}`;
    const itemPath = posix.relative(
      rootPath,
      posix.join(rootPath, root.relPath, relPath),
    );
    const entry = findEntry(directory, itemPath);
    if (!entry) {
      throw createNativeError('NOT_FOUND');
    }
    return { directory, relPath: itemPath, entry };
  }

  private readBytes(bookmark: string, relPath: string): Uint8Array {
    const item = this.resolveItem(bookmark, relPath);
    if (item.entry.availability !== 'local' && !this.isOnline) {
      throw createNativeError('NOT_LOCAL');
    }
    return item.directory.getFile(item.relPath).bytes;
  }
}

let fileSystem = new FakeFileSystem();

export function resetFileSystem(): FakeFileSystem {
  fileSystem = new FakeFileSystem();
  return fileSystem;
}

export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' };

export async function pickDirectory({ requestLongTermAccess = false }) {
  const item = fileSystem.itemToPick;
  if (!item) {
    throw createNativeError(errorCodes.OPERATION_CANCELED);
  }
  const uri = `file:///private/var/${encodeURIComponent(item.directory.name)}/${item.relPath}`;
  fileSystem.openScopeUris.add(uri);
  if (!requestLongTermAccess) {
    return { uri };
  }
  return fileSystem.canCreateBookmark
    ? {
        uri,
        bookmarkStatus: 'success',
        bookmark: fileSystem.createBookmark(item),
      }
    : { uri, bookmarkStatus: 'error', bookmarkError: 'No permission' };
}

export async function pick({ mode = 'import', requestLongTermAccess = false }) {
  return [
    await pickDirectory({
      requestLongTermAccess: mode === 'open' && requestLongTermAccess,
    }),
  ];
}

export async function releaseSecureAccess(uris: string[]) {
  uris.forEach(uri => fileSystem.openScopeUris.delete(uri));
  return null;
}
