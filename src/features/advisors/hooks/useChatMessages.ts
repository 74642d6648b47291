import { useQueryClient } from '@tanstack/react-query';
import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import { useState } from 'react';

import { createQuerySource } from '@/api/firestoreReads';
import { getFieldQueryKey } from '@/api/queryKeys';
import { useAccount } from '@/hooks/useAccount';
import { useBackend } from '@/hooks/useDependencies';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import type { Agent } from '@domain/advisors/agent';
import { chatMessageSchema } from '@domain/advisors/chat';

const PAGE_SIZE = 40;

/** The user's thread with `agent`, newest first. Its first page is kept offline. */
export function useChatMessages(fieldId: string, agent: Agent) {
  const { firestore } = useBackend();
  const { userId } = useAccount();
  const queryClient = useQueryClient();
  const [pageCount, setPageCount] = useState(1);
  const threadKey = [...getFieldQueryKey(fieldId), 'chatMessages', agent];

  const newestMessages = query(
    collection(firestore, 'fields', fieldId, 'chatMessages'),
    where('userId', '==', userId),
    where('agent', '==', agent),
    orderBy('createdAtMs', 'desc'),
    limit(pageCount * PAGE_SIZE),
  );
  const messagesQuery = useLiveQuery({
    queryKey: [...threadKey, pageCount],
    source: createQuerySource(newestMessages, chatMessageSchema),
    isPersisted: pageCount === 1,
  });

  function loadEarlierMessages() {
    if (messagesQuery.data?.length !== pageCount * PAGE_SIZE) return;
    // The longer query starts with the loaded messages, so they stay on screen.
    queryClient.setQueryData([...threadKey, pageCount + 1], messagesQuery.data);
    setPageCount(pageCount + 1);
  }

  return { messagesQuery, loadEarlierMessages };
}
