import type {
  ChatCompletionCreateParamsNonStreaming,
  ChatCompletionMessageParam,
} from 'openai/resources/chat/completions';
import { z } from 'zod';

import type { ChatRequest, ChatTurn } from './chatModel';
import type { ModelSettings } from './modelSettings';

export type CompletionBody = ChatCompletionCreateParamsNonStreaming;

function buildMessage(turn: ChatTurn): ChatCompletionMessageParam {
  if (turn.role === 'assistant' || !turn.jpegBytes) return { role: turn.role, content: turn.text };
  const url = `data:image/jpeg;base64,${turn.jpegBytes.toString('base64')}`;
  return {
    role: 'user',
    content: [
      { type: 'image_url', image_url: { url } },
      { type: 'text', text: turn.text },
    ],
  };
}

export function buildTextBody(settings: ModelSettings, request: ChatRequest): CompletionBody {
  const { MODEL_NAME, MODEL_VISION_NAME = MODEL_NAME } = settings;
  const hasImage = request.turns.some(turn => turn.role === 'user' && turn.jpegBytes);
  return {
    model: hasImage ? MODEL_VISION_NAME : MODEL_NAME,
    [settings.MODEL_TOKEN_LIMIT_FIELD]: settings.MODEL_TOKEN_LIMIT,
    messages: [
      { role: 'system', content: request.instructions },
      ...request.turns.map(buildMessage),
    ],
  };
}

export function buildJsonBody(
  settings: ModelSettings,
  request: ChatRequest,
  resultSchema: z.ZodObject,
): CompletionBody {
  const { $schema: _dialect, ...schema } = z.toJSONSchema(resultSchema);
  // Some servers ignore `response_format`, and others never show it to the model.
  const instructions = `${request.instructions}\n\nReply with only a JSON object that matches this JSON Schema:\n${JSON.stringify(schema)}`;
  const responseFormats = {
    json_schema: {
      type: 'json_schema',
      json_schema: { name: request.purpose, strict: true, schema },
    },
    json_object: { type: 'json_object' },
    prompt: undefined,
  } as const;
  return {
    ...buildTextBody(settings, { ...request, instructions }),
    response_format: responseFormats[settings.MODEL_JSON_MODE],
  };
}
