import { getSiteOrder } from '../../src/siteOrder/getSiteOrder';
import { isNavigationFile } from '../../src/siteOrder/isNavigationFile';

function rankPaths(relPaths, textsByPath, positions = {}) {
  return getSiteOrder(
    relPaths.map(relPath => ({
      relPath,
      sidebarPosition: positions[relPath] ?? null,
    })),
    Object.entries<string>(textsByPath).map(([relPath, text]) => ({
      relPath,
      text,
    })),
  );
}

function listChildren(ranks, directoryPath = '') {
  return [...ranks.keys()]
    .filter(path => path.split('/').slice(0, -1).join('/') === directoryPath)
    .sort((a, b) => ranks.get(a) - ranks.get(b));
}

describe('getSiteOrder', () => {
  const relPaths = ['alpha.md', 'guide/drain.mdx', 'guide/fill.md', 'zeta.md'];

  it.each([
    [
      'docs.json',
      '{"navigation":{"tabs":[{"tab":"alpha","groups":[{"group":"A","pages":["zeta",{"group":"B","root":"guide/fill","pages":["guide/drain"]},"alpha"]}]}]}}',
    ],
    [
      'mint.json',
      '{"navigation":[{"group":"alpha","pages":["/zeta","guide/fill","guide/drain","alpha"]}]}',
    ],
    [
      'mkdocs.yml',
      'docs_dir: .\nindex: !!python/name:a.b\nkey: !ENV [A, b]\nnav:\n  - zeta.md\n  - Guide:\n    - Fill: guide/fill.md\n    - guide/drain.mdx\n  - A: alpha.md\n',
    ],
    [
      'SUMMARY.md',
      '# Summary\n\n[Z](zeta.md)\n- [Fill](./guide/fill.md "Title")\n  - [Drain](<guide/drain.mdx>)\n- [A](alph%61.md#top)\n',
    ],
  ])('orders documents and directories by %s', (relPath, text) => {
    const ranks = rankPaths(relPaths, { [relPath]: text });

    expect(listChildren(ranks)).toEqual(['zeta.md', 'guide', 'alpha.md']);
    expect(listChildren(ranks, 'guide')).toEqual([
      'guide/fill.md',
      'guide/drain.mdx',
    ]);
  });

  it.each([
    ['meta.json', '{"pages":["zeta","---Label---","...guide","alpha"]}'],
    ['meta.json', '{"pages":["zeta","...","alpha"]}'],
    ['_meta.json', '{"zeta":"Z","guide":{"title":"G"},"alpha":"A"}'],
    ['_meta.json', '["zeta",{"type":"dir","name":"guide"},"alpha"]'],
    ['_meta.json', '\uFEFF["zeta",\r\n"guide",\r\n"alpha"]'],
  ])('orders one directory by %s holding %s', (relPath, text) => {
    const ranks = rankPaths(relPaths, { [relPath]: text });

    expect(listChildren(ranks)).toEqual(['zeta.md', 'guide', 'alpha.md']);
  });

  it('looks for MkDocs pages in the docs directory by default', () => {
    const ranks = rankPaths(['docs/a.md', 'docs/b.md'], {
      'mkdocs.yml': 'nav: [b.md, a.md]',
    });

    expect(listChildren(ranks, 'docs')).toEqual(['docs/b.md', 'docs/a.md']);
  });

  it('does not move a directory because of the file inside it', () => {
    const ranks = rankPaths(relPaths, {
      'guide/meta.json': '{"pages":["fill"]}',
    });

    expect(listChildren(ranks)).toEqual([]);
  });

  it('interleaves category positions and front-matter positions', () => {
    const ranks = rankPaths(
      relPaths,
      { 'guide/_category_.yml': 'position: 1.5' },
      { 'zeta.md': 1, 'alpha.md': 2 },
    );

    expect(listChildren(ranks)).toEqual(['zeta.md', 'guide', 'alpha.md']);
  });

  it('positions a directory by its index page', () => {
    const ranks = rankPaths(
      ['a.md', 'b/index.md'],
      {},
      { 'a.md': 2, 'b/index.md': 1 },
    );

    expect(listChildren(ranks)).toEqual(['b', 'a.md']);
  });

  it('keeps an index page that the site does not list first', () => {
    const ranks = rankPaths(['a.md', 'index.md'], {
      'meta.json': '{"pages":["a"]}',
    });

    expect(listChildren(ranks)).toEqual(['index.md', 'a.md']);
  });

  it.each([
    ['docs.json', '{"navigation": '],
    ['meta.json', '{"name":"another tool"}'],
    ['_meta.json', 'null'],
    ['mkdocs.yml', 'nav: [a: ['],
    ['mkdocs.yml', 'nav: &cycle [*cycle]'],
    ['guide/_category_.json', '{"position":"first"}'],
  ])('finds no order in %s holding %s', (relPath, text) => {
    expect(rankPaths([...relPaths, 'index.md'], { [relPath]: text }).size).toBe(
      0,
    );
  });
});

describe('isNavigationFile', () => {
  it.each(['docs.json', 'a/_meta.json', 'src/SUMMARY.md', 'a/_category_.yml'])(
    'accepts %s',
    relPath => expect(isNavigationFile(relPath)).toBe(true),
  );

  it.each(['sidebars.ts', '_meta.js', 'apidocs.json'])('rejects %s', relPath =>
    expect(isNavigationFile(relPath)).toBe(false),
  );
});
