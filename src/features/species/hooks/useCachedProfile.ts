import { useQueryClient } from '@tanstack/react-query';

import { getSpeciesPreviewQueryKey } from '@/components/species/useSpeciesPreview';
import { useCachedDexEntries } from '@/hooks/useDexEntries';
import type { Position } from '@domain/geo/position';
import type { SpeciesPreview, SpeciesProfile } from '@domain/species/speciesProfile';

const EMPTY_DETAILS = { classification: [], monthlyRecordCounts: null };

/** A partial profile from the cached preview or Field Dex entry of `name`. It needs no request. */
export function useCachedProfile(name: string, position: Position | null): SpeciesProfile | null {
  const queryClient = useQueryClient();
  const dexEntry = useCachedDexEntries()?.find(entry => entry.species.scientificName === name);

  const preview = queryClient.getQueryData<SpeciesPreview>(
    getSpeciesPreviewQueryKey(name, position),
  );
  if (preview) return { ...preview, ...EMPTY_DETAILS };
  if (!dexEntry) return null;
  const { species, regionalStatus } = dexEntry;
  return { ...species, regionalStatus, photo: null, ...EMPTY_DETAILS };
}
