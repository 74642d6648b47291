import { useSyncExternalStore } from 'react';

import { createRequiredContext } from '@/hooks/createRequiredContext';
import type { Outbox } from '@/offline/outbox';
import type { FieldDraft } from '@domain/fields/fieldDraft';

export const [DraftOutboxContext, useDraftOutbox] =
  createRequiredContext<Outbox<FieldDraft>>('DraftOutboxContext');

/** The drafts on this phone: unfinished, waiting for a connection, or refused by the server. */
export function useFieldDrafts() {
  const outbox = useDraftOutbox();
  return useSyncExternalStore(outbox.subscribe, outbox.getItems);
}
