import { createDevDependencies } from '@dev/functions/createDevDependencies';
import type { Agent } from '@domain/advisors/agent';
import type { ChatMessage } from '@domain/advisors/chat';
import type { Field } from '@domain/fields/field';
import { getPlanPath, type Plan } from '@domain/plan/plan';

import { buildSnapshots, PARCELS } from '../fixtures/parcels';
import { storeSnapshots } from './storeFieldData';

/** Leaves a field without land data. The snapshots are current, so the app requests no refresh. */
export function storeUnavailableSnapshots(fieldId: string): Promise<void> {
  const snapshots = buildSnapshots(PARCELS.uplandRowCrops, { status: 'unavailable' });
  return storeSnapshots(
    fieldId,
    snapshots.map(snapshot => ({ ...snapshot, payload: null })),
  );
}

export async function storePlan(fieldId: string, plan: Plan): Promise<void> {
  await createDevDependencies().firestore.doc(getPlanPath(fieldId)).set(plan);
}

/** Writes the owner's thread with `agent`. `texts` alternate between question and answer. */
export async function storeChatThread(field: Field, agent: Agent, texts: string[]): Promise<void> {
  const { firestore } = createDevDependencies();
  const batch = firestore.batch();
  texts.forEach((text, index) => {
    const message: ChatMessage = {
      id: String(index),
      requestId: String(Math.floor(index / 2)),
      userId: field.ownerId,
      agent,
      role: index % 2 === 0 ? 'user' : 'agent',
      text,
      citations: [],
      createdAtMs: Date.UTC(2026, 6, 14) + index,
    };
    batch.set(firestore.doc(`fields/${field.id}/chatMessages/${message.id}`), message);
  });
  await batch.commit();
}
