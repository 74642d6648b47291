import { setTimeout as sleep } from 'node:timers/promises';

import { z } from 'zod';

import type { PlaceMatch } from '@domain/fields/placeSearch';
import { DAY_MS, SECOND_MS } from '@domain/time';

import { parseSettings } from '../../core/settings';
import { fetchJson } from '../http';
import { readThroughCache } from '../providerCache';
import type { ProviderContext } from '../providerContext';
import { reserveRequestSlot } from './requestSlot';

const TIMEOUT_MS = 10 * SECOND_MS;
const CACHE_MAX_AGE_MS = 30 * DAY_MS;

const settingsSchema = z.object({
  NOMINATIM_BASE_URL: z.url().default('https://nominatim.openstreetmap.org'),
});

const degreesSchema = z.coerce.number();
const responseSchema = z.array(
  z.object({
    display_name: z.string(),
    boundingbox: z.tuple([degreesSchema, degreesSchema, degreesSchema, degreesSchema]),
  }),
);

function toPlaceMatch(result: z.infer<typeof responseSchema>[number]): PlaceMatch {
  const [south, north, west, east] = result.boundingbox;
  const parts = result.display_name.split(', ');
  // A house number is a part of its own: "135, Pilkington Avenue, Birmingham".
  const namePartCount = /^\d+\w?$/.test(parts[0] ?? '') ? 2 : 1;
  return {
    name: parts.slice(0, namePartCount).join(' '),
    address: parts.slice(namePartCount).join(', '),
    bounds: [west, south, east, north],
  };
}

export async function searchNominatim(
  context: ProviderContext,
  text: string,
): Promise<PlaceMatch[]> {
  const baseUrl = parseSettings(settingsSchema, context.getEnvironment()).NOMINATIM_BASE_URL;
  const url = `${baseUrl}/search`;
  const query = new URLSearchParams({
    q: text.toLowerCase(),
    format: 'jsonv2',
    limit: '5',
    'accept-language': 'en',
  });
  const results = await readThroughCache(
    context,
    { key: `${url}?${query}`, schema: responseSchema, maxAgeMs: CACHE_MAX_AGE_MS },
    async () => {
      await sleep(await reserveRequestSlot(context, baseUrl));
      const signal = AbortSignal.timeout(TIMEOUT_MS);
      return fetchJson(context, { provider: 'Nominatim', url, query, signal }, responseSchema);
    },
  );
  return results.map(toPlaceMatch);
}
