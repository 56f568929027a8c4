import { createMatcher, createMatchTarget } from '../../src/search/matcher';
import { ParseSession } from '../../src/viewer/document/ParseSession';
import { findRenderedMatches } from '../../src/viewer/find/renderedMatches';

async function findValves(text, line = 1) {
  const { signal } = new AbortController();
  const session = new ParseSession(text, { relPath: 'a.md', kind: 'md' });
  await session.parseSlices(signal);
  session.setPartials(new Map());
  const onEarlyMatches = jest.fn();
  const matches = await findRenderedMatches(
    session,
    createMatcher(createMatchTarget('valve')),
    { signal, getReadingLine: () => line, onEarlyMatches },
  );
  return { matches, onEarlyMatches };
}

test('a long document reports its matches once they reach the reading line', async () => {
  const { matches, onEarlyMatches } = await findValves(
    'valve\n\n'.repeat(3_000),
    4_001,
  );

  expect(matches).toHaveLength(3_000);
  expect(onEarlyMatches.mock.calls).toEqual([[matches.slice(0, 2_001)]]);
});

test('a short document reports no early matches', async () => {
  const { onEarlyMatches } = await findValves('valve\n\n'.repeat(10));

  expect(onEarlyMatches).not.toHaveBeenCalled();
});

test('a match in a fence has its line, and its index within that line', async () => {
  const { matches } = await findValves('```\nvalve\n\npump\nvalve valve\n```');

  expect(matches.map(({ position, index }) => [position.line, index])).toEqual([
    [2, 0],
    [5, 0],
    [5, 1],
  ]);
});
