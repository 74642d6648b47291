import { useEffect, useMemo, useState } from 'react';

import { showToast } from '@/components/ui';
import { useDraftOutbox } from '@/features/fields/hooks/useFieldDrafts';
import { removeDraft, storeUnfinishedDraft } from '@/features/fields/services/fieldDrafts';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { evaluateDraft } from '@domain/fields/draftShape';
import { isDraftEmpty, type EditorMode, type FieldDraft } from '@domain/fields/fieldDraft';

function showStorageError() {
  showToast('This draft couldn’t be stored on your phone. Free up some space.', 'error');
}

/** The editor's draft. Each change is stored on the phone, so that it survives a restart. */
export function useDraft(initialDraft: FieldDraft) {
  const outbox = useDraftOutbox();
  const [draft, setDraft] = useState(initialDraft);
  const [preview, setPreview] = useState<Partial<FieldDraft> | null>(null);
  const [isModified, setIsModified] = useState(false);
  const [isResumed] = useState(() => outbox.getItem(initialDraft.fieldId) !== null);
  // A resumed draft or a recorded track stays in the outbox when the editor closes, with no prompt.
  const isKeptOnLeaving = isResumed || draft.track.length > 0;

  useEffect(() => {
    if (!isModified) return;
    const write = isDraftEmpty(draft)
      ? removeDraft(outbox, draft.fieldId)
      : storeUnfinishedDraft(outbox, draft);
    write.catch(showStorageError);
  }, [outbox, draft, isModified]);

  const { allowLeaving } = useDiscardGuard({
    hasUnsavedWork: isModified && !isKeptOnLeaving && !isDraftEmpty(draft),
    title: draft.isNewField ? 'Discard this boundary?' : 'Discard your changes?',
    message: 'What you mapped here hasn’t been saved.',
    onDiscard: () => void removeDraft(outbox, draft.fieldId).catch(showStorageError),
  });

  const visibleDraft = useMemo(() => ({ ...draft, ...preview }), [draft, preview]);
  const shape = useMemo(() => evaluateDraft(visibleDraft), [visibleDraft]);

  function transformDraft(transform: (current: FieldDraft) => FieldDraft) {
    setPreview(null);
    setIsModified(true);
    setDraft(transform);
  }

  return {
    draft,
    /** Includes the changes of a gesture in progress. */
    visibleDraft,
    shape,
    allowLeaving,
    transformDraft,
    updateDraft: (changes: Partial<FieldDraft>) =>
      transformDraft(current => ({ ...current, ...changes })),
    /** Does not set `isModified`. */
    selectMode: (mode: EditorMode) => setDraft(current => ({ ...current, mode })),
    /** Shows `changes` without storing them, until the next `updateDraft`. */
    previewChanges: setPreview,
  };
}
export type DraftController = ReturnType<typeof useDraft>;
