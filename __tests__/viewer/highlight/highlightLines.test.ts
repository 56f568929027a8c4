import { highlightLines } from '../../../src/viewer/highlight/highlightLines';
import { languages } from '../../../src/viewer/highlight/languages';

test('tokens have roles', () => {
  expect(highlightLines(['return "a"'], 'js')).toEqual([
    [
      { text: 'return', role: 'keyword' },
      { text: ' ', role: null },
      { text: '"a"', role: 'string' },
    ],
  ]);
});

test('a shell command and its options have roles', () => {
  const [tokens] = highlightLines(['npm install --save pump'], 'sh');
  expect(tokens.map(token => token.role)).toEqual([
    'name',
    null,
    'keyword',
    null,
  ]);
});

test('front matter in Markdown is YAML, not a heading', () => {
  const [, tokens] = highlightLines(['---', 'title: Pumps', '---'], 'md');
  expect(tokens[0]).toEqual({ text: 'title:', role: 'name' });
});

test('a comment keeps its role across lines', () => {
  const [, secondLine] = highlightLines(['/* a', 'b */'], 'TypeScript');
  expect(secondLine).toEqual([{ text: 'b */', role: 'comment' }]);
});

test.each(['unknown', '', 'constructor'])('language %j is plain', language => {
  expect(highlightLines(['return 1'], language)).toEqual([
    [{ text: 'return 1', role: null }],
  ]);
});

test('a huge line is plain, and the next line is highlighted', () => {
  const hugeLine = '1 + '.repeat(75_000);
  expect(highlightLines([hugeLine, 'return'], 'js')).toEqual([
    [{ text: hugeLine, role: null }],
    [{ text: 'return', role: 'keyword' }],
  ]);
});

test.each(Object.keys(languages))('%s keeps the text of each line', name => {
  const lines = ['<a b="c">', '', '  x = "é" # 1 /*', '\t}'];
  const texts = highlightLines(lines, name).map(tokens =>
    tokens.map(token => token.text).join(''),
  );
  expect(texts).toEqual(lines);
});
