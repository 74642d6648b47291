import { buildLandcover } from '@test/fixtures/parcelPayloads';
import { buildSnapshots, PARCELS } from '@test/fixtures/parcels';

import { listCaveats } from '../caveats';
import type { LandData } from '../snapshot';

function listAllCaveats(landData: LandData): string[] {
  return buildSnapshots(landData).flatMap(snapshot => listCaveats(snapshot, landData));
}

test.each(['uplandRowCrops', 'suburbanGarden'] as const)(
  'adds the rangeland caveat to the vegetation of %s',
  parcelName => {
    expect(listAllCaveats(PARCELS[parcelName])).toEqual([
      expect.stringContaining('built for rangeland'),
    ]);
  },
);

test('has no caveat for a prairie', () => {
  expect(listAllCaveats(PARCELS.intactPrairie)).toEqual([]);
});

test('labels the land cover of a very small field as a neighborhood estimate', () => {
  const landcover = { ...PARCELS.intactPrairie.landcover, isNeighborhoodEstimate: true };

  expect(listAllCaveats({ landcover })).toEqual([
    expect.stringContaining('estimate for the neighborhood'),
  ]);
});

describe('WorldCover grassland', () => {
  const landcover = buildLandcover({ grassland: 1 }, 'worldcover');

  test('has the pasture caveat in a forest biome', () => {
    expect(listAllCaveats({ landcover, ecoregion: PARCELS.oldForest.ecoregion })).toEqual([
      expect.stringContaining('count it as pasture'),
    ]);
  });

  test('has no caveat in a grassland biome', () => {
    expect(listAllCaveats({ landcover, ecoregion: PARCELS.intactPrairie.ecoregion })).toEqual([]);
  });
});
