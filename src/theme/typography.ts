/** PostScript names. Each includes its weight, because Android ignores `fontWeight` on them. */
export const fonts = {
  heading: 'Cairo-Bold',
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  wordmark: 'Lora-SemiBold',
  scientific: 'Lora-Italic',
} as const;

// Cairo's descent is 0.57 em, so iOS clips its capitals at a line height below about 1.35 em.
export const textVariants = {
  display: { fontFamily: fonts.heading, fontSize: 32, lineHeight: 44 },
  title: { fontFamily: fonts.heading, fontSize: 24, lineHeight: 33 },
  heading: { fontFamily: fonts.heading, fontSize: 18, lineHeight: 25 },
  subheading: { fontFamily: fonts.heading, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  smallMedium: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
  captionMedium: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 17 },
  scientific: { fontFamily: fonts.scientific, fontSize: 16, lineHeight: 22 },
  scientificSmall: { fontFamily: fonts.scientific, fontSize: 13, lineHeight: 18 },
  wordmark: { fontFamily: fonts.wordmark, fontSize: 40, lineHeight: 52 },
} as const;
export type TextStyleName = keyof typeof textVariants;

export const MAX_FONT_SCALE = 1.6;
