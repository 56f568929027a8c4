import { lstat, readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { statAndReadText } from '../../src/directories/readText';
import {
  FolderAccessError,
  type DirectoryEntry,
  type FolderAccess,
} from '../../src/services/folderAccess';

const ERROR_CODES = new Map<unknown, FolderAccessError['code']>([
  ['ENOENT', 'NOT_FOUND'],
  ['ENOTDIR', 'NOT_FOUND'],
  ['ERR_ENCODING_INVALID_ENCODED_DATA', 'INVALID_ENCODING'],
]);

async function translateErrors<Result>(
  relPath: string,
  operation: Promise<Result>,
): Promise<Result> {
  try {
    return await operation;
  } catch (cause) {
    const { code } = cause as NodeJS.ErrnoException;
    throw new FolderAccessError(
      ERROR_CODES.get(code) ?? 'READ_FAILED',
      relPath,
      {
        cause,
      },
    );
  }
}

async function statEntry(absolutePath: string): Promise<DirectoryEntry> {
  const stats = await lstat(absolutePath);
  return {
    name: path.basename(absolutePath),
    type: stats.isDirectory() ? 'directory' : 'file',
    sizeBytes: stats.size,
    modifiedAt: stats.mtimeMs,
    availability: 'local',
  };
}

async function listEntries(absolutePath: string) {
  const children = await readdir(absolutePath, { withFileTypes: true });
  const entries = children
    .filter(child => child.isFile() || child.isDirectory())
    .map(child => statEntry(path.join(absolutePath, child.name)));
  return { entries: await Promise.all(entries) };
}

async function readUtf8(absolutePath: string): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true });
  return decoder.decode(await readFile(absolutePath));
}

/** Reads the local file system. A bookmark is the path of a directory. */
export const diskFolderAccess: Pick<FolderAccess, 'list' | 'read' | 'stat'> = {
  list: (bookmark, relPath) =>
    translateErrors(relPath, listEntries(path.join(bookmark, relPath))),
  read: (bookmark, relPath) =>
    translateErrors(relPath, readUtf8(path.join(bookmark, relPath))),
  stat: (bookmark, relPath) =>
    translateErrors(relPath, statEntry(path.join(bookmark, relPath))),
};

/** Reads a file under the app's size and encoding checks. */
export async function readDiskText(
  directory: string,
  relPath: string,
): Promise<string> {
  return (await statAndReadText(diskFolderAccess, directory, relPath)).text;
}
