import type { RequestHandler } from 'express';

import type { Environment } from '@functions/core/settings';
import type { ChatModel } from '@functions/providers/model/chatModel';
import { createOpenAiChatModel } from '@functions/providers/model/openAiChatModel';

import { runWithLocalServer } from './localServer';

/** Gives `operation` the production chat model, pointed at a local server that runs `handler`. */
export function runWithModelServer<Result>(
  handler: RequestHandler,
  operation: (chatModel: ChatModel) => Promise<Result>,
  settings: Environment = {},
): Promise<Result> {
  return runWithLocalServer(handler, baseUrl => {
    const environment = { MODEL_BASE_URL: `${baseUrl}/v1`, MODEL_NAME: 'text-model', ...settings };
    return operation(createOpenAiChatModel(() => environment));
  });
}
