import { JournalScreen } from '@/features/journal/screens/JournalScreen';

import { defineRoute, type RouteDefinition } from '../defineRoute';

export type JournalRouteParams = {
  Journal: undefined;
  FieldJournal: { fieldId: string };
  JournalEditor: {
    type: 'note' | 'photo' | 'audio' | 'planting' | 'cover_crop';
    fieldId?: string;
    initialText?: string;
  };
  JournalRecord: { recordId: string };
};

export const JOURNAL_ROUTES: RouteDefinition[] = [defineRoute('Journal', JournalScreen)];
