import { AndroidFolderAccess } from '../../../src/services/native/AndroidFolderAccess';
import {
  describeFolderAccessContract,
  expectErrorCode,
  pickFolder,
} from '../../../test/folderAccessContract';
import { MemoryDirectory } from '../../../test/MemoryFolderAccess';
import { resetProvider } from '../../../test/native/fakeSafX';

jest.mock('react-native-saf-x', () => require('../../../test/native/fakeSafX'));

function createHarness({ isCloud = false, isConnected = true } = {}) {
  const provider = resetProvider();
  if (isCloud) {
    provider.authority = 'com.example.cloud.documents';
  }
  return {
    provider,
    folderAccess: new AndroidFolderAccess(async () => isConnected),
    selectDirectory: directory => (provider.directoryToPick = directory),
    revokeAccess: () => provider.grantedUris.clear(),
  };
}

async function openFolder(options = {}) {
  const harness = createHarness(options);
  const folder = await pickFolder(harness, {
    'api/a.md': 'A',
    'api/b.md': 'B',
  });
  return { ...harness, ...folder };
}

describeFolderAccessContract(createHarness);

describe('provider calls', () => {
  it('makes one call for each listing and each read of a scan', async () => {
    const { folderAccess, provider, bookmark } = await openFolder();
    await folderAccess.list(bookmark, '');
    await folderAccess.list(bookmark, 'api');
    await folderAccess.read(bookmark, 'api/a.md');
    await folderAccess.read(bookmark, 'api/b.md');
    expect(provider.calls).toEqual([
      'listFiles ',
      'listFiles api',
      'readFile api/a.md',
      'readFile api/b.md',
    ]);
  });

  it('lists each ancestor once for reads after a restart', async () => {
    const { folderAccess, provider, bookmark } = await openFolder();
    await folderAccess.read(bookmark, 'api/a.md');
    await folderAccess.read(bookmark, 'api/b.md');
    expect(provider.calls.filter(call => call.startsWith('list'))).toEqual([
      'listFiles ',
      'listFiles api',
    ]);
  });

  it('reads a file whose document id changed after the listing', async () => {
    const { folderAccess, provider, bookmark } = await openFolder();
    await folderAccess.list(bookmark, 'api');
    provider.idVersion += 1;
    expect(await folderAccess.read(bookmark, 'api/a.md')).toBe('A');
  });
});

describe('failures', () => {
  it('reports ENOENT for a file that is still listed as READ_FAILED', async () => {
    const { folderAccess, provider, bookmark } = await openFolder();
    provider.getFailureCode = call =>
      call.startsWith('readFile') ? 'ENOENT' : undefined;
    await expectErrorCode(
      folderAccess.read(bookmark, 'api/a.md'),
      'READ_FAILED',
    );
  });

  it('reports a missing root directory as ACCESS_LOST', async () => {
    const { folderAccess, provider, bookmark } = await openFolder();
    provider.getFailureCode = () => 'EUNSPECIFIED';
    await expectErrorCode(folderAccess.list(bookmark, ''), 'ACCESS_LOST');
  });

  it('gives up the persisted grant in releaseAccess', async () => {
    const { folderAccess, provider, bookmark } = await openFolder();
    await folderAccess.releaseAccess(bookmark);
    expect(provider.grantedUris.size).toBe(0);
  });
});

describe('a cloud provider', () => {
  it('lists files with unknown availability', async () => {
    const { folderAccess, bookmark } = await openFolder({ isCloud: true });
    const { entries } = await folderAccess.list(bookmark, 'api');
    expect(entries[0].availability).toBe('unknown');
  });

  it('lists a missing modification time as null', async () => {
    const { folderAccess, bookmark, directory } = await openFolder({
      isCloud: true,
    });
    directory.getFile('api/a.md').modifiedAt = 0;
    const { entries } = await folderAccess.list(bookmark, 'api');
    expect(entries[0].modifiedAt).toBeNull();
  });

  it('omits a name that no relPath can address', async () => {
    const harness = createHarness({ isCloud: true });
    const { bookmark } = await pickFolder(harness, { '..': '', 'a.md': '' });
    const { entries } = await harness.folderAccess.list(bookmark, '');
    expect(entries.map(entry => entry.name)).toEqual(['a.md']);
  });

  it.each([
    { isConnected: false, expectedCode: 'NOT_LOCAL' },
    { isConnected: true, expectedCode: 'READ_FAILED' },
  ] as const)(
    'reports a failure as $expectedCode when isConnected is $isConnected',
    async ({ isConnected, expectedCode }) => {
      const { folderAccess, provider, bookmark } = await openFolder({
        isCloud: true,
        isConnected,
      });
      await folderAccess.list(bookmark, 'api');
      provider.getFailureCode = () => 'EUNSPECIFIED';
      await expectErrorCode(
        folderAccess.read(bookmark, 'api/a.md'),
        expectedCode,
      );
    },
  );
});

describe('pickReport', () => {
  function pickReport(content: string | Uint8Array) {
    const { folderAccess, provider } = createHarness();
    const directory = new MemoryDirectory('Download');
    directory.writeFile('report.md', content);
    provider.fileToPick = { directory, relPath: 'report.md' };
    return folderAccess.pickReport();
  }

  it('resolves to the text of the picked file', async () => {
    expect(await pickReport('# Review notes')).toBe('# Review notes');
  });

  it('resolves to null on cancel', async () => {
    expect(await createHarness().folderAccess.pickReport()).toBeNull();
  });

  it('rejects a binary file with INVALID_ENCODING', async () => {
    await expectErrorCode(pickReport(Uint8Array.of(0xff)), 'INVALID_ENCODING');
  });

  it('rejects a file over 20 MB', async () => {
    const bytes = new Uint8Array(20 * 1024 * 1024 + 1);
    await expectErrorCode(pickReport(bytes), 'READ_FAILED');
  });
});
