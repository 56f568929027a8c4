import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  countFindings,
  inspectDirectory,
} from '../../scripts/inspection/inspectDirectory';
import { inspectFile } from '../../scripts/inspection/inspectFile';

let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'pilcrow-inspect-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

function writeFile(name, content) {
  const filePath = path.join(directory, name);
  writeFileSync(filePath, content);
  return filePath;
}

async function countDirectory() {
  return countFindings([await inspectDirectory(directory)]);
}

describe('inspectFile', () => {
  it('lists nested blocks with their lines and own text', async () => {
    const text =
      '\uFEFF---\r\ntitle: Valves\r\n---\r\n:::tip\r\n**Hot**\r\n:::\r\n';

    expect(await inspectFile(writeFile('a.md', text))).toEqual({
      title: 'Valves',
      blocks: [
        { type: 'component', startLine: 4, endLine: 6, text: 'Tip' },
        { type: 'paragraph', startLine: 5, endLine: 5, text: 'Hot' },
      ],
    });
  });

  it.each([
    [':::tip[A **hot** pipe]\n:::', 'A hot pipe'],
    ['<Badge text="New" />', 'New'],
  ])('gives the visible text of %j', async (source, text) => {
    const { blocks } = await inspectFile(writeFile('a.mdx', source));

    expect(blocks).toMatchObject([{ text }]);
  });

  it('rejects a file that is not UTF-8', async () => {
    const filePath = writeFile('a.md', Buffer.from([0xff, 0xfe, 0x23, 0x00]));

    await expect(inspectFile(filePath)).rejects.toMatchObject({
      code: 'INVALID_ENCODING',
    });
  });
});

describe('inspectDirectory', () => {
  it('counts an unreadable document and continues', async () => {
    writeFile('a.md', Buffer.from([0xff, 0xfe]));
    writeFile('B.MD', 'Text');

    expect(await countDirectory()).toMatchObject({
      documentCount: 2,
      failedDocumentCount: 1,
    });
  });

  it('counts capitalised tags, and a partial as styled', async () => {
    writeFile(
      'a.mdx',
      "import P from './p.md';\n\n<P />\n<Note />\n<Chart />\n<my-tag />",
    );
    writeFile('p.md', ':::tip\nText\n:::');

    expect(await countDirectory()).toMatchObject({
      componentCount: 3,
      placeholderCount: 1,
    });
  });

  it('counts only links to other documents', async () => {
    writeFile(
      'a.md',
      '[a](b) [b](c) [c](#d) [d](e.pdf) [e](https://example.com)',
    );
    writeFile('b.md', '<Card href="/a" />');

    expect(await countDirectory()).toMatchObject({
      internalLinkCount: 3,
      resolvedLinkCount: 2,
    });
  });

  it('counts markup in prose, but not in code', async () => {
    writeFile('a.md', 'Text {#id} text');
    writeFile('b.md', '`:::tip`');

    expect(await countDirectory()).toMatchObject({
      unparsedMarkupDocumentCount: 1,
    });
  });
});
