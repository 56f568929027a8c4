import fc from 'fast-check';
import {
  createSourceIndex,
  findSourcePosition,
  getSourceRow,
} from '../../src/viewer/source/sourceIndex';
import {
  findSourceRegions,
  getRowLanguage,
} from '../../src/viewer/source/sourceRegions';

function listRows(text) {
  const index = createSourceIndex(text);
  return Array.from(index.rowOffsets, (_, rowIndex) =>
    getSourceRow(index, rowIndex),
  );
}

test('the rows of each line join to that line', () => {
  const line = fc
    .tuple(fc.constantFrom('a', 'ab ', '😀', 'x😀', ''), fc.nat(1500))
    .map(([unit, count]) => unit.repeat(count));
  fc.assert(
    fc.property(fc.array(line, { minLength: 1, maxLength: 5 }), lines => {
      const joinedLines = lines.map(() => '');
      for (const row of listRows(`${lines.join('\n')}\n`)) {
        joinedLines[row.line - 1] += row.text;
      }
      expect(joinedLines).toEqual(lines);
    }),
    { seed: 1 },
  );
});

test('a long line is never split inside a surrogate pair', () => {
  const rows = listRows(`x${'😀'.repeat(2000)}`);

  expect(rows.length).toBeGreaterThan(1);
  expect(rows.filter(row => !row.text.isWellFormed())).toEqual([]);
});

test('a line is found at its first row, and a line past the end at the last row', () => {
  const index = createSourceIndex(`first\n${'x'.repeat(2500)}\nlast`);

  expect(
    [1, 2, 3, 99].map(line => findSourcePosition(index, { line }).rowIndex),
  ).toEqual([0, 1, 4, 4]);
});

test.each([
  ['front matter', '---\na: 1\n---\n# B', ['yaml', 'yaml', 'yaml', 'markdown']],
  ['a fence', '```sh title=a\n# b\n```', ['markdown', 'sh', 'markdown']],
  [
    'a fence in a longer one',
    '````js\n```\n````',
    ['markdown', 'js', 'markdown'],
  ],
  [
    'backticks in a tilde fence',
    '~~~c\n```\n~~~',
    ['markdown', 'c', 'markdown'],
  ],
  ['MDX', "import A from 'a'\n  <A />", ['javascript', 'xml']],
])('%s is coloured in its own language', (_, text, expectedLanguages) => {
  const regions = findSourceRegions(text);

  expect(listRows(text).map(row => getRowLanguage(regions, row))).toEqual(
    expectedLanguages,
  );
});
