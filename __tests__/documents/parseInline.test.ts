import { getFootnote } from '../../src/documents/footnotes';
import { getInlineNodes } from '../../src/documents/inline/getInlineNodes';
import type { ParagraphNode } from '../../src/documents/types';
import { describeInline, parseText } from '../../test/documentTree';

describe('inline maths', () => {
  it.each([
    ['速度为$v_0$。', '速度为inlineMath(v_0)。'],
    ['$a*b$ and $c*d$', 'inlineMath(a*b) and inlineMath(c*d)'],
    ['So $$ x $$ holds', 'So inlineMath(x) holds'],
    ['$`a`$', 'inlineMath(a)'],
    ['$\\$5$', 'inlineMath(\\$5)'],
    ['$a$$b$', 'inlineMath(a)inlineMath(b)'],
  ])('finds the formula in %j', (text, expected) => {
    expect(describeInline(text)).toBe(expected);
  });

  it.each(['Seats cost $8 or $12.', 'From $5-$9', '$ a$', 'US$5 and A$6'])(
    'keeps %j as text',
    text => {
      expect(describeInline(text)).toBe(text);
    },
  );

  it('does not end a formula inside a code span', () => {
    expect(describeInline('$5, see `$x`')).toBe('$5, see inlineCode($x)');
  });

  it('reads no tag or expression inside a formula', () => {
    expect(describeInline('$\\frac{a}{b}<c>d$', 'mdx')).toBe(
      'inlineMath(\\frac{a}{b}<c>d)',
    );
  });
});

describe('links', () => {
  it('encodes both ways to write a space alike', () => {
    expect(describeInline('[a](flow%20rates.md) [b](<flow rates.md>)')).toBe(
      'link:flow%20rates.md(a) link:flow%20rates.md(b)',
    );
  });

  it.each([
    [
      'See https://example.com.',
      'See link:https://example.com(https://example.com).',
    ],
    [
      'See www.example.com.',
      'See link:http://www.example.com(www.example.com).',
    ],
    ['<https://example.com>', 'link:https://example.com(https://example.com)'],
    ['See README.md and setup.py', 'See README.md and setup.py'],
  ])('finds the bare URLs of %j', (text, expected) => {
    expect(describeInline(text, 'mdx')).toBe(expected);
  });
});

describe('footnotes', () => {
  it('gives repeated references one number', () => {
    expect(describeInline('Hot[^t] and cold[^T].\n\n[^t]: In kelvin.\n')).toBe(
      'Hotfootnote(1) and coldfootnote(1).',
    );
  });

  it('numbers by first reference, skipping undefined labels and code', () => {
    expect(describeInline('[^x] `[^a]` [^b] [^a]\n\n[^a]: A\n[^b]: B')).toBe(
      '[^x] inlineCode([^a]) footnote(1) footnote(2)',
    );
  });

  it('knows the lines of the definition and of each reference', () => {
    const { origin } = parseText('a[^t]\n\nb[^t]\n\n[^t]:\n    In kelvin.\n');

    expect(getFootnote(origin, 't')).toEqual({
      number: 1,
      line: 5,
      referenceLines: [1, 3],
    });
  });
});

describe('getInlineNodes', () => {
  it('parses a block once', () => {
    const paragraph = parseText('*a*').children[0] as ParagraphNode;

    expect(getInlineNodes(paragraph)).toBe(getInlineNodes(paragraph));
  });
});
