import { listNearbyPlacesContract } from '@domain/explore/places';

import { defineCallable, type FunctionDefinition } from '../core/callable';
import { listNearbyPlaces } from './listNearbyPlaces';

export const EXPLORE_FUNCTIONS: FunctionDefinition[] = [
  defineCallable(listNearbyPlacesContract, listNearbyPlaces),
];
