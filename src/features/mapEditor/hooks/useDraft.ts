import { useEffect, useMemo, useState } from 'react';

import { showToast } from '@/components/ui';
import { useDraftOutbox } from '@/features/fields/hooks/useFieldDrafts';
import { removeDraft, storeUnfinishedDraft } from '@/features/fields/services/fieldDrafts';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { evaluateDraft } from '@domain/fields/draftShape';
import { isDraftEmpty, type FieldDraft } from '@domain/fields/fieldDraft';

function showStorageError() {
  showToast('This draft couldn’t be stored on your phone. Free up some space.', 'error');
}

/** The editor's draft. Each change is stored on the phone, so that it survives a restart. */
export function useDraft(initialDraft: FieldDraft) {
  const outbox = useDraftOutbox();
  const [draft, setDraft] = useState(initialDraft);
  const [preview, setPreview] = useState<Partial<FieldDraft> | null>(null);
  const isModified = draft !== initialDraft;

  useEffect(() => {
    if (!isModified) return;
    const write = isDraftEmpty(draft)
      ? removeDraft(outbox, draft.fieldId)
      : storeUnfinishedDraft(outbox, draft);
    write.catch(showStorageError);
  }, [outbox, draft, isModified]);

  const { allowLeaving } = useDiscardGuard({
    hasUnsavedWork: isModified && !isDraftEmpty(draft),
    title: draft.isNewField ? 'Discard this boundary?' : 'Discard your changes?',
    message: 'What you mapped here hasn’t been saved.',
    onDiscard: () => void removeDraft(outbox, draft.fieldId).catch(showStorageError),
  });

  const visibleDraft = useMemo(() => ({ ...draft, ...preview }), [draft, preview]);
  const shape = useMemo(() => evaluateDraft(visibleDraft), [visibleDraft]);

  function updateDraft(changes: Partial<FieldDraft>) {
    setPreview(null);
    setDraft(current => ({ ...current, ...changes }));
  }

  return {
    draft,
    /** Includes the changes of a gesture in progress. */
    visibleDraft,
    shape,
    allowLeaving,
    setDraft,
    updateDraft,
    /** Shows `changes` without storing them, until the next `updateDraft`. */
    previewChanges: setPreview,
  };
}
export type DraftController = ReturnType<typeof useDraft>;
