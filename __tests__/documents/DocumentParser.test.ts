import { DocumentParser } from '../../src/documents/DocumentParser';
import {
  getDescendantText,
  getVisibleText,
} from '../../src/documents/getVisibleText';
import {
  MAX_NESTING_DEPTH,
  MAX_PARAGRAPH_LENGTH,
  MAX_TABLE_COLUMN_COUNT,
} from '../../src/documents/limits';
import { walkBlocks } from '../../src/documents/walkBlocks';
import { parseInline, parseText } from '../../test/documentTree';

function createParser(text: string) {
  return new DocumentParser(text, { relPath: 'page.mdx', kind: 'mdx' });
}

describe('slices', () => {
  const LINE_COUNT = 12_000;

  it.each([
    ['list', '', '- entry\n'],
    ['nested list', '- a\n', '  - entry\n'],
    ['table', '| a |\n| - |\n', '| entry |\n'],
    ['HTML table', '<table>\n', '<tr><td>entry</td></tr>\n'],
    ['fence', '```\n', 'entry here\n'],
    ['fence in a list', '- ```\n', '  entry here\n'],
    ['block quote', '> ```\n> ```\n', '> entry here\n'],
    ['paragraph', '', 'entry here\n'],
    ['component', '<Frame>\n', '    ## entry\n'],
    ['admonition', '!!! note\n', '    - entry\n'],
    ['definition list', '', 'entry\n: a\n'],
  ])('parses one huge %s in short slices', (_, opening, line) => {
    const parser = createParser(opening + line.repeat(LINE_COUNT));
    const { document } = parser;
    let maxLineCount = 0;
    while (!document.isComplete) {
      const { parsedLineCount } = document;
      parser.parseNextSlice();
      maxLineCount = Math.max(
        maxLineCount,
        document.parsedLineCount - parsedLineCount,
      );
    }

    expect(maxLineCount).toBeLessThan(LINE_COUNT / 10);
    expect(
      document.children.map(getDescendantText).join().match(/entry/g),
    ).toHaveLength(LINE_COUNT);
  });

  it('resolves a reference once a later slice has defined it', () => {
    const parser = createParser(
      `[a]\n\n${'text\n\n'.repeat(1_000)}[a]: /target`,
    );
    parser.parseNextSlice();
    const [paragraph] = parser.document.children;
    expect(getVisibleText(paragraph)).toBe('[a]');

    parser.parseNextSlice(Infinity);

    expect(getVisibleText(paragraph)).toBe('a');
  });

  it('reports the line after the previous slice as the first change', () => {
    const parser = createParser('text\n\n'.repeat(1_000));
    parser.parseNextSlice();
    const { parsedLineCount } = parser.document;

    expect(parser.parseNextSlice()).toBe(parsedLineCount + 1);
  });

  it('reports the line of a tag that turns out to be unclosed', () => {
    const parser = createParser(`a\n\n<Tabs>\n\n${'text\n\n'.repeat(1_000)}`);
    parser.parseNextSlice();

    expect(parser.parseNextSlice(Infinity)).toBe(3);
  });
});

describe('long lines', () => {
  it.each([
    ['words', 'word '.repeat(60_000).trim(), ' '],
    ['surrogate pairs', `a${'😀'.repeat(150_000)}`, ''],
  ])(
    'divides 300,000 characters of %s into short paragraphs',
    (_, line, separator) => {
      const texts = parseText(line).children.map(getVisibleText);

      expect(texts.join(separator)).toBe(line);
      expect(
        texts.filter(
          text =>
            text.length > MAX_PARAGRAPH_LENGTH || /^[\udc00-\udfff]/.test(text),
        ),
      ).toEqual([]);
    },
  );

  it.each(['![A chart](URL)', '<img alt="A chart" src="URL" width="20">'])(
    'keeps the embedded image %s whole',
    template => {
      const url = `data:image/png;base64,${'A'.repeat(100_000)}`;

      expect(parseInline(template.replace('URL', url))).toMatchObject([
        { type: 'image', url },
      ]);
    },
  );
});

