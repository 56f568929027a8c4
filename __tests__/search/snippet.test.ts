import { createMatcher, createMatchTarget } from '../../src/search/matcher';
import { createSnippet } from '../../src/search/snippet';

function formatSnippet(text) {
  const [line] = createMatcher(createMatchTarget('deploy')).findMatchingLines(
    text,
  );
  return createSnippet(line)
    .map(segment => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

test('marks every match of a short line', () => {
  expect(formatSnippet('Deploy, then redeploy.')).toBe(
    '[Deploy], then re[deploy].',
  );
});

test('removes indentation', () => {
  expect(formatSnippet(`${' '.repeat(40)}- deploy`)).toBe('- [deploy]');
});

test('starts at a word shortly before a late match', () => {
  expect(
    formatSnippet('A rollback always returns to the previous deploy'),
  ).toBe('…to the previous [deploy]');
});

test('truncates a long line after the match', () => {
  expect(formatSnippet(`deploy${'x'.repeat(300_000)}deploy`)).toBe(
    `[deploy]${'x'.repeat(160)}…`,
  );
});

test('splits no surrogate pair', () => {
  const emoji = '🦄'.repeat(100);
  expect(formatSnippet(`${emoji}-deploy-${emoji}`)).toMatch(
    /^…🦄+-\[deploy\]-🦄+…$/u,
  );
});
