import { buildEcoregion, buildLandcover, buildWater } from '@test/fixtures/parcelPayloads';
import { omitKinds, PARCELS } from '@test/fixtures/parcels';

import { SNAPSHOT_KINDS } from '../../snapshots/kinds';
import type { LandData } from '../../snapshots/snapshot';
import { computeScore, computeScores, findBestUse } from '../computeScores';
import type { LandUse } from '../landUse';

/** Pairs of equal kinds cover the failure of a single snapshot. */
const FAILED_KIND_PAIRS = SNAPSHOT_KINDS.flatMap(first =>
  SNAPSHOT_KINDS.map(second => [first, second]),
);

function computeMaxScoreWithFailures(landUse: LandUse, landData: LandData): number {
  return Math.max(
    ...FAILED_KIND_PAIRS.map(kinds => computeScore(landUse, omitKinds(landData, kinds)).score ?? 0),
  );
}

function listFactorNames(landUse: LandUse, landData: LandData): string[] {
  return computeScore(landUse, landData).factors.map(factor => factor.name);
}

describe('formula', () => {
  const meadow: LandData = {
    ...PARCELS.intactPrairie,
    landcover: buildLandcover({ grassland: 0.5, crop: 0.3, built: 0.2 }),
    drought: { method: 'drought_monitor', level: 'abnormally_dry' },
  };

  test('rounds the weighted sum of the factors', () => {
    // 0.4 × 0.3 + 0.3 × 0.89 + 0.2 × 0.8 + 0.1 × 0.8 = 0.627
    expect(computeScore('pollinator_habitat', meadow).score).toBe(63);
  });

  test('renormalizes the weights when the vegetation factor is missing', () => {
    const { score, factors } = computeScore(
      'pollinator_habitat',
      omitKinds(meadow, ['vegetation']),
    );

    expect(factors.map(factor => factor.weight.toFixed(3))).toEqual(['0.571', '0.286', '0.143']);
    expect(score).toBe(51);
  });

  test('gives no score when one factor remains', () => {
    const landData = omitKinds(meadow, ['vegetation', 'landcover']);

    expect(computeScore('pollinator_habitat', landData).score).toBeNull();
  });

  test('gives no best use when most uses have no score', () => {
    expect(findBestUse(computeScores(omitKinds(meadow, ['landcover'])))).toBeNull();
  });
});

describe('contrasting parcels', () => {
  test.each([
    ['creekRowCrops', 'riparian_restoration'],
    ['uplandRowCrops', 'regenerative_agriculture'],
    ['clearedPasture', 'reforestation'],
    ['suburbanGarden', 'pollinator_habitat'],
    ['intactPrairie', 'habitat_protection'],
    ['mojaveDesert', 'habitat_protection'],
    ['oldForest', 'habitat_protection'],
    ['dryHilltop', 'habitat_protection'],
  ] as const)('the best use of %s is %s', (parcelName, expectedUse) => {
    expect(findBestUse(computeScores(PARCELS[parcelName]))).toBe(expectedUse);
  });

  test('a desert never scores for reforestation with one or two failed snapshots', () => {
    expect(computeMaxScoreWithFailures('reforestation', PARCELS.mojaveDesert)).toBe(0);
  });

  test('a hilltop never scores for riparian restoration with one or two failed snapshots', () => {
    expect(computeMaxScoreWithFailures('riparian_restoration', PARCELS.dryHilltop)).toBe(0);
  });

  test('scores all six uses without vegetation and soil, as outside the United States', () => {
    const scores = computeScores(omitKinds(PARCELS.clearedPasture, ['vegetation', 'soil']));

    expect(scores.filter(({ score }) => score !== null)).toHaveLength(6);
  });
});

describe('eligibility', () => {
  test.each([
    ['perennial', 0, 1],
    ['perennial', 165, 0.5],
    ['perennial', 400, 0],
    ['intermittent', 30, 0.6],
    ['ephemeral', 0, 0.2],
  ] as const)('a %s stream at %d m gives %d', (flowType, distanceMeters, expectedValue) => {
    const water = buildWater([{ flowType, name: null, distanceMeters }]);

    expect(computeScore('riparian_restoration', { water }).eligibility?.value).toBe(expectedValue);
  });

  test('uses a perennial stream beside the field over an ephemeral one inside it', () => {
    const water = buildWater([
      { flowType: 'ephemeral', name: null, distanceMeters: 0 },
      { flowType: 'perennial', name: null, distanceMeters: 25 },
    ]);

    expect(computeScore('riparian_restoration', { water }).eligibility?.description).toEqual({
      metric: 'A year-round stream runs 25 m away',
      imperial: 'A year-round stream runs 82 ft away',
    });
  });

  test.each([
    ['worldcover', 1],
    ['nlcd', 0],
  ] as const)('%s grassland in a forest biome gives %d for reforestation', (dataset, expected) => {
    const landData = {
      landcover: buildLandcover({ grassland: 1 }, dataset),
      ecoregion: buildEcoregion({ biome: 'temperate_broadleaf_forest' }),
    };

    expect(computeScore('reforestation', landData).eligibility?.value).toBe(expected);
  });
});

describe('uninformative measurements', () => {
  test('drops the drought factor in a normally dry season', () => {
    const landData: LandData = {
      ...PARCELS.intactPrairie,
      drought: {
        method: 'rainfall',
        rainfallMm: 0,
        usualRainfallMm: 2,
        percentile: 5,
        isDrySeason: true,
      },
    };

    expect(listFactorNames('pollinator_habitat', landData)).not.toContain('inverse_drought');
  });

  test('drops the at-risk factor where no species is recorded', () => {
    const { occurrences, ...otherData } = PARCELS.uplandRowCrops;
    const landData = {
      ...otherData,
      occurrences: { ...occurrences, speciesCount: 0, atRiskSpecies: [] },
    };

    expect(listFactorNames('renewable_energy', landData)).not.toContain('few_at_risk_species');
  });
});
