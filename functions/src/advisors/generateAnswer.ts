import {
  chatMessageSchema,
  type askAdvisorContract,
  type ChatMessage,
} from '@domain/advisors/chat';
import { buildCitations, extractCitations } from '@domain/advisors/citations';
import type { CallableInput } from '@domain/callable';
import type { Field } from '@domain/fields/field';
import { MODEL_REFUSALS } from '@domain/model/model';
import { getPlanPath, planSchema } from '@domain/plan/plan';

import type { UserContext } from '../core/context';
import { parseDocument, parseDocuments } from '../core/documents';
import { RefusalError } from '../core/RefusalError';
import { readSnapshots } from '../scores/readSnapshots';
import { buildAdvisorRequest } from './buildAdvisorRequest';

const RECENT_MESSAGE_COUNT = 8;

/** Asks the model, with the field's data and the caller's own thread. */
export async function generateAnswer(
  context: UserContext,
  field: Field,
  { agent, question, unitSystem }: CallableInput<typeof askAdvisorContract>,
): Promise<Pick<ChatMessage, 'text' | 'citations'>> {
  const [snapshots, planDocument, messageDocuments] = await Promise.all([
    readSnapshots(context, field),
    context.firestore.doc(getPlanPath(field.id)).get(),
    context.firestore
      .collection(`fields/${field.id}/chatMessages`)
      .where('userId', '==', context.userId)
      .where('agent', '==', agent)
      .orderBy('createdAtMs', 'desc')
      .limit(RECENT_MESSAGE_COUNT)
      .get(),
  ]);
  const citations = buildCitations(snapshots, unitSystem);
  const request = buildAdvisorRequest({
    agent,
    question,
    field,
    snapshots,
    citations,
    plan: parseDocument(planSchema, planDocument),
    recentMessages: parseDocuments(chatMessageSchema, messageDocuments),
    unitSystem,
    nowMs: context.getNowMs(),
  });

  const answer = extractCitations(await context.chatModel.generateText(request), citations);
  if (answer.text === '') {
    throw new RefusalError(MODEL_REFUSALS.invalidResponse, 'Answer contains only source tags');
  }
  return answer;
}
