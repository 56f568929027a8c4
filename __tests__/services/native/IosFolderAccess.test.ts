import { IosFolderAccess } from '../../../src/services/native/IosFolderAccess';
import {
  describeFolderAccessContract,
  expectErrorCode,
  pickFolder,
} from '../../../test/folderAccessContract';
import { MemoryDirectory } from '../../../test/MemoryFolderAccess';
import { resetFileSystem } from '../../../test/native/fakeIosFiles';

jest.mock('@react-native-documents/picker', () =>
  require('../../../test/native/fakeIosFiles'),
);

function createHarness() {
  const fileSystem = resetFileSystem();
  return {
    fileSystem,
    folderAccess: new IosFolderAccess(fileSystem),
    selectDirectory: directory =>
      (fileSystem.itemToPick = directory && { directory, relPath: '' }),
    revokeAccess: () => fileSystem.itemsByBookmark.clear(),
  };
}

async function openFolder() {
  const harness = createHarness();
  return { ...harness, ...(await pickFolder(harness, { 'a.md': 'A' })) };
}

describeFolderAccessContract(createHarness);

describe('bookmarks', () => {
  it('closes the security scope that the picker opened', async () => {
    const { fileSystem } = await openFolder();
    expect(fileSystem.openScopeUris.size).toBe(0);
  });

  it('rejects a pick for which the system created no bookmark', async () => {
    const harness = createHarness();
    harness.fileSystem.canCreateBookmark = false;
    await expectErrorCode(pickFolder(harness, {}), 'READ_FAILED');
  });

  it('returns a working replacement for a stale bookmark', async () => {
    const { folderAccess, fileSystem, bookmark } = await openFolder();
    fileSystem.isBookmarkStale = true;
    const { refreshedBookmark } = await folderAccess.list(bookmark, '');
    fileSystem.itemsByBookmark.delete(bookmark);
    expect(await folderAccess.read(refreshedBookmark, 'a.md')).toBe('A');
  });
});

describe('a file that is not downloaded', () => {
  it('is listed as remote', async () => {
    const { folderAccess, bookmark, directory } = await openFolder();
    directory.setAvailability('a.md', 'remote');
    const { entries } = await folderAccess.list(bookmark, '');
    expect(entries[0].availability).toBe('remote');
  });

  it('rejects with NOT_LOCAL when the device is offline', async () => {
    const { folderAccess, fileSystem, bookmark, directory } =
      await openFolder();
    directory.setAvailability('a.md', 'remote');
    fileSystem.isOnline = false;
    await expectErrorCode(folderAccess.read(bookmark, 'a.md'), 'NOT_LOCAL');
  });
});

it('reports an unknown native error as READ_FAILED', async () => {
  const { folderAccess, fileSystem, bookmark } = await openFolder();
  fileSystem.readText = () => Promise.reject({ code: 'EUNSPECIFIED' });
  await expectErrorCode(folderAccess.read(bookmark, 'a.md'), 'READ_FAILED');
});

describe('pickReport', () => {
  function pickReport(content: string | Uint8Array) {
    const { folderAccess, fileSystem } = createHarness();
    const directory = new MemoryDirectory('Downloads');
    directory.writeFile('report.md', content);
    fileSystem.itemToPick = { directory, relPath: 'report.md' };
    return folderAccess.pickReport();
  }

  it('resolves to the text of the picked file', async () => {
    expect(await pickReport('# Review notes')).toBe('# Review notes');
  });

  it('resolves to null on cancel', async () => {
    expect(await createHarness().folderAccess.pickReport()).toBeNull();
  });

  it('rejects a file over 20 MB', async () => {
    const bytes = new Uint8Array(20 * 1024 * 1024 + 1);
    await expectErrorCode(pickReport(bytes), 'READ_FAILED');
  });
});
