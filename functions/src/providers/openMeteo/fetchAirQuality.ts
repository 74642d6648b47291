import { sort } from 'd3-array';
import { defineSecret } from 'firebase-functions/params';
import { z } from 'zod';

import { PAYLOAD_SCHEMAS, pollutantSchema } from '@domain/snapshots/payloads';
import { MINUTE_MS, SECOND_MS } from '@domain/time';

import { parseSettings } from '../../core/settings';
import { fetchJson, ProviderError } from '../http';
import type { Observation, Parcel } from '../parcel';
import { readThroughCache } from '../providerCache';
import type { ProviderContext } from '../providerContext';

export const OPEN_METEO_API_KEY_SECRET = defineSecret('OPEN_METEO_API_KEY');

/** A declared secret cannot be empty, so this value selects the free tier. */
const NO_API_KEY = 'none';

const settingsSchema = z.object({
  OPEN_METEO_URL: z.url().default('https://air-quality-api.open-meteo.com/v1/air-quality'),
  OPEN_METEO_API_KEY: z.string().default(NO_API_KEY),
});

const SUB_INDEX_VARIABLES = pollutantSchema.options.map(name => `us_aqi_${name}` as const);

const responseSchema = z.object({
  utc_offset_seconds: z.number(),
  current: z
    .object({ time: z.iso.datetime({ local: true }), us_aqi: z.number().nullable() })
    .catchall(z.number().nullable()),
});

const observationSchema = z.object({ payload: PAYLOAD_SCHEMAS.air, observedAtMs: z.number() });

function toObservation({ current, utc_offset_seconds }: z.infer<typeof responseSchema>) {
  const subIndexes = sort(
    pollutantSchema.options.flatMap(pollutant => {
      const usAqi = current[`us_aqi_${pollutant}`] ?? null;
      return usAqi === null ? [] : { pollutant, usAqi };
    }),
    subIndex => -subIndex.usAqi,
  );
  const [largestSubIndex] = subIndexes;
  // The model is global, so a missing value is an outage and no evidence about coverage.
  if (current.us_aqi === null || !largestSubIndex) {
    throw new ProviderError('invalid_response', `Open-Meteo has no index for ${current.time}`);
  }
  return {
    // `time` is local to the location and has no zone suffix.
    observedAtMs: Date.parse(`${current.time}Z`) - utc_offset_seconds * SECOND_MS,
    payload: { usAqi: current.us_aqi, mainPollutant: largestSubIndex.pollutant, subIndexes },
  };
}

export function fetchAirQuality(
  context: ProviderContext,
  { centroid: [longitude, latitude] }: Parcel,
  signal: AbortSignal,
): Promise<Observation<'air'>> {
  const settings = parseSettings(settingsSchema, context.getEnvironment());
  const url = settings.OPEN_METEO_URL;
  // 0.1 degrees is the finest grid of the model.
  const query = new URLSearchParams({
    latitude: latitude.toFixed(1),
    longitude: longitude.toFixed(1),
    current: ['us_aqi', ...SUB_INDEX_VARIABLES].join(','),
  });
  const key = `${url}?${query}`;
  if (settings.OPEN_METEO_API_KEY !== NO_API_KEY) query.set('apikey', settings.OPEN_METEO_API_KEY);

  const request = { provider: 'Open-Meteo', url, query, signal };
  const cachePolicy = { key, schema: observationSchema, maxAgeMs: 30 * MINUTE_MS };
  return readThroughCache(context, cachePolicy, async () =>
    toObservation(await fetchJson(context, request, responseSchema)),
  );
}
