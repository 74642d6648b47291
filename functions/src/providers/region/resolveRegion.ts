import { z } from 'zod';

import type { Position } from '@domain/geo/position';
import { DAY_MS } from '@domain/time';

import { parseSettings } from '../../core/settings';
import { fetchJson } from '../http';
import { readThroughCache } from '../providerCache';
import type { ProviderContext } from '../providerContext';

const settingsSchema = z.object({
  GBIF_GEOCODER_URL: z.url().default('https://api.gbif.org/v1/geocode/reverse'),
});

const locationSchema = z.object({
  id: z.string(),
  type: z.string(),
  title: z.string().nullish(),
  isoCountryCode2Digit: z.string().nullish(),
  distance: z.number(),
});

const regionSchema = z.object({
  /** ISO 3166-1 alpha-2. */
  countryCode: z.string().nullable(),
  countryName: z.string().nullable(),
  stateName: z.string().nullable(),
  /** `code` is of WGSRPD level 3, such as "IOW"; `name` is of the level 4 unit inside it. */
  botanicalRegion: z.object({ code: z.string(), name: z.string() }).nullable(),
});
export type Region = z.infer<typeof regionSchema>;

function parseRegion(locations: z.infer<typeof locationSchema>[]): Region {
  // The response also lists neighboring regions.
  const nearestFirst = locations.toSorted((first, second) => first.distance - second.distance);
  const findNearest = (type: string) => nearestFirst.find(location => location.type === type);
  const country = findNearest('Political');
  const botanicalUnit = findNearest('WGSRPD');
  const code = botanicalUnit?.id.match(/^WGSRPD:([A-Z]{3})/)?.[1];

  return {
    countryCode: country?.isoCountryCode2Digit ?? null,
    countryName: country?.title ?? null,
    stateName: findNearest('GADM1')?.title ?? null,
    botanicalRegion: code && botanicalUnit.title ? { code, name: botanicalUnit.title } : null,
  };
}

/** Returns the regions that contain `position`, which is rounded to about 1 km. At sea, each is null. */
export function resolveRegion(
  context: ProviderContext,
  [longitude, latitude]: Position,
  signal: AbortSignal,
): Promise<Region> {
  const url = parseSettings(settingsSchema, context.getEnvironment()).GBIF_GEOCODER_URL;
  const query = new URLSearchParams({ lat: latitude.toFixed(2), lng: longitude.toFixed(2) });
  const cachePolicy = {
    key: `${url}?${query}`,
    schema: regionSchema,
    maxAgeMs: 90 * DAY_MS,
    staleIfErrorMs: 365 * DAY_MS,
  };
  return readThroughCache(context, cachePolicy, async () => {
    const request = { provider: 'GBIF geocoder', url, query, signal };
    return parseRegion(await fetchJson(context, request, z.array(locationSchema)));
  });
}
