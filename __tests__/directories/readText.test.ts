import {
  FileTooLargeError,
  MAX_FILE_BYTES,
  readText,
} from '../../src/directories/readText';

const file = { relPath: 'a.md', sizeBytes: 10 };

it('normalises a byte order mark and CRLF', async () => {
  const read = async () => '\uFEFFa\r\nb';

  expect(await readText({ read }, 'bookmark', file)).toBe('a\nb');
});

it('rejects UTF-16 without a byte order mark as INVALID_ENCODING', async () => {
  const read = async () => '#\0 \0A\0';

  await expect(readText({ read }, 'bookmark', file)).rejects.toMatchObject({
    code: 'INVALID_ENCODING',
  });
});

it('does not read a file over 20 MB', async () => {
  const read = jest.fn();

  await expect(
    readText({ read }, 'bookmark', { ...file, sizeBytes: MAX_FILE_BYTES + 1 }),
  ).rejects.toBeInstanceOf(FileTooLargeError);
  expect(read).not.toHaveBeenCalled();
});
