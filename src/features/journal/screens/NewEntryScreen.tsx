import { useState } from 'react';
import { v7 as createUuid } from 'uuid';

import { useUnitSystem } from '@/hooks/useUnitSystem';
import type { RootStackScreenProps } from '@/navigation/types';
import { createNewDraft } from '@domain/journal/draft';

import { RecordEditor } from '../components/editor/RecordEditor';

export function NewEntryScreen({ route }: RootStackScreenProps<'JournalEditor'>) {
  const { type, fieldId, initialText: text } = route.params;
  const unitSystem = useUnitSystem();
  const [draft] = useState(() =>
    createNewDraft({ recordId: createUuid(), type, fieldId, text, unitSystem, nowMs: Date.now() }),
  );
  return <RecordEditor initialDraft={draft} />;
}
