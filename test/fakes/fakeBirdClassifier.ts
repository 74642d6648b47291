import { createRandom } from '@dev/random';
import { computeSha256 } from '@functions/core/hash';
import type { BirdClassifier } from '@functions/providers/birdnet/birdClassifier';

const CANNED_RESULTS: Record<string, number>[] = [
  { 'Agelaius phoeniceus': 0.91, 'Geothlypis trichas': 0.34, 'Sturnella magna': 0.12 },
  { 'Turdus migratorius': 0.88, 'Cardinalis cardinalis': 0.27, 'Sialia sialis': 0.14 },
  { 'Sturnella magna': 0.82, 'Spinus tristis': 0.55, 'Agelaius phoeniceus': 0.18 },
  { 'Geothlypis trichas': 0.76, 'Cyanocitta cristata': 0.21 },
];

/** Ignores the sound. The same bytes always get the same canned result. */
export const fakeBirdClassifier: BirdClassifier = {
  classifyRecording({ audioBytes }) {
    const index = Math.floor(createRandom(computeSha256(audioBytes))() * CANNED_RESULTS.length);
    return Promise.resolve(
      Object.entries(CANNED_RESULTS[index] ?? {}).map(([scientificName, confidence]) => ({
        scientificName,
        confidence,
      })),
    );
  },
};
