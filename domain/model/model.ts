import { defineRefusal } from '../refusal';

/** The `timeoutSeconds` of every callable that waits for the chat model. */
export const MODEL_CALLABLE_TIMEOUT_SECONDS = 180;

export const MODEL_REFUSALS = {
  timeout: defineRefusal(
    'deadline-exceeded',
    'model_timeout',
    'The AI took too long to answer. Please try again.',
  ),
  refused: defineRefusal(
    'failed-precondition',
    'model_refused',
    'The AI declined to answer this request.',
  ),
  truncated: defineRefusal(
    'unavailable',
    'model_truncated',
    'The AI’s answer was cut off. Please try again.',
  ),
  invalidResponse: defineRefusal(
    'unavailable',
    'model_invalid_response',
    'The AI sent an answer we couldn’t read. Please try again.',
  ),
  rateLimited: defineRefusal(
    'resource-exhausted',
    'model_rate_limited',
    'The AI is busy right now. Try again in a minute.',
  ),
  unavailable: defineRefusal(
    'unavailable',
    'model_unavailable',
    'The AI isn’t available right now. Please try again later.',
  ),
};
