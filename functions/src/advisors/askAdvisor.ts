import {
  chatMessageSchema,
  type askAdvisorContract,
  type ChatMessage,
} from '@domain/advisors/chat';
import type { CallableInput, CallableOutput } from '@domain/callable';
import type { Field } from '@domain/fields/field';

import type { UserContext } from '../core/context';
import { runWithinDailyQuota } from '../core/dailyQuota';
import { parseDocument } from '../core/documents';
import { requireFieldMember } from '../fields/fieldAccess';
import { CHAT_QUOTA, getChatQuota } from './chatQuota';
import { generateAnswer } from './generateAnswer';

type AdvisorInput = CallableInput<typeof askAdvisorContract>;
type AdvisorOutput = CallableOutput<typeof askAdvisorContract>;

function getMessageReferences({ firestore, userId }: UserContext, input: AdvisorInput) {
  const pathPrefix = `fields/${input.fieldId}/chatMessages/${userId}_${input.requestId}`;
  return {
    question: firestore.doc(`${pathPrefix}_question`),
    answer: firestore.doc(`${pathPrefix}_answer`),
  };
}

/** Stores the question and its answer in one transaction, so a failed call stores neither. */
async function createExchange(
  context: UserContext,
  field: Field,
  input: AdvisorInput,
): Promise<ChatMessage> {
  const content = await generateAnswer(context, field, input);
  const references = getMessageReferences(context, input);
  const question: ChatMessage = {
    id: references.question.id,
    requestId: input.requestId,
    userId: context.userId,
    agent: input.agent,
    role: 'user',
    text: input.question,
    citations: [],
    createdAtMs: context.getNowMs(),
  };
  // A thread is ordered by `createdAtMs`, so the answer directly follows its question.
  const answer: ChatMessage = {
    ...question,
    ...content,
    id: references.answer.id,
    role: 'agent',
    createdAtMs: question.createdAtMs + 1,
  };

  await context.firestore.runTransaction(async transaction => {
    // The field may have been deleted, or the caller removed, while the model was answering.
    await requireFieldMember(context, field.id, transaction);
    transaction.create(references.question, question);
    transaction.create(references.answer, answer);
  });
  return answer;
}

async function findStoredOutput(
  context: UserContext,
  input: AdvisorInput,
): Promise<AdvisorOutput | null> {
  const document = await getMessageReferences(context, input).answer.get();
  const answer = parseDocument(chatMessageSchema, document);
  return answer && { answer, ...(await getChatQuota(context)) };
}

export async function askAdvisor(
  context: UserContext,
  input: AdvisorInput,
): Promise<AdvisorOutput> {
  const field = await requireFieldMember(context, input.fieldId);
  const storedOutput = await findStoredOutput(context, input);
  if (storedOutput) return storedOutput;

  try {
    return await runWithinDailyQuota(context, CHAT_QUOTA, async remainingCount => ({
      answer: await createExchange(context, field, input),
      remainingCount,
    }));
  } catch (error) {
    // A retry can overlap the original call, and only one of them can create the messages.
    const concurrentOutput = await findStoredOutput(context, input);
    if (!concurrentOutput) throw error;
    return concurrentOutput;
  }
}
