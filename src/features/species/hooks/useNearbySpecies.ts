import { useQuery, useQueryClient } from '@tanstack/react-query';

import { callFunction } from '@/api/callFunction';
import { getFieldQueryKey } from '@/api/queryKeys';
import { SPECIES_PREVIEW_QUERY_KEY } from '@/components/species/useSpeciesPreview';
import { useBackend } from '@/hooks/useDependencies';
import type { Field } from '@domain/fields/field';
import type { Position } from '@domain/geo/position';
import { roundPosition } from '@domain/geo/roundPosition';
import { listNearbySpeciesContract } from '@domain/species/nearbySpecies';
import { HOUR_MS } from '@domain/time';

/** The species recorded around `field` or, without one, around `position`. */
export function useNearbySpecies({ field, position }: { field: Field | null; position: Position }) {
  const backend = useBackend();
  const queryClient = useQueryClient();
  const area = field ? { fieldId: field.id } : { position: roundPosition(position) };
  const query = useQuery({
    queryKey: field
      ? [...getFieldQueryKey(field.id), 'nearbySpecies', field.boundaryVersion]
      : ['nearbySpecies', area],
    queryFn: async () => (await callFunction(backend, listNearbySpeciesContract, area)).species,
    staleTime: HOUR_MS,
    gcTime: HOUR_MS,
  });

  /** Also retries the names and photos of the visible rows. */
  function refreshSpecies() {
    const previewRefetch = queryClient.invalidateQueries({ queryKey: SPECIES_PREVIEW_QUERY_KEY });
    return Promise.all([query.refetch(), previewRefetch]);
  }

  return { query, refreshSpecies };
}
