import type { DirectoryEntry } from '../../src/services/folderAccess';
import { getBaseName, getDirectoryPath } from '../../src/utils/paths';
import type { MemoryDirectory } from '../MemoryFolderAccess';

/** The shape of a native module's rejection. */
export function createNativeError(code: string): Error {
  return Object.assign(new Error(`Native error ${code}`), { code });
}

export function decodeUtf8(bytes: Uint8Array, errorCode: string): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw createNativeError(errorCode);
  }
}

/** Returns the entry of a file or a directory, or undefined when it is missing. */
export function findEntry(
  directory: MemoryDirectory,
  relPath: string,
): DirectoryEntry | undefined {
  if (relPath === '') {
    return {
      name: directory.name,
      type: 'directory',
      sizeBytes: 0,
      modifiedAt: null,
      availability: 'local',
    };
  }
  const parentPath = getDirectoryPath(relPath);
  return (
    findEntry(directory, parentPath) &&
    directory
      .listEntries(parentPath)
      .find(entry => entry.name === getBaseName(relPath))
  );
}
