import { useQuery } from '@tanstack/react-query';

import { callFunction } from '@/api/callFunction';
import { useBackend } from '@/hooks/useDependencies';
import { listNearbyPlacesContract, sortByDistance } from '@domain/explore/places';
import type { Position } from '@domain/geo/position';
import { roundPosition } from '@domain/geo/roundPosition';
import { HOUR_MS } from '@domain/time';

/** The places around `origin`, nearest first. Only a rounded position leaves the phone. */
export function useNearbyPlaces(origin: Position) {
  const backend = useBackend();
  const position = roundPosition(origin);
  return useQuery({
    queryKey: ['nearbyPlaces', position],
    queryFn: () => callFunction(backend, listNearbyPlacesContract, { position }),
    select: ({ places }) => sortByDistance(places, origin),
    staleTime: HOUR_MS,
    gcTime: HOUR_MS,
  });
}
