import { z } from 'zod';

import type { FakePrompt } from '@test/fakes/model/fakePrompt';

const DATA_URI_PREFIX = 'data:image/jpeg;base64,';

const textContentSchema = z.string().transform(text => ({ text, imageBytes: null }));
const imageContentSchema = z
  .tuple([
    z.object({ image_url: z.object({ url: z.string().startsWith(DATA_URI_PREFIX) }) }),
    z.object({ text: z.string() }),
  ])
  .transform(([{ image_url }, { text }]) => ({
    text,
    imageBytes: Buffer.from(image_url.url.slice(DATA_URI_PREFIX.length), 'base64'),
  }));
const bodySchema = z.object({
  messages: z.array(z.object({ content: z.union([textContentSchema, imageContentSchema]) })),
});

export function parsePrompt(body: unknown): FakePrompt {
  const [systemMessage, ...turns] = bodySchema.parse(body).messages;
  const lastTurn = turns.at(-1);
  if (!systemMessage || !lastTurn)
    throw new Error('messages must hold a system and a user message');
  return {
    instructions: systemMessage.content.text,
    userText: lastTurn.content.text,
    imageBytes: lastTurn.content.imageBytes,
  };
}

/** Returns a response body whose content is `answer`, serialized when it is an object. */
export function buildCompletion(answer: string | object, finishReason = 'stop') {
  const content = typeof answer === 'string' ? answer : JSON.stringify(answer);
  return {
    object: 'chat.completion',
    choices: [{ index: 0, finish_reason: finishReason, message: { role: 'assistant', content } }],
  };
}
