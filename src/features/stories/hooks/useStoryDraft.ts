import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { showErrorToast } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useDevice } from '@/hooks/useDependencies';

import { createStoryDraftStore } from '../services/storyDraftStore';

const DRAFT_QUERY_KEY = ['storyDraft'];

export function useStoryDraftStore() {
  return createStoryDraftStore(useDevice(), useAccount().userId);
}

/** The stored draft, which is null until the user has recorded, and the mutations that replace it. */
export function useStoryDraft() {
  const store = useStoryDraftStore();
  const queryClient = useQueryClient();
  const draftQuery = useQuery({
    queryKey: DRAFT_QUERY_KEY,
    queryFn: store.readDraft,
    networkMode: 'always',
    // Storage is read once each time the screen opens.
    staleTime: Infinity,
    gcTime: 0,
  });
  const creation = useMutation({
    mutationFn: store.createDraft,
    onSuccess: draft => queryClient.setQueryData(DRAFT_QUERY_KEY, draft),
  });
  const deletion = useMutation({
    mutationFn: store.deleteDraft,
    onSuccess: () => queryClient.setQueryData(DRAFT_QUERY_KEY, null),
    onError: showErrorToast,
  });
  return { draftQuery, creation, deletion };
}
