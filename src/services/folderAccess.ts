export type FolderAccessErrorCode =
  | 'ACCESS_LOST'
  | 'NOT_LOCAL'
  | 'NOT_FOUND'
  | 'INVALID_ENCODING'
  | 'READ_FAILED';

/** The only error type with which a `FolderAccess` method rejects. */
export class FolderAccessError extends Error {
  readonly code: FolderAccessErrorCode;

  constructor(
    code: FolderAccessErrorCode,
    relPath: string,
    options?: ErrorOptions,
  ) {
    super(`${code} for relPath "${relPath}"`, options);
    this.name = 'FolderAccessError';
    this.code = code;
  }
}

export function hasErrorCode(
  error: unknown,
  code: FolderAccessErrorCode,
): boolean {
  return error instanceof FolderAccessError && error.code === code;
}

export interface PickedFolder {
  name: string;
  /** Opaque value that restores access after a restart. */
  bookmark: string;
  /** Identifies the directory: two picks of one directory give equal values. */
  rootPath: string;
}

/** `unknown`: the provider may need a network, and reports no download status. */
export type FileAvailability = 'local' | 'remote' | 'unknown';

export interface DirectoryEntry {
  name: string;
  type: 'file' | 'directory';
  sizeBytes: number;
  /** Epoch milliseconds, or null when the provider reports none. */
  modifiedAt: number | null;
  availability: FileAvailability;
}

export interface DirectoryListing {
  /** The direct children, without symbolic links. */
  entries: DirectoryEntry[];
  /** Replaces the stored bookmark, when the platform reported it as stale. */
  refreshedBookmark?: string;
}

/**
 * Read-only access to a directory that the user picked. `relPath` is relative
 * to that directory, separated by "/", and "" for the directory itself.
 */
export interface FolderAccess {
  /** Resolves to null when the user cancels the picker. */
  pick(): Promise<PickedFolder | null>;
  list(bookmark: string, relPath: string): Promise<DirectoryListing>;
  /** Decodes strict UTF-8, and waits for the provider to download the file. */
  read(bookmark: string, relPath: string): Promise<string>;
  stat(bookmark: string, relPath: string): Promise<DirectoryEntry>;
  /** Resolves to a URI that `<Image>` loads without a network request. */
  getImageUri(bookmark: string, relPath: string): Promise<string>;
  releaseAccess(bookmark: string): Promise<void>;
}
