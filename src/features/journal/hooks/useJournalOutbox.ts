import { createRequiredContext } from '@/hooks/createRequiredContext';

import type { UnsyncedItems } from '../services/journalItems';
import type { JournalOutbox } from '../services/journalOutbox';

export const [JournalOutboxContext, useJournalOutbox] =
  createRequiredContext<JournalOutbox>('JournalOutboxContext');

export const [UnsyncedItemsContext, useUnsyncedItems] =
  createRequiredContext<UnsyncedItems>('UnsyncedItemsContext');
