import {
  FolderAccessError,
  type FolderAccess,
  type FolderAccessErrorCode,
} from '../src/services/folderAccess';
import { normalizeText } from '../src/utils/normalizeText';
import { MemoryDirectory, type FileContents } from './MemoryFolderAccess';

/** An implementation, with control over the device beneath it. */
interface FolderAccessHarness {
  folderAccess: FolderAccess;
  /** Sets what the user picks next. Null cancels the picker. */
  selectDirectory(directory: MemoryDirectory | null): void;
  revokeAccess(): void;
}

export async function pickFolder(
  harness: FolderAccessHarness,
  contents: FileContents,
  name = 'docs',
) {
  const directory = new MemoryDirectory(name, contents);
  harness.selectDirectory(directory);
  const folder = await harness.folderAccess.pick();
  if (!folder) {
    throw new Error(`pick() resolved to null for directory "${name}"`);
  }
  return { ...folder, directory };
}

export async function expectErrorCode(
  promise: Promise<unknown>,
  code: FolderAccessErrorCode,
) {
  await expect(promise).rejects.toBeInstanceOf(FolderAccessError);
  await expect(promise).rejects.toMatchObject({ code });
}

/** Declares the tests that every `FolderAccess` implementation passes. */
export function describeFolderAccessContract(
  createHarness: () => FolderAccessHarness,
) {
  describe('FolderAccess contract', () => {
    let harness: FolderAccessHarness;
    let access: FolderAccess;

    beforeEach(() => {
      harness = createHarness();
      access = harness.folderAccess;
    });

    async function listNames(bookmark: string, relPath: string) {
      const { entries } = await access.list(bookmark, relPath);
      return entries.map(entry => entry.name).sort();
    }

    it('resolves pick to null on cancel', async () => {
      harness.selectDirectory(null);
      expect(await access.pick()).toBeNull();
    });

    it('names the picked folder after its directory', async () => {
      const folder = await pickFolder(harness, {}, '文档 100%');
      expect(folder.name).toBe('文档 100%');
    });

    it('gives two picks of one directory the same rootPath', async () => {
      const { rootPath } = await pickFolder(harness, {});
      expect(await access.pick()).toMatchObject({ rootPath });
    });

    it('keeps two folders apart when one name is a prefix of the other', async () => {
      const first = await pickFolder(harness, { 'a.md': 'one' }, 'docs');
      const second = await pickFolder(harness, { 'a.md': 'two' }, 'docs2');
      expect(second.rootPath).not.toBe(first.rootPath);
      expect(await access.read(first.bookmark, 'a.md')).toBe('one');
      expect(await access.read(second.bookmark, 'a.md')).toBe('two');
    });

    it('lists only the direct children of a directory', async () => {
      const { bookmark } = await pickFolder(harness, {
        'index.md': '',
        'guides/setup.md': '',
        'guides/api/keys.md': '',
      });
      expect(await listNames(bookmark, '')).toEqual(['guides', 'index.md']);
      expect(await listNames(bookmark, 'guides')).toEqual(['api', 'setup.md']);
    });

    it('lists the type, size in bytes, time and availability of a file', async () => {
      const { bookmark, directory } = await pickFolder(harness, {
        'a.md': 'é',
      });
      expect((await access.list(bookmark, '')).entries).toEqual([
        {
          name: 'a.md',
          type: 'file',
          sizeBytes: 2,
          modifiedAt: directory.getFile('a.md').modifiedAt,
          availability: 'local',
        },
      ]);
    });

    it('gives the same entry from stat as from list', async () => {
      const { bookmark } = await pickFolder(harness, { 'api/a.md': 'text' });
      const { entries } = await access.list(bookmark, 'api');
      expect([await access.stat(bookmark, 'api/a.md')]).toEqual(entries);
    });

    it.each(['a/b/c/deep.md', '12:30 100%.md', 'a%20b#1?.md', '指南/café.md'])(
      'reads %s with no earlier listing',
      async relPath => {
        const { bookmark } = await pickFolder(harness, { [relPath]: '# 🙂' });
        expect(await access.read(bookmark, relPath)).toBe('# 🙂');
      },
    );

    it('reads an empty file', async () => {
      const { bookmark } = await pickFolder(harness, { 'a.md': '' });
      expect(await access.read(bookmark, 'a.md')).toBe('');
    });

    it('reads a file with a byte order mark and CRLF', async () => {
      const { bookmark } = await pickFolder(harness, {
        'a.md': '\uFEFFa\r\nb',
      });
      expect(normalizeText(await access.read(bookmark, 'a.md'))).toBe('a\nb');
    });

    it.each([
      ['edited', 'a.md'],
      ['created', 'b.md'],
    ])('reads a file that was %s after the listing', async (_, relPath) => {
      const { bookmark, directory } = await pickFolder(harness, { 'a.md': '' });
      await access.list(bookmark, '');
      directory.writeFile(relPath, 'new');
      expect(await access.read(bookmark, relPath)).toBe('new');
    });

    it('rejects UTF-16 with INVALID_ENCODING', async () => {
      const { bookmark } = await pickFolder(harness, {
        'a.md': Uint8Array.of(0xff, 0xfe, 0x23, 0x00),
      });
      await expectErrorCode(access.read(bookmark, 'a.md'), 'INVALID_ENCODING');
    });

    it('resolves an image to a URI on the device', async () => {
      const { bookmark } = await pickFolder(harness, {
        'img/logo.png': Uint8Array.of(0x89, 0x50),
      });
      expect(await access.getImageUri(bookmark, 'img/logo.png')).toMatch(
        /^(file|content|blob):/,
      );
    });

    describe.each([
      ['list', 'guides'],
      ['read', 'guides/a.md'],
      ['stat', 'guides/a.md'],
      ['getImageUri', 'guides/a.md'],
    ] as const)('%s', (method, relPath) => {
      const contents = { 'guides/a.md': 'text' };

      it('rejects a deleted item with NOT_FOUND', async () => {
        const { bookmark, directory } = await pickFolder(harness, contents);
        await access[method](bookmark, relPath);
        directory.deleteFile('guides/a.md');
        await expectErrorCode(access[method](bookmark, relPath), 'NOT_FOUND');
      });

      it('rejects with ACCESS_LOST after a revocation', async () => {
        const { bookmark } = await pickFolder(harness, contents);
        await access[method](bookmark, relPath);
        harness.revokeAccess();
        await expectErrorCode(access[method](bookmark, relPath), 'ACCESS_LOST');
      });

      it.each(['../docs/', 'guides/../', '/'])(
        'rejects the prefix %s with NOT_FOUND',
        async prefix => {
          const { bookmark } = await pickFolder(harness, contents);
          await expectErrorCode(
            access[method](bookmark, prefix + relPath),
            'NOT_FOUND',
          );
        },
      );
    });

    it('restores access when the directory is picked again', async () => {
      await pickFolder(harness, { 'a.md': 'text' });
      harness.revokeAccess();
      const { bookmark } = await pickFolder(harness, { 'a.md': 'text' });
      expect(await access.read(bookmark, 'a.md')).toBe('text');
    });

    it('keeps other folders accessible after releaseAccess', async () => {
      const first = await pickFolder(harness, {}, 'docs');
      const second = await pickFolder(harness, { 'a.md': 'text' }, 'docs2');
      await access.releaseAccess(first.bookmark);
      expect(await access.read(second.bookmark, 'a.md')).toBe('text');
    });

    it('resolves releaseAccess for a revoked bookmark', async () => {
      const { bookmark } = await pickFolder(harness, {});
      harness.revokeAccess();
      await expect(access.releaseAccess(bookmark)).resolves.toBeUndefined();
    });
  });
}
