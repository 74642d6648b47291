import { buildEcoregion } from '@test/fixtures/parcelPayloads';
import { omitKinds, PARCELS } from '@test/fixtures/parcels';
import { buildTestPlan, findAction, listActionIds } from '@test/fixtures/plans';

import type { LandData } from '../../snapshots/snapshot';
import { listChangedKinds } from '../dataChanges';
import { setActionDone } from '../plan';
import { FIELD_RULES, GARDEN_RULES } from '../rules';

const CROPS_IN_DROUGHT: LandData = {
  ...PARCELS.uplandRowCrops,
  drought: { method: 'drought_monitor', level: 'severe' },
};

const ALL_RULES = [...new Set([...FIELD_RULES, ...GARDEN_RULES])];

test('there are at least 30 rules', () => {
  expect(ALL_RULES.length).toBeGreaterThanOrEqual(30);
});

test('rule ids are unique', () => {
  expect(new Set(ALL_RULES.map(rule => rule.id)).size).toBe(ALL_RULES.length);
});

test.each([
  ['uplandRowCrops', 'regenerative_agriculture', ['sow_cover_crop', 'reduce_tillage']],
  ['creekRowCrops', 'riparian_restoration', ['sow_stream_buffer', 'plant_streamside_trees']],
  ['clearedPasture', 'reforestation', ['prepare_tree_site', 'plant_native_trees']],
  ['intactPrairie', 'habitat_protection', ['protect_natural_cover', 'keep_grassland_open']],
  ['mojaveDesert', 'renewable_energy', ['limit_vehicles', 'use_existing_roofs']],
  ['oldForest', 'habitat_protection', ['protect_natural_cover', 'keep_old_trees']],
  ['dryHilltop', 'regenerative_agriculture', ['stock_lightly', 'slow_runoff']],
] as const)('%s with the goal %s gets %j in order', (parcel, goal, expectedIds) => {
  const actionIds = listActionIds(buildTestPlan(PARCELS[parcel], goal));

  expect(actionIds.filter(id => expectedIds.some(expectedId => expectedId === id))).toEqual(
    expectedIds,
  );
});

test('a garden gets only garden actions', () => {
  const plan = buildTestPlan(PARCELS.suburbanGarden, 'pollinator_habitat', { areaHa: 0.1 });

  expect(listActionIds(plan)).toEqual([
    'plant_flower_bed',
    'stop_garden_pesticides',
    'set_photo_points',
    'plant_garden_shrubs',
    'leave_leaves_and_stems',
  ]);
});

test('a reason quotes a figure of the field in each unit system', () => {
  const plan = buildTestPlan(PARCELS.clearedPasture, 'reforestation');

  const reason = findAction(plan, 'plant_native_trees')?.reason;

  expect(reason?.metric).toContain('1,150 mm');
  expect(reason?.imperial).toContain('45.3 in');
});

test('steps use the round figure of each unit system', () => {
  const plan = buildTestPlan(PARCELS.creekRowCrops, 'riparian_restoration');

  const steps = findAction(plan, 'sow_stream_buffer')?.steps;

  expect(steps?.metric[0]).toContain('at least 10 m wide');
  expect(steps?.imperial[0]).toContain('at least 35 ft wide');
});

test.each([
  [42, 'fall', 'September to November'],
  [-35, 'fall', 'March to May'],
  [-1, 'rainy_season', null],
])('at latitude %d a cover crop is sown in %s (%s)', (latitude, season, seasonMonths) => {
  const plan = buildTestPlan(PARCELS.uplandRowCrops, 'regenerative_agriculture', { latitude });

  expect(findAction(plan, 'sow_cover_crop')).toMatchObject({ season, seasonMonths });
});

test('trees are planted in winter where summers are dry', () => {
  const plan = buildTestPlan(PARCELS.redwoodCoast, 'reforestation');

  expect(findAction(plan, 'plant_native_trees')?.season).toBe('winter');
});

