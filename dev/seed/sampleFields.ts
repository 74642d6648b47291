import type { Position } from '@domain/geo/position';

import { buildPolygon, type Offset } from '../samples/samplePolygons';
import { SEED_USERS, type SeedUser } from './seedUsers';

function defineSeedField(
  id: string,
  name: string,
  owner: SeedUser,
  center: Position,
  offsets: Offset[],
) {
  return { id, name, owner, center, polygon: buildPolygon(center, offsets) };
}

const { maya, ruth, tom, wanjiru } = SEED_USERS;

/** Fictional parcels, newest first. */
// prettier-ignore
export const SEED_FIELDS = {
  willowSlough: defineSeedField('seed-willow-slough', 'Willow Slough', maya, [-93.52, 42.1], [
    [-440, -270], [330, -270], [450, -90], [410, 130], [250, 290], [-300, 290], [-440, 130],
  ]),
  homeEighty: defineSeedField('seed-home-eighty', 'Home Eighty', tom, [-93.49, 42.12], [
    [-395, -225], [395, -225], [395, 130], [290, 225], [-395, 225],
  ]),
  blueRidge: defineSeedField('seed-blue-ridge', 'Blue Ridge Pasture', maya, [-78.65, 38.1], [
    [-230, -110], [40, -175], [225, -95], [240, 85], [30, 165], [-185, 125],
  ]),
  oakRidge: defineSeedField('seed-oak-ridge', 'Oak Ridge', ruth, [-93.93, 42.05], [
    [-290, -190], [230, -190], [310, 20], [190, 200], [-120, 200], [-290, 60],
  ]),
  backGarden: defineSeedField('seed-back-garden', 'Back Garden', ruth, [-93.88, 42.06], [
    [-20, -13], [20, -13], [20, 13], [-20, 13],
  ]),
  njoroFarm: defineSeedField('seed-njoro-farm', 'Njoro Farm', wanjiru, [35.95, -0.33], [
    [-135, -65], [105, -100], [135, 60], [-10, 92], [-110, 85],
  ]),
};
export type SeedField = (typeof SEED_FIELDS)['willowSlough'];
