import { computeCoverShare } from './coverShare';
import type { LandData, Snapshot } from './snapshot';

const NON_RANGELAND_COVER = { crop: 1, garden: 1, built: 1 };

/** Returns the reasons to trust the payload of `snapshot` less on this particular field. */
export function listCaveats({ kind, payload }: Snapshot, { landcover }: LandData): string[] {
  if (!payload) return [];
  const caveats = [];
  if ((kind === 'vegetation' || kind === 'landcover') && payload.isNeighborhoodEstimate) {
    caveats.push('An estimate for the neighborhood: this field is too small to measure by itself.');
  }
  const nonRangelandShare = computeCoverShare(landcover?.classes ?? [], NON_RANGELAND_COVER);
  if (kind === 'vegetation' && nonRangelandShare >= 0.5) {
    caveats.push(
      'This model was built for rangeland. On cropland or developed land it is a rough guide.',
    );
  }
  if (kind === 'drought' && payload.method === 'rainfall') {
    caveats.push('This compares rainfall with usual. It is not an official drought rating.');
  }
  return caveats;
}
