import { getOuterRing, mapEdges } from '@domain/geo/polygon';
import type { Position } from '@domain/geo/position';
import { computeViewOffset } from '@domain/geo/webMercator';

import { SEED_FIELDS, type SeedField } from '../../../seed/sampleFields';
import { paintFenceLine, paintParcels, paintRoads } from './farmland';
import { paintCrop, paintGrassland, paintTrees, paintWater } from './groundCover';
import { sampleNoise } from './noise';
import { getGridOffset, mapRange, type Pixel } from './pixel';
import { paintSuburb } from './settlement';

/** The landscape is painted on the Web Mercator plane, at true scale at 42 degrees of latitude. */
export const WORLD_SIZE_METERS = 29_735_000;

const SITE_RADIUS_METERS = 1300;
const CREEK_SPACING_METERS = 3900;

function toPlanePoint(position: Position) {
  const { x, y } = computeViewOffset([0, 0], position, Math.log2(WORLD_SIZE_METERS / 512));
  return { x, y: -y };
}

/** A sample field, painted with the cover that its land data describes. It must be convex. */
function defineSite({ center, polygon }: SeedField, paintCover: (pixel: Pixel) => void) {
  const edges = mapEdges(getOuterRing(polygon).map(toPlanePoint), (start, end) => {
    const length = Math.hypot(end.x - start.x, end.y - start.y);
    return { ...start, normalX: (end.y - start.y) / length, normalY: (start.x - end.x) / length };
  });
  return { ...toPlanePoint(center), edges, paintCover };
}
type Site = ReturnType<typeof defineSite>;

const SLOUGH = defineSite(SEED_FIELDS.willowSlough, paintGrassland);
const CREEK_FARM = defineSite(SEED_FIELDS.homeEighty, pixel => paintCrop(pixel, 0.7, pixel.y));
const GARDEN = defineSite(SEED_FIELDS.backGarden, paintGrassland);
const SITES = [
  SLOUGH,
  CREEK_FARM,
  GARDEN,
  defineSite(SEED_FIELDS.blueRidge, paintGrassland),
  defineSite(SEED_FIELDS.njoroFarm, pixel =>
    paintCrop(pixel, (Math.floor(pixel.x / 45) * 0.37) % 1, pixel.x),
  ),
  defineSite(SEED_FIELDS.oakRidge, pixel => {
    paintGrassland(pixel);
    pixel.treeDensity = mapRange(sampleNoise(pixel.x, pixel.y, 190), -0.75, -0.25);
  }),
];

/** Returns the distance from the edge of `site`, which is negative inside it. */
function getSiteDistance(site: Site, { x, y }: Pixel): number {
  let distance = -Infinity;
  for (const edge of site.edges) {
    distance = Math.max(distance, (x - edge.x) * edge.normalX + (y - edge.y) * edge.normalY);
  }
  return distance;
}

function getCreekCourse(x: number, y: number): number {
  const valleyOffset = 1100 * sampleNoise(x, y / 3, 7300);
  const bendOffset = sampleNoise(x, y / 2, 900);
  const meanderOffset = (26 + 30 * bendOffset) * Math.sin((x - 0.45 * y) / 47 + 4 * bendOffset);
  return y + 0.45 * x + valleyOffset + 90 * bendOffset + meanderOffset;
}
const CREEK_FARM_COURSE = getCreekCourse(CREEK_FARM.x + 360, CREEK_FARM.y + 200);

function getSloughShoreDistance({ x, y }: Pixel): number {
  const east = x - SLOUGH.x;
  const north = y - SLOUGH.y;
  const basinDistance = Math.sqrt((east - 800) ** 2 + 0.55 * (north - 230) ** 2) - 320;
  const armDistance = Math.sqrt(0.12 * (east - 330) ** 2 + (north - 490) ** 2) - 125;
  const pondDistance = Math.sqrt(0.4 * (east + 170) ** 2 + (north + 70) ** 2) - 52;
  if (Math.min(basinDistance, armDistance, pondDistance) > 240) return Infinity;

  // A smooth minimum rounds the corners where the arm joins the basin.
  const lakeDistance = -60 * Math.log(Math.exp(-basinDistance / 60) + Math.exp(-armDistance / 60));
  return Math.min(
    lakeDistance + 95 * sampleNoise(x, y, 430),
    pondDistance + 40 * sampleNoise(x, y, 170),
  );
}

