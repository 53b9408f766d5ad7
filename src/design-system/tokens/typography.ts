/** Android needs one family name per weight, so no style sets `fontWeight`. */
export const fontFamilies = {
  regular: 'PlusJakartaSans_400Regular',
  semibold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
} as const;

const { regular, semibold, bold } = fontFamilies;

export const typography = {
  /** The main number of a card. */
  display: { fontFamily: semibold, fontSize: 34, lineHeight: 42, letterSpacing: -0.5 },
  /** The title of a tab or of a slide. */
  title: { fontFamily: bold, fontSize: 28, lineHeight: 36, letterSpacing: -0.5 },
  /** The title of a page, a sheet or an empty state. */
  heading: { fontFamily: bold, fontSize: 17, lineHeight: 22 },
  bodyLarge: { fontFamily: regular, fontSize: 17, lineHeight: 25 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  /** The title of a row or of a card. */
  bodyStrong: { fontFamily: semibold, fontSize: 15, lineHeight: 21 },
  /** Button labels. */
  bodyBold: { fontFamily: bold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  /** Chips, segments and section titles. */
  captionStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  /** Inline links. */
  captionBold: { fontFamily: bold, fontSize: 13, lineHeight: 18 },
  /** Chart axes. */
  micro: { fontFamily: regular, fontSize: 11, lineHeight: 14 },
  /** Tab labels and chart values. */
  microStrong: { fontFamily: semibold, fontSize: 11, lineHeight: 14 },
} as const;

export type TextVariant = keyof typeof typography;

/** Maximum multiplier of the system font size; `compact` is for grids and the tab bar. */
export const fontScaleCaps = { compact: 1.2, control: 1.4, reading: 2 } as const;

export type FontScaleRole = keyof typeof fontScaleCaps;
