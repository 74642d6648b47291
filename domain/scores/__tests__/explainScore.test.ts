import fc from 'fast-check';

import { buildLandcover, buildTerrain } from '@test/fixtures/parcelPayloads';
import { omitKinds, PARCELS } from '@test/fixtures/parcels';

import { sumValues } from '../../math';
import { SNAPSHOT_KINDS } from '../../snapshots/kinds';
import { computeScore, computeScores } from '../computeScores';
import { describeEligibility, describeMissingData, listFactorRows } from '../explainScore';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 300 };

const scoredUsesArbitrary = fc
  .record({
    parcel: fc.constantFrom(...Object.values(PARCELS)),
    cropShare: fc.integer({ min: 0, max: 1000 }).map(perMille => perMille / 1000),
    slopePercent: fc.integer({ min: 0, max: 400 }).map(tenths => tenths / 10),
    failedKinds: fc.subarray([...SNAPSHOT_KINDS], { maxLength: 3 }),
  })
  .map(({ parcel, cropShare, slopePercent, failedKinds }) => {
    const landcover = buildLandcover({ crop: cropShare, shrub: 1 - cropShare });
    const landData = { ...parcel, landcover, terrain: buildTerrain(slopePercent) };
    return computeScores(omitKinds(landData, failedKinds)).filter(({ score }) => score !== null);
  });

test('displayed points total the score', () => {
  fc.assert(
    fc.property(scoredUsesArbitrary, scores => {
      for (const score of scores) {
        expect(sumValues(listFactorRows(score).map(row => row.points))).toBe(score.score);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('displayed weights total 100', () => {
  fc.assert(
    fc.property(scoredUsesArbitrary, scores => {
      for (const score of scores) {
        expect(sumValues(listFactorRows(score).map(row => row.weightPercent))).toBe(100);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('names a missing kind once when it drops two factors', () => {
  const score = computeScore('pollinator_habitat', omitKinds(PARCELS.oldForest, ['landcover']));

  expect(describeMissingData(score)).toEqual({
    title: 'Land cover data is missing',
    message: 'The other 2 factors count for more.',
  });
});

test('separates three missing kinds with a comma and a conjunction', () => {
  const landData = omitKinds(PARCELS.uplandRowCrops, ['soil', 'vegetation', 'terrain']);

  expect(describeMissingData(computeScore('regenerative_agriculture', landData))?.title).toBe(
    'Soil, vegetation and terrain data is missing',
  );
});

test('names the kind that eligibility needs when eligibility is unknown', () => {
  const score = computeScore('riparian_restoration', omitKinds(PARCELS.creekRowCrops, ['water']));

  expect(describeMissingData(score)?.title).toBe('Water data is missing');
});

test('explains a reduced score by the eligible share of the field', () => {
  const score = computeScore('regenerative_agriculture', PARCELS.creekRowCrops);

  expect(describeEligibility(score, 'metric')).toEqual({
    title: '91% of this field counts as farmland',
    message: 'So each factor adds 91% of its points.',
  });
});
