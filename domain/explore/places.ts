import { z } from 'zod';

import { defineContract } from '../callable';
import { computeDistanceMeters, positionSchema, type Position } from '../geo/position';
import { defineRefusal } from '../refusal';

export const NEARBY_PLACES_RADIUS_METERS = 10_000;

export const placeCategorySchema = z.enum(['park', 'trail', 'garden', 'farm']);
export type PlaceCategory = z.infer<typeof placeCategorySchema>;

export const PLACE_CATEGORY_LABELS: Record<PlaceCategory, { singular: string; plural: string }> = {
  park: { singular: 'Park', plural: 'Parks' },
  trail: { singular: 'Hiking trail', plural: 'Trails' },
  garden: { singular: 'Community garden', plural: 'Gardens' },
  farm: { singular: 'Farm', plural: 'Farms' },
};

const placeSchema = z.object({
  /** The OpenStreetMap element, such as "way/42". */
  id: z.string(),
  name: z.string(),
  category: placeCategorySchema,
  position: positionSchema,
});
export type Place = z.infer<typeof placeSchema>;

export interface PlaceWithDistance extends Place {
  distanceMeters: number;
}

export const listNearbyPlacesContract = defineContract({
  name: 'listNearbyPlaces',
  input: z.object({ position: positionSchema }),
  output: z.object({ places: z.array(placeSchema) }),
});

export const PLACES_UNAVAILABLE_REFUSAL = defineRefusal(
  'unavailable',
  'places_unavailable',
  'OpenStreetMap, our source of places, isn’t answering right now. Try again in a minute.',
);

export function sortByDistance(places: readonly Place[], origin: Position): PlaceWithDistance[] {
  return places
    .map(place => ({ ...place, distanceMeters: computeDistanceMeters(origin, place.position) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}
