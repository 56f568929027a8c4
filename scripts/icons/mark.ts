import { darkPalette, lightPalette } from '../../src/theme/colors';

/** The paths use the 108 x 108 grid of an adaptive icon, and stay in its 66-unit safe circle. */
export const GRID_SIZE = 108;

const BOWL_PATH = 'M53 32.5V57H46.75a12.25 12.25 0 0 1 0-24.5Z';
const STEMS_PATH =
  'M50.5 32.5H73v2.2c-3.8 0.3-5 1.2-5 5V68.3c0 3.8 1.2 4.7 5 5V75.5H62.5V36H56V75.5H45.5v-2.2c3.8-0.3 5-1.2 5-5Z';

export interface MarkColors {
  bowl: string;
  stems: string;
  /** Absent for a transparent background. */
  background?: string;
}

/** The bowl is amber, the colour of notes. */
const BOWL_COLOR = darkPalette.noteAccent;

export const ICON_COLORS = {
  bowl: BOWL_COLOR,
  stems: lightPalette.onPrimary,
  background: lightPalette.primary,
};
export const LIGHT_MARK_COLORS = {
  bowl: BOWL_COLOR,
  stems: lightPalette.primary,
};
export const DARK_MARK_COLORS = {
  bowl: BOWL_COLOR,
  stems: darkPalette.primary,
};

/** Returns the pilcrow's paths in paint order. */
export function getMarkPaths(colors: MarkColors) {
  return [
    { path: BOWL_PATH, fill: colors.bowl },
    { path: STEMS_PATH, fill: colors.stems },
  ];
}

/** Draws the central 72 x 72 units, which a launcher shows. */
export function createMarkSvg(colors: MarkColors): string {
  const background = colors.background
    ? `<rect width="${GRID_SIZE}" height="${GRID_SIZE}" fill="${colors.background}"/>`
    : '';
  const paths = getMarkPaths(colors).map(
    ({ path, fill }) => `<path d="${path}" fill="${fill}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="18 18 72 72">${background}${paths.join('')}</svg>`;
}
