import { z } from 'zod';

import { createRandom } from '@dev/random';
import { findSampleSpecies, SAMPLE_SPECIES, type SampleSpecies } from '@dev/samples/sampleSpecies';
import { roundToDecimals } from '@domain/math';
import { getCommonNameKey } from '@domain/species/speciesNames';
import { computeSha256 } from '@functions/core/hash';
import type { PhotoAnalysis } from '@functions/identification/photoPrompt';

import type { FakePrompt } from './fakePrompt';
import { recognizeSample } from './recognizeSample';

const DEFAULT_CONFIDENCE = 0.81;
const CONFIDENCE_BY_NAME: Record<string, number> = {
  'Tradescantia ohiensis': 0.94,
  'Danaus plexippus': 0.97,
  'Lythrum salicaria': 0.89,
  'Turdus migratorius': 0.92,
  'Bombus affinis': 0.46,
};
const STRESSED_SPECIES_NAME = 'Echinacea purpurea';
/** The shares of the remaining confidence that the closest relatives get. */
const RELATIVE_SHARES = [0.65, 0.2];

const NO_ORGANISM: PhotoAnalysis = {
  hasOrganism: false,
  candidates: [],
  matchesHint: false,
  health: 'unknown',
  healthNote: '',
};

const questionSchema = z.object({ nameHint: z.string().nullable() });

function countSharedAncestors(first: SampleSpecies, second: SampleSpecies): number {
  const listAncestors = ({ lineage, scientificName }: SampleSpecies) => [
    ...Object.values(lineage),
    scientificName.split(' ')[0],
  ];
  return listAncestors(first).filter(name => listAncestors(second).includes(name)).length;
}

/** Returns the species of the same group as `species`, closest relatives first. */
function listRelatives(species: SampleSpecies): SampleSpecies[] {
  return SAMPLE_SPECIES.filter(other => other !== species && other.group === species.group).sort(
    (first, second) => countSharedAncestors(species, second) - countSharedAncestors(species, first),
  );
}

function hasName({ commonName, scientificName }: SampleSpecies, name: string): boolean {
  return [commonName, scientificName].some(ownName =>
    getCommonNameKey(ownName).includes(getCommonNameKey(name)),
  );
}

function buildAnalysis(species: SampleSpecies, matchesHint: boolean): PhotoAnalysis {
  const confidence = CONFIDENCE_BY_NAME[species.scientificName] ?? DEFAULT_CONFIDENCE;
  const alternatives = listRelatives(species)
    .slice(0, RELATIVE_SHARES.length)
    .map(({ scientificName }, index) => ({
      scientificName,
      confidence: roundToDecimals((1 - confidence) * (RELATIVE_SHARES[index] ?? 0), 2),
    }));
  const isStressed = species.scientificName === STRESSED_SPECIES_NAME;
  return {
    hasOrganism: true,
    candidates: [{ scientificName: species.scientificName, confidence }, ...alternatives],
    matchesHint,
    health: isStressed ? 'stressed' : 'healthy',
    healthNote: isStressed
      ? 'Lower leaves are pale and drooping'
      : 'Firm stems, no spots or wilting',
  };
}

async function findPicturedSpecies(imageBytes: Buffer): Promise<SampleSpecies | undefined> {
  const sample = await recognizeSample(imageBytes);
  if (sample) return findSampleSpecies(sample.scientificName ?? '');

  const plants = SAMPLE_SPECIES.filter(
    ({ group, continent }) => group === 'plants' && continent === 'americas',
  );
  return plants[Math.floor(createRandom(computeSha256(imageBytes))() * plants.length)];
}

/**
 * Names the subject of a sample picture, and one plant for any other bytes. It accepts a hint that
 * names a sample species of the same group.
 */
export async function buildPhotoAnalysis(prompt: FakePrompt): Promise<PhotoAnalysis> {
  const species = prompt.imageBytes && (await findPicturedSpecies(prompt.imageBytes));
  if (!species) return NO_ORGANISM;

  const { nameHint } = questionSchema.parse(JSON.parse(prompt.userText));
  const hintedSpecies = [species, ...listRelatives(species)].find(
    other => nameHint !== null && hasName(other, nameHint),
  );
  return buildAnalysis(hintedSpecies ?? species, hintedSpecies !== undefined);
}
