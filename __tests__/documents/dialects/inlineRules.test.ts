import { getComponentModel } from '../../../src/documents/components/getComponentModel';
import { getInlineText } from '../../../src/documents/getVisibleText';
import { getInlineNodes } from '../../../src/documents/inline/getInlineNodes';
import { parseBlocks } from '../../../test/blockSummary';

function parseInline(text, kind = 'md') {
  return getInlineNodes(parseBlocks(text, kind)[0]);
}

describe('inline dialects', () => {
  it.each([
    ['Done :tada::+1:', 'Done 🎉👍'],
    ['[Go](a.md){ .button target="_blank" } now', 'Go now'],
    ['[Go](a.md){target=_blank} now', 'Go now'],
    ['**Hot**{.red} pipe', 'Hot pipe'],
    ['Hot\n{ .annotate }', 'Hot'],
    ['`run(){:js}` or `#!py run()`', 'run() or run()'],
    ['Press ++ctrl+page-up++', 'Press Ctrl+Page Up'],
  ])('shows %j as %j', (text, expected) => {
    expect(getInlineText(parseInline(text)).trim()).toBe(expected);
  });

  it.each([
    'At 10:100:5 see a:b:c and :constructor: or :unknown:',
    'C++ and C++, or i++j++',
    'If a == b and c == d, or a==b==c',
    'Use {name} or {x=1}',
    'See issue {#12}',
    'Write {#id} after the heading',
  ])('leaves %j unchanged', text => {
    expect(parseInline(text)).toMatchObject([{ type: 'text', content: text }]);
  });

  it.each([
    ['==hot *pipe*==', 'highlight'],
    ['^^hot pipe^^', 'underline'],
    ['++enter++', 'keyboard'],
  ])('styles %s as %s', (text, style) => {
    expect(parseInline(text)).toMatchObject([{ type: 'styled', style }]);
  });

  it('sizes an image from its attribute list', () => {
    expect(parseInline('![A](a.png){ width="300" align=left }')).toMatchObject([
      { type: 'image', width: 300 },
    ]);
  });

  it('keeps an MDX expression after a link', () => {
    expect(getInlineText(parseInline('[A](a.md){b=c}', 'mdx'))).toBe('A{b=c}');
  });

  it.each([':material-rocket-outline:', ':octicons-rocket-24:{ .lg }'])(
    'reads %s as an icon',
    text => {
      expect(parseInline(text).map(getComponentModel)).toEqual([
        { kind: 'icon', name: 'rocket' },
      ]);
    },
  );
});
