import { getCellRandom, sampleNoise } from './noise';
import { mapRange, type Pixel } from './pixel';

/** The colors of a thick stand and of a thin one. */
const CROP_COLORS = [
  [0x36592f, 0x66804a],
  [0x3f6636, 0x7d9158],
  [0x2f5030, 0x56744a],
  [0x4d7340, 0x94a068],
  [0x456b3c, 0x6f8a50],
  [0x64814a, 0xa3a670],
  [0xa2966a, 0xcbbd92],
  [0x857a58, 0xb5a47c],
  [0x5c5643, 0x95866a],
] as const;

const TREE_SPACING_METERS = 9;
const TREE_SHADOW_METERS = 2.4;

/** `variety`, from 0 to 1, selects the crop; `rowOffset` is the distance across its rows. */
export function paintCrop(pixel: Pixel, variety: number, rowOffset: number): void {
  const { x, y } = pixel;
  const colors = CROP_COLORS[Math.floor(variety * CROP_COLORS.length)] ?? CROP_COLORS[0];
  const soil = sampleNoise(x, y, 230) + 0.35 * sampleNoise(x, y, 47);
  pixel.paint(colors[0]);
  pixel.paint(colors[1], mapRange(soil, -0.4, 0.9));
  pixel.paint(0xb9ad84, 0.5 * mapRange(soil, 0.6, 1.1));
  pixel.brighten(
    0.07 * sampleNoise(rowOffset, variety * 9000, 38) +
      0.025 * pixel.getStripe(rowOffset, 18) +
      0.07 * pixel.getStripe(rowOffset, 2.25),
  );
  pixel.treeDensity = 0;
}

export function paintGrassland(pixel: Pixel): void {
  const { x, y } = pixel;
  const dryness = sampleNoise(x, y, 240) + 0.5 * sampleNoise(x, y, 41);
  pixel.paint(0x5a7841);
  pixel.paint(0x999a64, mapRange(dryness, -0.2, 1.1));
  pixel.paint(0x385a35, mapRange(dryness, -0.2, -1));
  pixel.brighten(0.09 * sampleNoise(x, y, 11));
  pixel.treeDensity = 0.004 + mapRange(sampleNoise(x, y, 170), 0.58, 1);
}

/** Paints a lake or stream with its reeds and bank. `shoreMeters` is negative in the water. */
export function paintWater(pixel: Pixel, shoreMeters: number, bankMeters: number): void {
  if (shoreMeters > 2 * bankMeters + pixel.sizeMeters) return;

  const { x, y } = pixel;
  const patchiness = sampleNoise(x, y, 130);
  const bankCoverage = pixel.getCoverage(shoreMeters - bankMeters * (1 + 0.7 * patchiness), 4);
  const texture = sampleNoise(x, y, 23);
  pixel.paint(0x4d6b3b, bankCoverage);
  pixel.paint(0x7d8a54, bankCoverage * mapRange(texture, -0.3, 0.9));
  pixel.paint(
    0x8f8c5e,
    0.7 * pixel.getCoverage(shoreMeters - bankMeters * 0.2 * (0.6 + texture), 3),
  );

  const waterCoverage = pixel.getCoverage(shoreMeters, 1);
  pixel.paint(0x435b43, waterCoverage);
  pixel.paint(
    0x213c3e,
    waterCoverage * Math.sqrt(mapRange(shoreMeters + 25 * patchiness, 15, -130)),
  );
  const bankTreeDensity =
    mapRange(sampleNoise(x, y, 210), -0.3, 0.25) * mapRange(shoreMeters, 3, 14);
  pixel.treeDensity += (bankTreeDensity - pixel.treeDensity) * bankCoverage;
}

/** Paints crowns on a jittered grid, lit from the north-west. From afar they merge into a canopy. */
export function paintTrees(pixel: Pixel): void {
  const { x, y, treeDensity } = pixel;
  if (treeDensity <= 0) return;

  pixel.paint(0x223a24, 0.8 * treeDensity ** 2);
  const foliage = sampleNoise(x, y, 3.1);
  const firstColumn = Math.floor(x / TREE_SPACING_METERS) - 1;
  const firstRow = Math.floor(y / TREE_SPACING_METERS) - 1;
  for (let index = 0; index < 9; index += 1) {
    const column = firstColumn + (index % 3);
    const row = firstRow + 2 - Math.floor(index / 3);
    const vigor = mapRange(getCellRandom(column, row, 1) / treeDensity, 1, 0.6);
    if (vigor === 0) continue;

    const radius = vigor * (4 + 3 * getCellRandom(column, row, 2) + 1.1 * foliage);
    const east = x - (column + getCellRandom(column, row, 3)) * TREE_SPACING_METERS;
    const north = y - (row + getCellRandom(column, row, 4)) * TREE_SPACING_METERS;
    const shadowDistance = Math.sqrt(
      (east - TREE_SHADOW_METERS) ** 2 + (north + TREE_SHADOW_METERS) ** 2,
    );
    pixel.paint(0x101f19, 0.6 * pixel.getCoverage(shadowDistance - 0.9 * radius, 1));

    const crownCoverage = pixel.getCoverage(Math.sqrt(east ** 2 + north ** 2) - radius, 0.5);
    const light =
      (0.22 * (north - east)) / radius + 0.35 * foliage + 0.4 * getCellRandom(column, row, 5);
    pixel.paint(0x1f3a22, crownCoverage);
    pixel.paint(0x5d7f42, crownCoverage * mapRange(light, -0.25, 0.9));
  }
}
