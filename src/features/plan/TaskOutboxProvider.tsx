import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { useDependencies } from '@/hooks/useDependencies';
import { createOutbox } from '@/offline/outbox';
import { taskUpdateSchema } from '@domain/plan/contracts';

import { TaskOutboxContext } from './hooks/useTaskOutbox';
import { sendTaskUpdates } from './services/sendTaskUpdates';

/** Syncs the user's task check-offs while they are signed in, whichever screen is open. */
export function TaskOutboxProvider({ children }: { children: ReactNode }) {
  const { backend, device } = useDependencies();
  const { userId } = useAccount();
  const queryClient = useQueryClient();
  const [outbox] = useState(() =>
    createOutbox({
      name: 'tasks',
      userId,
      payloadSchema: taskUpdateSchema,
      storage: device.storage,
      crashReporter: device.crashReporter,
      send: (deliveries, signal) => sendTaskUpdates({ backend, queryClient }, deliveries, signal),
    }),
  );
  useEffect(() => outbox.start(), [outbox]);

  return <TaskOutboxContext value={outbox}>{children}</TaskOutboxContext>;
}
