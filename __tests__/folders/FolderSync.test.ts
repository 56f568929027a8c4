import { findDocument, listDocuments } from '../../src/database/documents';
import { getFolder } from '../../src/database/folders';
import { MAX_FILE_BYTES } from '../../src/directories/readText';
import {
  readFolderFile,
  recordDocumentText,
} from '../../src/folders/readDocument';
import { openTestLibrary } from '../../test/openTestLibrary';

async function openIndexedFolder(files) {
  const context = await openTestLibrary(files);
  const { library, folderId, services } = context;
  await context.rescan();
  services.folderAccess.calls.length = 0;
  return {
    ...context,
    getDocument: relPath => findDocument(library.database, folderId, relPath),
    getIndexedPaths: async () =>
      [...(await library.searchIndex.getIndexedHashes(folderId)).keys()].sort(),
    getReadPaths: () =>
      services.folderAccess.calls
        .filter(({ method }) => method === 'read')
        .map(({ relPath }) => relPath),
  };
}

it('stores the hash, line count and title of a document', async () => {
  const { getDocument, services } = await openIndexedFolder({
    'a.md': '# Pumps\n\nText\n',
  });

  expect(await getDocument('a.md')).toMatchObject({
    contentHash: await services.hashText('# Pumps\n\nText\n'),
    lineCount: 3,
    title: 'Pumps',
  });
});

it('reads no file in an unchanged rescan', async () => {
  const { rescan, getReadPaths } = await openIndexedFolder({
    'a.md': 'A',
    'binary.mdx': new Uint8Array([0xff, 0xfe]),
  });

  await rescan();

  expect(getReadPaths()).toEqual([]);
});

it('reads only the file that changed', async () => {
  const { directory, rescan, getReadPaths } = await openIndexedFolder({
    'a.md': 'A',
    'b.md': 'B',
  });
  directory.writeFile('b.md', 'C');

  await rescan();

  expect(getReadPaths()).toEqual(['b.md']);
});

it('reads a file without a modification time in every rescan', async () => {
  const { directory, rescan, getReadPaths } = await openIndexedFolder({
    'a.md': 'A',
  });
  directory.getFile('a.md').modifiedAt = null;

  await rescan();
  await rescan();

  expect(getReadPaths()).toEqual(['a.md', 'a.md']);
});

it('does not index a file again when its hash is unchanged', async () => {
  const { directory, library, folderId, rescan } = await openIndexedFolder({
    'a.md': 'A\n',
  });
  const writeDocuments = jest.spyOn(library.searchIndex, 'writeDocuments');
  directory.writeFile('a.md', 'A\r\n');

  await rescan();

  expect(writeDocuments.mock.calls).toEqual([[folderId, []]]);
});

it('drops a deleted file from the tree and the index', async () => {
  const { directory, library, folderId, rescan, getIndexedPaths } =
    await openIndexedFolder({ 'a.md': 'A', 'b.md': 'B' });
  directory.deleteFile('a.md');

  await rescan();

  expect(await listDocuments(library.database, folderId)).toMatchObject([
    { relPath: 'b.md' },
  ]);
  expect(await getIndexedPaths()).toEqual(['b.md']);
});

it('lists a file that is not UTF-8 or too large, and indexes the others', async () => {
  const { library, folderId, getIndexedPaths } = await openIndexedFolder({
    'a.md': new Uint8Array([0xff, 0xfe, 0x23, 0]),
    'b.md': new Uint8Array(MAX_FILE_BYTES + 1),
    'c.md': 'C',
  });

  expect(await getFolder(library.database, folderId)).toMatchObject({
    fileCount: 3,
    scanState: 'idle',
  });
  expect(await getIndexedPaths()).toEqual(['c.md']);
});

it('stores a refreshed bookmark', async () => {
  const { services, library, folderId, rescan } = await openIndexedFolder({
    'a.md': 'A',
  });
  const { bookmark } = await services.folderAccess.pick();
  jest
    .spyOn(services.folderAccess, 'list')
    .mockResolvedValueOnce({ entries: [], refreshedBookmark: bookmark });

  await rescan();

  expect(await getFolder(library.database, folderId)).toMatchObject({
    bookmark,
  });
});

describe.each(['remote', 'unknown'])(
  'a new file with availability "%s"',
  availability => {
    async function addRemoteFile() {
      const context = await openIndexedFolder({ 'a.md': 'A' });
      context.directory.writeFile('cloud.md', 'Cloud');
      context.directory.setAvailability('cloud.md', availability);
      await context.rescan();
      return context;
    }

    it('is not read by a scan', async () => {
      const { getDocument, getReadPaths } = await addRemoteFile();

      expect(getReadPaths()).toEqual([]);
      expect(await getDocument('cloud.md')).toMatchObject({ isLocal: false });
    });

    it('is indexed by downloadAll', async () => {
      const { library, folderId, getIndexedPaths } = await addRemoteFile();

      await library.folderSync.downloadAll(folderId);

      expect(await getIndexedPaths()).toEqual(['a.md', 'cloud.md']);
    });

    it('is local after it has been opened, also after a rescan', async () => {
      const { library, folderId, rescan, getDocument } = await addRemoteFile();

      const { text } = await readFolderFile(library, folderId, 'cloud.md');
      await recordDocumentText(library, folderId, 'cloud.md', text);
      await rescan();

      expect(await getDocument('cloud.md')).toMatchObject({ isLocal: true });
    });
  },
);
