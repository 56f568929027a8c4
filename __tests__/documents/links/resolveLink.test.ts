import { createLinkLookup, resolveLink } from '../../../src/documents/links';

function resolveAmong(relPaths, sourcePath, href, slugs = {}) {
  const documents = [sourcePath, ...relPaths].map(relPath => ({
    relPath,
    slug: slugs[relPath] ?? null,
  }));
  return resolveLink(createLinkLookup(documents, []), sourcePath, href);
}

describe('resolveLink', () => {
  it.each([
    ['a relative path', 'a/x.md', '../b/y.md', 'b/y.md'],
    ['a path with no extension', 'a/x.md', './y', 'a/y.mdx'],
    ['an .html path', 'a/x.md', 'y.html', 'a/y.md'],
    ['a path with a final slash', 'a/x.md', 'y/', 'a/y.md'],
    ['a path with a query', 'x.md', 'y?tab=1', 'y.md'],
    ['a name with a dot', 'x.md', '/next.js', 'next.js.mdx'],
    ['a directory index', 'x.md', 'guide', 'guide/index.md'],
    ['a directory readme', 'x.md', 'guide/', 'guide/Readme.MD'],
    ['an app-router page', 'app/a/page.mdx', '/b', 'app/b/page.mdx'],
    ['a site-absolute path', 'a/x.md', '/b/y', 'b/y.md'],
    ['a path with a base URL', 'a/x.md', '/product/docs/b/y', 'b/y.md'],
    ['the base URL alone', 'a/x.md', '/docs', 'index.md'],
    ['a path from a repository root', 'web/docs/a/x.md', '/y', 'web/docs/y.md'],
    ['a site beside the source', 'README.md', '/a/y', 'web/docs/a/y.md'],
    ['a bundler alias', 'web/docs/x.md', '@site/docs/y.md', 'web/docs/y.md'],
    ['a route group', 'x.md', '/a/y', '(main)/a/[lang]/y.md'],
    ['a dated post', 'x.md', '/blog/2026/01/31/y', 'blog/2026-01-31-y.md'],
    ['number prefixes', 'x.md', '/a/y', '01-a/2. y.md'],
    ['a path relative to the page URL', 'a/x.md', '../y/', 'a/y.md'],
    ['a sibling of an index page', 'a/x/page.mdx', './y', 'a/y/page.mdx'],
    ['a path relative to the docs root', 'a/x.md', 'b/y.md', 'b/y.md'],
    ['another letter case', 'x.md', '/flow-rates', 'Flow Rates.md'],
    ['an encoded space', 'x.md', 'flow%20rates.md', 'flow rates.md'],
    ['a literal space', 'x.md', 'flow rates.md', 'flow rates.md'],
    ['a literal percent sign', 'x.md', '100%.md', '100%.md'],
    ['backslashes', 'x.md', 'a\\y.md', 'a/y.md'],
    ['a decomposed name', 'x.md', '指南/caf\u00e9.md', '指南/cafe\u0301.md'],
  ])('resolves %s', (_, sourcePath, href, relPath) => {
    expect(resolveAmong([relPath], sourcePath, href)).toEqual({
      type: 'document',
      relPath,
      anchor: null,
    });
  });

  it.each([
    ['an absolute slug', '/start/here', '/docs/start/here'],
    ['a slug relative to its directory', 'here', '/b/here'],
    ['a slug relative to the root', 'start/here', '/start/here/'],
  ])('resolves %s', (_, slug, href) => {
    expect(
      resolveAmong(['b/y.md'], 'x.md', href, { 'b/y.md': slug }),
    ).toMatchObject({ relPath: 'b/y.md' });
  });

  it('resolves a repeated slug within the version of the source', () => {
    const slugs = { 'v1/y.md': '/start', 'v2/y.md': '/start' };

    expect(
      resolveAmong(Object.keys(slugs), 'v2/a/x.md', '/start', slugs),
    ).toMatchObject({ relPath: 'v2/y.md' });
  });

  it("prefers the site's home page to the repository's readme", () => {
    expect(
      resolveAmong(['README.md', 'docs/index.md'], 'docs/x.md', '/'),
    ).toMatchObject({ relPath: 'docs/index.md' });
  });

  it('prefers the current documents to an archived version', () => {
    expect(
      resolveAmong(['versions/v1/y.md', 'docs/y.md'], 'blog/x.md', '/y'),
    ).toMatchObject({ relPath: 'docs/y.md' });
  });

  it("does not take a section's name for a base URL", () => {
    expect(resolveAmong(['y.md', 'cli/z.md'], 'x.md', '/cli/y').type).toBe(
      'unresolved',
    );
  });

  it('prefers the extension as written', () => {
    expect(resolveAmong(['y.md', 'y.mdx'], 'x.md', 'y.mdx')).toMatchObject({
      relPath: 'y.mdx',
    });
  });

  it.each(['#первый-запуск', `#${encodeURIComponent('первый-запуск')}`])(
    'decodes the same-page anchor %s',
    href => {
      expect(resolveAmong([], 'x.md', href)).toEqual({
        type: 'document',
        relPath: 'x.md',
        anchor: 'первый-запуск',
      });
    },
  );

  it.each([
    [['y.md', 'y.mdx'], './y'],
    [['a/y.md', 'b/y.md'], '/y'],
    [['(a)/y.md', '(b)/y.md'], '/y'],
  ])('does not choose between %j', (candidatePaths, href) => {
    expect(resolveAmong(candidatePaths, 'x.md', href)).toMatchObject({
      type: 'ambiguous',
      candidatePaths,
    });
  });

  it.each([
    '../secret.md',
    '../../secret.md',
    '%2e%2e/%2e%2e/secret.md',
    '/../secret.md',
  ])('reports that %s is outside the folder', href => {
    expect(resolveAmong(['secret.md'], 'x.md', href).type).toBe('outside');
  });

  it.each(['/blog', './missing.md', '/a/missing'])(
    'reports that %s is unresolved',
    href => {
      expect(resolveAmong(['index.md'], 'x.md', href).type).toBe('unresolved');
    },
  );

  it('reports a file that is not a document', () => {
    expect(resolveAmong([], 'x.md', '/files/manual.pdf').type).toBe('file');
  });

  it.each([
    ['HTTPS://example.com/A', 'https://example.com/A'],
    ['//example.com', 'https://example.com'],
    ['mailto:a@example.com', 'mailto:a@example.com'],
  ])('classifies %s as external', (href, url) => {
    expect(resolveAmong([], 'x.md', href)).toEqual({ type: 'external', url });
  });

  it.each([
    'javascript:alert(1)',
    ' JaVa\tScript:alert(1)',
    'file:///a.md',
    'intent://a',
    'data:text/html,a',
    'pathname://javascript:alert(1)',
  ])('blocks %j', href => {
    expect(resolveAmong([], 'x.md', href).type).toBe('blocked');
  });
});
