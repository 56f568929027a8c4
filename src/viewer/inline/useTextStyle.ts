import { PixelRatio, type TextStyle } from 'react-native';
import { useTheme, type ColorRole } from '../../theme';
import { useRenderEnvironment } from '../rows/RenderContext';
import { TEXT_VARIANTS, type TextVariant } from './textVariants';

export interface ScaledTextStyle extends TextStyle {
  fontSize: number;
  lineHeight: number;
  fontFamily: string;
  color: string;
}

/**
 * Large text grows less, as in the platforms' own font scaling, so that a word
 * of a title still fits a narrow column.
 */
const MAX_LINEARLY_SCALED_SIZE = 16;
const GROWTH_REDUCTION_RATIO = 0.4;

function scaleFontSize(fontSize: number, textScale: number): number {
  const excess = Math.max(0, fontSize - MAX_LINEARLY_SCALED_SIZE);
  const growth = fontSize - excess * (1 + GROWTH_REDUCTION_RATIO);
  return fontSize + (textScale - 1) * growth;
}

export function useTextStyle(
  variant: TextVariant,
  colorRole?: ColorRole,
): ScaledTextStyle {
  const { colors } = useTheme();
  const { textScale } = useRenderEnvironment();
  const { fontSize, lineHeight, fontFamily, color } = TEXT_VARIANTS[variant];
  const scaledSize = scaleFontSize(fontSize, textScale);
  return {
    fontSize: scaledSize,
    // A whole number leaves no seam between the rows of one frame.
    lineHeight: Math.round((lineHeight * scaledSize) / fontSize),
    fontFamily,
    color: colors[colorRole ?? color],
  };
}

/** The factor for a size that follows the text, but is not itself a text size. */
export function useLayoutScale(): number {
  return useRenderEnvironment().textScale * PixelRatio.getFontScale();
}
