import fc from 'fast-check';

import { buildEcoregion, buildLandcover, buildWater } from '@test/fixtures/parcelPayloads';
import { omitKinds, PARCELS } from '@test/fixtures/parcels';
import { buildTestPlan, listActionIds } from '@test/fixtures/plans';

import { landUseSchema } from '../../scores/landUse';
import { SNAPSHOT_KINDS } from '../../snapshots/kinds';
import { flowTypeSchema } from '../../snapshots/payloads';
import type { LandData } from '../../snapshots/snapshot';
import { planSchema, type Plan } from '../plan';

/** Checks `assertPlan` for any parcel, goal, size and missing data, with `overrides` applied. */
function assertForAnyPlan(overrides: LandData[], assertPlan: (plan: Plan) => void) {
  const property = fc.property(
    fc.constantFrom(...Object.values(PARCELS)),
    fc.subarray(SNAPSHOT_KINDS, { maxLength: 4 }),
    fc.constantFrom(...overrides),
    fc.constantFrom(...landUseSchema.options),
    fc.constantFrom(0.01, 0.4, 1, 20, 10_000),
    (parcel, missingKinds, override, goal, areaHa) =>
      assertPlan(
        buildTestPlan({ ...omitKinds(parcel, missingKinds), ...override }, goal, { areaHa }),
      ),
  );
  fc.assert(property, { seed: 6, numRuns: 200 });
}

test('every plan is valid and has no unresolved text', () => {
  assertForAnyPlan([{}], plan => {
    expect(JSON.stringify(planSchema.parse(plan))).not.toMatch(/undefined|NaN|\|/);
  });
});

test('every reason quotes a figure or the drought level', () => {
  assertForAnyPlan([{}], plan => {
    expect(plan.actions.filter(({ reason }) => !/\d|drought/.test(reason.metric))).toEqual([]);
  });
});

test('a stream beside cropland always gets a buffer', () => {
  const overrides = flowTypeSchema.options.map(flowType => ({
    landcover: buildLandcover({ crop: 0.1, pasture: 0.9 }),
    water: buildWater([{ flowType, name: null, distanceMeters: 60 }]),
  }));

  assertForAnyPlan(overrides, plan => {
    expect(plan.actions.map(action => action.title)).toContainEqual(
      expect.stringMatching(/buffer/),
    );
  });
});

test('away from streams, no tree is planted in a grassland, desert or unknown biome', () => {
  const ecoregions = [buildEcoregion(), PARCELS.mojaveDesert.ecoregion, undefined];

  assertForAnyPlan(
    ecoregions.map(ecoregion => ({ ecoregion, water: buildWater([]) })),
    plan => {
      expect(
        listActionIds(plan).filter(id => /^plant_.*(tree|windbreak)|woodland_return/.test(id)),
      ).toEqual([]);
      expect(plan.plants.filter(plant => plant.habit === 'tree')).toEqual([]);
    },
  );
});

test('nothing is sown, planted or built on intact habitat', () => {
  const overrides = [{ grassland: 1 }, { shrub: 1 }, { tree: 1 }].map(shares => ({
    landcover: buildLandcover(shares),
    water: buildWater([]),
  }));

  assertForAnyPlan(overrides, plan => {
    expect(listActionIds(plan).filter(id => /^(sow|plant|choose_panel)_/.test(id))).toEqual([]);
  });
});

test('in drought every sowing and planting is deferred', () => {
  assertForAnyPlan([{ drought: { method: 'drought_monitor', level: 'moderate' } }], plan => {
    const plantings = plan.actions.filter(({ evidenceType }) =>
      /planting|cover_crop/.test(evidenceType),
    );

    expect(plantings.filter(action => action.season !== 'after_drought')).toEqual([]);
  });
});
