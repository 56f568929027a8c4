import { FolderAccessError } from '../src/services/folderAccess';

export function decodeUtf8(bytes: ArrayBuffer, relPath: string): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new FolderAccessError('INVALID_ENCODING', relPath, { cause });
  }
}
