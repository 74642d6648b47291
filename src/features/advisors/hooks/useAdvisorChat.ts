import { useMutationState } from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { isRefusal } from '@/api/errors';
import { useCallable } from '@/hooks/useCallable';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import type { Agent } from '@domain/advisors/agent';
import { askAdvisorContract, CHAT_REFUSALS } from '@domain/advisors/chat';

import { useChatMessages } from './useChatMessages';
import { useChatQuota } from './useChatQuota';

/** A question that is not in the thread yet. Its request is pending while `error` is null. */
export interface OpenQuestion {
  text: string;
  error: Error | null;
}

export type AdvisorChat = ReturnType<typeof useAdvisorChat>;

export function useAdvisorChat(fieldId: string, agent: Agent) {
  const unitSystem = useUnitSystem();
  const isOnline = useIsOnline();
  const quota = useChatQuota();
  const { messagesQuery, loadEarlierMessages } = useChatMessages(fieldId, agent);
  // While this is null, the input shows the question of a failed request, if any.
  const [editedDraft, setEditedDraft] = useState<string | null>(null);

  function isAnswered(requestId: string): boolean {
    return messagesQuery.data?.some(message => message.requestId === requestId) ?? false;
  }

  const mutationKey = [askAdvisorContract.name, fieldId, agent];
  const { mutate } = useCallable(askAdvisorContract, {
    mutationKey,
    onSuccess({ remainingCount, answer }) {
      void quota.setRemainingCount(remainingCount);
      if (!isAnswered(answer.requestId)) void messagesQuery.refetch();
    },
    onError(error) {
      if (isRefusal(error, CHAT_REFUSALS.dailyLimit)) void quota.setRemainingCount(0);
    },
  });
  // The mutation cache outlives the screen, so a request persists across a remount.
  const lastRequest = useMutationState({
    filters: { mutationKey, predicate: mutation => mutation.state.status !== 'idle' },
    select: ({ state }) => ({
      ...askAdvisorContract.input.parse(state.variables),
      error: state.error,
    }),
  }).at(-1);
  const openRequest = lastRequest && !isAnswered(lastRequest.requestId) ? lastRequest : null;
  const isPending = openRequest?.error === null;
  const draft = editedDraft ?? (openRequest?.error ? openRequest.question : '');

  function sendQuestion(text: string) {
    const question = text.trim();
    // A retry keeps its id, so an answer whose response was lost is not generated twice.
    const requestId = openRequest?.question === question ? openRequest.requestId : createUuid();
    const hasOtherText = draft.trim() !== '' && draft.trim() !== question;
    if (!hasOtherText) setEditedDraft(null);
    Keyboard.dismiss();
    mutate({ fieldId, agent, requestId, question, unitSystem });
  }

  return {
    messagesQuery,
    loadEarlierMessages,
    openQuestion: openRequest && { text: openRequest.question, error: openRequest.error },
    canSend: isOnline && !quota.isExhausted && !isPending && messagesQuery.data !== undefined,
    draft,
    setDraft: setEditedDraft,
    sendQuestion,
  };
}
