import fc from 'fast-check';
import { getDescendantText } from '../../src/documents/getVisibleText';
import { walkBlocks } from '../../src/documents/walkBlocks';
import { listBlocks, parseInSlices, parseText } from '../../test/documentTree';

const RUN_OPTIONS = { seed: 20_270_110, numRuns: 300 };

const BLOCK_SOURCES = [
  'prose',
  'two lines\nof prose[^n] [label]',
  '# Heading',
  'Setext\n===',
  '---',
  '- item',
  '7. item\n8. item',
  '- [x] task',
  '> quote',
  '> [!TIP]\n> tip',
  '| a | b |\n| - | - |' + '\n| 1 | 2 |'.repeat(14),
  '```js\n' + 'code\n\n'.repeat(9) + '```',
  '```mermaid\n' + 'a --> b\n'.repeat(16) + '```',
  '```',
  '    indented\n\n'.repeat(8) + '    code',
  '$$\na\n\nb\n$$',
  '$$',
  '[label]: /target\n  "title"',
  '[^n]: note\n\n    more',
  '<Tabs>',
  '</Tabs>',
  '<Card\n  items={[\n\n    1,\n  ]}\n/>',
  '<Note>inline</Note>',
  '<details><summary>Title</summary>',
  '</details>',
  '<table>\n<tr><td>a<td>b\n</table>',
  '<h2>\nTitle\n</h2>',
  '<!--\n\n' + 'hidden\n\n'.repeat(6) + '-->',
  '<script>\n\nhidden()\n\n</script>',
  '{/*\n\ncomment\n\n*/}',
  "import A from './a'",
  'export const a = {\n\n  b: 1,\n\n}',
  ':::tip',
  ':::',
  '=== "Tab"\n\n    content',
  'Term\n\n:   definition',
];

function prefixLines(text: string, firstPrefix: string, prefix: string) {
  return firstPrefix + text.split('\n').join(`\n${prefix}`);
}

const CONTAINERS: ((content: string) => string)[] = [
  content => prefixLines(content, '> ', '> '),
  content => prefixLines(content, '- ', '  '),
  content => prefixLines(content, '1. first\n\n   ', '   '),
  content => `<Step>\n${prefixLines(content, '    ', '    ')}\n</Step>`,
  content => prefixLines(content, '!!! note\n\n    ', '    '),
  content => `\`\`\`\`\`mdx-code-block\n${content}\n\`\`\`\`\``,
];

function createSourceArbitrary(depth: number): fc.Arbitrary<string> {
  const leaf = fc.constantFrom(...BLOCK_SOURCES);
  const block =
    depth === 0
      ? leaf
      : fc.oneof(
          { weight: 3, arbitrary: leaf },
          {
            weight: 1,
            arbitrary: fc
              .tuple(
                fc.constantFrom(...CONTAINERS),
                createSourceArbitrary(depth - 1),
              )
              .map(([wrap, content]) => wrap(content)),
          },
        );
  return fc
    .array(fc.tuple(block, fc.constantFrom('\n', '\n\n', '\n\n')), {
      maxLength: 10,
    })
    .map(parts => parts.flat().join('').trimEnd());
}

const NOISE_LEXEMES = [
  ...'<>{}[]()`$*_~|:-=#!^"\'\\/&\t\0 é😀',
  ...[
    '\n',
    '\n',
    '\n\n',
    '    ',
    '> ',
    '- ',
    '1. ',
    '```',
    '$$',
    ':::',
    '!!! ',
  ],
  ...[
    '<A>',
    '</A>',
    '<A b={',
    '<a href="',
    '<b>',
    '</b>',
    '<td>',
    '<li>',
    '<ul>',
  ],
  ...[
    '<table>',
    '</table>',
    '<h1>',
    '</h1>',
    '<pre>',
    '</pre>',
    '<script>',
    '<!--',
  ],
  ...[
    '-->',
    '/*',
    '*/',
    '[^n]',
    '[^n]: ',
    'import {',
    'export {',
    'word',
    '---',
  ],
];

const sourceArbitrary = createSourceArbitrary(2);
const kindArbitrary = fc.constantFrom('md' as const, 'mdx' as const);
const noiseArbitrary = fc
  .array(fc.constantFrom(...NOISE_LEXEMES), { maxLength: 80, size: 'max' })
  .map(lexemes => lexemes.join(''));
const anyTextArbitrary = fc.oneof(
  sourceArbitrary,
  noiseArbitrary,
  noiseArbitrary,
);

describe('parser properties', () => {
  it('gives the same tree in slices as in one pass', () => {
    fc.assert(
      fc.property(
        sourceArbitrary,
        kindArbitrary,
        fc.integer({ min: 1, max: 200 }),
        (text, kind, sliceLength) => {
          expect(
            JSON.stringify(parseInSlices(text, kind, sliceLength), null, 1),
          ).toBe(JSON.stringify(parseInSlices(text, kind, Infinity), null, 1));
        },
      ),
      RUN_OPTIONS,
    );
  });

  it('keeps each block inside its parent and the file, after its siblings', () => {
    fc.assert(
      fc.property(anyTextArbitrary, kindArbitrary, (text, kind) => {
        const file = { startLine: 1, endLine: text.split('\n').length };
        let previousStartLine = 1;
        walkBlocks(
          parseInSlices(text, kind, 20).children,
          (node, ancestors) => {
            const parent = ancestors.at(-1) ?? file;
            expect(node.startLine).toBeGreaterThanOrEqual(previousStartLine);
            expect(node.endLine).toBeGreaterThanOrEqual(node.startLine);
            expect(node.endLine).toBeLessThanOrEqual(parent.endLine);
            previousStartLine = node.startLine;
          },
        );
      }),
      RUN_OPTIONS,
    );
  });

  it('gives each block its own key', () => {
    fc.assert(
      fc.property(anyTextArbitrary, kindArbitrary, (text, kind) => {
        const keys = listBlocks(parseText(text, kind)).map(({ key }) => key);
        expect(new Set(keys).size).toBe(keys.length);
      }),
      RUN_OPTIONS,
    );
  });

  it('puts only rows in a table, cells in a row and items in a list', () => {
    const childTypes = {
      table: 'tableRow',
      tableRow: 'tableCell',
      list: 'listItem',
    };
    fc.assert(
      fc.property(anyTextArbitrary, kindArbitrary, (text, kind) => {
        walkBlocks(parseText(text, kind).children, (node, ancestors) => {
          expect(node.type).toBe(
            childTypes[ancestors.at(-1)?.type] ?? node.type,
          );
        });
      }),
      RUN_OPTIONS,
    );
  });

  it('shows the prose that follows any text', () => {
    fc.assert(
      fc.property(noiseArbitrary, kindArbitrary, (text, kind) => {
        const document = parseText(`${text}\n\nThe end.`, kind);
        expect(document.children.map(getDescendantText).join('\n')).toContain(
          'The end.',
        );
      }),
      RUN_OPTIONS,
    );
  });
});
