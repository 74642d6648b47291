import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { callFunction } from '@/api/callFunction';
import { showErrorToast, showRewardToast } from '@/components/ui';
import { useDependencies } from '@/hooks/useDependencies';
import { useCurrentUser } from '@/hooks/useUser';
import { publishStoryContract, storyFormSchema } from '@domain/stories/story';

import { prependCachedStory } from '../services/storyCache';
import type { StoryDraft } from '../services/storyDraftStore';
import { useStoryDraftStore } from './useStoryDraft';

/** Edits the title of `draft` and publishes it. The draft is deleted only after the server has it. */
export function useStoryForm(draft: StoryDraft, onPublished: () => void) {
  const { backend, mediaStore } = useDependencies();
  const store = useStoryDraftStore();
  const queryClient = useQueryClient();
  const author = useCurrentUser();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(storyFormSchema),
    defaultValues: { title: draft.title },
  });

  const typedTitle = useWatch({ control, name: 'title' });
  const saveTitle = useEffectEvent((title: string) => {
    store.writeDraft({ ...draft, title }).catch(showErrorToast);
  });
  useEffect(() => saveTitle(typedTitle), [typedTitle]);

  const publication = useMutation({
    async mutationFn(title: string) {
      await mediaStore.put(draft.file, store.getRecordingUri(draft));
      const input = { title, mediaId: draft.file.id, waveform: draft.waveform };
      return callFunction(backend, publishStoryContract, input);
    },
    async onSuccess({ story, reward }) {
      prependCachedStory(queryClient, { ...story, author, ownVote: null });
      showRewardToast(reward);
      await store.deleteDraft();
    },
  });
  const submitForm = handleSubmit(({ title }) =>
    publication.mutate(title, { onSuccess: onPublished }),
  );

  return {
    control,
    titleLength: typedTitle.length,
    isPublishing: publication.isPending,
    error: publication.error,
    submitForm: () => void submitForm(),
  };
}
