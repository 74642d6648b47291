import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useBackend } from '@/hooks/useDependencies';
import { useOutbox } from '@/hooks/useOutbox';
import { taskUpdateSchema } from '@domain/plan/contracts';

import { TaskOutboxContext } from './hooks/useTaskOutbox';
import { sendTaskUpdates } from './services/sendTaskUpdates';

/** Syncs the user's task check-offs while they are signed in, whichever screen is open. */
export function TaskOutboxProvider({ children }: { children: ReactNode }) {
  const backend = useBackend();
  const queryClient = useQueryClient();
  const outbox = useOutbox({
    name: 'tasks',
    payloadSchema: taskUpdateSchema,
    send: (deliveries, signal) => sendTaskUpdates({ backend, queryClient }, deliveries, signal),
  });

  return <TaskOutboxContext value={outbox}>{children}</TaskOutboxContext>;
}
