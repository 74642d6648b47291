import { useMutation, useQueryClient } from '@tanstack/react-query';

import { classifyError } from '@/api/errors';
import { useDraftOutbox } from '@/features/fields/hooks/useFieldDrafts';
import { removeDraft, sendDraft } from '@/features/fields/services/fieldDrafts';
import { useBackend } from '@/hooks/useDependencies';
import type { FieldDraft } from '@domain/fields/fieldDraft';

export interface SaveOutcome {
  draft: FieldDraft;
  /** The request failed with a connection error, so the outbox sends the draft later. */
  isQueued: boolean;
}

export function useSaveDraft() {
  const sender = { backend: useBackend(), queryClient: useQueryClient() };
  const outbox = useDraftOutbox();

  return useMutation({
    async mutationFn(draft: FieldDraft): Promise<SaveOutcome> {
      try {
        await sendDraft(sender, draft);
      } catch (error) {
        if (classifyError(error) !== 'connection') throw error;
        await outbox.enqueue(draft.fieldId, () => draft);
        return { draft, isQueued: true };
      }
      await removeDraft(outbox, draft.fieldId);
      return { draft, isQueued: false };
    },
  });
}
