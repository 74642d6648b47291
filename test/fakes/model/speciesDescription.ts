import { z } from 'zod';

import { findSampleDescription } from '@dev/samples/sampleDescriptions';
import { PLANT_CATALOG } from '@domain/plants/catalog';
import type { Plant } from '@domain/plants/plant';
import type { SpeciesDescription } from '@domain/species/speciesProfile';

import type { FakePrompt } from './fakePrompt';

const promptSchema = z.object({ scientificName: z.string() });

function describeCatalogPlant(plant: Plant): SpeciesDescription {
  const hasShowyFlowers = plant.flowerColor !== 'green' && plant.bloomMonths.length > 0;
  const flowerSentence = hasShowyFlowers ? ` Its flowers are ${plant.flowerColor}.` : '';
  return {
    appearance: `${plant.commonName} is a ${plant.habit} that grows about ${plant.heightMeters} m tall.${flowerSentence}`,
    habitat: `It grows in ${plant.light.replaceAll('_', ' ')}, on ${plant.moisture.join(' or ')} soil.`,
    wildlifeValue: `${plant.wildlifeValue}.`,
    facts: [],
  };
}

function buildGenericDescription(scientificName: string): SpeciesDescription {
  return {
    appearance: `Sample text for ${scientificName}. A real model describes how to recognize it here.`,
    habitat: 'Fields, woodland edges and wetlands.',
    wildlifeValue: 'Part of the food web that supports its neighbors.',
    facts: [],
  };
}

/** Returns the JSON result of a `species_description` request. */
export function buildSpeciesDescription({ userText }: FakePrompt): SpeciesDescription {
  const { scientificName } = promptSchema.parse(JSON.parse(userText));
  const plant = PLANT_CATALOG.find(entry => entry.scientificName === scientificName);
  return (
    findSampleDescription(scientificName) ??
    (plant ? describeCatalogPlant(plant) : buildGenericDescription(scientificName))
  );
}
