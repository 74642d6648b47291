import { paintCrop, paintGrassland } from './groundCover';
import { getCellRandom, sampleNoise } from './noise';
import { getGridOffset, mapRange, type Pixel } from './pixel';
import { paintFarmstead } from './settlement';

/** A quarter section of the US land survey. Roads run around every block of four. */
const TRACT_METERS = 805;
const HEADLAND_METERS = 20;

/** Paints the grass strip and the broken hedgerow along a fence that is `distanceMeters` away. */
export function paintFenceLine(pixel: Pixel, distanceMeters: number): void {
  if (distanceMeters > 12 + pixel.sizeMeters) return;
  const growth = sampleNoise(pixel.x, pixel.y, 390);
  pixel.paint(
    growth > -0.1 ? 0x35502f : 0x8a9062,
    0.75 * pixel.getLineCoverage(distanceMeters, 5, 2),
  );
  const hedgeDensity = mapRange(growth, 0.05, 0.45) * mapRange(distanceMeters, 12, 4);
  pixel.treeDensity = Math.max(pixel.treeDensity, hedgeDensity);
}

/** Splits each tract into two strips, and each strip into one or two parcels. */
export function paintParcels(pixel: Pixel): void {
  const column = Math.floor(pixel.x / TRACT_METERS);
  const row = Math.floor(pixel.y / TRACT_METERS);
  const east = pixel.x - column * TRACT_METERS;
  const north = pixel.y - row * TRACT_METERS;
  const isTransposed = getCellRandom(column, row, 7) < 0.5;
  const across = isTransposed ? north : east;
  const along = isTransposed ? east : north;

  const acrossSplit = (TRACT_METERS * (3 + Math.floor(3 * getCellRandom(column, row, 8)))) / 8;
  const stripIndex = Number(across > acrossSplit);
  const alongSplit =
    (TRACT_METERS * Math.floor(4 * getCellRandom(column, row, 9 + stripIndex))) / 4;
  const parcelIndex = 2 * stripIndex + Number(along > alongSplit);
  const sideDistance = Math.min(across, TRACT_METERS - across, Math.abs(across - acrossSplit));
  const endDistance = Math.min(along, TRACT_METERS - along, Math.abs(along - alongSplit));

  const landUse = getCellRandom(column, row, 11 + parcelIndex);
  if (landUse < 0.16) {
    paintGrassland(pixel);
  } else {
    const variety = getCellRandom(column, row, 15 + parcelIndex);
    paintCrop(pixel, variety, endDistance < HEADLAND_METERS ? along : across);
    pixel.brighten(0.16 * (landUse - 0.55));
  }
  paintFenceLine(pixel, Math.min(sideDistance, endDistance));
}

export function paintRoads(pixel: Pixel): void {
  const eastOfRoad = getGridOffset(pixel.x, 2 * TRACT_METERS);
  const northOfRoad = getGridOffset(pixel.y, 2 * TRACT_METERS);
  const column = Math.floor(pixel.x / TRACT_METERS);
  const row = Math.floor(pixel.y / TRACT_METERS);
  if (getCellRandom(column, row, 19) < 0.75) {
    const drivewayX = (column + 0.15 + 0.7 * getCellRandom(column, row, 20)) * TRACT_METERS;
    paintFarmstead(pixel, pixel.x - drivewayX, northOfRoad, getCellRandom(column, row, 21));
  }

  const roadDistance = Math.min(Math.abs(eastOfRoad), Math.abs(northOfRoad));
  pixel.paint(0x526d3e, pixel.getLineCoverage(roadDistance, 22, 2));
  pixel.paint(0xc9c2aa, pixel.getLineCoverage(roadDistance, 8, 1));
  pixel.treeDensity *= mapRange(roadDistance, 8, 18);
}
