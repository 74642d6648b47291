import { EditRecordScreen } from '@/features/journal/screens/EditRecordScreen';
import { FieldJournalScreen } from '@/features/journal/screens/FieldJournalScreen';
import { JournalScreen } from '@/features/journal/screens/JournalScreen';
import { NewEntryScreen } from '@/features/journal/screens/NewEntryScreen';
import { RecordPhotoScreen } from '@/features/journal/screens/RecordPhotoScreen';
import { RecordScreen } from '@/features/journal/screens/RecordScreen';
import { RepeatPhotoScreen } from '@/features/photoPoints/screens/RepeatPhotoScreen';
import type { EntryType } from '@domain/journal/record';

import { defineRoute, type RouteDefinition } from '../defineRoute';

export type JournalRouteParams = {
  Journal: undefined;
  FieldJournal: { fieldId: string };
  /** Starts a new entry. */
  JournalEditor: { type: EntryType; fieldId?: string; initialText?: string };
  JournalRecord: { recordId: string };
  /** Edits a record, or continues its draft. */
  JournalRecordEditor: { recordId: string };
  JournalPhoto: { recordId: string };
  RepeatPhoto: { recordId: string };
};

export const JOURNAL_ROUTES: RouteDefinition[] = [
  defineRoute('Journal', JournalScreen),
  defineRoute('FieldJournal', FieldJournalScreen),
  defineRoute('JournalEditor', NewEntryScreen, { coversTabBar: true }),
  defineRoute('JournalRecord', RecordScreen, { coversTabBar: true }),
  defineRoute('JournalRecordEditor', EditRecordScreen, { coversTabBar: true }),
  defineRoute('JournalPhoto', RecordPhotoScreen, { coversTabBar: true }),
  defineRoute('RepeatPhoto', RepeatPhotoScreen, { coversTabBar: true }),
];
