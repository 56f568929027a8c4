import { darkPalette, lightPalette } from '../../src/theme/colors';

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first, second) {
  const [darker, lighter] = [first, second]
    .map(getLuminance)
    .sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

// Any text of a document can appear on any surface, inside a callout or a note.
const TEXT_ROLES = [
  'onSurface',
  'onSurfaceVariant',
  'primary',
  'noteAccent',
  'error',
  'info',
  'success',
  'important',
  'warning',
];
const SURFACE_ROLES = [
  'background',
  'surface',
  'surfaceVariant',
  'codeBackground',
  'primaryContainer',
  'noteHighlight',
  'errorContainer',
  'infoContainer',
  'successContainer',
  'importantContainer',
  'warningContainer',
];

const TEXT_PAIRS = [
  ...TEXT_ROLES.flatMap(text => SURFACE_ROLES.map(surface => [text, surface])),
  ['onPrimary', 'primary'],
  ['onPrimaryContainer', 'primaryContainer'],
  ['onPrimaryContainer', 'selectedSegment'],
  ['onInverseSurface', 'inverseSurface'],
  ['onError', 'error'],
];

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('%s palette', (_name, palette) => {
  it('gives every text pair a contrast of at least 4.5', () => {
    const failingPairs = TEXT_PAIRS.filter(
      ([text, surface]) =>
        getContrastRatio(palette[text], palette[surface]) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  });

  it('gives control outlines a contrast of at least 3', () => {
    expect(
      getContrastRatio(palette.outline, palette.surface),
    ).toBeGreaterThanOrEqual(3);
  });
});
