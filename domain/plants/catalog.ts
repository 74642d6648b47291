import catalogEntries from './catalogEntries.json';
import { plantSchema, type Plant } from './plant';

/** For the server only: a plan stores what the app shows of each plant. */
export const PLANT_CATALOG: readonly Plant[] = plantSchema.array().parse(catalogEntries);
