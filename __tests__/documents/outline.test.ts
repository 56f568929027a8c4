import { findAnchorLine, getOutline } from '../../src/documents/outline';
import { findBlockPath } from '../../src/documents/walkBlocks';
import { parseText } from '../../test/documentTree';

describe('getOutline', () => {
  it('lists nested headings with their visible text and distinct ids', () => {
    const document = parseText(
      '# The `run` step\n\n<Tab>\n## The run step\n</Tab>',
    );

    expect(getOutline(document)).toMatchObject([
      { level: 1, text: 'The run step', id: 'the-run-step', line: 1 },
      { level: 2, text: 'The run step', id: 'the-run-step-1', line: 4 },
    ]);
  });
});

describe('findAnchorLine', () => {
  it.each([
    ['a\n\n## Первый запуск', 'первый-запуск'],
    ['a\n\n## Первый запуск', encodeURIComponent('первый-запуск')],
    ['a\n\n## Limits {#quota}', 'quota'],
    ['a\n\n## Input & output', 'input-output'],
    ['a\n\n## Setup', 'Setup'],
    ['a\n\n<a name="old"></a>', 'old'],
    ['a\n\nText <span id="here">b</span>', 'here'],
    ['a\n\n<Accordion id="faq" />', 'faq'],
    ['a[^n]\n\n[^n]: Note', 'fn-n'],
  ])('finds line 3 of %j by %s', (text, fragment) => {
    expect(findAnchorLine(parseText(text, 'mdx'), fragment)).toBe(3);
  });

  it('returns null for an anchor that is only mentioned in code', () => {
    expect(findAnchorLine(parseText('`<a id="x">`'), 'x')).toBeNull();
  });
});

describe('findBlockPath', () => {
  const { children } = parseText('<!-- a -->\n\n- b\n- c');

  it('returns the blocks that contain a line', () => {
    expect(
      findBlockPath(children, 4).map(node => [node.type, node.startLine]),
    ).toEqual([
      ['list', 3],
      ['listItem', 4],
      ['paragraph', 4],
    ]);
  });

  it('returns no block for hidden markup', () => {
    expect(findBlockPath(children, 1)).toEqual([]);
  });
});
