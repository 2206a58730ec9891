/** Their PostScript names, by which iOS finds the fonts built into the app. */
export const FONT_FAMILIES = {
  regular: 'IBMPlexSansArabic-Regular',
  semibold: 'IBMPlexSansArabic-SemiBold',
  icons: 'Ionicons',
} as const;

/** In points, at normal text size. */
export const FONT_SIZES = {
  display: 36,
  largest: 30,
  large: 24,
  title: 20,
  heading: 18,
  body: 16,
  note: 14,
  caption: 12,
} as const;

export type FontSize = keyof typeof FONT_SIZES;

/** The font's own, which Arabic letters need all of. */
export const FONT_LINE_HEIGHT = 1.5;

export const LINE_HEIGHTS = { en: 1.35, ar: FONT_LINE_HEIGHT };

/** Digits and codes have no tails or accents, so their lines can be lower. */
export const NUMBER_LINE_HEIGHT = 1.2;
