import { FolderAccessError, type FolderAccess } from './folderAccess';

/** A call may include a download, which the provider continues after a timeout. */
export const PROVIDER_TIMEOUT_MS = 60_000;

function rejectOnTimeout<Result>(
  call: Promise<Result>,
  relPath: string,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      const cause = new Error(`No answer within ${PROVIDER_TIMEOUT_MS} ms`);
      reject(new FolderAccessError('READ_FAILED', relPath, { cause }));
    }, PROVIDER_TIMEOUT_MS);
    void call.then(resolve, reject).then(() => clearTimeout(timer));
  });
}

/** Makes a call that the provider never answers reject with `READ_FAILED`. */
export function addTimeouts(folderAccess: FolderAccess): FolderAccess {
  return {
    pick: () => folderAccess.pick(),
    releaseAccess: bookmark => folderAccess.releaseAccess(bookmark),
    list: (bookmark, relPath) =>
      rejectOnTimeout(folderAccess.list(bookmark, relPath), relPath),
    read: (bookmark, relPath) =>
      rejectOnTimeout(folderAccess.read(bookmark, relPath), relPath),
    stat: (bookmark, relPath) =>
      rejectOnTimeout(folderAccess.stat(bookmark, relPath), relPath),
    getImageUri: (bookmark, relPath) =>
      rejectOnTimeout(folderAccess.getImageUri(bookmark, relPath), relPath),
  };
}
