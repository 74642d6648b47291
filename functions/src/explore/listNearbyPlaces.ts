import {
  NEARBY_PLACES_RADIUS_METERS,
  PLACES_UNAVAILABLE_REFUSAL,
  type Place,
} from '@domain/explore/places';
import type { Position } from '@domain/geo/position';
import { SECOND_MS } from '@domain/time';

import { RefusalError } from '../core/RefusalError';
import { ProviderError } from '../providers/http';
import { queryOverpass } from '../providers/overpass/queryOverpass';
import type { ProviderContext } from '../providers/providerContext';
import { placeElementSchema, selectNearbyPlaces } from './placeElements';
import { buildPlacesQuery } from './placesQuery';

/** Overpass can queue a request for 15 s before it starts the query. */
const OVERPASS_TIMEOUT_MS = 35 * SECOND_MS;

export async function listNearbyPlaces(
  context: ProviderContext,
  { position }: { position: Position },
): Promise<{ places: Place[] }> {
  const query = buildPlacesQuery(position, NEARBY_PLACES_RADIUS_METERS);
  try {
    const signal = AbortSignal.timeout(OVERPASS_TIMEOUT_MS);
    const { elements } = await queryOverpass(context, query, placeElementSchema, signal);
    return { places: selectNearbyPlaces(elements, position) };
  } catch (error) {
    if (!(error instanceof ProviderError)) throw error;
    throw new RefusalError(PLACES_UNAVAILABLE_REFUSAL, error.message);
  }
}
