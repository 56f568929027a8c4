import { parseDocument } from '../../src/documents/parseDocument';
import { normalizeText } from '../../src/utils/normalizeText';
import { describeBlocks, listBlocks, parseText } from '../../test/documentTree';

describe('Markdown blocks', () => {
  it('gives CRLF text the same tree as LF text', () => {
    expect(
      describeBlocks(normalizeText('# Pumps\r\n\r\n- prime\r\n- start\r\n')),
    ).toEqual([
      'heading 1-1 Pumps',
      'list 3-4',
      '  listItem 3-3',
      '    paragraph 3-3 prime',
      '  listItem 4-4',
      '    paragraph 4-4 start',
    ]);
  });

  it('numbers the items of a nested list from its start', () => {
    const items = listBlocks(
      parseText('7. drain\n   - open\n     - wait\n8. refill\n'),
    ).filter(node => node.type === 'listItem');

    expect(
      items.map(item => [item.ordinal, item.startLine, item.endLine]),
    ).toEqual([
      [7, 1, 3],
      [null, 2, 3],
      [null, 3, 3],
      [8, 4, 4],
    ]);
  });

  it('reads the state of task items', () => {
    const [list] = parseText('- [x] done\n- [ ] open\n- [link](a)\n').children;

    expect(list.children).toMatchObject([
      { isChecked: true, children: [{ content: 'done' }] },
      { isChecked: false, children: [{ content: 'open' }] },
      { isChecked: null },
    ]);
  });

  it('gives table rows their lines and cells their alignment', () => {
    const [table] = parseText('| a | b |\n| :-: | --: |\n| 1 | 2 |\n').children;

    expect(table.children).toMatchObject([
      { startLine: 1, children: [{ isHeader: true }, { isHeader: true }] },
      {
        startLine: 3,
        children: [{ alignment: 'center' }, { alignment: 'right' }],
      },
    ]);
  });

  it.each(['note', 'tip', 'important', 'warning', 'caution'])(
    'reads the %s alert',
    alertKind => {
      const [alert] = parseText(
        `> [!${alertKind.toUpperCase()}]\n> Body\n`,
      ).children;

      expect(alert).toMatchObject({
        type: 'alert',
        alertKind,
        title: null,
        children: [{ content: 'Body', startLine: 2 }],
      });
    },
  );

  it('keeps a quote with an unknown marker as a quote', () => {
    expect(describeBlocks('> [!OTHER]\n> Body')).toEqual([
      'blockquote 1-2',
      '  paragraph 1-2 [!OTHER] Body',
    ]);
  });

  it('records the info string and first content line of a fence', () => {
    expect(
      parseText('\n```js title="a.js"\none\n\ntwo\n```').children,
    ).toMatchObject([
      {
        info: 'js title="a.js"',
        lines: ['one', '', 'two'],
        contentStartLine: 3,
        endLine: 6,
      },
    ]);
  });

  it.each([
    ['$$E=mc^2$$', 'math 1-1 E=mc^2'],
    ['$$\na\n\n- b\n$$', 'math 1-5 a\n\n- b'],
    ['$$a +\nb$$', 'math 1-2 a +\nb'],
    ['```math\nx\n```', 'math 1-3 x'],
    ['```mermaid\ngraph TD\n```', 'diagram 1-3 graph TD'],
    ['```mermaid-example\ngraph TD\n```', 'diagram 1-3 graph TD'],
  ])('reads %j as a formula or diagram', (text, expected) => {
    expect(describeBlocks(text)).toEqual([expected]);
  });

  it('ends a paragraph at display maths', () => {
    expect(describeBlocks('Since\n$$\nx\n$$\nholds')).toEqual([
      'paragraph 1-1 Since',
      'math 2-4 x',
      'paragraph 5-5 holds',
    ]);
  });

  it('keeps unclosed display maths as text', () => {
    expect(describeBlocks('$$\n\n# Next')).toEqual([
      'paragraph 1-1 $$',
      'heading 3-3 Next',
    ]);
  });

  it.each([
    ['::: warning\n::: tip\nA\n:::\nB', 'paragraph 5-5 B'],
    [':::: warning\n::: tip\nA\n:::\nB', '  paragraph 5-5 B'],
  ])(
    'closes the containers of %j whose marker is not longer',
    (text, expected) => {
      expect(describeBlocks(text).at(-1)).toBe(expected);
    },
  );

  it('shows a run of spaces as one space', () => {
    expect(describeBlocks('a    b `c  d`')).toEqual(['paragraph 1-1 a b c  d']);
  });

  it('starts keys with the given prefix', () => {
    const { children } = parseDocument('a', {
      relPath: 'a.md',
      kind: 'md',
      keyPrefix: 'partial.',
    });

    expect(children[0].key).toMatch(/^partial\./);
  });
});
