import type { Router } from 'express';
import { z } from 'zod';

import { roundToDecimals } from '@domain/math';

/** The invented places repeat on a grid, so that every location has each of them nearby. */
const GRID_STEP_DEGREES = 0.14;
const GRID_ORIGIN = { longitude: -93.52, latitude: 42.1 };

/** Name, offset east and north of the grid point in degrees, and tags. */
const SAMPLE_PLACES: [string, number, number, Record<string, string>][] = [
  ['Willow Lake Park', 0.0015, 0.0062, { leisure: 'park' }],
  ['Larsen Family Farm', 0.0046, -0.0066, { shop: 'farm' }],
  ['Prairie Loop Trail', -0.0092, -0.0042, { highway: 'path' }],
  ['Prairie Loop Trail', -0.0135, -0.0066, { highway: 'path' }],
  ['Grange Hall Garden', -0.0165, 0.0078, { leisure: 'garden', 'garden:type': 'community' }],
  ['Bobolink Prairie Preserve', 0.0215, -0.0005, { leisure: 'nature_reserve' }],
  ['Heron Creek Greenway', -0.021, 0.024, { route: 'hiking' }],
  ['Three Oaks Orchard', 0.038, 0.021, { landuse: 'orchard' }],
  ['Hickory Hills County Park', -0.044, -0.027, { leisure: 'park' }],
  ['Depot Street Allotments', 0.051, -0.033, { landuse: 'allotments' }],
  ['Old Quarry Trailhead', 0.008, 0.058, { highway: 'trailhead' }],
  ['Lakeside Hunting Club', 0.004, -0.02, { leisure: 'park', access: 'private' }],
];

function listGridLines(originDegrees: number, minDegrees: number, maxDegrees: number): number[] {
  const getLineIndex = (degrees: number) =>
    Math.round((degrees - originDegrees) / GRID_STEP_DEGREES);
  const lines = [];
  for (let index = getLineIndex(minDegrees); index <= getLineIndex(maxDegrees); index++) {
    lines.push(originDegrees + index * GRID_STEP_DEGREES);
  }
  return lines;
}

function buildElements([south = 0, west = 0, north = 0, east = 0]: number[]) {
  const elements = listGridLines(GRID_ORIGIN.longitude, west, east).flatMap(longitude =>
    listGridLines(GRID_ORIGIN.latitude, south, north).flatMap(latitude =>
      SAMPLE_PLACES.map(([name, eastOffset, northOffset, tags]) => ({
        center: {
          lon: roundToDecimals(longitude + eastOffset, 5),
          lat: roundToDecimals(latitude + northOffset, 5),
        },
        tags: { name, ...tags },
      })),
    ),
  );
  return elements
    .filter(
      ({ center: { lon, lat } }) => lon >= west && lon <= east && lat >= south && lat <= north,
    )
    .map((element, index) => ({ type: 'way', id: index + 1, ...element }));
}

/** Answers the Overpass query for places, and leaves any other query to the next route. */
export function addPlaceRoutes(router: Router): void {
  router.post('/overpass', (request, response, next) => {
    const { data: query } = z.object({ data: z.string() }).parse(request.body);
    const box = /\[bbox:([^\]]+)\]/.exec(query)?.[1];
    if (box === undefined || !query.includes('leisure')) return next();
    return response.json({
      osm3s: { timestamp_osm_base: new Date().toISOString() },
      elements: buildElements(box.split(',').map(Number)),
    });
  });
}
