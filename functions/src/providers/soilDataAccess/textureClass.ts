import type { TextureClass } from '@domain/snapshots/payloads';

/** Classifies percentages of `sand` and `clay` by the USDA soil texture triangle. */
export function classifyTexture(sand: number, clay: number): TextureClass {
  const silt = 100 - sand - clay;
  if (silt + 1.5 * clay < 15) return 'sand';
  if (silt + 2 * clay < 30) return 'loamy_sand';
  if (clay >= 35 && sand > 45) return 'sandy_clay';
  if (clay >= 40) return silt >= 40 ? 'silty_clay' : 'clay';
  if (clay >= 27 && sand <= 45) return sand <= 20 ? 'silty_clay_loam' : 'clay_loam';
  if (clay >= 20 && silt < 28) return 'sandy_clay_loam';
  if (silt >= 80 && clay < 12) return 'silt';
  if (silt >= 50) return 'silt_loam';
  return clay >= 7 && sand <= 52 ? 'loam' : 'sandy_loam';
}
