import { buildSnapshots, PARCELS } from '@test/fixtures/parcels';

import { listCaveats } from '../caveats';
import type { LandData } from '../snapshot';

function listAllCaveats(landData: LandData): string[] {
  return buildSnapshots(landData).flatMap(snapshot => listCaveats(snapshot, landData));
}

test.each(['uplandRowCrops', 'suburbanGarden'] as const)(
  'says on %s that the vegetation model was built for rangeland',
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
