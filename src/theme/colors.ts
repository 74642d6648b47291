export const colors = {
  primary: '#1B6640',
  primaryStrong: '#0D4428',
  primaryMuted: '#7FB898',
  primaryTint: '#E1EEE6',

  gold: '#C9A24F',
  goldTint: '#F7EED8',
  goldText: '#7A5A12',
  goldOnGreen: '#E3BC62',

  page: '#F5F2EB',
  card: '#FFFFFF',
  skeleton: '#E7E2D7',
  divider: '#E9E6DF',
  neutralTint: '#EFECE4',
  chipBorder: '#D9D4C7',
  inputBorder: '#8C8F8A',

  text: '#1E2421',
  textSecondary: '#555B57',
  textMuted: '#696F6B',
  textOnDark: '#FFFFFF',

  red: '#D23B2E',
  redTint: '#FBE2DF',
  redText: '#A01F15',
  amber: '#E2852B',
  amberTint: '#FDEFDE',
  amberText: '#9A500C',
  blue: '#2379B8',
  blueTint: '#DCECF8',
  blueText: '#0F4F7D',
  violet: '#7A5BB5',
  violetTint: '#ECE5F5',
  violetText: '#54388A',

  darkSurface: '#0B1711',
  scrim: 'rgba(11, 23, 17, 0.7)',
  translucentWhite: 'rgba(255, 255, 255, 0.18)',
  transparent: 'transparent',
} as const;
export type ColorName = keyof typeof colors;

export const chartColors = {
  leaf: '#3E9B63',
  shrub: '#B5C46A',
  yellow: '#F2D377',
  lightAmber: '#EDB05A',
  paleAmber: '#F3CF9F',
  maroon: '#7D1A12',
  sand: '#D8C7A3',
  silt: '#A9855A',
  clay: '#6B4A2B',
  gray: '#8C8F8A',
} as const;

/** Background and foreground pairs with a contrast ratio of at least 4.5. */
export const TONES = {
  green: { background: 'primaryTint', foreground: 'primary' },
  gold: { background: 'goldTint', foreground: 'goldText' },
  red: { background: 'redTint', foreground: 'redText' },
  amber: { background: 'amberTint', foreground: 'amberText' },
  blue: { background: 'blueTint', foreground: 'blueText' },
  violet: { background: 'violetTint', foreground: 'violetText' },
  neutral: { background: 'neutralTint', foreground: 'textSecondary' },
  light: { background: 'card', foreground: 'text' },
  dark: { background: 'scrim', foreground: 'textOnDark' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;
export type Tone = keyof typeof TONES;
