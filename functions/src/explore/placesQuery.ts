import { createLocalProjection } from '@domain/geo/localProjection';
import type { Position } from '@domain/geo/position';
import { clamp } from '@domain/math';

/** About 5 km. Snapping the box hides the position from Overpass, and lets users share responses. */
const GRID_STEP_DEGREES = 0.05;
/** Overpass orders its output by id, not by distance, so the limit must be one that few areas reach. */
const ELEMENT_LIMIT = 1500;

/** One statement a category, so that no category can use up the limit of another. */
const CATEGORY_SELECTORS = [
  'nwr[leisure~"^(park|nature_reserve)$"][name];',
  'nwr[leisure=garden]["garden:type"=community];nwr[landuse=allotments];',
  'nwr[landuse~"^(farmyard|farmland|orchard)$"][name];nwr[place=farm][name];nwr[shop=farm];',
  'rel[route~"^(hiking|foot)$"][name];node[highway=trailhead];way[highway=path][name];',
];

function snapToGrid(degrees: number, round: (value: number) => number, maxDegrees: number): string {
  const snappedDegrees = round(degrees / GRID_STEP_DEGREES) * GRID_STEP_DEGREES;
  return clamp(snappedDegrees, -maxDegrees, maxDegrees).toFixed(2);
}

/** Returns the Overpass QL for the places in a box that contains the circle around `center`. */
export function buildPlacesQuery(center: Position, radiusMeters: number): string {
  const { toPosition } = createLocalProjection(center);
  const [west, south] = toPosition({ x: -radiusMeters, y: -radiusMeters });
  const [east, north] = toPosition({ x: radiusMeters, y: radiusMeters });
  const box = [
    snapToGrid(south, Math.floor, 90),
    snapToGrid(west, Math.floor, 180),
    snapToGrid(north, Math.ceil, 90),
    snapToGrid(east, Math.ceil, 180),
  ];
  return [
    `[out:json][timeout:20][bbox:${box.join(',')}];`,
    ...CATEGORY_SELECTORS.map(selector => `(${selector});out tags center ${ELEMENT_LIMIT};`),
  ].join('\n');
}
