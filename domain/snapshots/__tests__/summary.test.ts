import {
  buildFire,
  buildHeatCluster,
  buildIncident,
  buildSoil,
  buildWater,
} from '@test/fixtures/parcelPayloads';
import { buildSnapshots, PARCELS } from '@test/fixtures/parcels';

import type { PayloadByKind } from '../payloads';
import { formatHeadline, formatSnapshotDate, summarizePayload } from '../summary';

const PRAIRIE = PARCELS.intactPrairie;
const RECURRING_CLUSTER = buildHeatCluster({ distanceMeters: 3000, isRecurring: true });

test.each([
  ['vegetation', '89% plant cover'],
  ['drought', 'No drought'],
  ['fire', 'No active wildfire within 50 km'],
  ['occurrences', '200 species within 5 km'],
  ['landcover', 'Grassland'],
  ['solar', '4.0 kWh/m² a day'],
  ['air', 'Good'],
  ['soil', 'Loam'],
  ['water', 'None mapped within 500 m'],
  ['terrain', '5.0% average slope'],
  ['ecoregion', 'Central Tallgrass prairie'],
] as const)('the %s headline of a prairie is "%s"', (kind, expectedHeadline) => {
  expect(formatHeadline(summarizePayload(kind, PRAIRIE[kind], 'metric'))).toBe(expectedHeadline);
});

test.each([
  [50, 'Good'],
  [51, 'Moderate'],
  [150, 'Unhealthy for sensitive groups'],
  [151, 'Unhealthy'],
  [300, 'Very unhealthy'],
  [740, 'Hazardous'],
])('an air quality index of %d is "%s"', (usAqi, expectedFigure) => {
  expect(summarizePayload('air', { ...PRAIRIE.air, usAqi }, 'metric').figure).toBe(expectedFigure);
});

test('locates the nearest wildfire in imperial units', () => {
  const summary = summarizePayload('fire', buildFire([buildIncident()]), 'imperial');

  expect(summary.sentence).toBe('It is burning 19 mi north of here.');
});

test('gives no direction for a wildfire that intersects the field', () => {
  const fire = buildFire([buildIncident({ distanceMeters: 0 })]);

  expect(summarizePayload('fire', fire, 'metric').sentence).toBe('It is burning on this field.');
});

test('locates a new heat cluster rather than a nearer recurring one', () => {
  const fire = buildFire([], [RECURRING_CLUSTER, buildHeatCluster({ distanceMeters: 8000 })]);

  expect(summarizePayload('fire', fire, 'metric').sentence).toBe(
    'Satellites saw heat 8 km east of here. It is not a confirmed wildfire.',
  );
});

test('describes heat as industrial when every cluster is recurring', () => {
  expect(summarizePayload('fire', buildFire([], [RECURRING_CLUSTER]), 'metric').sentence).toBe(
    'Satellites saw heat 3 km east of here. It is likely industrial.',
  );
});

test('does not count a prescribed burn as a wildfire', () => {
  const fire = buildFire([buildIncident({ type: 'prescribed_burn' })]);

  expect(summarizePayload('fire', fire, 'metric').figure).toBe('No active wildfire');
});

test('omits wildfires from the summary where no incident registry exists', () => {
  const summary = summarizePayload('fire', buildFire(null), 'metric');

  expect(summary.figure).toBe('No heat detected');
  expect(summary.facts).toEqual([{ label: 'Hot spots, last 7 days', value: '0' }]);
});

test('summarizes the rainfall method as a comparison with the usual rainfall', () => {
  const summary = summarizePayload(
    'drought',
    {
      method: 'rainfall',
      rainfallMm: 142,
      usualRainfallMm: 210,
      percentile: 18,
      isDrySeason: false,
    },
    'metric',
  );

  expect(summary).toMatchObject({
    figure: 'Drier than usual',
    sentence: '142 mm of rain in the last 90 days, against a usual 210 mm.',
  });
});

test('uses the distance of a lake that is nearer than any stream', () => {
  const water: PayloadByKind['water'] = {
    ...buildWater([{ flowType: 'perennial', name: null, distanceMeters: 380 }]),
    nearestWaterBody: { type: 'lake', name: 'Willow Lake', distanceMeters: 20 },
  };

  expect(summarizePayload('water', water, 'metric').figure).toBe('20 m');
});

test('omits soil properties that were not surveyed', () => {
  const soil = buildSoil({ ph: null, organicMatterPercent: null });

  expect(summarizePayload('soil', soil, 'metric').facts).toEqual([
    { label: 'Drainage', value: 'Drains well' },
  ]);
});

test.each([
  ['drought', '14 Jul 2026'],
  ['vegetation', '2025'],
  ['solar', '2001–2025 average'],
] as const)('formats the date of a %s snapshot as "%s"', (kind, expectedDate) => {
  expect(buildSnapshots({ [kind]: PRAIRIE[kind] }).map(formatSnapshotDate)).toEqual([expectedDate]);
});

test('formats the retrieval date of a snapshot without an observation time', () => {
  const times = { observedAtMs: null, fetchedAtMs: Date.UTC(2027, 0, 5) };

  expect(buildSnapshots({ soil: PRAIRIE.soil }, times).map(formatSnapshotDate)).toEqual([
    'Retrieved 5 Jan 2027',
  ]);
});
