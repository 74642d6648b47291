import { syncJournalContract } from '@domain/journal/sync';

import { defineCallable, type FunctionDefinition } from '../core/callable';
import { syncJournal } from './syncJournal';

export const JOURNAL_FUNCTIONS: FunctionDefinition[] = [
  defineCallable(syncJournalContract, syncJournal),
];
