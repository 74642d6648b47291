import { z } from 'zod';

import {
  NEARBY_PLACES_RADIUS_METERS,
  PLACE_CATEGORY_LABELS,
  placeCategorySchema,
  sortByDistance,
  type Place,
  type PlaceCategory,
} from '@domain/explore/places';
import type { Position } from '@domain/geo/position';

const MAX_PLACES_PER_CATEGORY = 40;

const coordinatesSchema = z.object({ lat: z.number(), lon: z.number() });

/** A node has coordinates of its own; a way or relation has a `center`. */
export const placeElementSchema = coordinatesSchema.partial().extend({
  type: z.string(),
  id: z.number(),
  center: coordinatesSchema.optional(),
  tags: z.record(z.string(), z.string()).optional(),
});
export type PlaceElement = z.infer<typeof placeElementSchema>;

/** The first match applies: a community garden inside a park often carries both tags. */
const CATEGORY_TAGS: [PlaceCategory, string[]][] = [
  ['garden', ['garden:type=community', 'landuse=allotments']],
  ['park', ['leisure=park', 'leisure=nature_reserve']],
  ['trail', ['route=hiking', 'route=foot', 'highway=trailhead', 'highway=path']],
  ['farm', ['landuse=farmyard', 'landuse=farmland', 'landuse=orchard', 'place=farm', 'shop=farm']],
];

function findCategory(tags: Record<string, string>): PlaceCategory | undefined {
  const tagPairs = Object.entries(tags).map(([key, value]) => `${key}=${value}`);
  return CATEGORY_TAGS.find(([, pairs]) => pairs.some(pair => tagPairs.includes(pair)))?.[0];
}

function parsePlace(element: PlaceElement): Place | null {
  const { type, id, tags = {} } = element;
  const { lat, lon } = element.center ?? element;
  const category = findCategory(tags);
  const isPrivate = tags.access === 'private' || tags.access === 'no';
  if (!category || isPrivate || lat === undefined || lon === undefined) return null;

  const name = tags.name ?? PLACE_CATEGORY_LABELS[category].singular;
  return { id: `${type}/${id}`, name, category, position: [lon, lat] };
}

// A trail is mapped as many segments of one name. Unnamed places are distinct.
function deduplicateByName(places: Place[]): Place[] {
  const seenNames = new Set<string>();
  return places.filter(({ name, category }) => {
    const isDuplicate = seenNames.has(name) && name !== PLACE_CATEGORY_LABELS[category].singular;
    seenNames.add(name);
    return !isDuplicate;
  });
}

/** Returns the public places of each category that are nearest to `origin`. */
export function selectNearbyPlaces(elements: PlaceElement[], origin: Position): Place[] {
  const places = elements.map(parsePlace).filter(place => place !== null);
  const nearbyPlaces = sortByDistance(places, origin).filter(
    place => place.distanceMeters <= NEARBY_PLACES_RADIUS_METERS,
  );
  return placeCategorySchema.options.flatMap(category => {
    const categoryPlaces = nearbyPlaces.filter(place => place.category === category);
    return deduplicateByName(categoryPlaces).slice(0, MAX_PLACES_PER_CATEGORY);
  });
}
