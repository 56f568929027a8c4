import {
  MAX_DOCUMENT_COUNT,
  scanDirectory,
} from '../../src/directories/scanDirectory';
import { FolderAccessError } from '../../src/services/folderAccess';
import { MemoryFolderAccess } from '../../test/MemoryFolderAccess';

async function prepareScan(relPaths) {
  const access = new MemoryFolderAccess();
  access.addDirectory(
    'docs',
    Object.fromEntries(relPaths.map(relPath => [relPath, 'Text'])),
  );
  const { bookmark } = await access.pick();
  return {
    access,
    runScan: (options?) => scanDirectory(access, bookmark, options),
  };
}

async function scanPaths(relPaths) {
  return (await prepareScan(relPaths)).runScan();
}

const getPaths = files => files.map(({ relPath }) => relPath);

function failListing(access, failingPath, code) {
  access.beforeCall = ({ relPath }) => {
    if (relPath === failingPath) {
      throw new FolderAccessError(code, relPath);
    }
  };
}

it('lists .md, .mdx and .markdown files in any letter case', async () => {
  const { documents } = await scanPaths([
    'Guide.Markdown',
    'README.MD',
    'a.mdx',
    'notes.txt',
  ]);

  expect(documents).toMatchObject([
    { relPath: 'Guide.Markdown', kind: 'md' },
    { relPath: 'README.MD', kind: 'md' },
    { relPath: 'a.mdx', kind: 'mdx' },
  ]);
});

it('records images and navigation files as assets', async () => {
  const { assets } = await scanPaths(['docs.json', 'img/a.PNG', 'main.js']);

  expect(getPaths(assets)).toEqual(['docs.json', 'img/a.PNG']);
});

it('skips hidden directories, hidden files and node_modules', async () => {
  const { documents } = await scanPaths([
    '.git/a.md',
    '._b.md',
    'site/node_modules/c.md',
    'site/d.md',
  ]);

  expect(getPaths(documents)).toEqual(['site/d.md']);
});

it('makes one listing for each directory and no other call', async () => {
  const filePaths = Array.from(
    { length: 600 },
    (_, index) => `api/${index}.md`,
  );
  const { access, runScan } = await prepareScan(filePaths);

  await runScan();

  expect(access.calls).toEqual([
    { method: 'list', relPath: '' },
    { method: 'list', relPath: 'api' },
  ]);
});

it('stops below level 20 and reports it', async () => {
  const deepestPath = `${'d/'.repeat(19)}a.md`;

  const { documents, omissions } = await scanPaths([
    deepestPath,
    `${'d/'.repeat(20)}b.md`,
  ]);

  expect(getPaths(documents)).toEqual([deepestPath]);
  expect(omissions.isDepthLimitReached).toBe(true);
});

it.each([
  [MAX_DOCUMENT_COUNT, false],
  [MAX_DOCUMENT_COUNT + 1, true],
])(
  'keeps 5,000 of %i documents, with isCountLimitReached %s',
  async (fileCount, expected) => {
    const { documents, omissions } = await scanPaths(
      Array.from(
        { length: fileCount },
        (_, index) => `${index % 10}/${index}.md`,
      ),
    );

    expect(documents).toHaveLength(5000);
    expect(omissions.isCountLimitReached).toBe(expected);
  },
);

it('continues after a subdirectory fails to list', async () => {
  const { access, runScan } = await prepareScan(['a/1.md', 'b/2.md']);
  failListing(access, 'a', 'READ_FAILED');

  const { documents, omissions } = await runScan();

  expect(getPaths(documents)).toEqual(['b/2.md']);
  expect(omissions.failedDirectoryPaths).toEqual(['a']);
});

it('rejects when access is lost in a subdirectory', async () => {
  const { access, runScan } = await prepareScan(['a/1.md']);
  failListing(access, 'a', 'ACCESS_LOST');

  await expect(runScan()).rejects.toMatchObject({ code: 'ACCESS_LOST' });
});

it('reports progress in directories and documents', async () => {
  const { runScan } = await prepareScan(['a/1.md', 'a/b/2.md']);
  const onProgress = jest.fn();

  await runScan({ onProgress });

  expect(onProgress).toHaveBeenLastCalledWith({
    documentCount: 2,
    listedDirectoryCount: 2,
    knownDirectoryCount: 2,
  });
});
