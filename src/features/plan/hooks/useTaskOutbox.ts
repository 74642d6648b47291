import { createRequiredContext } from '@/hooks/createRequiredContext';
import type { Outbox } from '@/offline/outbox';
import type { TaskUpdate } from '@domain/plan/contracts';

export const [TaskOutboxContext, useTaskOutbox] =
  createRequiredContext<Outbox<TaskUpdate>>('TaskOutboxContext');
