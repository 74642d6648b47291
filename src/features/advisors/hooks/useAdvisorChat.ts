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

/** A question that is not in the thread yet. It is waiting for its answer while `error` is null. */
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
  const [draft, setDraft] = useState('');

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
    onError(failure, { requestId, question }) {
      if (isRefusal(failure, CHAT_REFUSALS.dailyLimit)) void quota.setRemainingCount(0);
      if (!isAnswered(requestId)) setDraft(currentDraft => currentDraft || question);
    },
  });
  // The mutation cache outlives the screen, so a question survives leaving and coming back.
  const lastRequest = useMutationState({
    filters: { mutationKey, predicate: mutation => mutation.state.status !== 'idle' },
    select: ({ state }) => ({
      ...askAdvisorContract.input.parse(state.variables),
      error: state.error,
    }),
  }).at(-1);
  const openRequest = lastRequest && !isAnswered(lastRequest.requestId) ? lastRequest : null;
  const isWaiting = openRequest?.error === null;

  function sendQuestion(text: string) {
    const question = text.trim();
    // A retry keeps its id, so an answer whose response was lost is not generated twice.
    const requestId = openRequest?.question === question ? openRequest.requestId : createUuid();
    if (draft.trim() === question) setDraft('');
    Keyboard.dismiss();
    mutate({ fieldId, agent, requestId, question, unitSystem });
  }

  return {
    messagesQuery,
    loadEarlierMessages,
    openQuestion: openRequest && { text: openRequest.question, error: openRequest.error },
    canSend: isOnline && !quota.isUsedUp && !isWaiting && messagesQuery.data !== undefined,
    draft,
    setDraft,
    sendQuestion,
  };
}
