import { range } from 'd3-array';
import type { Router } from 'express';
import Papa from 'papaparse';

import { computeDistanceMeters, type Bounds, type Position } from '@domain/geo/position';
import { DAY_MS, getUtcDay } from '@domain/time';

import { createRandom } from '../../random';
import { SEED_FIELDS } from '../../seed/sampleFields';
import { buildCollection } from './arcgis';

const US_BOUNDS: Bounds = [-123, 31, -78, 48];
const WORLD_BOUNDS: Bounds = [-180, -40, 180, 60];

/** Position, name, category and acres of the incidents near the sample fields. */
const SAMPLE_INCIDENTS: [Position, string, string, number][] = [
  [[-93.79, 42.3], 'GRASS FIRE', 'WF', 30],
  [[-78.93, 38.3], 'NORTH RIVER BURN', 'RX', 140],
];
const SAMPLE_DETECTIONS: Position[] = [
  [-93, 42.06],
  [36.18, -0.12],
];

/** Returns about `count` positions within `bounds`, away from the sample fields. */
function generateRandomPositions(seed: string, count: number, [west, south, east, north]: Bounds) {
  const random = createRandom(seed);
  return range(count)
    .map((): Position => [west + random() * (east - west), south + random() * (north - south)])
    .filter(position =>
      Object.values(SEED_FIELDS).every(
        ({ center }) => computeDistanceMeters(center, position) > 70_000,
      ),
    );
}

function buildIncident(position: Position, name: string, category: string, acres: number) {
  return {
    geometry: { type: 'Point', coordinates: position },
    properties: {
      IrwinID: `{${position.join()}}`,
      IncidentName: name,
      IncidentTypeCategory: category,
      IncidentSize: acres,
      PercentContained: category === 'WF' ? 60 : null,
      FireDiscoveryDateTime: Date.now() - 2 * DAY_MS,
      ContainmentDateTime: null,
      FireOutDateTime: null,
      IsCpxChild: 0,
    },
  };
}

export function addFireRoutes(router: Router): void {
  router.post('/wfigs/:service/FeatureServer/0/query', (request, response) => {
    if (request.params.service.includes('Perimeters')) return response.json(buildCollection([]));
    return response.json(
      buildCollection([
        ...SAMPLE_INCIDENTS.map(incident => buildIncident(...incident)),
        ...generateRandomPositions('incidents', 300, US_BOUNDS).map((position, index) =>
          buildIncident(position, `Ridge ${index}`, index % 3 === 0 ? 'RX' : 'WF', 5 + index),
        ),
      ]),
    );
  });

  router.get('/firms/:satellite/csv/:fileName', (request, response) => {
    const { satellite, fileName } = request.params;
    const bounds = fileName.includes('Global') ? WORLD_BOUNDS : US_BOUNDS;
    const rows = [...SAMPLE_DETECTIONS, ...generateRandomPositions(satellite, 600, bounds)].map(
      ([longitude, latitude]) => ({
        latitude: latitude.toFixed(5),
        longitude: longitude.toFixed(5),
        acq_date: getUtcDay(Date.now() - DAY_MS),
        acq_time: '1926',
        confidence: 'nominal',
        frp: 3.4,
      }),
    );
    response.type('csv').send(Papa.unparse(rows));
  });
}
