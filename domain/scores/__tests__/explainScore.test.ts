import fc from 'fast-check';

import { buildLandcover, buildTerrain } from '@test/fixtures/parcelPayloads';
import { omitKinds, PARCELS } from '@test/fixtures/parcels';

import { sumValues } from '../../math';
import { SNAPSHOT_KINDS } from '../../snapshots/kinds';
import { computeScore, computeScores } from '../computeScores';
import { formatFactorCount, listFactorRows, listMissingKinds } from '../explainScore';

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

test('lists a missing kind once when it drops two factors', () => {
  const score = computeScore('pollinator_habitat', omitKinds(PARCELS.oldForest, ['landcover']));

  expect(listMissingKinds(score)).toEqual(['landcover']);
  expect(formatFactorCount(score)).toBe('2 of 4 factors');
});

test('lists the kind that eligibility needs when eligibility is unknown', () => {
  const score = computeScore('riparian_restoration', omitKinds(PARCELS.creekRowCrops, ['water']));

  expect(listMissingKinds(score)).toEqual(['water']);
});