// At this size, quadratic work exceeds the timeout of a test many times over.
describe('pathological input', () => {
  const REPEAT_COUNT = 30_000;

  it.each([
    ...[
      '<',
      '<A>',
      '<A>\n',
      '</A>\n',
      '<a b="',
      '<a b ',
      '<A b={',
      '<b>a',
      '<td>',
      '<ul><li>',
    ],
    ...[
      '{',
      '{\n\n',
      '{/*',
      '{`${',
      '{"',
      '<!--',
      '<!--\n\n',
      '<pre>\n\n',
      '<script> a\n\n',
    ],
    ...[
      '[',
      '[a](',
      '![[',
      '[^',
      '[^a]: ',
      '$a ',
      '$$ a\n',
      '$\\$',
      '*a ',
      '`a``b<',
    ],
    ...[
      '>',
      '- ',
      '> - ',
      ':::tip\n',
      'export {\n',
      "import 'a' /*\n",
      '\n',
      ' ',
    ],
  ])(
    'keeps the last paragraph, within the nesting limit, after %j repeated',
    lexeme => {
      const { children } = parseText(
        `${lexeme.repeat(REPEAT_COUNT)}\n\nThe end.`,
        'mdx',
      );
      let maxDepth = 0;
      walkBlocks(children, (_, ancestors) => {
        maxDepth = Math.max(maxDepth, ancestors.length);
      });

      expect(children.map(getDescendantText).join('\n').slice(-8)).toBe(
        'The end.',
      );
      expect(maxDepth).toBeLessThanOrEqual(MAX_NESTING_DEPTH + 2);
    },
  );

  it.each([
    ['quotes', `${'> '.repeat(150)}deep`],
    ['components', `${'<A>\n'.repeat(150)}deep\n${'</A>\n'.repeat(150)}`],
    ['emphasis', `${'*a '.repeat(150)}deep${' a*'.repeat(150)}`],
  ])('shows the text inside %s that are nested too deeply', (_, text) => {
    expect(parseText(text).children.map(getDescendantText).join()).toContain(
      'deep',
    );
  });

  it.each([
    [MAX_TABLE_COLUMN_COUNT, 'table'],
    [MAX_TABLE_COLUMN_COUNT + 1, 'paragraph'],
  ])('parses a header of %d columns as a %s', (columnCount, expectedType) => {
    const text = `${'|a'.repeat(columnCount)}|\n${'|-'.repeat(columnCount)}|`;
    expect(parseText(text).children[0].type).toBe(expectedType);
  });

  it('parses a long line of nested bullets as text', () => {
    const { children } = parseText(`${'- '.repeat(MAX_PARAGRAPH_LENGTH)}end`);
    expect(children[0].type).toBe('paragraph');
    expect(children.map(getDescendantText).join()).toContain('end');
  });

  it('divides a long run of blank lines into slices', () => {
    const parser = createParser(`first${'\n'.repeat(50_000)}last`);
    parser.parseNextSlice();
    expect(parser.document.parsedLineCount).toBeLessThan(2_000);
    while (!parser.document.isComplete) {
      parser.parseNextSlice();
    }
    expect(parser.document.children.map(block => block.startLine)).toEqual([
      1, 50_001,
    ]);
  });

  it.each([
    ['a list', '- first'],
    ['a quote', '> first'],
    ['a table', '| first |\n| - |'],
    ['a fence', '```\nfirst\n```'],
    ['an admonition', '!!! note\n    first'],
  ])('divides a long run of blank lines after %s into slices', (_, block) => {
    const text = `${block}${'\n'.repeat(50_000)}last`;
    const parser = createParser(text);
    parser.parseNextSlice();
    expect(parser.document.parsedLineCount).toBeLessThan(4_000);
    while (!parser.document.isComplete) {
      parser.parseNextSlice();
    }
    expect(
      parser.document.children.map(node => [node.startLine, node.endLine]),
    ).toEqual([
      [1, block.split('\n').length],
      Array(2).fill(text.split('\n').length),
    ]);
  });
});
