import { useQuery } from '@tanstack/react-query';

import { callFunction } from '@/api/callFunction';
import { getSpeciesDescriptionQueryKey } from '@/api/queryKeys';
import { useBackend } from '@/hooks/useDependencies';
import { PERSISTED_QUERY_OPTIONS } from '@/offline/queryPersistence';
import type { Position } from '@domain/geo/position';
import {
  getSpeciesDescriptionContract,
  getSpeciesProfileContract,
} from '@domain/species/speciesProfile';

/** `name` is a scientific or common name. `position` selects the region of the native status. */
export function useSpeciesProfile(name: string, position: Position | null) {
  const backend = useBackend();
  return useQuery({
    queryKey: ['speciesProfile', name, position],
    queryFn: () => callFunction(backend, getSpeciesProfileContract, { name, position }),
    // Keeps the profile of `name` on screen while it loads again for a new `position`.
    placeholderData: (data, query) => (query?.queryKey[1] === name ? data : undefined),
  });
}

export function useSpeciesDescription(scientificName: string) {
  const backend = useBackend();
  return useQuery({
    queryKey: getSpeciesDescriptionQueryKey(scientificName),
    queryFn: () => callFunction(backend, getSpeciesDescriptionContract, { scientificName }),
    staleTime: Infinity,
    ...PERSISTED_QUERY_OPTIONS,
  });
}
