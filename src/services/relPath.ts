import { FolderAccessError } from './folderAccess';

/** Whether `name` addresses a child of a directory, and nothing else. */
export function isChildName(name: string): boolean {
  return !/^\.{0,2}$|[/\0]/.test(name);
}

/** Throws `NOT_FOUND` for a `relPath` that could address an item outside the folder. */
export function assertContained(relPath: string): void {
  if (relPath !== '' && !relPath.split('/').every(isChildName)) {
    throw new FolderAccessError('NOT_FOUND', relPath);
  }
}
