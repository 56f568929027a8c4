import { decodeUtf8 } from '../browser/decodeUtf8';
import {
  FolderAccessError,
  type DirectoryEntry,
  type FolderAccess,
  type FolderAccessErrorCode,
} from '../src/services/folderAccess';
import { assertContained } from '../src/services/relPath';
import { getBaseName, getDirectoryPath } from '../src/utils/paths';
import { deleteHandle, loadHandle, storeHandle } from './directoryHandles';
import { waitForPicker } from './pickers';

/** More than one document shows. An object URL holds a file reference, not its bytes. */
const MAX_IMAGE_URL_COUNT = 1000;

const CODES_BY_ERROR_NAME: Record<string, FolderAccessErrorCode> = {
  NotAllowedError: 'ACCESS_LOST',
  NotFoundError: 'NOT_FOUND',
  TypeMismatchError: 'NOT_FOUND',
};

async function translateErrors<Result>(
  relPath: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    assertContained(relPath);
    return await operation();
  } catch (cause) {
    if (cause instanceof FolderAccessError) {
      throw cause;
    }
    const code =
      cause instanceof DOMException
        ? CODES_BY_ERROR_NAME[cause.name]
        : undefined;
    throw new FolderAccessError(code ?? 'READ_FAILED', relPath, { cause });
  }
}

async function openDirectory(
  bookmark: string,
  relPath: string,
): Promise<FileSystemDirectoryHandle> {
  let directory = await loadHandle(bookmark);
  for (const name of relPath.split('/').filter(Boolean)) {
    directory = await directory.getDirectoryHandle(name);
  }
  return directory;
}

async function openFile(bookmark: string, relPath: string): Promise<File> {
  const directory = await openDirectory(bookmark, getDirectoryPath(relPath));
  return (await directory.getFileHandle(getBaseName(relPath))).getFile();
}

function createEntry(
  name: string,
  type: DirectoryEntry['type'],
  file?: File,
): DirectoryEntry {
  return {
    name,
    type,
    sizeBytes: file?.size ?? 0,
    modifiedAt: file?.lastModified ?? null,
    availability: 'local',
  };
}

async function describeHandle(
  handle: FileSystemDirectoryHandle | FileSystemFileHandle,
): Promise<DirectoryEntry> {
  // An unreadable file stays in the listing, and fails when it is opened.
  const file =
    handle.kind === 'file'
      ? await handle.getFile().catch(() => undefined)
      : undefined;
  return createEntry(handle.name, handle.kind, file);
}

const imageUrls: string[] = [];

/** Read-only access through the File System Access API. */
export const desktopFolderAccess: FolderAccess = {
  pick: () =>
    translateErrors('', async () => {
      const handle = await waitForPicker(showDirectoryPicker({ mode: 'read' }));
      if (!handle) {
        return null;
      }
      // The browser reveals no path, so the key also identifies the directory.
      const bookmark = await storeHandle(handle);
      return { name: handle.name, bookmark, rootPath: bookmark };
    }),
  list: (bookmark, relPath) =>
    translateErrors(relPath, async () => {
      const directory = await openDirectory(bookmark, relPath);
      const pendingEntries = [];
      for await (const handle of directory.values()) {
        pendingEntries.push(describeHandle(handle));
      }
      return { entries: await Promise.all(pendingEntries) };
    }),
  stat: (bookmark, relPath) =>
    translateErrors(relPath, async () =>
      createEntry(
        getBaseName(relPath),
        'file',
        await openFile(bookmark, relPath),
      ),
    ),
  read: (bookmark, relPath) =>
    translateErrors(relPath, async () => {
      const file = await openFile(bookmark, relPath);
      return decodeUtf8(await file.arrayBuffer(), relPath);
    }),
  getImageUri: (bookmark, relPath) =>
    translateErrors(relPath, async () => {
      const url = URL.createObjectURL(await openFile(bookmark, relPath));
      imageUrls.unshift(url);
      imageUrls
        .splice(MAX_IMAGE_URL_COUNT)
        .forEach(oldUrl => URL.revokeObjectURL(oldUrl));
      return url;
    }),
  releaseAccess: bookmark => translateErrors('', () => deleteHandle(bookmark)),
};
