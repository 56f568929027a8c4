import type { Folder } from '../database/entities';
import {
  deleteFolder,
  insertFolder,
  listFolders,
  updateFolder,
} from '../database/folders';
import type { PickedFolder } from '../services/folderAccess';
import type { Library } from './openLibrary';

/** The picked directory belongs to another folder of the library. */
export class DuplicateFolderError extends Error {
  readonly folderName: string;

  constructor({ name, rootPath }: Folder) {
    super(`rootPath "${rootPath}" belongs to another folder`);
    this.folderName = name;
  }
}

async function findFolderAt(
  { database }: Library,
  rootPath: string,
): Promise<Folder | undefined> {
  return (await listFolders(database)).find(
    folder => folder.rootPath === rootPath,
  );
}

async function replaceGrant(
  { database }: Library,
  folderId: string,
  pickedFolder: PickedFolder,
): Promise<void> {
  const { name, bookmark, rootPath } = pickedFolder;
  await updateFolder(database, folderId, {
    name,
    bookmark,
    rootPath,
    scanState: 'idle',
    scanError: null,
  });
}

/** Resolves to the id of the new or already listed folder, or null on cancel. */
export async function pickFolder(library: Library): Promise<string | null> {
  const pickedFolder = await library.services.folderAccess.pick();
  if (!pickedFolder) {
    return null;
  }
  const listedFolder = await findFolderAt(library, pickedFolder.rootPath);
  if (listedFolder) {
    await replaceGrant(library, listedFolder.id, pickedFolder);
    return listedFolder.id;
  }
  return (await insertFolder(library.database, pickedFolder)).id;
}

/** Points `folder` at a newly picked directory. Its notes stay, by relPath. */
export async function repickFolder(
  library: Library,
  folder: Folder,
): Promise<void> {
  const { folderAccess } = library.services;
  const pickedFolder = await folderAccess.pick();
  if (!pickedFolder) {
    return;
  }
  const listedFolder = await findFolderAt(library, pickedFolder.rootPath);
  if (listedFolder && listedFolder.id !== folder.id) {
    throw new DuplicateFolderError(listedFolder);
  }
  await replaceGrant(library, folder.id, pickedFolder);
  void library.folderSync.rescan(folder.id);
}

/** Deletes the app's record and notes. The user's files are not touched. */
export async function removeFolder(
  library: Library,
  folder: Folder,
): Promise<void> {
  library.folderSync.stop(folder.id);
  await deleteFolder(library.database, folder.id);
  // The folder is removed at this point, whether or not the clean-up succeeds.
  void Promise.allSettled([
    library.searchIndex.removeFolder(folder.id),
    library.services.folderAccess.releaseAccess(folder.bookmark),
  ]);
}
