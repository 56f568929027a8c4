import type { SvgProps } from '../../src/services/sandbox';
import { getCanvasContext } from '../layoutRoot';

const MIN_BOLD_WEIGHT = 600;
const MONOSPACE_PATTERN = /mono|courier|consolas|menlo/i;

/** The faces in assets/fonts of each family that has more than Regular. */
const FACES_BY_FAMILY: Record<string, string[]> = {
  Arimo: ['Regular', 'Bold', 'Italic', 'BoldItalic'],
  KaTeX_Caligraphic: ['Regular', 'Bold'],
  KaTeX_Fraktur: ['Regular', 'Bold'],
  KaTeX_Main: ['Regular', 'Bold', 'Italic', 'BoldItalic'],
  KaTeX_Math: ['Italic', 'BoldItalic'],
  KaTeX_SansSerif: ['Regular', 'Bold', 'Italic'],
};

/** Maps a CSS font list to one of the families that the app ships. */
export function selectFontFamily(fontList: string): string {
  const katexFamily = /KaTeX_\w+/.exec(fontList)?.[0];
  return (
    katexFamily ??
    (MONOSPACE_PATTERN.test(fontList) ? 'JetBrainsMono' : 'Arimo')
  );
}

/** Like CSS font matching, prefers the style to the weight. */
function selectFace(family: string, style: CSSStyleDeclaration): string {
  const faces = FACES_BY_FAMILY[family] ?? [];
  const weight = Number(style.fontWeight) >= MIN_BOLD_WEIGHT ? 'Bold' : '';
  const slant = style.fontStyle === 'normal' ? '' : 'Italic';
  const candidates = [
    weight + slant || 'Regular',
    slant,
    weight,
    'Regular',
    `${weight}Italic`,
  ];
  return candidates.find(face => faces.includes(face)) ?? 'Regular';
}

/**
 * Android selects a font file by its name. iOS reduces that name to its family
 * and selects by weight and style, so both descriptions are given.
 */
export function getFontProps(style: CSSStyleDeclaration): SvgProps {
  const family = selectFontFamily(style.fontFamily);
  const face = selectFace(family, style);
  const letterSpacing = parseFloat(style.letterSpacing);
  return {
    fontFamily: `${family}-${face}`,
    fontSize: parseFloat(style.fontSize),
    ...(face.includes('Bold') && { fontWeight: 'bold' }),
    ...(face.includes('Italic') && { fontStyle: 'italic' }),
    ...(letterSpacing ? { letterSpacing } : {}),
  };
}

/**
 * The baseline of a text rectangle, which spans its font's ascent and descent.
 * Browsers round both to whole pixels at `fontSize`, the size of the layout.
 */
export function getBaseline(
  top: number,
  height: number,
  style: CSSStyleDeclaration,
  fontSize: number,
): number {
  const context = getCanvasContext();
  context.font = `${style.fontStyle} ${style.fontWeight} ${fontSize}px ${style.fontFamily}`;
  const { fontBoundingBoxAscent: ascent, fontBoundingBoxDescent: descent } =
    context.measureText('x');
  return top + (height * ascent) / (ascent + descent);
}
