import { useQuery } from '@tanstack/react-query';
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

/** One request has one position, so each position has its own loader. */
const loadersByBackend = new WeakMap<Backend, Record<string, PreviewLoader>>();

function createPreviewLoader(backend: Backend, position: Position | null): PreviewLoader {
  async function loadPreviews(names: readonly string[]) {
    const input = { scientificNames: [...names], position };
    return (await callFunction(backend, getSpeciesPreviewsContract, input)).previews;
  }
  return new DataLoader(loadPreviews, {
    cache: false,
    maxBatchSize: MAX_PREVIEW_BATCH_SIZE,
    batchScheduleFn: dispatch => setTimeout(dispatch, BATCH_DELAY_MS),
  });
}

function getPreviewLoader(backend: Backend, position: Position | null): PreviewLoader {
  const loaders = loadersByBackend.get(backend) ?? {};
  loadersByBackend.set(backend, loaders);
  return (loaders[String(position)] ??= createPreviewLoader(backend, position));
}

/**
 * Loads the common name and photo of a species and, given `position`, its regional status.
 * Components that mount together share requests.
 */
export function useSpeciesPreview(scientificName: string, position: Position | null = null) {
  const backend = useBackend();
  return useQuery({
    queryKey: getSpeciesPreviewQueryKey(scientificName, position),
    queryFn: () => getPreviewLoader(backend, position).load(scientificName),
    staleTime: HOUR_MS,
    gcTime: HOUR_MS,
  });
}
