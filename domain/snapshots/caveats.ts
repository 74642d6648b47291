import { computeCoverShare, isGrasslandPasture } from './coverShare';
import type { LandData, Snapshot } from './snapshot';

const NON_RANGELAND_COVER = { crop: 1, garden: 1, built: 1 };
const MIN_NON_RANGELAND_SHARE = 0.5;

/** Returns the accuracy limits of a snapshot that apply to the field that `landData` describes. */
export function listCaveats({ kind, payload }: Snapshot, landData: LandData): string[] {
  if (!payload) return [];
  const coverClasses = landData.landcover?.classes ?? [];
  const caveats = [];
  if ((kind === 'vegetation' || kind === 'landcover') && payload.isNeighborhoodEstimate) {
    caveats.push('An estimate for the neighborhood: this field is too small to measure by itself.');
  }
  const nonRangelandShare = computeCoverShare(coverClasses, NON_RANGELAND_COVER);
  if (kind === 'vegetation' && nonRangelandShare >= MIN_NON_RANGELAND_SHARE) {
    caveats.push(
      'This model was built for rangeland. On cropland or developed land it is a rough guide.',
    );
  }
  const hasGrassland = coverClasses.some(({ coverClass }) => coverClass === 'grassland');
  if (kind === 'landcover' && hasGrassland && isGrasslandPasture(landData)) {
    caveats.push(
      'Grassland in a forest region is usually cleared land, so your scores and plan count it as pasture, not as natural cover.',
    );
  }
  if (kind === 'drought' && payload.method === 'rainfall') {
    caveats.push('This compares rainfall with usual. It is not an official drought rating.');
  }
  return caveats;
}
