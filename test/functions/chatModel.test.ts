import type { Request, Response } from 'express';
import { z } from 'zod';

import { buildCompletion } from '@dev/services/model/wireFormat';
import { MODEL_REFUSALS } from '@domain/model/model';
import type { Environment } from '@functions/core/settings';
import type { ChatRequest } from '@functions/providers/model/chatModel';

import { runWithModelServer } from '../support/modelServer';
import { expectRefusal } from '../support/refusals';

type Responder = (response: Response) => unknown;

const resultSchema = z.object({ count: z.number().max(10) });
const PHOTO_REQUEST: ChatRequest = {
  purpose: 'photo_identification',
  instructions: 'Count the birds.',
  turns: [{ role: 'user', text: 'How many?', jpegBytes: Buffer.from('jpeg') }],
};

const sendResult: Responder = response => response.json(buildCompletion({ count: 3 }));

/** Answers request n with `responders[n]`, and any further request with a valid result. */
function requestJson(responders: Responder[] = [], settings: Environment = {}) {
  const requests: Request[] = [];
  const result = runWithModelServer(
    (request, response) => {
      const respond = responders[requests.length] ?? sendResult;
      requests.push(request);
      respond(response);
    },
    chatModel => chatModel.generateJson(PHOTO_REQUEST, resultSchema),
    settings,
  );
  return { result, requests };
}

async function captureRequest(settings: Environment = {}) {
  const { result, requests } = requestJson([], settings);
  await result;
  return requests[0];
}

test('authenticates with MODEL_API_KEY at the configured address', async () => {
  const request = await captureRequest({ MODEL_API_KEY: 'test-key' });

  expect(request?.path).toBe('/v1/chat/completions');
  expect(request?.headers.authorization).toBe('Bearer test-key');
});

test('sends an image as a data URI to the vision model', async () => {
  const request = await captureRequest({ MODEL_VISION_NAME: 'vision-model' });

  expect(request?.body).toMatchObject({
    model: 'vision-model',
    messages: [
      { role: 'system' },
      {
        role: 'user',
        content: [
          { type: 'image_url', image_url: { url: 'data:image/jpeg;base64,anBlZw==' } },
          { type: 'text', text: 'How many?' },
        ],
      },
    ],
  });
});

test('requests strict structured output by default', async () => {
  const request = await captureRequest();

  expect(request?.body).toHaveProperty('response_format.json_schema', {
    name: 'photo_identification',
    strict: true,
    schema: {
      type: 'object',
      properties: { count: { type: 'number', maximum: 10 } },
      required: ['count'],
      additionalProperties: false,
    },
  });
});

test('states the schema only in the prompt when MODEL_JSON_MODE is prompt', async () => {
  const request = await captureRequest({ MODEL_JSON_MODE: 'prompt' });

  expect(request?.body).not.toHaveProperty('response_format');
  expect(request?.body).toHaveProperty('messages.0.content', expect.stringContaining('"count"'));
});

test('sends the token limit under the configured field name', async () => {
  const request = await captureRequest({ MODEL_TOKEN_LIMIT_FIELD: 'max_completion_tokens' });

  expect(request?.body).toHaveProperty('max_completion_tokens', 2000);
  expect(request?.body).not.toHaveProperty('max_tokens');
});

test.each([
  ['a Markdown fence', '```json\n{"count": 7}\n```'],
  ['a reasoning block', '<think>Maybe {"count": 1}?</think>\n{"count": 7}'],
])('reads JSON that comes with %s', async (_wrapper, content) => {
  const { result } = requestJson([response => response.json(buildCompletion(content))]);

  expect(await result).toEqual({ count: 7 });
});

test('returns text without its reasoning block', async () => {
  const text = await runWithModelServer(
    (_request, response) => response.json(buildCompletion('<think>Hmm.</think>\nThree birds.')),
    chatModel => chatModel.generateText(PHOTO_REQUEST),
  );

  expect(text).toBe('Three birds.');
});

test.each<[string, Responder]>([
  ['HTTP 503', response => response.set('retry-after', '0').sendStatus(503)],
  ['a dropped connection', response => response.destroy()],
  ['an HTML body', response => response.send('<html>Sign in</html>')],
  ['a result outside the schema', response => response.json(buildCompletion({ count: 94 }))],
])('retries after %s', async (_failure, respond) => {
  expect(await requestJson([respond]).result).toEqual({ count: 3 });
});

test('does not retry after HTTP 401', async () => {
  const { result } = requestJson([response => response.sendStatus(401)]);

  await expectRefusal(result, MODEL_REFUSALS.unavailable);
});

test('does not wait for a long Retry-After', async () => {
  const { result } = requestJson([response => response.set('retry-after', '45').sendStatus(429)]);

  await expectRefusal(result, MODEL_REFUSALS.rateLimited);
});

test('times out when the response body stalls', async () => {
  const { result } = requestJson([response => response.type('json').write('{"choices":')], {
    MODEL_TIMEOUT_MS: '200',
  });

  await expectRefusal(result, MODEL_REFUSALS.timeout);
});
