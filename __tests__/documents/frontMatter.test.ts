import { readDocumentMetadata } from '../../src/documents/readDocumentMetadata';
import { normalizeText } from '../../src/utils/normalizeText';
import { describeBlocks, parseText } from '../../test/documentTree';

describe('front matter', () => {
  it('is read after a byte order mark, and moves no line', () => {
    const document = parseText(
      normalizeText('\uFEFF---\ntitle: Valves\n---\n# Inlet\n'),
    );

    expect(document).toMatchObject({
      frontMatter: { title: 'Valves' },
      frontMatterLineCount: 3,
      children: [{ type: 'heading', startLine: 4 }],
    });
  });

  it('is hidden and empty when it is invalid', () => {
    const document = parseText('---\ntitle: a: [b\n---\nBody\n');

    expect([document.frontMatter, document.children]).toEqual([
      {},
      [expect.objectContaining({ content: 'Body', startLine: 4 })],
    ]);
  });

  it('is empty when its aliases multiply', () => {
    const entries = Array.from(
      { length: 30 },
      (_, index) => `a${index + 1}: &a${index + 1} [*a${index}, *a${index}]`,
    );

    expect(
      parseText(`---\na0: &a0 x\n${entries.join('\n')}\n---\n`).frontMatter,
    ).toEqual({});
  });

  it('is not prose between two thematic breaks', () => {
    expect(describeBlocks('---\n\nProse\n\n---')).toEqual([
      'thematicBreak 1-1',
      'paragraph 3-3 Prose',
      'thematicBreak 5-5',
    ]);
  });

  it('hides no prose when its closing line is missing', () => {
    expect(describeBlocks('---\ntitle: A\n\nProse.\n\n---\n\nMore.')).toContain(
      'paragraph 4-4 Prose.',
    );
  });

  it('may have empty lines between its entries', () => {
    expect(
      parseText('---\ntags:\n\n- a\n\n# Comment\n\ntitle: A\n---\n')
        .frontMatter,
    ).toEqual({ tags: ['a'], title: 'A' });
  });
});

describe('readDocumentMetadata', () => {
  it.each([
    ['---\ntitle: "A: b"\n---\n# Other', 'A: b'],
    ['---\ntitle: >-\n  Two\n  lines\nother: 1\n---\n', 'Two lines'],
    ['---\ntitle: 404\n---\n', '404'],
    ['---\ntitle: a: [b\n---\nBody\n', null],
    ['# The `<Tabs>` **block** [API](a.md) {#api}', 'The <Tabs> block API'],
    ['# snake_case_name ##', 'snake_case_name'],
    ['```sh\n# comment\n```\n\nTitle\n=====', 'Title'],
    ['export const a = `~~~js\nb\n~~~`\n\n# Title', 'Title'],
    ['## Not a title', null],
  ])('finds the title of %j', (text, title) => {
    expect(readDocumentMetadata(text).title).toBe(title);
  });

  it.each([
    ['slug: /start\nid: intro\nsidebar_position: 2.5', '/start', 2.5],
    ['id: intro\nsidebar:\n  order: 3', 'intro', 3],
    ['sidebar_position: first', null, null],
  ])('reads the slug and position of %j', (yaml, slug, sidebarPosition) => {
    expect(readDocumentMetadata(`---\n${yaml}\n---\n`)).toMatchObject({
      slug,
      sidebarPosition,
    });
  });
});
