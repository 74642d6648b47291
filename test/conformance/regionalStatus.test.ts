import type { Position } from '@domain/geo/position';
import { getSpeciesProfile } from '@functions/species/getSpeciesProfile';

import { runWithLocalGbif, serveTaxa } from '../support/localGbif';
import { readRangeTables } from './rangeTables';

const POSITION_BY_STATE = {
  California: [-121.5, 38.5],
  Hawaii: [-155.5, 19.6],
  Iowa: [-93.5, 42.1],
  'New York': [-75.5, 43],
  Virginia: [-78.9, 37.5],
  Washington: [-120.4, 47.4],
} satisfies Record<string, Position>;

const gbif = serveTaxa(readRangeTables(), 0);

test.each([
  ['Asclepias syriaca', 'native', 'Iowa'],
  ['Andropogon gerardii', 'native', 'Iowa'],
  ['Robinia pseudoacacia', 'native', 'Virginia'],
  ['Spartina alterniflora', 'native', 'Virginia'],
  ['Robinia pseudoacacia', 'introduced', 'California'],
  ['Spartina alterniflora', 'introduced', 'Washington'],
  ['Apis mellifera', 'introduced', 'Iowa'],
  ['Danaus plexippus', 'introduced', 'Hawaii'],
  ['Lythrum salicaria', 'invasive', 'Iowa'],
  ['Taraxacum officinale', 'invasive', 'Iowa'],
  ['Sturnus vulgaris', 'invasive', 'Iowa'],
  ['Fallopia japonica', 'invasive', 'New York'],
  ['Reynoutria japonica', 'invasive', 'New York'],
  ['Asclepias syriaca', 'unknown', 'California'],
  ['Phragmites australis', 'unknown', 'New York'],
  ['Typha angustifolia', 'unknown', 'Iowa'],
] as const)('%s is %s in %s', async (name, nativeStatus, regionName) => {
  const { profile } = await runWithLocalGbif(gbif, ({ context }) =>
    getSpeciesProfile(context, { name, position: POSITION_BY_STATE[regionName] }),
  );

  expect(profile?.regionalStatus).toEqual({ nativeStatus, regionName });
});
