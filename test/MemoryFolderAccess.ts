import {
  FolderAccessError,
  type DirectoryEntry,
  type DirectoryListing,
  type FileAvailability,
  type FolderAccess,
  type PickedFolder,
} from '../src/services/folderAccess';
import { getBaseName } from '../src/utils/paths';

export type FileContents = Record<string, string | Uint8Array>;

interface MemoryFile {
  bytes: Uint8Array;
  modifiedAt: number;
  availability: FileAvailability;
}

/** A directory tree that a test edits as another app would. */
export class MemoryDirectory {
  readonly files = new Map<string, MemoryFile>();
  private clock = 0;

  constructor(
    readonly name: string,
    contents: FileContents = {},
  ) {
    for (const [relPath, content] of Object.entries(contents)) {
      this.writeFile(relPath, content);
    }
  }

  writeFile(relPath: string, content: string | Uint8Array): void {
    this.files.set(relPath, {
      bytes:
        typeof content === 'string'
          ? new TextEncoder().encode(content)
          : content,
      modifiedAt: (this.clock += 1000),
      availability: 'local',
    });
  }

  deleteFile(relPath: string): void {
    this.files.delete(relPath);
  }

  renameFile(oldRelPath: string, newRelPath: string): void {
    this.files.set(newRelPath, this.getFile(oldRelPath));
    this.files.delete(oldRelPath);
  }

  setAvailability(relPath: string, availability: FileAvailability): void {
    this.getFile(relPath).availability = availability;
  }

  getFile(relPath: string): MemoryFile {
    const file = this.files.get(relPath);
    if (!file) {
      throw new FolderAccessError('NOT_FOUND', relPath);
    }
    return file;
  }

  listEntries(relPath: string): DirectoryEntry[] {
    const prefix = relPath === '' ? '' : `${relPath}/`;
    const entries = new Map<string, DirectoryEntry>();
    for (const [path, file] of this.files) {
      if (path.startsWith(prefix)) {
        const [name = '', ...descendants] = path
          .slice(prefix.length)
          .split('/');
        entries.set(name, createEntry(name, descendants.length ? null : file));
      }
    }
    if (entries.size === 0 && relPath !== '') {
      throw new FolderAccessError('NOT_FOUND', relPath);
    }
    return [...entries.values()];
  }
}

function createEntry(name: string, file: MemoryFile | null): DirectoryEntry {
  return {
    name,
    type: file ? 'file' : 'directory',
    sizeBytes: file?.bytes.length ?? 0,
    modifiedAt: file?.modifiedAt ?? null,
    availability: file?.availability ?? 'local',
  };
}

export interface FolderAccessCall {
  method: 'list' | 'read' | 'stat' | 'getImageUri';
  relPath: string;
}

export class MemoryFolderAccess implements FolderAccess {
  /** The directory that the picker returns. Null cancels the picker. */
  directoryToPick: MemoryDirectory | null = null;
  isOnline = true;
  readonly calls: FolderAccessCall[] = [];
  /** Awaited before each call. A test throws or waits in it to inject a fault. */
  beforeCall: (call: FolderAccessCall) => void | Promise<void> = () => {};

  private readonly grants = new Map<string, MemoryDirectory>();
  private pickCount = 0;

  /** Creates a directory and makes it the picker's result. */
  addDirectory(name: string, contents: FileContents): MemoryDirectory {
    const directory = new MemoryDirectory(name, contents);
    this.directoryToPick = directory;
    return directory;
  }

  /** Invalidates every bookmark. A later pick grants access again. */
  revokeAccess(): void {
    this.grants.clear();
  }

  pick(): Promise<PickedFolder | null> {
    const directory = this.directoryToPick;
    if (!directory) {
      return Promise.resolve(null);
    }
    const { name } = directory;
    const bookmark = `bookmark-${(this.pickCount += 1)}`;
    this.grants.set(bookmark, directory);
    return Promise.resolve({ name, bookmark, rootPath: `/memory/${name}` });
  }

  async list(bookmark: string, relPath: string): Promise<DirectoryListing> {
    const directory = await this.beginCall(bookmark, 'list', relPath);
    return { entries: directory.listEntries(relPath) };
  }

  async read(bookmark: string, relPath: string): Promise<string> {
    const directory = await this.beginCall(bookmark, 'read', relPath);
    const bytes = this.downloadFile(directory, relPath);
    try {
      return new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(
        bytes,
      );
    } catch (cause) {
      throw new FolderAccessError('INVALID_ENCODING', relPath, { cause });
    }
  }

  async stat(bookmark: string, relPath: string): Promise<DirectoryEntry> {
    const directory = await this.beginCall(bookmark, 'stat', relPath);
    return createEntry(getBaseName(relPath), directory.getFile(relPath));
  }

  async getImageUri(bookmark: string, relPath: string): Promise<string> {
    const directory = await this.beginCall(bookmark, 'getImageUri', relPath);
    this.downloadFile(directory, relPath);
    return `file:///memory/${directory.name}/${relPath}`;
  }

  releaseAccess(bookmark: string): Promise<void> {
    this.grants.delete(bookmark);
    return Promise.resolve();
  }

  private async beginCall(
    bookmark: string,
    method: FolderAccessCall['method'],
    relPath: string,
  ): Promise<MemoryDirectory> {
    this.calls.push({ method, relPath });
    await this.beforeCall({ method, relPath });
    const directory = this.grants.get(bookmark);
    if (!directory) {
      throw new FolderAccessError('ACCESS_LOST', relPath);
    }
    return directory;
  }

  private downloadFile(
    directory: MemoryDirectory,
    relPath: string,
  ): Uint8Array {
    const file = directory.getFile(relPath);
    if (file.availability !== 'local' && !this.isOnline) {
      throw new FolderAccessError('NOT_LOCAL', relPath);
    }
    if (file.availability === 'remote') {
      file.availability = 'local';
    }
    return file.bytes;
  }
}
