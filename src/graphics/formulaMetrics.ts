import { FORMULA_FONT_SIZE, type Graphic } from '../services/sandbox';

/** How far a glyph can reach outside its formula's box, in graphic units. */
export const FORMULA_OVERHANG = 0.4 * FORMULA_FONT_SIZE;

/**
 * KaTeX enlarges formulas by 1.21 to match the x-height of common text fonts.
 * A little less keeps simple fractions and scripts within the body line height.
 */
const FORMULA_SIZE_RATIO = 0.94;

/** Half of Inter's ascent minus its descent: a line's middle above its baseline, in em. */
const LINE_CENTER_EM = 0.364;

/** The number of dp in one unit of a formula's graphic. */
export function getFormulaScale(fontSize: number): number {
  return (fontSize * FORMULA_SIZE_RATIO) / FORMULA_FONT_SIZE;
}

/** The smallest line height that holds `graphic` on the baseline of the text. */
export function getRequiredLineHeight(
  graphic: Graphic,
  fontSize: number,
): number {
  const scale = getFormulaScale(fontSize);
  const center = LINE_CENTER_EM * fontSize;
  const heightAboveCenter = (graphic.height - graphic.depth) * scale - center;
  const heightBelowCenter = graphic.depth * scale + center;
  return Math.ceil(2 * Math.max(heightAboveCenter, heightBelowCenter));
}
