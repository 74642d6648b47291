export { chartColors, colors, TONES, type ColorName, type Tone } from './colors';
export { MIN_TOUCH_SIZE, PRESSED_OPACITY, radii, SCREEN_MARGIN, shadows, spacing } from './layout';
export { fonts, MAX_FONT_SCALE, textVariants, type TextStyleName } from './typography';
