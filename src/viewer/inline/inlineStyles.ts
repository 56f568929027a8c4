import { Platform, type TextStyle } from 'react-native';
import type { TextStyleName } from '../../documents/types';
import { fonts, type Palette } from '../../theme';
import type { ScaledTextStyle } from './useTextStyle';

const CODE_SIZE_RATIO = 0.875;
export const SMALL_SIZE_RATIO = 0.8;

/**
 * iOS selects the face within a family by `fontStyle`. With that style, Android
 * replaces an asset font by the system font.
 */
const ITALIC_FONT_STYLE = Platform.OS === 'ios' ? 'italic' : 'normal';

/** Returns the one font family for the base face combined with `styleNames`. */
function getFontFace(
  base: ScaledTextStyle,
  styleNames: readonly TextStyleName[],
): TextStyle {
  const isBaseBold = base.fontFamily !== fonts.regular;
  const isBold = isBaseBold || styleNames.includes('strong');
  if (styleNames.includes('emphasis')) {
    const fontFamily = isBold ? fonts.semiboldItalic : fonts.italic;
    return { fontFamily, fontStyle: ITALIC_FONT_STYLE };
  }
  return {
    fontFamily: isBold && !isBaseBold ? fonts.semibold : base.fontFamily,
  };
}

export function getCodeStyle(
  base: ScaledTextStyle,
  styleNames: readonly TextStyleName[],
  colors: Palette,
): TextStyle {
  const isBold =
    base.fontFamily !== fonts.regular || styleNames.includes('strong');
  return {
    fontFamily: isBold ? fonts.monoSemibold : fonts.mono,
    fontStyle: 'normal',
    fontSize: base.fontSize * CODE_SIZE_RATIO,
    // Translucent, so that it also shows on a tinted frame.
    backgroundColor: colors.pressedOverlay,
  };
}

/** `styleNames` has `name` and the styles of the span's ancestors. */
export function getSpanStyle(
  name: TextStyleName,
  base: ScaledTextStyle,
  styleNames: readonly TextStyleName[],
  colors: Palette,
): TextStyle {
  switch (name) {
    case 'emphasis':
    case 'strong':
      return getFontFace(base, styleNames);
    case 'strikethrough':
      return { textDecorationLine: 'line-through' };
    case 'underline':
      return { textDecorationLine: 'underline' };
    case 'highlight':
      return { backgroundColor: colors.primaryContainer };
    case 'keyboard':
      return getCodeStyle(base, ['strong'], colors);
    case 'monospace':
      return getCodeStyle(base, styleNames, colors);
    case 'small':
    case 'subscript':
    case 'superscript':
      return { fontSize: base.fontSize * SMALL_SIZE_RATIO };
  }
}
