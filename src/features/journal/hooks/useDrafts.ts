import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useAccount } from '@/hooks/useAccount';
import { useDevice } from '@/hooks/useDependencies';
import type { Draft } from '@domain/journal/draft';
import type { RecordMedia } from '@domain/journal/record';

import { getDraftMediaPath, getDraftPrefix } from '../services/localPaths';
import { readDrafts } from '../services/readDrafts';
import { throwStorageError } from '../services/storageError';

const DRAFTS_QUERY_KEY = ['journal', 'drafts'];

/** The drafts that are stored on this device. */
export function useDrafts() {
  const device = useDevice();
  const { userId } = useAccount();
  return useQuery({
    queryKey: DRAFTS_QUERY_KEY,
    queryFn: () => readDrafts(device, userId),
    networkMode: 'always',
    staleTime: Infinity,
  });
}

export function useDraftStore() {
  const { storage, files } = useDevice();
  const { userId } = useAccount();
  const queryClient = useQueryClient();

  function replaceCachedDraft(recordId: string, replacements: Draft[]) {
    queryClient.setQueryData<Draft[]>(
      DRAFTS_QUERY_KEY,
      drafts => drafts && [...replacements, ...drafts.filter(draft => draft.recordId !== recordId)],
    );
  }

  async function writeDraft(draft: Draft): Promise<void> {
    replaceCachedDraft(draft.recordId, [draft]);
    await storage
      .setItem(getDraftPrefix(userId) + draft.recordId, JSON.stringify(draft))
      .catch(throwStorageError);
  }

  async function removeDraft(recordId: string): Promise<void> {
    replaceCachedDraft(recordId, []);
    await storage.removeItem(getDraftPrefix(userId) + recordId);
  }

  async function removeDraftWithMedia(recordId: string): Promise<void> {
    await removeDraft(recordId);
    await files.deleteDocument(getDraftPrefix(userId) + recordId);
  }

  /** Copies a temporary file to the documents directory. */
  function storeDraftMedia(recordId: string, media: RecordMedia, uri: string): Promise<void> {
    return files
      .copyToDocuments(uri, getDraftMediaPath(userId, recordId, media))
      .catch(throwStorageError);
  }

  /** Returns undefined unless `draft` has media that its record does not. */
  function getDraftMediaUri({ recordId, media, original }: Draft): string | undefined {
    if (!media || media.id === original?.media?.id) return undefined;
    return files.getDocumentUri(getDraftMediaPath(userId, recordId, media));
  }

  return { writeDraft, removeDraft, removeDraftWithMedia, storeDraftMedia, getDraftMediaUri };
}
