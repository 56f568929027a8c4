/** react-native-saf-x 2.2.3 with patches/, modelled on EfficientDocumentHelper.java. */
import type { DocumentFileDetail } from 'react-native-saf-x';
import { joinPath } from '../../src/utils/paths';
import type { MemoryDirectory } from '../MemoryFolderAccess';
import { createNativeError, decodeUtf8, findEntry } from './nativeResults';

interface ProviderDocument {
  directory: MemoryDirectory;
  relPath: string;
}

class FakeDocumentsProvider {
  authority = 'com.android.externalstorage.documents';
  directoryToPick: MemoryDirectory | null = null;
  fileToPick: ProviderDocument | null = null;
  /** A change gives every item below the root a new document id. */
  idVersion = 0;
  /** Returns the code with which a provider call fails, if it does. */
  getFailureCode: (call: string) => string | undefined = () => undefined;
  /** Each provider call, as "METHOD relPath". */
  readonly calls: string[] = [];
  readonly grantedUris = new Set<string>();
  readonly documentsByUri = new Map<string, ProviderDocument>();

  getTreeUri(directory: MemoryDirectory): string {
    const treeId = encodeURIComponent(`primary:${directory.name}`);
    return `content://${this.authority}/tree/${treeId}`;
  }

  getDocumentUri({ directory, relPath }: ProviderDocument): string {
    const id = relPath && `${this.idVersion}:${relPath}`;
    const documentId = encodeURIComponent(`primary:${directory.name}/${id}`);
    return `${this.getTreeUri(directory)}/document/${documentId}`;
  }

  describeDocument(document: ProviderDocument): DocumentFileDetail {
    const entry = findEntry(document.directory, document.relPath);
    if (!entry) {
      throw createNativeError('ENOENT');
    }
    const documentUri = this.getDocumentUri(document);
    this.documentsByUri.set(documentUri, document);
    return {
      uri: decodeURIComponent(documentUri),
      documentUri,
      name: entry.name,
      type: entry.type,
      mime: 'application/octet-stream',
      size: entry.sizeBytes,
      lastModified: entry.modifiedAt ?? 0,
    };
  }

  resolveUri(method: string, uri: string): ProviderDocument {
    const document = this.documentsByUri.get(uri);
    if (!document) {
      throw createNativeError('ENOENT');
    }
    const { directory, relPath } = document;
    const call = `${method} ${relPath}`;
    this.calls.push(call);
    const isGranted =
      document === this.fileToPick ||
      this.grantedUris.has(this.getTreeUri(directory));
    if (!isGranted) {
      // The existence check of stat swallows the SecurityException.
      throw createNativeError(method === 'stat' ? 'ENOENT' : 'EPERM');
    }
    if (
      !findEntry(directory, relPath) ||
      uri !== this.getDocumentUri(document)
    ) {
      // For a missing item in a tree, a provider throws IllegalArgumentException.
      throw createNativeError(method === 'stat' ? 'ENOENT' : 'EUNSPECIFIED');
    }
    const failureCode = this.getFailureCode(call);
    if (failureCode) {
      throw createNativeError(failureCode);
    }
    return document;
  }
}

let provider = new FakeDocumentsProvider();

export function resetProvider(): FakeDocumentsProvider {
  provider = new FakeDocumentsProvider();
  return provider;
}

export async function openDocumentTree(persist: boolean) {
  const directory = provider.directoryToPick;
  if (directory && persist) {
    provider.grantedUris.add(provider.getTreeUri(directory));
  }
  return directory && provider.describeDocument({ directory, relPath: '' });
}

export async function openDocument() {
  const file = provider.fileToPick;
  return file && [provider.describeDocument(file)];
}

export async function listFiles(uri: string) {
  const { directory, relPath } = provider.resolveUri('listFiles', uri);
  return directory.listEntries(relPath).map(({ name }) =>
    provider.describeDocument({
      directory,
      relPath: joinPath(relPath, name),
    }),
  );
}

export async function readFile(uri: string) {
  const { directory, relPath } = provider.resolveUri('readFile', uri);
  return decodeUtf8(directory.getFile(relPath).bytes, 'EILSEQ');
}

export async function stat(uri: string) {
  return provider.describeDocument(provider.resolveUri('stat', uri));
}

export async function getPersistedUriPermissions() {
  return [...provider.grantedUris];
}

export async function releasePersistableUriPermission(uri: string) {
  if (!provider.grantedUris.delete(uri)) {
    throw createNativeError('EPERM');
  }
}
