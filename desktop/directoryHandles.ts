import { del, entries, get, set } from 'idb-keyval';
import { FolderAccessError } from '../src/services/folderAccess';

/** Stores a handle and resolves to its key. A directory that is stored keeps its key. */
export async function storeHandle(
  handle: FileSystemDirectoryHandle,
): Promise<string> {
  let bookmark: string = crypto.randomUUID();
  const storedHandles = await entries<string, FileSystemDirectoryHandle>();
  for (const [key, storedHandle] of storedHandles) {
    if (await storedHandle.isSameEntry(handle)) {
      bookmark = key;
    }
  }
  await set(bookmark, handle);
  return bookmark;
}

export function deleteHandle(bookmark: string): Promise<void> {
  return del(bookmark);
}

/** The browser lets a permission lapse, and asks again only right after a click. */
async function hasPermission(
  handle: FileSystemDirectoryHandle,
): Promise<boolean> {
  const state = await handle.queryPermission({ mode: 'read' });
  if (state === 'prompt' && navigator.userActivation.isActive) {
    return (await handle.requestPermission({ mode: 'read' })) === 'granted';
  }
  return state === 'granted';
}

export async function loadHandle(
  bookmark: string,
): Promise<FileSystemDirectoryHandle> {
  const handle = await get<FileSystemDirectoryHandle>(bookmark);
  if (!handle || !(await hasPermission(handle))) {
    throw new FolderAccessError('ACCESS_LOST', '');
  }
  return handle;
}
