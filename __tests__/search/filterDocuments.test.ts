import { filterDocuments } from '../../src/search/filterDocuments';

function filterPaths(titlesByPath, query) {
  const documents = Object.entries(titlesByPath).map(([relPath, title]) => ({
    relPath,
    title,
  }));
  return filterDocuments(documents, query).map(({ relPath }) => relPath);
}

test('ranks the exact name, prefixes, words, substrings, then directories', () => {
  const titlesByPath = {
    'deploy/index.md': null,
    'redeploy.md': null,
    'how-to-deploy.md': null,
    'ship.md': 'Deploy a site',
    'deploying.md': null,
    'guides/deploy.md': null,
  };
  expect(filterPaths(titlesByPath, 'Deploy')).toEqual(
    Object.keys(titlesByPath).reverse(),
  );
});

test('keeps the order of equal matches', () => {
  expect(filterPaths({ 'b/api.md': null, 'a/api.md': null }, 'api')).toEqual([
    'b/api.md',
    'a/api.md',
  ]);
});

test('requires every word, in the path or the title', () => {
  const titlesByPath = { 'guides/a.md': 'Tokens', 'api/b.md': 'Tokens' };
  expect(filterPaths(titlesByPath, 'token guides')).toEqual(['guides/a.md']);
});

test('matches a path with its separators', () => {
  const titlesByPath = { 'api/rate_limits.md': null, 'rate-limits.md': null };
  expect(filterPaths(titlesByPath, 'api/rate-lim')).toEqual([
    'api/rate_limits.md',
  ]);
});

test('matches a file name that is stored decomposed', () => {
  expect(filterPaths({ 'cafe\u0301.md': null }, 'CAF\u00C9')).toHaveLength(1);
});

test('returns every document for a blank query', () => {
  expect(filterPaths({ 'b.md': null, 'a.md': null }, ' ')).toEqual([
    'b.md',
    'a.md',
  ]);
});

test('keeps titles with their documents when a title contains NUL', () => {
  const documents = [
    { relPath: 'a.md', title: 'Valve\0seat' },
    { relPath: 'b.md', title: 'Pump' },
  ];
  expect(filterDocuments(documents, 'pump')).toEqual([documents[1]]);
});
