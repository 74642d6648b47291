import { listNearbySpeciesContract } from '@domain/species/nearbySpecies';
import {
  getSpeciesDescriptionContract,
  getSpeciesPreviewsContract,
  getSpeciesProfileContract,
} from '@domain/species/speciesProfile';

import { defineCallable, type FunctionDefinition } from '../core/callable';
import { MODEL_API_KEY_SECRET } from '../providers/model/chatModel';
import { getSpeciesDescription } from './getSpeciesDescription';
import { getSpeciesProfile } from './getSpeciesProfile';
import { listNearbySpecies } from './listNearbySpecies';
import { getSpeciesPreviews } from './speciesPreviews';

export const SPECIES_FUNCTIONS: FunctionDefinition[] = [
  defineCallable(listNearbySpeciesContract, listNearbySpecies),
  defineCallable(getSpeciesPreviewsContract, getSpeciesPreviews),
  defineCallable(getSpeciesProfileContract, getSpeciesProfile),
  defineCallable(getSpeciesDescriptionContract, getSpeciesDescription, {
    secrets: [MODEL_API_KEY_SECRET],
  }),
];
