import { getImports } from '../../src/documents/imports';
import { getPropSource, getPropValue } from '../../src/documents/props';
import type { ComponentNode } from '../../src/documents/types';
import {
  describeBlocks,
  describeInline,
  parseText,
} from '../../test/documentTree';

function parseComponent(text: string) {
  return parseText(text, 'mdx').children[0] as ComponentNode;
}

describe.each(['md', 'mdx'] as const)('components in .%s', kind => {
  it('nests indented Markdown inside components', () => {
    const text =
      '<Tabs>\n    <Tab title="A">\n        # Title\n        - item\n    </Tab>\n</Tabs>';

    expect(describeBlocks(text, kind)).toEqual([
      '<Tabs> 1-6',
      '  <Tab> 2-5',
      '    heading 3-3 Title',
      '    list 4-4',
      '      listItem 4-4',
      '        paragraph 4-4 item',
    ]);
  });

  it('makes a component that is alone in its paragraph a block', () => {
    expect(describeBlocks('<Note>Be **careful**.</Note>', kind)).toEqual([
      '<Note> 1-1',
      '  paragraph 1-1 Be careful.',
    ]);
  });

  it('reads a tag with an empty line between its props', () => {
    const text = '<Card\n  title="A"\n\n  href="/a"\n>\n  Body\n</Card>';

    expect(describeBlocks(text, kind)).toEqual([
      '<Card> 1-7',
      '  paragraph 6-6 Body',
    ]);
  });

  it('keeps a component inside prose inline', () => {
    expect(describeInline('A <Badge>*new*</Badge> API', kind)).toBe(
      'A Badge(emphasis(new)) API',
    );
  });

  it('reads a lower-case custom tag as a component', () => {
    expect(
      parseText('<type-table path="a.ts" />', kind).children,
    ).toMatchObject([{ type: 'component', name: 'type-table' }]);
  });

  it('keeps a tag whole across blank lines and Markdown markers', () => {
    const text =
      '<Chart\n  data={[\n\n    1,\n    - 2,\n  ]}\n>\nBody\n</Chart>';

    expect(describeBlocks(text, kind)).toEqual([
      '<Chart> 1-9',
      '  paragraph 8-8 Body',
    ]);
  });

  it('closes a component whose closing tag is indented into a list item', () => {
    expect(describeBlocks('<Step>\n- a\n  </Step>\n\nAfter', kind).at(-1)).toBe(
      'paragraph 5-5 After',
    );
  });

  it('closes a fence whose lines are not aligned with its opening marker', () => {
    expect(
      describeBlocks('<Step>\n     ```\n  code\n      ```\n</Step>', kind),
    ).toEqual(['<Step> 1-5', '  code 2-4 code']);
  });

  it('shows an unclosed tag as text, and what follows as usual', () => {
    expect(
      describeBlocks('<Tabs>\n\n# Next\n\n<Note>\na\n</Note>', kind),
    ).toEqual([
      'paragraph 1-1 <Tabs>',
      'heading 3-3 Next',
      '<Note> 5-7',
      '  paragraph 6-6 a',
    ]);
  });

  it.each([
    'Use Vec<String> or Map<K, V>.',
    '<T> is a type parameter.',
    'Run clone <source> <path>.',
    'Wrap it in a <div> element.',
    'The <script> tag is removed.',
    'a <= b and c > d',
    'A stray </Tab> tag',
    '<Card title="unclosed>',
    'An unclosed <!-- comment',
    'import duties are high',
    'export default settings to a file',
    'Open localhost:8000 at 12:30.',
  ])('shows %j as it is written', text => {
    expect(describeBlocks(text, kind)).toEqual([`paragraph 1-1 ${text}`]);
  });

  it('hides imports, exports and comments without moving later lines', () => {
    const text =
      "import A from './a'\nexport const x = {\n\n  y: alert(1),\n}\n\n<!-- a\n\nb -->\n# Title";

    expect(describeBlocks(text, kind)).toEqual(['heading 10-10 Title']);
  });

  it('keeps prose that directly follows an import', () => {
    expect(describeBlocks("import A from './a'\nProse", kind)).toEqual([
      'paragraph 2-2 Prose',
    ]);
  });
});

describe('expressions', () => {
  it('shows an expression as its source', () => {
    expect(describeInline("Sum: {f('}', `${a}`)}.", 'mdx')).toBe(
      "Sum: expression({f('}', `${a}`)}).",
    );
  });

  it('hides a comment, and reads a quoted space as a space', () => {
    expect(describeInline("a{/* b */}{' '}c", 'mdx')).toBe('a c');
  });

  it('adds no block for a comment of several paragraphs', () => {
    expect(describeBlocks("{/* it's\n\n# hidden\n*/}\nText", 'mdx')).toEqual([
      'paragraph 5-5 Text',
    ]);
  });

  it('keeps an unclosed brace as text', () => {
    expect(describeBlocks('{a\n\n# Next', 'mdx')).toEqual([
      'paragraph 1-1 {a',
      'heading 3-3 Next',
    ]);
  });

  it('reads braces as text in Markdown', () => {
    expect(describeInline('Hello {*name*}', 'md')).toBe(
      'Hello {emphasis(name)}',
    );
  });

  it('still has indented code after a lone tag in Markdown', () => {
    expect(describeBlocks('<T> is a type.\n\n    a', 'md')).toEqual([
      'paragraph 1-1 <T> is a type.',
      'code 3-3 a',
    ]);
  });

  it('has indented code in Markdown only', () => {
    expect([
      describeBlocks('    a', 'md'),
      describeBlocks('    a', 'mdx'),
    ]).toEqual([['code 1-1 a'], ['paragraph 1-1 a']]);
  });
});

describe('props', () => {
  it.each([
    ['a="x &amp; y"', 'x & y'],
    ["a='x'", 'x'],
    ['a=x', 'x'],
    ['a', true],
    ['a={-1.5}', -1.5],
    ['a={`x\\ty`}', 'x\ty'],
    [
      "a={[{ label: 'A', 'b-c': null, icon: <B /> }]}",
      [{ label: 'A', 'b-c': null, icon: undefined }],
    ],
    ['a="first" a="last"', 'last'],
    ['a={alert(1)}', undefined],
    ['a={`${b}`}', undefined],
    ['a={b as C}', undefined],
  ])('reads %s without evaluating it', (props, expected) => {
    expect(getPropValue(parseComponent(`<A ${props} />`), 'a')).toEqual(
      expected,
    );
  });

  it('keeps the source of each value', () => {
    const { props } = parseComponent(
      '<A method="GET" size={a + 1} open {...rest} />',
    );

    expect(props.map(getPropSource)).toEqual([
      '"GET"',
      '{a + 1}',
      'true',
      '{...rest}',
    ]);
  });
});

describe('getImports', () => {
  it('maps default and named imports to their specifiers', () => {
    const text =
      "import A from './a.mdx'\nimport {\n  B as C,\n} from \"./b.md\"\nimport d from './d' with { type: 'text' }";

    expect(Object.fromEntries(getImports(parseText(text, 'mdx')))).toEqual({
      A: './a.mdx',
      C: './b.md',
      d: './d',
    });
  });
});

it('reads JSX props that no space separates', () => {
  expect(parseComponent('<Card a="1"b={2}c />').props).toHaveLength(3);
});
