import {
  createLinkLookup,
  getImageColorScheme,
  resolveImage,
} from '../../../src/documents/links';

function resolveAmong(assetPaths, src) {
  return resolveImage(createLinkLookup([], assetPaths), 'web/docs/a/x.md', src);
}

describe('resolveImage', () => {
  it.each([
    ['./pump.png', 'web/docs/a/pump.png'],
    ['../img/pump.png?raw=true#only-dark', 'web/docs/img/pump.png'],
    ['../pump.png', 'web/docs/a/pump.png'],
    ['/img/pump.png', 'web/static/img/pump.png'],
    ['/pump.png', 'web/docs/public/pump.png'],
    ['/img/pump.png', 'website/static/img/pump.png'],
    ['/base/pump.png', 'public/pump.png'],
    ['@site/static/pump.png', 'web/static/pump.png'],
    ['~/assets/pump.png', 'web/src/assets/pump.png'],
    ['pathname:///pump.png', 'web/static/pump.png'],
    ['Caf%C3%A9%20pump.png', 'web/docs/a/cafe\u0301 pump.PNG'],
  ])('finds %s at %s', (src, relPath) => {
    expect(resolveAmong([relPath], src)).toEqual({ type: 'asset', relPath });
  });

  it('does not choose between names that differ only in case', () => {
    expect(resolveAmong(['A.png', 'a.PNG'], '/a.png').type).toBe('ambiguous');
  });

  it('names the host of a remote image', () => {
    expect(resolveAmong([], 'https://user@cdn.example.com/a.png')).toEqual({
      type: 'remote',
      url: 'https://user@cdn.example.com/a.png',
      host: 'cdn.example.com',
    });
  });

  it.each([
    ['data:image/png;base64,AAAA', 'embedded'],
    ['data:text/html,a', 'blocked'],
    ['mailto:a@example.com', 'blocked'],
    ['../../../../../pump.png', 'outside'],
    ['missing.png', 'unresolved'],
  ])('classifies %s as %s', (src, type) => {
    expect(resolveAmong(['pump.png'], src).type).toBe(type);
  });
});

describe('getImageColorScheme', () => {
  it.each([
    ['a.png#gh-light-mode-only', '', 'light'],
    ['a.png#only-dark', '', 'dark'],
    ['a.png', 'block dark:hidden', 'light'],
    ['a.png', 'hidden dark:block', 'dark'],
    ['a.png', 'rounded', null],
  ])('reads %s with the classes "%s" as %s', (src, className, expected) => {
    expect(getImageColorScheme(src, className)).toBe(expected);
  });
});