test('in drought the drought action comes first', () => {
  const plan = buildTestPlan(CROPS_IN_DROUGHT, 'regenerative_agriculture');

  expect(plan.actions[0]?.id).toBe('wait_out_drought');
});

test('drought moves every sowing to the end of the plan', () => {
  const plan = buildTestPlan(CROPS_IN_DROUGHT, 'regenerative_agriculture');

  expect(plan.actions.slice(-3)).toMatchObject([
    { id: 'sow_cover_crop', season: 'after_drought' },
    { id: 'grass_waterways', season: 'after_drought' },
    { id: 'sow_field_border', season: 'after_drought' },
  ]);
});

test('a normal dry season is not a drought', () => {
  const landData: LandData = {
    ...PARCELS.uplandRowCrops,
    drought: {
      method: 'rainfall',
      rainfallMm: 0,
      usualRainfallMm: 4,
      percentile: 0,
      isDrySeason: true,
    },
  };

  expect(listActionIds(buildTestPlan(landData, 'regenerative_agriculture'))).not.toContain(
    'wait_out_drought',
  );
});

describe('the plan of a US farm', () => {
  const plan = buildTestPlan(PARCELS.uplandRowCrops, 'regenerative_agriculture');

  test('starts with the NRCS action', () => {
    expect(plan.actions[0]?.title).toBe('Talk to NRCS before you start');
  });

  test('has practice codes', () => {
    expect(findAction(plan, 'sow_cover_crop')?.practice).toEqual({ code: 340, name: 'Cover Crop' });
  });
});

describe('the plan of a farm outside the US', () => {
  const landData = { ...PARCELS.uplandRowCrops, ecoregion: buildEcoregion({ countryCode: 'CA' }) };
  const plan = buildTestPlan(landData, 'regenerative_agriculture');

  test('omits the NRCS action', () => {
    expect(listActionIds(plan)).not.toContain('contact_nrcs');
  });

  test('has no practice codes', () => {
    expect(plan.actions.filter(action => action.practice)).toEqual([]);
  });
});

describe('a reforestation plan in a grassland biome', () => {
  const plan = buildTestPlan(PARCELS.uplandRowCrops, 'reforestation');

  test('has a caveat', () => {
    expect(plan.goalCaveat).toContain('not naturally forest');
  });

  test('restores native cover', () => {
    expect(listActionIds(plan)).toContain('restore_native_cover');
  });
});

describe('regeneration', () => {
  const previousPlan = setActionDone(
    buildTestPlan(PARCELS.uplandRowCrops, 'regenerative_agriculture'),
    { actionId: 'sow_cover_crop', isDone: true },
  );

  test.each(['regenerative_agriculture', 'renewable_energy'] as const)(
    'keeps a completed action once under the goal %s',
    goal => {
      const plan = buildTestPlan(PARCELS.uplandRowCrops, goal, { previousPlan });

      expect(plan.actions.filter(({ id }) => id === 'sow_cover_crop')).toMatchObject([
        { isDone: true },
      ]);
    },
  );
});

describe('listChangedKinds', () => {
  const plan = buildTestPlan(omitKinds(PARCELS.uplandRowCrops, ['soil']), 'pollinator_habitat');

  test('lists the changed and the added kinds', () => {
    expect(listChangedKinds(plan, CROPS_IN_DROUGHT)).toEqual(['drought', 'soil']);
  });

  test('lists the ecoregion once its missing US state has loaded', () => {
    const landData = { ...PARCELS.uplandRowCrops, ecoregion: buildEcoregion({ stateName: null }) };
    const planWithoutState = buildTestPlan(landData, 'pollinator_habitat');

    expect(listChangedKinds(planWithoutState, PARCELS.uplandRowCrops)).toEqual(['ecoregion']);
  });

  test('ignores a kind whose refresh failed', () => {
    expect(listChangedKinds(plan, omitKinds(PARCELS.uplandRowCrops, ['soil', 'drought']))).toEqual(
      [],
    );
  });
});
