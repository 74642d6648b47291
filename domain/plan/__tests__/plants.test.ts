import {
  buildEcoregion,
  buildLandcover,
  buildOccurrences,
  buildSoil,
} from '@test/fixtures/parcelPayloads';
import { PARCELS } from '@test/fixtures/parcels';
import { buildTestPlan, listActionIds, listPlantNames } from '@test/fixtures/plans';

import { PLANT_CATALOG } from '../../plants/catalog';
import { STATE_CODES } from '../../plants/stateCodes';
import { landUseSchema } from '../../scores/landUse';
import type { LandData } from '../../snapshots/snapshot';

function listNamesOfAllGoals(landData: LandData): string[] {
  return landUseSchema.options.flatMap(goal => listPlantNames(buildTestPlan(landData, goal)));
}

test('the catalog has at least 200 species', () => {
  expect(PLANT_CATALOG.length).toBeGreaterThanOrEqual(200);
});

test('the bloom months of each species are consecutive', () => {
  const speciesWithGaps = PLANT_CATALOG.filter(
    ({ bloomMonths }) => Math.max(...bloomMonths) - Math.min(...bloomMonths) >= bloomMonths.length,
  );

  expect(speciesWithGaps).toEqual([]);
});

test('scientific names are unique', () => {
  expect(new Set(PLANT_CATALOG.map(plant => plant.scientificName)).size).toBe(PLANT_CATALOG.length);
});

test('every contiguous state has at least 25 species', () => {
  const sparseStates = Object.values(STATE_CODES).filter(
    code => PLANT_CATALOG.filter(plant => plant.nativeStates.includes(code)).length < 25,
  );

  expect(sparseStates).toEqual([]);
});

test('the Mojave and the redwood coast share no plant under any goal', () => {
  const desertNames = listNamesOfAllGoals(PARCELS.mojaveDesert);
  const coastNames = listNamesOfAllGoals(PARCELS.redwoodCoast);

  expect(desertNames).toContain('Larrea tridentata');
  expect(coastNames).toContain('Sequoia sempervirens');
  expect(desertNames.filter(name => coastNames.includes(name))).toEqual([]);
});

describe.each(['well', 'excessive', 'poor'] as const)('with %s drainage', drainageClass => {
  test.each([
    ['Maine', 338, 1150, 5],
    ['Virginia', 331, 1150, 12],
    ['Georgia', 399, 1250, 19],
    ['Florida', 581, 1400, 24],
    ['Iowa', 388, 900, 9],
    ['North Dakota', 396, 420, 6],
    ['Kansas', 389, 650, 13],
    ['Texas', 391, 700, 19],
    ['Colorado', 353, 550, 3],
    ['Nevada', 430, 220, 10],
    ['California', 433, 130, 19],
    ['Arizona', 435, 250, 22],
    ['New Mexico', 428, 260, 17],
    ['California', 423, 600, 15],
    ['Washington', 364, 1200, 11],
  ])(
    'a pollinator plan in %s (ecoregion %d) blooms in every month from May to September',
    (stateName, ecoregionId, annualPrecipitationMm, meanTemperatureCelsius) => {
      const landData = {
        landcover: buildLandcover({ pasture: 1 }),
        soil: buildSoil({ drainageClass }),
        ecoregion: buildEcoregion({
          stateName,
          ecoregionId,
          annualPrecipitationMm,
          meanTemperatureCelsius,
        }),
      };

      const { plants } = buildTestPlan(landData, 'pollinator_habitat');

      const flowers = plants.filter(plant => plant.habit !== 'grass');
      expect(flowers.flatMap(plant => plant.bloomMonths)).toEqual(
        expect.arrayContaining([5, 6, 7, 8, 9]),
      );
    },
  );
});

test.each(Object.entries(PARCELS))(
  'a farm plan for %s lists only plants safe for livestock',
  (_, landData) => {
    const { plants } = buildTestPlan(landData, 'regenerative_agriculture');

    expect(new Set(plants.map(plant => plant.livestockToxicity))).toEqual(new Set(['safe']));
  },
);

test('a species recorded nearby outranks one that is not', () => {
  const occurrences = { ...buildOccurrences(0), plantNames: ['Echinacea pallida'] };

  const planWithoutRecord = buildTestPlan(PARCELS.uplandRowCrops, 'pollinator_habitat');
  const planWithRecord = buildTestPlan(
    { ...PARCELS.uplandRowCrops, occurrences },
    'pollinator_habitat',
  );

  expect(listPlantNames(planWithoutRecord)).not.toContain('Echinacea pallida');
  expect(listPlantNames(planWithRecord)).toContain('Echinacea pallida');
});

test.each([
  ['poor', 'Asclepias incarnata'],
  ['excessive', 'Asclepias tuberosa'],
] as const)('pasture with %s drainage gets the milkweed %s', (drainageClass, expectedName) => {
  const landData = { ...PARCELS.clearedPasture, soil: buildSoil({ drainageClass }) };

  const names = listPlantNames(buildTestPlan(landData, 'pollinator_habitat'));

  expect(names.filter(name => name.startsWith('Asclepias'))).toEqual([expectedName]);
});

describe('a plan for a region outside the catalog', () => {
  const ecoregion = buildEcoregion({ ecoregionId: 8, countryCode: 'KE', stateName: 'Nakuru' });
  const plan = buildTestPlan({ ...PARCELS.uplandRowCrops, ecoregion }, 'regenerative_agriculture');

  test('reports not_covered', () => {
    expect(plan).toMatchObject({ plantCoverage: 'not_covered', plants: [] });
  });

  test('keeps its actions', () => {
    expect(listActionIds(plan)).toContain('sow_cover_crop');
  });
});

test.each([
  ['a missing ecoregion', undefined],
  ['a US ecoregion without a state', buildEcoregion({ stateName: null })],
])('%s is reported as region_unknown', (_, ecoregion) => {
  const plan = buildTestPlan({ ...PARCELS.uplandRowCrops, ecoregion }, 'pollinator_habitat');

  expect(plan.plantCoverage).toBe('region_unknown');
});
