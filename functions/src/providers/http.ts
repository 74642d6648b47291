import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import { z } from 'zod';

import type { FailureCause } from '@domain/snapshots/snapshot';

import type { FunctionDependencies } from '../core/context';
import { parseSettings } from '../core/settings';

/** A failed request to an outside service. Its message never holds the URL, which may hold a key. */
export class ProviderError extends Error {
  constructor(
    readonly failureCause: FailureCause,
    message: string,
    readonly httpStatus?: number,
  ) {
    super(message);
    this.name = 'ProviderError';
  }
}

export interface ProviderRequest extends Pick<AxiosRequestConfig<unknown>, 'method' | 'data'> {
  /** Names the service in error messages. */
  provider: string;
  url: string;
  query?: URLSearchParams;
  headers?: Record<string, string>;
  signal: AbortSignal;
}

type HttpContext = Pick<FunctionDependencies, 'getEnvironment'>;

const MAX_RESPONSE_BYTES = 64 * 1024 * 1024;

const settingsSchema = z.object({ OPERATOR_EMAIL: z.email() });

/** GBIF, Overpass and Nominatim require a User-Agent with a contact address. */
function getUserAgent(context: HttpContext): string {
  return `Wildacre/1.0 (${parseSettings(settingsSchema, context.getEnvironment()).OPERATOR_EMAIL})`;
}

function toProviderError({ provider, signal }: ProviderRequest, error: unknown): ProviderError {
  if (signal.aborted) return new ProviderError('timeout', `${provider} timed out`);

  const status = isAxiosError(error) ? error.response?.status : undefined;
  if (status === undefined) return new ProviderError('unreachable', `${provider} is unreachable`);

  const failureCause = status === 429 ? 'rate_limited' : 'provider_error';
  return new ProviderError(failureCause, `${provider} responded with HTTP ${status}`, status);
}

export async function fetchBytes(context: HttpContext, request: ProviderRequest): Promise<Buffer> {
  const headers = { 'User-Agent': getUserAgent(context), ...request.headers };
  try {
    const response = await axios.request<Buffer>({
      url: request.url,
      method: request.method,
      params: request.query,
      data: request.data,
      signal: request.signal,
      headers,
      responseType: 'arraybuffer',
      maxContentLength: MAX_RESPONSE_BYTES,
    });
    return response.data;
  } catch (error) {
    throw toProviderError(request, error);
  }
}

export async function fetchJson<Schema extends z.ZodType>(
  context: HttpContext,
  request: ProviderRequest,
  schema: Schema,
): Promise<z.output<Schema>> {
  const body = await fetchBytes(context, request);
  try {
    return schema.parse(JSON.parse(body.toString()));
  } catch (error) {
    const detail = error instanceof z.ZodError ? z.prettifyError(error).slice(0, 200) : 'not JSON';
    throw new ProviderError(
      'invalid_response',
      `${request.provider} sent an invalid body: ${detail}`,
    );
  }
}
