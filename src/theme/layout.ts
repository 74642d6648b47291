export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  x3l: 32,
  x4l: 40,
  x5l: 56,
} as const;

export const radii = { mark: 4, control: 10, card: 16, sheet: 20, pill: 999 } as const;

export const shadows = {
  card: '0 1px 2px rgba(30, 36, 33, 0.06)',
  floating: '0 2px 10px rgba(11, 23, 17, 0.22)',
} as const;

export const SCREEN_MARGIN = spacing.xl;
export const MIN_TOUCH_SIZE = 48;
export const PRESSED_OPACITY = 0.7;
