import { useQueryClient } from '@tanstack/react-query';

import { getSpeciesPreviewQueryKey } from '@/components/species/useSpeciesPreview';
import { useDexEntries } from '@/hooks/useDexEntries';
import type { Position } from '@domain/geo/position';
import type { SpeciesPreview, SpeciesProfile } from '@domain/species/speciesProfile';

const EMPTY_DETAILS = { classification: [], monthlyRecordCounts: null };

/** What a list or the Field Dex already knows of a species. It shows at once, and offline. */
export function useCachedProfile(name: string, position: Position | null): SpeciesProfile | null {
  const queryClient = useQueryClient();
  const dexEntry = useDexEntries().data?.find(entry => entry.species.scientificName === name);

  const preview = queryClient.getQueryData<SpeciesPreview>(
    getSpeciesPreviewQueryKey(name, position),
  );
  if (preview) return { ...preview, ...EMPTY_DETAILS };
  if (!dexEntry) return null;
  const { species, regionalStatus } = dexEntry;
  return { ...species, regionalStatus, photo: null, ...EMPTY_DETAILS };
}
