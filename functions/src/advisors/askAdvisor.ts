import {
  chatMessageSchema,
  type askAdvisorContract,
  type ChatMessage,
} from '@domain/advisors/chat';
import type { CallableInput, CallableOutput } from '@domain/callable';

import type { UserContext } from '../core/context';
import { runWithinDailyQuota } from '../core/dailyQuota';
import { parseDocument } from '../core/documents';
import { requireFieldMember } from '../fields/fieldAccess';
import { CHAT_QUOTA, getChatQuota } from './chatQuota';
import { generateAnswer } from './generateAnswer';

/** Stores a question together with its answer, so a failed call leaves nothing behind. */
export async function askAdvisor(
  context: UserContext,
  input: CallableInput<typeof askAdvisorContract>,
): Promise<CallableOutput<typeof askAdvisorContract>> {
  const { firestore, userId } = context;
  const { fieldId, agent, requestId } = input;
  const field = await requireFieldMember(context, fieldId);
  const messages = firestore.collection(`fields/${fieldId}/chatMessages`);
  const answerId = `${userId}_${requestId}_answer`;

  const storedAnswer = parseDocument(chatMessageSchema, await messages.doc(answerId).get());
  if (storedAnswer) return { answer: storedAnswer, ...(await getChatQuota(context)) };

  return runWithinDailyQuota(context, CHAT_QUOTA, async remainingCount => {
    const content = await generateAnswer(context, field, input);
    const question: ChatMessage = {
      id: `${userId}_${requestId}_question`,
      requestId,
      userId,
      agent,
      role: 'user',
      text: input.question,
      citations: [],
      createdAtMs: context.getNowMs(),
    };
    // A thread is ordered by `createdAtMs`, so the answer directly follows its question.
    const answer: ChatMessage = {
      ...question,
      ...content,
      id: answerId,
      role: 'agent',
      createdAtMs: question.createdAtMs + 1,
    };

    await firestore.runTransaction(async transaction => {
      // The field may have been deleted, or the caller removed, while the model was answering.
      await requireFieldMember(context, fieldId, transaction);
      transaction.create(messages.doc(question.id), question);
      transaction.create(messages.doc(answer.id), answer);
    });
    return { answer, remainingCount };
  });
}
