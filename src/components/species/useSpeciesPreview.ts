import { useIsFocused } from '@react-navigation/native';
import { notifyManager, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import DataLoader from 'dataloader';

import type { Backend } from '@/api/backend';
import { callFunction } from '@/api/callFunction';
import { useBackend } from '@/hooks/useDependencies';
import type { Position } from '@domain/geo/position';
import {
  getSpeciesPreviewsContract,
  MAX_PREVIEW_BATCH_SIZE,
  type SpeciesPreview,
} from '@domain/species/speciesProfile';
import { HOUR_MS } from '@domain/time';

export const SPECIES_PREVIEW_QUERY_KEY = ['speciesPreview'] as const;

export function getSpeciesPreviewQueryKey(scientificName: string, position: Position | null) {
  return [...SPECIES_PREVIEW_QUERY_KEY, scientificName, position];
}

const BATCH_DELAY_MS = 40;

type PreviewLoader = DataLoader<string, SpeciesPreview | null>;

interface LoaderScope {
  backend: Backend;
  queryClient: QueryClient;
  position: Position | null;
}

/** One request has one position, so each position has its own loader. */
const loadersByClient = new WeakMap<QueryClient, Record<string, PreviewLoader>>();

function createPreviewLoader({ backend, queryClient, position }: LoaderScope): PreviewLoader {
  async function loadPreviews(names: readonly string[]) {
    const input = { scientificNames: [...names], position };
    const { previews } = await callFunction(backend, getSpeciesPreviewsContract, input);
    // Unbatched, each preview commits a render, which exceeds React's limit of 50 nested updates.
    notifyManager.batch(() => {
      for (const [index, name] of names.entries()) {
        queryClient.setQueryData(getSpeciesPreviewQueryKey(name, position), previews[index]);
      }
    });
    return previews;
  }
  return new DataLoader(loadPreviews, {
    cache: false,
    maxBatchSize: MAX_PREVIEW_BATCH_SIZE,
    batchScheduleFn: dispatch => setTimeout(dispatch, BATCH_DELAY_MS),
  });
}

function getPreviewLoader(scope: LoaderScope): PreviewLoader {
  const loaders = loadersByClient.get(scope.queryClient) ?? {};
  loadersByClient.set(scope.queryClient, loaders);
  return (loaders[String(scope.position)] ??= createPreviewLoader(scope));
}

/**
 * Loads the common name and photo of a species and, given `position`, its regional status.
 * Components that mount together share requests.
 */
export function useSpeciesPreview(scientificName: string, position: Position | null = null) {
  const backend = useBackend();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getSpeciesPreviewQueryKey(scientificName, position),
    queryFn: () => getPreviewLoader({ backend, queryClient, position }).load(scientificName),
    // A list under another screen can measure as empty and mount every row.
    enabled: useIsFocused(),
    staleTime: HOUR_MS,
    gcTime: HOUR_MS,
  });
}
