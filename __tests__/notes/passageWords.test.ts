import {
  getPassageRange,
  getSelectedRange,
  selectWord,
  splitIntoWords,
} from '../../src/notes/editor/passageWords';

function getWords(text, startLine, endLine) {
  return splitIntoWords(
    text,
    getPassageRange({ relPath: 'a.md', text, startLine, endLine }),
  );
}

test.each([
  [1, 1, 'One'],
  [2, 3, '\nThree'],
  [3, 9, 'Three\nFour'],
  [8, 9, ''],
])('lines %i to %i are %j', (startLine, endLine, expected) => {
  const text = 'One\n\nThree\nFour';
  const { start, end } = getPassageRange({
    relPath: 'a.md',
    text,
    startLine,
    endLine,
  });
  expect(text.slice(start, end)).toBe(expected);
});

test('each Chinese character is a word', () => {
  const text = '请先 deploy 服务';
  expect(
    getWords(text, 1, 1).map(({ start, end }) => text.slice(start, end)),
  ).toEqual(['请', '先', 'deploy', '服', '务']);
});

test('a passage of more than 300 words is not split', () => {
  expect(getWords('word '.repeat(301), 1, 1)).toEqual([]);
});

test('two taps select the words between them in either order', () => {
  const words = getWords('Title\na b\n\nc d\ne', 2, 5);
  expect(getSelectedRange(words, selectWord(selectWord(null, 2), 1))).toEqual({
    start: 8,
    end: 12,
    startLine: 2,
    endLine: 4,
  });
});
