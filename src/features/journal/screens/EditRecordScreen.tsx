import { useState } from 'react';

import { QueryBoundary, ScreenLayout, SkeletonRows } from '@/components/ui';
import { useUnitSystem } from '@/hooks/useUnitSystem';
import type { RootStackScreenProps } from '@/navigation/types';
import { createEditDraft, type Draft } from '@domain/journal/draft';

import { RecordEditor } from '../components/editor/RecordEditor';
import { MissingRecordPanel } from '../components/MissingRecordPanel';
import { useDrafts } from '../hooks/useDrafts';
import { useJournalItem } from '../hooks/useJournalItem';

/** Continues the stored draft of a record, or else starts an edit of the record. */
export function EditRecordScreen({ route }: RootStackScreenProps<'JournalRecordEditor'>) {
  const { recordId } = route.params;
  const unitSystem = useUnitSystem();
  const draftsQuery = useDrafts();
  const itemQuery = useJournalItem(recordId);
  // Held in state, so that the editor stays open if the record is deleted meanwhile.
  const [draft, setDraft] = useState<Draft | null>(null);
  if (draft) return <RecordEditor initialDraft={draft} />;

  const item = itemQuery.data;
  const availableDraft =
    draftsQuery.data?.find(storedDraft => storedDraft.recordId === recordId) ??
    (item && createEditDraft(recordId, item.record, item.editBase, unitSystem));
  if (availableDraft && !draftsQuery.isPending) setDraft(availableDraft);

  return (
    <ScreenLayout title="Edit entry">
      <QueryBoundary query={itemQuery} skeleton={<SkeletonRows />}>
        {() => (draftsQuery.isPending ? <SkeletonRows /> : <MissingRecordPanel />)}
      </QueryBoundary>
    </ScreenLayout>
  );
}
