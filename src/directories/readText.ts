import { FolderAccessError, type FolderAccess } from '../services/folderAccess';
import { normalizeText } from '../utils/normalizeText';

export const MEGABYTE = 1024 * 1024;
/** A larger document opens in Source mode only. */
export const MAX_RENDERED_BYTES = 2 * MEGABYTE;
/** A larger file is not read. */
export const MAX_FILE_BYTES = 20 * MEGABYTE;

export interface FileText {
  /** Normalised: no byte order mark, and LF line endings. */
  text: string;
  sizeBytes: number;
}

export class FileTooLargeError extends Error {
  readonly sizeBytes: number;

  constructor(relPath: string, sizeBytes: number) {
    super(`sizeBytes ${sizeBytes} of "${relPath}" exceeds ${MAX_FILE_BYTES}`);
    this.sizeBytes = sizeBytes;
  }
}

/** Reads and normalises a text file. Rejects with `FolderAccessError` or `FileTooLargeError`. */
export async function readText(
  folderAccess: Pick<FolderAccess, 'read'>,
  bookmark: string,
  { relPath, sizeBytes }: { relPath: string; sizeBytes: number },
): Promise<string> {
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new FileTooLargeError(relPath, sizeBytes);
  }
  const text = await folderAccess.read(bookmark, relPath);
  // NUL is valid UTF-8, but only binary files and UTF-16 contain it.
  if (text.includes('\0')) {
    throw new FolderAccessError('INVALID_ENCODING', relPath);
  }
  return normalizeText(text);
}

/** Like `readText`, for a file whose size is not known from a listing. */
export async function statAndReadText(
  folderAccess: Pick<FolderAccess, 'read' | 'stat'>,
  bookmark: string,
  relPath: string,
): Promise<FileText> {
  const { sizeBytes } = await folderAccess.stat(bookmark, relPath);
  const text = await readText(folderAccess, bookmark, { relPath, sizeBytes });
  // A provider reports no size, or a placeholder's, before the download.
  return { text, sizeBytes: Math.max(sizeBytes, text.length) };
}
