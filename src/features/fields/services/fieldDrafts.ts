import type { QueryClient } from '@tanstack/react-query';

import type { Backend } from '@/api/backend';
import { callFunction } from '@/api/callFunction';
import { classifyError, getUserMessage } from '@/api/errors';
import { showRewardToast } from '@/components/ui';
import type { Delivery, Outbox } from '@/offline/outbox';
import type { Rejection } from '@/offline/outboxStore';
import { createFieldContract, updateFieldContract } from '@domain/fields/fieldContracts';
import { buildDraftPolygon, type FieldDraft } from '@domain/fields/fieldDraft';
import { encodePolygon } from '@domain/geo/polygonEncoding';

import { cacheField } from './fieldListCache';

interface DraftSender {
  backend: Backend;
  queryClient: QueryClient;
}

/** The outbox never sends a rejected item, so this marks a draft that the user has not saved. */
export const UNFINISHED_DRAFT_REJECTION: Rejection = {
  reason: 'unfinished_draft',
  userMessage: 'Tap to pick up where you left off.',
};

export function storeUnfinishedDraft(outbox: Outbox<FieldDraft>, draft: FieldDraft): Promise<void> {
  const id = draft.fieldId;
  return outbox.updateItem(id, () => ({
    id,
    payload: draft,
    rejection: UNFINISHED_DRAFT_REJECTION,
  }));
}

export function removeDraft(outbox: Outbox<FieldDraft>, fieldId: string): Promise<void> {
  return outbox.updateItem(fieldId, () => null);
}

export async function sendDraft({ backend, queryClient }: DraftSender, draft: FieldDraft) {
  const { fieldId, name } = draft;
  const polygon = buildDraftPolygon(draft);
  if (!polygon) throw new Error(`Draft ${fieldId} has no shape in mode ${draft.mode}`);

  const input = { fieldId, encodedPolygon: encodePolygon(polygon) };
  if (draft.isNewField) {
    const { field, reward } = await callFunction(backend, createFieldContract, { ...input, name });
    cacheField(queryClient, field);
    showRewardToast(reward);
  } else {
    const field = await callFunction(backend, updateFieldContract, { ...input, name: null });
    cacheField(queryClient, field);
  }
}

export async function deliverDrafts(
  sender: DraftSender,
  deliveries: Delivery<FieldDraft>[],
  signal: AbortSignal,
): Promise<void> {
  for (const delivery of deliveries) {
    if (signal.aborted) return;
    try {
      await sendDraft(sender, delivery.payload);
      await delivery.acknowledge();
    } catch (error) {
      if (classifyError(error) !== 'refused') throw error;
      await delivery.reject({ reason: 'refused', userMessage: getUserMessage(error) });
    }
  }
}
