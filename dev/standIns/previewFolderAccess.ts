import { decodeUtf8 } from '../../browser/decodeUtf8';
import {
  FolderAccessError,
  type DirectoryEntry,
  type FolderAccess,
} from '../../src/services/folderAccess';
import { getBaseName, joinPath } from '../../src/utils/paths';
import {
  deviceControls,
  useDeviceState,
  type FileOverride,
} from '../deviceState';
import {
  fetchServed,
  getServedUrl,
  listServedDirectories,
  type ServedDirectory,
} from './servedDirectories';
import { showSystemSheet } from './showSystemSheet';

interface Grant extends ServedDirectory {
  grantGeneration: number;
}

const servedDirectories = listServedDirectories();

/** Resolves to the directory's name, unless its grant was revoked or it is no longer served. */
async function resolveBookmark(
  bookmark: string,
  relPath: string,
): Promise<string> {
  const grant = JSON.parse(bookmark) as Grant;
  const isServed = (await servedDirectories).some(
    ({ rootPath }) => rootPath === grant.rootPath,
  );
  if (
    !isServed ||
    grant.grantGeneration !== useDeviceState.getState().grantGeneration
  ) {
    throw new FolderAccessError('ACCESS_LOST', relPath);
  }
  return grant.name;
}

function describeOverride(
  name: string,
  { text, modifiedAt }: FileOverride,
): DirectoryEntry {
  return {
    name,
    type: 'file',
    sizeBytes: new Blob([text ?? '']).size,
    modifiedAt,
    availability: 'local',
  };
}

function assertNotDeleted(directoryName: string, relPath: string): void {
  const { fileOverrides } = useDeviceState.getState();
  if (fileOverrides[`${directoryName}/${relPath}`]?.text === null) {
    throw new FolderAccessError('NOT_FOUND', relPath);
  }
}

/** Returns the edited version of a file. Throws for a deleted one. */
function findOverride(
  directoryName: string,
  relPath: string,
): FileOverride | undefined {
  assertNotDeleted(directoryName, relPath);
  return useDeviceState.getState().fileOverrides[`${directoryName}/${relPath}`];
}

function applyOverrides(
  directoryPath: string,
  servedEntries: DirectoryEntry[],
): DirectoryEntry[] {
  const { fileOverrides, cloudOnlyPaths } = useDeviceState.getState();
  const entries = new Map(servedEntries.map(entry => [entry.name, entry]));
  for (const [filePath, override] of Object.entries(fileOverrides)) {
    const name = getBaseName(filePath);
    if (filePath === `${directoryPath}/${name}`) {
      entries.delete(name);
      if (override.text !== null) {
        entries.set(name, describeOverride(name, override));
      }
    }
  }
  return [...entries.values()].map(entry =>
    cloudOnlyPaths.includes(`${directoryPath}/${entry.name}`)
      ? { ...entry, availability: 'remote' }
      : entry,
  );
}

function downloadFile(directoryName: string, relPath: string): void {
  const { isOnline, cloudOnlyPaths } = useDeviceState.getState();
  const filePath = `${directoryName}/${relPath}`;
  if (cloudOnlyPaths.includes(filePath)) {
    if (!isOnline) {
      throw new FolderAccessError('NOT_LOCAL', relPath);
    }
    deviceControls.setCloudOnly(filePath, false);
  }
}

/** The directories that the dev server serves, with the simulated device's changes on top. */
export const previewFolderAccess: FolderAccess = {
  async pick() {
    const directories = await servedDirectories;
    const pickedName = await showSystemSheet(
      'Choose a folder',
      directories.map(({ name }) => name),
    );
    const directory = directories.find(({ name }) => name === pickedName);
    const { grantGeneration } = useDeviceState.getState();
    return directory
      ? {
          ...directory,
          bookmark: JSON.stringify({ ...directory, grantGeneration }),
        }
      : null;
  },
  async list(bookmark, relPath) {
    const name = await resolveBookmark(bookmark, relPath);
    const response = await fetchServed('list', name, relPath);
    const entries = (await response.json()) as DirectoryEntry[];
    return {
      entries: applyOverrides(
        relPath === '' ? name : joinPath(name, relPath),
        entries,
      ),
    };
  },
  async stat(bookmark, relPath) {
    const name = await resolveBookmark(bookmark, relPath);
    const override = findOverride(name, relPath);
    if (override) {
      return describeOverride(getBaseName(relPath), override);
    }
    const response = await fetchServed('stat', name, relPath);
    return (await response.json()) as DirectoryEntry;
  },
  async read(bookmark, relPath) {
    const name = await resolveBookmark(bookmark, relPath);
    downloadFile(name, relPath);
    const editedText = findOverride(name, relPath)?.text;
    if (typeof editedText === 'string') {
      return editedText;
    }
    const response = await fetchServed('read', name, relPath);
    return decodeUtf8(await response.arrayBuffer(), relPath);
  },
  async getImageUri(bookmark, relPath) {
    const name = await resolveBookmark(bookmark, relPath);
    downloadFile(name, relPath);
    assertNotDeleted(name, relPath);
    return getServedUrl('read', name, relPath);
  },
  releaseAccess: () => Promise.resolve(),
};
