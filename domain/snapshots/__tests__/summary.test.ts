import { buildSoil, buildWater } from '@test/fixtures/parcelPayloads';
import { buildSnapshots, PARCELS } from '@test/fixtures/parcels';

import type { PayloadByKind } from '../payloads';
import { formatHeadline, formatSnapshotDate, summarizePayload } from '../summary';

type Fire = PayloadByKind['fire'];

const PRAIRIE = PARCELS.intactPrairie;
const WILDFIRE: NonNullable<Fire['incidents']>[number] = {
  id: '1',
  name: 'Sample fire',
  type: 'wildfire',
  isActive: true,
  position: [-93.8, 42.3],
  distanceMeters: 31_000,
  bearingDegrees: 350,
  areaHa: null,
  containedPercent: null,
  discoveredAtMs: null,
};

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
  const summary = summarizePayload('fire', { ...PRAIRIE.fire, incidents: [WILDFIRE] }, 'imperial');

  expect(summary.sentence).toBe('It is burning 19 mi north of here.');
});

test('does not count a prescribed burn as a wildfire', () => {
  const fire: Fire = { ...PRAIRIE.fire, incidents: [{ ...WILDFIRE, type: 'prescribed_burn' }] };

  expect(summarizePayload('fire', fire, 'metric').figure).toBe('No active wildfire');
});

test('makes no claim about wildfires where no incident registry exists', () => {
  const summary = summarizePayload('fire', { ...PRAIRIE.fire, incidents: null }, 'metric');

  expect(summary.figure).toBe('No heat detected');
  expect(summary.facts).toEqual([{ label: 'Hot spots, last 7 days', value: '0' }]);
});

test('words the rainfall method as rainfall against usual', () => {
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

test('leads with a lake that is nearer than any stream', () => {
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

test('dates a snapshot by the day, year or period that it describes', () => {
  const { drought, vegetation, solar } = PRAIRIE;

  expect(buildSnapshots({ drought, vegetation, solar }).map(formatSnapshotDate)).toEqual([
    '14 Jul 2026',
    '2025',
    '2001–2025 average',
  ]);
});
