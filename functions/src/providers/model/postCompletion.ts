import { setTimeout as sleep } from 'node:timers/promises';

import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { MODEL_REFUSALS } from '@domain/model/model';
import { SECOND_MS } from '@domain/time';

import { RefusalError } from '../../core/RefusalError';
import { PURPOSE_HEADER, type ChatPurpose } from './chatModel';
import type { CompletionBody } from './completionRequest';
import type { ModelSettings } from './modelSettings';

const DEFAULT_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 10 * SECOND_MS;

export interface CompletionCall {
  settings: ModelSettings;
  purpose: ChatPurpose;
  body: CompletionBody;
  deadlineMs: number;
}

/** The client's error for a response; an error without these fields is a failed connection. */
const httpErrorSchema = z.object({ status: z.number(), headers: z.custom<Headers>() });

function parseRetryAfterMs(header: string | null | undefined): number {
  if (!header) return DEFAULT_RETRY_DELAY_MS;
  const seconds = Number(header);
  return Number.isNaN(seconds) ? Date.parse(header) - Date.now() : seconds * SECOND_MS;
}

/** Returns null when `error` is permanent, or when the delay does not fit before `deadlineMs`. */
function getRetryDelayMs(error: unknown, deadlineMs: number): number | null {
  const response = httpErrorSchema.safeParse(error).data;
  const isTransient = !response || [408, 429].includes(response.status) || response.status >= 500;
  const delayMs = Math.max(0, parseRetryAfterMs(response?.headers.get('retry-after')));
  const canWait = delayMs <= MAX_RETRY_DELAY_MS && Date.now() + delayMs < deadlineMs;
  return isTransient && canWait ? delayMs : null;
}

function toRefusalError(error: unknown, signal: AbortSignal): RefusalError {
  if (signal.aborted) {
    return new RefusalError(MODEL_REFUSALS.timeout, 'Model request exceeded MODEL_TIMEOUT_MS');
  }
  const status = httpErrorSchema.safeParse(error).data?.status;
  return new RefusalError(
    status === 429 ? MODEL_REFUSALS.rateLimited : MODEL_REFUSALS.unavailable,
    status ? `Model server responded with HTTP ${status}` : 'Model server is unreachable',
  );
}

/** Returns the unvalidated response body. A transient failure is retried once. */
export async function postCompletion({
  settings,
  purpose,
  body,
  deadlineMs,
}: CompletionCall): Promise<unknown> {
  const { OpenAI } = await import('openai');
  // The client's own timeout excludes the response body, and its retries ignore the signal.
  const signal = AbortSignal.timeout(Math.max(0, deadlineMs - Date.now()));
  const client = new OpenAI({
    baseURL: settings.MODEL_BASE_URL,
    apiKey: settings.MODEL_API_KEY,
    organization: null,
    project: null,
    maxRetries: 0,
    defaultHeaders: { [PURPOSE_HEADER]: purpose },
  });
  const sendRequest = () => client.chat.completions.create(body, { signal });

  try {
    return await sendRequest().catch(async (error: unknown) => {
      const delayMs = getRetryDelayMs(error, deadlineMs);
      if (delayMs === null) throw error;
      await sleep(delayMs);
      return sendRequest();
    });
  } catch (error) {
    const refusalError = toRefusalError(error, signal);
    logger.error(refusalError.message, { purpose });
    throw refusalError;
  }
}