/** Returns 1 along the middle of a wooded valley. Valleys give a distant view its structure. */
function getValleyDepth({ x, y }: Pixel): number {
  return mapRange(Math.abs(sampleNoise(x, y, 150_000) + 0.05 * sampleNoise(x, y, 9000)), 0.06, 0);
}

function paintCountryside(pixel: Pixel): void {
  const { x, y } = pixel;
  paintParcels(pixel);
  const woodland =
    sampleNoise(x, y, 2700) + 0.12 * sampleNoise(x, y, 160) + 1.2 * getValleyDepth(pixel);
  pixel.paint(0x4d6b3b, mapRange(woodland, 0.52, 0.54));
  pixel.treeDensity = Math.max(pixel.treeDensity, mapRange(woodland, 0.52, 0.6));
  paintRoads(pixel);

  let nearestSiteMeters = Infinity;
  for (const site of SITES) {
    if (Math.abs(x - site.x) + Math.abs(y - site.y) > 2 * SITE_RADIUS_METERS) continue;
    const distance = getSiteDistance(site, pixel);
    if (distance < 0) site.paintCover(pixel);
    paintFenceLine(pixel, Math.abs(distance));
    if (site !== CREEK_FARM) nearestSiteMeters = Math.min(nearestSiteMeters, distance);
  }

  // Creeks and lakes shrink near a sample field, so that none overlaps it.
  const dryness = mapRange(nearestSiteMeters, 700, 0);
  const creekOffset = getGridOffset(getCreekCourse(x, y) - CREEK_FARM_COURSE, CREEK_SPACING_METERS);
  paintWater(pixel, Math.abs(creekOffset) - 7 + 90 * dryness, 55);
  const lakeLevel = 0.74 + dryness;
  const lakeDistance = 700 * (lakeLevel - sampleNoise(x, y, 3300)) + 22 * sampleNoise(x, y, 300);
  paintWater(pixel, Math.min(lakeDistance, getSloughShoreDistance(pixel)), 55);
  paintSuburb(pixel, x - GARDEN.x, y - GARDEN.y);
  paintTrees(pixel);
  pixel.brighten(0.05 * sampleNoise(x, y, 2.3));
}

/** Paints deserts near the tropics, ice near the poles and green elsewhere. */
function paintClimate(pixel: Pixel, opacity: number): void {
  const { x, y } = pixel;
  const variation = sampleNoise(x, y, 2_300_000) + 0.3 * sampleNoise(x, y, 190_000);
  const poleward = Math.abs((2 * y) / WORLD_SIZE_METERS) + 0.05 * variation;
  const aridity = mapRange(Math.abs(poleward - 0.16), 0.12, 0) + 0.6 * variation;
  pixel.paint(0x42633a, opacity);
  pixel.paint(0xb5a377, opacity * mapRange(aridity, -0.2, 1.2));
  pixel.paint(
    0x2b482b,
    0.6 * opacity * getValleyDepth(pixel) * mapRange(pixel.sizeMeters, 9000, 0),
  );
  pixel.brighten(0.14 * opacity * sampleNoise(x, y, 70_000));
  pixel.paint(0xdfe5e3, opacity * mapRange(poleward, 0.46, 0.62));
}

export function paintLandscape(pixel: Pixel): void {
  // Parcels smaller than a few pixels would alias, so they fade into the color of the climate.
  const climateOpacity = mapRange(pixel.sizeMeters, 40, 500);
  if (climateOpacity < 1) paintCountryside(pixel);
  if (climateOpacity > 0) paintClimate(pixel, climateOpacity);
}
