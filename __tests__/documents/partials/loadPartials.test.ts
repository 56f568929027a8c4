import { getInlineNodes } from '../../../src/documents/inline/getInlineNodes';
import { createLinkLookup } from '../../../src/documents/links';
import { parseDocument } from '../../../src/documents/parseDocument';
import { loadPartials } from '../../../src/documents/partials/loadPartials';
import { FolderAccessError } from '../../../src/services/folderAccess';
import { summarizeBlocks } from '../../../test/blockSummary';

const relPath = 'docs/page.mdx';

async function loadAmong(text, otherFiles = {}) {
  const files = { [relPath]: text, ...otherFiles };
  const readPaths = [];
  const documents = Object.keys(files)
    .filter(path => /\.mdx?$/.test(path))
    .map(path => ({ relPath: path, slug: null }));
  const partials = await loadPartials(
    parseDocument(text, { relPath, kind: 'mdx' }),
    {
      lookup: createLinkLookup(documents, []),
      readText: async path => {
        readPaths.push(path);
        if (typeof files[path] !== 'string') {
          throw new FolderAccessError(files[path]?.code ?? 'NOT_FOUND', path);
        }
        return files[path];
      },
    },
  );
  return { contents: [...partials.values()], readPaths };
}

describe('loadPartials', () => {
  it.each([
    "import Part from './_part.mdx';\n\n<Part />",
    "import Part from '@site/docs/_part.mdx';\n\n<Part />",
    "import Part from '@docs/_part.mdx';\n\n<Part />",
    "import Part from '/_part.mdx';\n\n<Part />",
    '<include>./_part.mdx</include>',
    '<include cwd>content/docs/_part.mdx</include>',
    '<!--@include: ./_part.mdx-->',
    '--8<-- "docs/_part.mdx"',
  ])('loads %j with its own path and lines', async text => {
    const { contents } = await loadAmong(text, {
      'docs/_part.mdx': '---\na: b\n---\nShared',
    });

    expect(contents).toMatchObject([
      {
        status: 'loaded',
        relPath: 'docs/_part.mdx',
        blocks: [
          {
            content: 'Shared',
            startLine: 4,
            origin: { relPath: 'docs/_part.mdx' },
          },
        ],
      },
    ]);
  });

  it.each([
    ['a.md{3,3}', 'A\n\nB\n\nC', 'B', 3],
    ['a.md#b', 'A\n<!-- #region b -->\nB\n<!-- #endregion -->\nC', 'B', 3],
    ['a.md#b', '# A\n## B\nText\n## C', 'heading(B), Text', 2],
  ])('selects %s from %j', async (target, text, expected, startLine) => {
    const { contents } = await loadAmong(`<!--@include: ./${target}-->`, {
      'docs/a.md': text,
    });

    expect(summarizeBlocks(contents[0].blocks)).toBe(expected);
    expect(contents[0].blocks[0].startLine).toBe(startLine);
  });

  it('shows a code file as a fence on the line of its tag', async () => {
    const { contents } = await loadAmong('A\n\n<<< @/snippets/a.py#b', {
      'snippets/a.py': 'x\n# #region b\ny\n# #endregion b\n',
    });

    expect(contents[0].blocks).toMatchObject([
      { type: 'code', lines: ['y'], startLine: 3, origin: { relPath } },
    ]);
  });

  it.each([
    "import text from './a.py?raw';\n\n<Code code={text} />",
    "import text from '!!raw-loader!./a.py';\n\n<CodeBlock>{text}</CodeBlock>",
  ])('shows the file that %j imports as text', async text => {
    const { contents } = await loadAmong(text, { 'docs/a.py': 'x' });

    expect(contents[0].blocks).toMatchObject([{ type: 'code', lines: ['x'] }]);
  });

  it('shows an imported image without reading it', async () => {
    const { contents, readPaths } = await loadAmong(
      'import pump from "./a b.png";\n\n<Image src={pump} alt="A [pump]" />',
    );

    expect(getInlineNodes(contents[0].blocks[0])).toMatchObject([
      { type: 'image', url: './a%20b.png', alt: 'A [pump]' },
    ]);
    expect(readPaths).toEqual([]);
  });

  it("keeps the children of an imported partial's tag", async () => {
    const { contents } = await loadAmong(
      "import Part from './a.md';\n\n<Part>Own</Part>",
      { 'docs/a.md': 'Shared' },
    );

    expect(summarizeBlocks(contents[0].blocks)).toBe('Shared, Own');
  });

  it('leaves the placeholder for a file that only exports code', async () => {
    const { contents } = await loadAmong(
      "import { Part } from './a.mdx';\n\n<Part />",
      { 'docs/a.mdx': 'export const Part = () => <b />;' },
    );

    expect(contents).toEqual([]);
  });

  it('reads a repeated partial once, and gives each use its own keys', async () => {
    const { contents, readPaths } = await loadAmong(
      '::include[./a.md]\n::include[./a.md]',
      { 'docs/a.md': 'Shared' },
    );

    expect(readPaths).toEqual(['docs/a.md']);
    expect(contents[0].blocks[0].key).not.toBe(contents[1].blocks[0].key);
  });

  it('stops at a cycle', async () => {
    const { contents } = await loadAmong('::include[./a.md]', {
      'docs/a.md': '::include[./page.mdx]',
    });

    expect(contents).toMatchObject([{ reason: 'cycle' }, { status: 'loaded' }]);
  });

  it('bounds files that include each other exponentially', async () => {
    const files = Object.fromEntries(
      Array.from({ length: 9 }, (_, index) => [
        `docs/${index}.md`,
        `::include[./${index + 1}.md]\n`.repeat(10),
      ]),
    );

    const { contents } = await loadAmong('::include[./0.md]', files);

    expect(contents.length).toBeLessThan(1000);
  });

  it('reads nothing outside the folder', async () => {
    expect(await loadAmong('::include[../../../secret.md]')).toMatchObject({
      contents: [{ status: 'failed', reason: 'outside' }],
      readPaths: [],
    });
  });

  it.each([
    ['missing', './b.md', 'A'],
    ['missing', './a.md#absent', 'A'],
    ['unreadable', './a.md', { code: 'NOT_LOCAL' }],
    ['tooLarge', './a.md', 'a'.repeat(3_000_000)],
  ])('reports "%s" for %s', async (reason, target, file) => {
    const { contents } = await loadAmong(`::include[${target}]`, {
      'docs/a.md': file,
    });

    expect(contents).toMatchObject([{ status: 'failed', reason }]);
  });
});
