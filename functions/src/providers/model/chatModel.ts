import { defineSecret } from 'firebase-functions/params';
import type { z } from 'zod';

/** Every function that calls the chat model lists this in its `secrets` option. */
export const MODEL_API_KEY_SECRET = defineSecret('MODEL_API_KEY');

/** Names the purpose of each request, so that a gateway can meter or route by it. */
export const PURPOSE_HEADER = 'X-Wildacre-Purpose';

export const CHAT_PURPOSES = [
  'advisor_answer',
  'photo_identification',
  'species_description',
] as const;
export type ChatPurpose = (typeof CHAT_PURPOSES)[number];

export type ChatTurn =
  { role: 'user'; text: string; jpegBytes?: Buffer } | { role: 'assistant'; text: string };

export interface ChatRequest {
  purpose: ChatPurpose;
  /** The system message. Text from users belongs in `turns`. */
  instructions: string;
  /** Roles must alternate, starting and ending with `user`: some servers reject any other order. */
  turns: ChatTurn[];
}

/** Each method rejects with a `RefusalError`: one of `MODEL_REFUSALS`, or `notConfigured`. */
export interface ChatModel {
  generateText: (request: ChatRequest) => Promise<string>;
  /** Every property of `schema` must be required: strict structured output has no optional ones. */
  generateJson: <Schema extends z.ZodObject>(
    request: ChatRequest,
    schema: Schema,
  ) => Promise<z.output<Schema>>;
}
