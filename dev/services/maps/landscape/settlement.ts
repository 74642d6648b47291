import { getCellRandom, sampleNoise } from './noise';
import { getGridOffset, mapRange, type Pixel } from './pixel';

const ROOF_COLORS = [0xd8d8d2, 0x8b8f91, 0x6a6562, 0x94604c, 0xb3b5b0];
const LOT_WIDTH_METERS = 42;
const BLOCK_DEPTH_METERS = 124;
const LOTS_PER_BLOCK = 5;

function getBoxDistance(east: number, north: number, width: number, depth: number): number {
  return Math.max(Math.abs(east) - width / 2, Math.abs(north) - depth / 2);
}

function paintLawn(pixel: Pixel, coverage: number): void {
  pixel.paint(0x557a3f, coverage);
  pixel.paint(0x8c9a5c, coverage * mapRange(sampleNoise(pixel.x, pixel.y, 19), -0.4, 1.3));
}

/** `east` and `north` are the offset of the pixel from the building; `style` is from 0 to 1. */
function paintBuilding(pixel: Pixel, east: number, north: number, width: number, style: number) {
  const depth = 9 + 3 * style;
  pixel.paint(
    0x14201b,
    0.65 * pixel.getCoverage(getBoxDistance(east - 1.8, north + 1.8, width, depth)),
  );
  const roofCoverage = pixel.getCoverage(getBoxDistance(east, north, width, depth), 0.1);
  pixel.paint(ROOF_COLORS[Math.floor(style * ROOF_COLORS.length)] ?? 0, roofCoverage);
  const isHip = Math.abs(east) - width / 2 > Math.abs(north) - depth / 2;
  pixel.brighten(roofCoverage * (isHip ? -0.05 * Math.sign(east) : 0.13 * Math.sign(north)));
}

/** `east` is the offset from the driveway and `setback` the distance from the road. */
export function paintFarmstead(pixel: Pixel, east: number, setback: number, style: number): void {
  const north = setback - 68;
  const yardDistance = getBoxDistance(east, north, 130 + 50 * style, 125);
  const yardCoverage = pixel.getCoverage(yardDistance, 2);
  if (yardCoverage === 0) return;

  paintLawn(pixel, yardCoverage);
  const gravelDistance = Math.min(
    getBoxDistance(east, north + 34, 4, 68),
    Math.hypot(0.7 * (east - 8), north) - 15 + 7 * sampleNoise(pixel.x, pixel.y, 31),
  );
  pixel.paint(0xb8b098, 0.9 * pixel.getCoverage(gravelDistance, 2));
  paintBuilding(pixel, east + 21, north + 24, 15, style);
  paintBuilding(pixel, east - 12, north - 21, 32, 0.1);
  paintBuilding(pixel, east - 31, north + 15, 21, 0.99 - style * 0.9);
  pixel.treeDensity =
    0.9 *
    mapRange(yardDistance, -30, -16) *
    mapRange(yardDistance, 0, -8) *
    mapRange(north - east, -10, 30);
}

/** `east` and `north` are the offset from the middle of one back garden. */
export function paintSuburb(pixel: Pixel, east: number, north: number): void {
  const blockWidth = LOTS_PER_BLOCK * LOT_WIDTH_METERS;
  const northOfFence = north - 14;
  if (getBoxDistance(east, northOfFence, 3 * blockWidth + 10, 5 * BLOCK_DEPTH_METERS + 10) > 0)
    return;

  const lotEast = getGridOffset(east, LOT_WIDTH_METERS);
  const fenceOffset = getGridOffset(northOfFence, BLOCK_DEPTH_METERS);
  const houseNorth = fenceOffset - 36 * Math.sign(fenceOffset);
  const lotRow = Math.floor((2 * northOfFence) / BLOCK_DEPTH_METERS);
  const style = getCellRandom(Math.round(east / LOT_WIDTH_METERS), lotRow, 6);
  const streetDistance = -getBoxDistance(
    getGridOffset(east, blockWidth),
    fenceOffset,
    blockWidth - 8,
    BLOCK_DEPTH_METERS - 8,
  );

  paintLawn(pixel, 1);
  pixel.brighten(0.2 * (style - 0.5) + 0.03 * pixel.getStripe(east, 2));
  pixel.paint(0x2c472a, 0.8 * pixel.getLineCoverage(fenceOffset, 1.2));
  pixel.paint(0x2c472a, 0.6 * pixel.getLineCoverage(Math.abs(lotEast) - LOT_WIDTH_METERS / 2, 0.8));
  if (Math.abs(fenceOffset) > 36) pixel.paint(0xbdb9ab, pixel.getLineCoverage(lotEast - 5, 4.5));
  pixel.paint(0xbdb9ab, pixel.getLineCoverage(streetDistance - 2.5, 1.2));
  pixel.paint(0x7d7f7c, pixel.getCoverage(streetDistance));
  paintBuilding(pixel, lotEast, houseNorth, 22 - 6 * style, style);
  pixel.treeDensity =
    0.16 * mapRange(Math.abs(fenceOffset), 30, 16) * mapRange(streetDistance, 0, 10);
}
