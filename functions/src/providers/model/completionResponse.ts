import { z } from 'zod';

import { MODEL_REFUSALS } from '@domain/model/model';

import { RefusalError } from '../../core/RefusalError';

const FAILED_FINISH_REASONS = ['abort', 'error', 'repetition'];
const REASONING_PREFIX_PATTERN = /^[\s\S]*<\/think>/;

const completionSchema = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }).nullish(),
    }),
  ),
});

/** Returns the answer in the response body `completion`, without any inline reasoning. */
export function readCompletionText(completion: unknown): string {
  const choice = completionSchema.safeParse(completion).data?.choices[0];
  const finishReason = choice?.finish_reason ?? 'none';
  const detail = `finish_reason is ${finishReason}`;
  if (choice?.message?.refusal || finishReason === 'content_filter') {
    throw new RefusalError(MODEL_REFUSALS.refused, `Model refused the request; ${detail}`);
  }
  if (finishReason === 'length') {
    throw new RefusalError(MODEL_REFUSALS.truncated, 'Completion reached MODEL_TOKEN_LIMIT');
  }

  const text = choice?.message?.content?.replace(REASONING_PREFIX_PATTERN, '').trim();
  if (!text || FAILED_FINISH_REASONS.includes(finishReason)) {
    throw new RefusalError(MODEL_REFUSALS.invalidResponse, `Completion has no answer; ${detail}`);
  }
  return text;
}

/** Parses the JSON object in `text`, which a model may wrap in a Markdown fence. */
export function parseCompletionJson<Schema extends z.ZodType>(
  text: string,
  schema: Schema,
): z.output<Schema> {
  try {
    return schema.parse(JSON.parse(text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1)));
  } catch (error) {
    const detail = error instanceof z.ZodError ? 'does not match the schema' : 'is not JSON';
    throw new RefusalError(MODEL_REFUSALS.invalidResponse, `Completion ${detail}`);
  }
}
