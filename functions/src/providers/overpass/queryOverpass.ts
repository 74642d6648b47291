import pLimit from 'p-limit';
import { z } from 'zod';

import { DAY_MS } from '@domain/time';

import { parseSettings } from '../../core/settings';
import { fetchJson, ProviderError } from '../http';
import { readThroughCache } from '../providerCache';
import type { ProviderContext } from '../providerContext';

const settingsSchema = z.object({
  OVERPASS_URL: z.url().default('https://overpass-api.de/api/interpreter'),
});

// The usage policy forbids parallel requests from one client.
const runSerially = pLimit(1);

/**
 * Runs the Overpass QL `query`, which must select `[out:json]`. The result is cached by the query
 * text, so round its coordinates. `elementSchema` also parses the cached copy: use no transform.
 */
export async function queryOverpass<Element>(
  context: ProviderContext,
  query: string,
  elementSchema: z.ZodType<Element>,
  signal: AbortSignal,
): Promise<{ elements: Element[]; observedAtMs: number }> {
  const url = parseSettings(settingsSchema, context.getEnvironment()).OVERPASS_URL;
  const schema = z.object({
    osm3s: z.object({ timestamp_osm_base: z.iso.datetime() }),
    elements: z.array(elementSchema),
    remark: z.string().optional(),
  });
  const data = new URLSearchParams({ data: query });
  const request = { provider: 'Overpass', url, method: 'POST', data, signal };

  const { elements, osm3s } = await readThroughCache(
    context,
    { key: `${url}?${data}`, schema, maxAgeMs: 7 * DAY_MS, staleIfErrorMs: 60 * DAY_MS },
    async () => {
      const body = await runSerially(() => fetchJson(context, request, schema));
      // An aborted query has HTTP 200 and empty or partial `elements`.
      if (body.remark?.startsWith('runtime error')) {
        const failureCause = body.remark.includes('timed out') ? 'timeout' : 'provider_error';
        throw new ProviderError(failureCause, `Overpass reported ${body.remark}`);
      }
      return body;
    },
  );
  return { elements, observedAtMs: Date.parse(osm3s.timestamp_osm_base) };
}
