import { foldCase } from '../../src/search/foldCase';
import { createMatcher, createMatchTarget } from '../../src/search/matcher';

function createTestMatcher(query, options = {}) {
  return createMatcher(createMatchTarget(query, options));
}

/** Returns `text` with each match in brackets. */
function markMatches(text, query, options) {
  return createTestMatcher(query, options)
    .findMatches(text)
    .reduceRight(
      (markedText, { start, end }) =>
        `${markedText.slice(0, start)}[${text.slice(start, end)}]${markedText.slice(end)}`,
      text,
    );
}

function removeMarks(markedText) {
  return markedText.replace(/[[\]]/g, '');
}

describe('findMatches', () => {
  test.each([
    ['Latin', 'überprüfung', 'Die [ÜBERPRÜFUNG]'],
    ['Cyrillic', 'запуск', 'Первый [ЗАПУСК]'],
    ['Greek with a final sigma', 'οδος', '[ΟΔΟΣ] [ΟΔΟΣ]ΤΡΩΜΑ [οδος]'],
    ['Turkish', 'ışık izi', 'İİ [IŞIK İZİ]'],
    ['an astral script', '𐐨𐐩', '🦄 [𐐀𐐁]'],
  ])('ignores case in %s', (_, query, expected) => {
    expect(markMatches(removeMarks(expected), query)).toBe(expected);
  });

  test('respects case when isCaseSensitive', () => {
    expect(markMatches('api API', 'API', { isCaseSensitive: true })).toBe(
      'api [API]',
    );
  });

  test.each(['caf\u00E9', 'cafe\u0301'])(
    'finds both normalization forms of %s',
    query => {
      expect(markMatches('cafe\u0301 caf\u00E9', query)).toBe(
        '[cafe\u0301] [caf\u00E9]',
      );
    },
  );

  test('returns no overlapping matches', () => {
    expect(markMatches('aaaaa', 'aa')).toBe('[aa][aa]a');
  });

  test('stops at maxCount', () => {
    expect(createTestMatcher('ab').findMatches('ab ab ab', 2)).toHaveLength(2);
  });

  test.each(['', 'a\nb'])('finds nothing for %j', query => {
    expect(markMatches('a\nb', query)).toBe('a\nb');
  });

  test.each([
    ['letters, digits and underscores', 'id', 'grid id2 id_x ([id]) [id]'],
    ['accented letters', 'caf', 'café [caf]'],
    ['combining marks', 'कम', 'कमी [कम]'],
    ['Cyrillic', 'кот', 'который [кот]'],
    ['astral letters', 'ab', '𐐀ab ab𐐀 🦄[ab]'],
    ['an emoji with a variation selector', 'note', '⚠\uFE0F[note]'],
    ['a query that ends in punctuation', 'c++', 'abc++ [c++]17'],
    ['an occurrence that overlaps a rejected one', 'a a', 'ba [a a]'],
    ['Chinese', '部署', '请先[部署]服务'],
    ['Latin inside Japanese', 'api', 'サーバー[API]を使う'],
    ['Thai', 'ภาษา', 'เรียน[ภาษา]ไทย'],
    ['Korean', '배포', '재배포 [배포]'],
    ['Latin before a Korean particle', 'api', '[API]를'],
  ])('finds whole words with %s', (_, query, expected) => {
    expect(
      markMatches(removeMarks(expected), query, { isWholeWord: true }),
    ).toBe(expected);
  });
});

describe('findMatchingLines', () => {
  test('returns each line once, with offsets in the line', () => {
    expect(
      createTestMatcher('ab').findMatchingLines('\nx\nab ab\n\n-ab'),
    ).toEqual([
      {
        line: 3,
        text: 'ab ab',
        ranges: [
          { start: 0, end: 2 },
          { start: 3, end: 5 },
        ],
      },
      { line: 5, text: '-ab', ranges: [{ start: 1, end: 3 }] },
    ]);
  });

  test('bounds the ranges of a line and continues on the next', () => {
    const lines = createTestMatcher('ab').findMatchingLines(
      `${'ab'.repeat(1000)}\nab`,
    );
    expect(lines.map(({ ranges }) => ranges.length)).toEqual([32, 1]);
  });
});

test('foldCase preserves the length of every code point', () => {
  const characters = Array.from({ length: 0x20000 }, (_, codePoint) =>
    String.fromCodePoint(codePoint),
  );
  expect(
    characters.filter(
      character => foldCase(character).length !== character.length,
    ),
  ).toEqual([]);
});
