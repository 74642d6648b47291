import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { useBackend, useDevice } from '@/hooks/useDependencies';
import { createOutbox } from '@/offline/outbox';
import { fieldDraftSchema } from '@domain/fields/fieldDraft';

import { DraftOutboxContext } from './hooks/useFieldDrafts';
import { deliverDrafts } from './services/fieldDrafts';

/** Saves the fields that were mapped with no signal, whichever screen is open when it returns. */
export function FieldDraftProvider({ children }: { children: ReactNode }) {
  const sender = { backend: useBackend(), queryClient: useQueryClient() };
  const { storage, crashReporter } = useDevice();
  const { userId } = useAccount();
  const [outbox] = useState(() =>
    createOutbox({
      name: 'fieldDrafts',
      userId,
      payloadSchema: fieldDraftSchema,
      storage,
      crashReporter,
      send: (deliveries, signal) => deliverDrafts(sender, deliveries, signal),
    }),
  );
  useEffect(() => outbox.start(), [outbox]);

  return <DraftOutboxContext value={outbox}>{children}</DraftOutboxContext>;
}
