import { fonts, type ColorRole } from '../../theme';

/** Sizes are at 100% text. */
interface TextMetrics {
  fontSize: number;
  lineHeight: number;
  fontFamily: string;
  color: ColorRole;
}

function defineVariant(
  fontSize: number,
  lineHeight: number,
  fontFamily: string = fonts.regular,
  color: ColorRole = 'onSurface',
): TextMetrics {
  return { fontSize, lineHeight, fontFamily, color };
}

export const TEXT_VARIANTS = {
  heading1: defineVariant(28, 34, fonts.bold),
  heading2: defineVariant(21, 28, fonts.semibold),
  heading3: defineVariant(18, 26, fonts.semibold),
  heading4: defineVariant(16, 24, fonts.semibold),
  heading5: defineVariant(15, 22, fonts.semibold),
  heading6: defineVariant(14, 22, fonts.semibold, 'onSurfaceVariant'),
  lead: defineVariant(17, 26, fonts.regular, 'onSurfaceVariant'),
  body: defineVariant(16, 26),
  quote: defineVariant(16, 26, fonts.regular, 'onSurfaceVariant'),
  title: defineVariant(16, 26, fonts.semibold),
  sectionTitle: defineVariant(16, 24, fonts.semibold, 'primary'),
  compact: defineVariant(15, 24),
  compactTitle: defineVariant(15, 22, fonts.semibold),
  secondary: defineVariant(14, 22, fonts.regular, 'onSurfaceVariant'),
  tab: defineVariant(14, 20, fonts.semibold, 'onSurfaceVariant'),
  cell: defineVariant(14, 21),
  headerCell: defineVariant(14, 21, fonts.semibold),
  caption: defineVariant(13, 20, fonts.regular, 'onSurfaceVariant'),
  label: defineVariant(13, 20, fonts.semibold, 'onSurfaceVariant'),
  chip: defineVariant(12, 18, fonts.medium),
  code: defineVariant(13, 21, fonts.mono),
  codeTitle: defineVariant(14, 22, fonts.monoSemibold, 'primary'),
};

export type TextVariant = keyof typeof TEXT_VARIANTS;

const HEADING_VARIANTS: TextVariant[] = [
  'heading1',
  'heading2',
  'heading3',
  'heading4',
  'heading5',
  'heading6',
];

export function getHeadingLevel(variant: TextVariant): number | undefined {
  return HEADING_VARIANTS.indexOf(variant) + 1 || undefined;
}

export function getHeadingVariant(level: number): TextVariant {
  return HEADING_VARIANTS[level - 1] ?? 'heading6';
}
