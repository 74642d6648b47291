import { MODEL_REFUSALS } from '@domain/model/model';

import { RefusalError } from '../../core/RefusalError';
import type { Environment } from '../../core/settings';
import type { ChatModel, ChatPurpose } from './chatModel';
import { buildJsonBody, buildTextBody, type CompletionBody } from './completionRequest';
import { parseCompletionJson, readCompletionText } from './completionResponse';
import { parseModelSettings, type ModelSettings } from './modelSettings';
import { postCompletion, type CompletionCall } from './postCompletion';

async function fetchCompletionText(call: CompletionCall): Promise<string> {
  return readCompletionText(await postCompletion(call));
}

function isInvalidResponse(error: unknown): boolean {
  return error instanceof RefusalError && error.refusal === MODEL_REFUSALS.invalidResponse;
}

/** A client for any server that speaks the OpenAI chat completions protocol. */
export function createOpenAiChatModel(getEnvironment: () => Environment): ChatModel {
  function createCall(
    purpose: ChatPurpose,
    buildBody: (settings: ModelSettings) => CompletionBody,
  ): CompletionCall {
    const settings = parseModelSettings(getEnvironment());
    const deadlineMs = Date.now() + settings.MODEL_TIMEOUT_MS;
    return { settings, purpose, deadlineMs, body: buildBody(settings) };
  }

  return {
    async generateText(request) {
      const call = createCall(request.purpose, settings => buildTextBody(settings, request));
      return await fetchCompletionText(call);
    },

    async generateJson(request, schema) {
      const call = createCall(request.purpose, settings =>
        buildJsonBody(settings, request, schema),
      );
      const fetchResult = async () => parseCompletionJson(await fetchCompletionText(call), schema);
      try {
        return await fetchResult();
      } catch (error) {
        // Sampling is random, so a second completion is usually well formed.
        if (isInvalidResponse(error)) return fetchResult();
        throw error;
      }
    },
  };
}
