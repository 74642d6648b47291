import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useBackend } from '@/hooks/useDependencies';
import { useOutbox } from '@/hooks/useOutbox';
import { fieldDraftSchema } from '@domain/fields/fieldDraft';

import { DraftOutboxContext } from './hooks/useFieldDrafts';
import { deliverDrafts } from './services/fieldDrafts';

/** Runs the draft outbox above the navigator, so that queued drafts are sent from any screen. */
export function FieldDraftProvider({ children }: { children: ReactNode }) {
  const sender = { backend: useBackend(), queryClient: useQueryClient() };
  const outbox = useOutbox({
    name: 'fieldDrafts',
    payloadSchema: fieldDraftSchema,
    send: (deliveries, signal) => deliverDrafts(sender, deliveries, signal),
  });

  return <DraftOutboxContext value={outbox}>{children}</DraftOutboxContext>;
}
