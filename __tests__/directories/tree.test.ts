import {
  buildTree,
  flattenTree,
  listTreeDocuments,
} from '../../src/directories/tree';

const buildFromPaths = (relPaths, ranks?) =>
  buildTree(
    relPaths.map(relPath => ({ relPath })),
    ranks,
  );

function sortPaths(relPaths, ranks?) {
  return listTreeDocuments(buildFromPaths([...relPaths].reverse(), ranks)).map(
    ({ relPath }) => relPath,
  );
}

it.each([
  ['numbers by value', ['step-2.md', 'step-10.md']],
  ['names without regard to case', ['alpha.md', 'Beta.md', 'gamma.md']],
  [
    'accented letters with their base letter',
    ['dune.md', 'étage.md', 'fjord.md'],
  ],
  ['a readme first', ['README.md', 'about.md']],
  ['an index first in a subdirectory', ['guides/index.mdx', 'guides/about.md']],
  ['a name before its longer variants', ['api.md', 'api-keys.md']],
  [
    'files and directories together',
    ['1-intro.md', '2-guides/a.md', '3-faq.md'],
  ],
  ['a document before the directory of the same name', ['api.md', 'api/a.md']],
])('sorts %s', (_name, expected) => {
  expect(sortPaths(expected)).toEqual(expected);
});

it('sorts by site rank, with unranked entries last', () => {
  const ranks = new Map([
    ['z.md', 0],
    ['guides', 1],
  ]);

  expect(sortPaths(['a.md', 'guides/b.md', 'z.md'], ranks)).toEqual([
    'z.md',
    'guides/b.md',
    'a.md',
  ]);
});

it('counts the documents of a directory at any depth', () => {
  const root = buildFromPaths(['a/1.md', 'a/b/2.md', 'a/b/3.md']);

  expect(root.children[0]).toMatchObject({ relPath: 'a', documentCount: 3 });
});

it('lists the children of expanded directories only', () => {
  const root = buildFromPaths(['a/1.md', 'b/2.md']);

  const rows = flattenTree(root, directory => directory.relPath === 'b');

  expect(rows.map(({ node, depth }) => [node.relPath, depth])).toEqual([
    ['a', 0],
    ['b', 0],
    ['b/2.md', 1],
  ]);
});
