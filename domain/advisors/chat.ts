import { z } from 'zod';

import { defineContract, idSchema } from '../callable';
import { unitSystemSchema } from '../format/units';
import { MODEL_CALLABLE_TIMEOUT_SECONDS } from '../model/model';
import { defineRefusal } from '../refusal';
import { snapshotKindSchema } from '../snapshots/payloads';
import { agentSchema } from './agent';

export const DAILY_MESSAGE_LIMIT = 50;
export const MAX_QUESTION_LENGTH = 1000;

/** A snapshot as the model saw it. The snapshot itself is overwritten by the next refresh. */
const citationSchema = z.object({
  snapshotId: z.string(),
  kind: snapshotKindSchema,
  source: z.string(),
  /** The day, year or period that the value describes. */
  date: z.string(),
  value: z.string(),
  meaning: z.string(),
  facts: z.array(z.object({ label: z.string(), value: z.string() })),
});
export type Citation = z.infer<typeof citationSchema>;

/** `fields/{fieldId}/chatMessages/{messageId}`. A thread is one `userId` and one `agent`. */
export const chatMessageSchema = z.object({
  id: z.string(),
  /** Shared by a question and its answer. */
  requestId: z.string(),
  userId: z.string(),
  agent: agentSchema,
  role: z.enum(['user', 'agent']),
  /** Plain text from the user; Markdown from the agent. */
  text: z.string(),
  citations: z.array(citationSchema),
  createdAtMs: z.number(),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export const questionSchema = z.string().trim().min(1).max(MAX_QUESTION_LENGTH);

export const askAdvisorContract = defineContract({
  name: 'askAdvisor',
  input: z.object({
    fieldId: idSchema,
    agent: agentSchema,
    /** Repeating an answered request returns the stored answer and is not counted. */
    requestId: idSchema,
    question: questionSchema,
    unitSystem: unitSystemSchema,
  }),
  output: z.object({ answer: chatMessageSchema, remainingCount: z.number() }),
  timeoutSeconds: MODEL_CALLABLE_TIMEOUT_SECONDS,
});

export const getChatQuotaContract = defineContract({
  name: 'getChatQuota',
  input: z.object({}),
  output: z.object({ remainingCount: z.number() }),
});

export const CHAT_REFUSALS = {
  dailyLimit: defineRefusal(
    'resource-exhausted',
    'chat_daily_limit',
    `You’ve used today’s ${DAILY_MESSAGE_LIMIT} messages.`,
  ),
};
