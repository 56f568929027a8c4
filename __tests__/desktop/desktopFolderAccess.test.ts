import { desktopFolderAccess } from '../../desktop/desktopFolderAccess';
import {
  describeFolderAccessContract,
  expectErrorCode,
  pickFolder,
} from '../../test/folderAccessContract';

const mockStore = new Map();

jest.mock('idb-keyval', () => ({
  get: async key => mockStore.get(key),
  set: async (key, value) => void mockStore.set(key, value),
  del: async key => void mockStore.delete(key),
  entries: async () => [...mockStore],
}));

/** Follows the File System standard: a handle is a path, resolved at each call. */
function createHandle(directory, permission, relPath = '', kind = 'directory') {
  const getChildPath = name => (relPath === '' ? name : `${relPath}/${name}`);
  async function getChild(name, childKind) {
    if (!directory.listEntries(relPath).some(entry => entry.name === name)) {
      throw new DOMException(name, 'NotFoundError');
    }
    return createHandle(directory, permission, getChildPath(name), childKind);
  }
  return {
    kind,
    directory,
    name: relPath.split('/').pop() || directory.name,
    isSameEntry: async other => other.directory === directory,
    queryPermission: async () => permission.state,
    requestPermission: async () => (permission.state = 'granted'),
    getDirectoryHandle: name => getChild(name, 'directory'),
    getFileHandle: name => getChild(name, 'file'),
    async getFile() {
      const { bytes, modifiedAt } = directory.getFile(relPath);
      return new File([bytes], relPath, { lastModified: modifiedAt });
    },
    values: () =>
      directory
        .listEntries(relPath)
        .map(({ name, type }) =>
          createHandle(directory, permission, getChildPath(name), type),
        ),
  };
}

function createHarness() {
  const permission = { state: 'prompt' };
  mockStore.clear();
  Object.defineProperty(globalThis, 'navigator', {
    value: { userActivation: { isActive: false } },
    configurable: true,
  });
  return {
    folderAccess: desktopFolderAccess,
    selectDirectory(directory) {
      globalThis.showDirectoryPicker = async () => {
        if (!directory) {
          throw new DOMException('Cancelled', 'AbortError');
        }
        permission.state = 'granted';
        return createHandle(directory, permission);
      };
    },
    revokeAccess() {
      permission.state = 'prompt';
    },
  };
}

describeFolderAccessContract(createHarness);

it('asks for a lapsed permission again right after a click', async () => {
  const harness = createHarness();
  const { bookmark } = await pickFolder(harness, { 'a.md': 'Text' });
  harness.revokeAccess();
  navigator.userActivation.isActive = true;

  expect(await desktopFolderAccess.read(bookmark, 'a.md')).toBe('Text');
});

it('rejects with ACCESS_LOST when the stored handle is gone', async () => {
  const { bookmark } = await pickFolder(createHarness(), { 'a.md': 'Text' });
  mockStore.clear();

  await expectErrorCode(desktopFolderAccess.list(bookmark, ''), 'ACCESS_LOST');
});
