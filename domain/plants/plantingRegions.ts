import { plantingRegionSchema, type PlantingRegion } from './plant';

/** The RESOLVE `ECO_ID` of every ecoregion in the contiguous US. */
const ECOREGION_IDS: Record<PlantingRegion, number[]> = {
  northern_forest: [333, 334, 338, 344],
  eastern_forest: [328, 329, 330, 331, 336, 339, 340, 341, 342, 343, 347],
  southeast_coastal_plain: [337, 363, 384, 393, 399, 400],
  south_florida: [581],
  tallgrass_prairie: [386, 387, 388, 392, 397],
  great_plains: [389, 394, 395, 396, 402],
  texas_savanna: [332, 390, 391, 401, 437],
  western_mountains: [326, 327, 346, 348, 353, 354, 356, 361, 362, 366, 367, 368],
  sagebrush_steppe: [398, 429, 430, 434, 438],
  mojave_desert: [433],
  sonoran_desert: [435],
  chihuahuan_desert: [428],
  california: [385, 422, 423, 424, 425],
  pacific_forest: [349, 351, 352, 357, 358, 359, 364, 403],
};

export function findPlantingRegion(ecoregionId: number): PlantingRegion | undefined {
  return plantingRegionSchema.options.find(region => ECOREGION_IDS[region].includes(ecoregionId));
}
