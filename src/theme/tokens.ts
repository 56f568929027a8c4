import type { TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = {
  badge: 8,
  chip: 12,
  block: 14,
  floatingButton: 16,
  card: 20,
  sheet: 28,
  pill: 999,
} as const;

export const layout = {
  touchTarget: 48,
  maxContentWidth: 720,
  /** The bottom padding that keeps a list's end clear of a floating button. */
  floatingButtonClearance: 96,
  /** Larger text in a header would leave only a few letters of its title. */
  maxHeaderFontScale: 1.3,
  /** A window below this height is a phone in landscape. */
  compactHeightBreakpoint: 480,
  /** The window width from which the tree shows beside the document. */
  treePaneBreakpoint: 840,
  /** The window width from which the outline shows too. */
  outlinePaneBreakpoint: 1100,
} as const;

/**
 * One family for each face, named like its file in assets/fonts. Android does
 * not select a face of an asset font by `fontWeight` or `fontStyle`.
 */
export const fonts = {
  regular: 'Inter-Regular',
  italic: 'Inter-Italic',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  semiboldItalic: 'Inter-SemiBoldItalic',
  bold: 'Inter-Bold',
  // These two files have no ligatures, so that source shows as typed.
  mono: 'JetBrainsMono-Regular',
  monoSemibold: 'JetBrainsMono-SemiBold',
} as const;

/** The advance of every monospaced character, as a fraction of the font size. */
export const MONO_CHARACTER_WIDTH_RATIO = 0.6;

/** Text styles of the interface. Documents have their own scalable styles. */
export const typography = {
  largeTitle: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 26 },
  title: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  code: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 21 },
} satisfies Record<string, TextStyle>;
