import { group, range } from 'd3-array';
import { z } from 'zod';

import { wrapPosition } from '@domain/geo/polygon';
import type { Bounds } from '@domain/geo/position';
import { HOUR_MS } from '@domain/time';

import { parseSettings } from '../../core/settings';
import { fetchBytes } from '../http';
import { readThroughCache } from '../providerCache';
import type { ProviderContext } from '../providerContext';
import { detectionSchema, parseDetectionFile } from './detectionFile';

const settingsSchema = z.object({
  FIRMS_BASE_URL: z.url().default('https://firms.modaps.eosdis.nasa.gov/data/active_fire'),
});

export const DETECTION_FEEDS = {
  unitedStates: { fileSuffix: 'USA_contiguous_and_Hawaii_7d', windowHours: 7 * 24 },
  global: { fileSuffix: 'Global_24h', windowHours: 24 },
};
type DetectionFeed = (typeof DETECTION_FEEDS)['global'];

/** NOAA-20 and NOAA-21. Suomi NPP stopped delivering in November 2026. */
const SATELLITE_FILE_PREFIXES = [
  'noaa-20-viirs-c2/csv/J1_VIIRS_C2',
  'noaa-21-viirs-c2/csv/J2_VIIRS_C2',
];

/** A global file can exceed Firestore's 1 MiB document limit, so it is cached by latitude band. */
const BAND_DEGREES = 30;
const BAND_COUNT = 180 / BAND_DEGREES;

const detectionListSchema = z.object({
  detections: z.array(detectionSchema),
  retrievedAtMs: z.number(),
});
type DetectionList = z.infer<typeof detectionListSchema>;

/** Downloads in progress by URL, which concurrent requests of one instance share. */
const pendingDownloads = new Map<string, Promise<(bandIndex: number) => DetectionList>>();

function getBandIndex(latitude: number): number {
  return Math.min(Math.floor((latitude + 90) / BAND_DEGREES), BAND_COUNT - 1);
}

function readBand(
  context: ProviderContext,
  url: string,
  bandIndex: number,
  load: () => Promise<DetectionList>,
): Promise<DetectionList> {
  const cachePolicy = {
    key: `${url}#${bandIndex}`,
    schema: detectionListSchema,
    maxAgeMs: HOUR_MS,
    staleIfErrorMs: 2 * HOUR_MS,
  };
  return readThroughCache(context, cachePolicy, load);
}

/** Downloads the file at `url`, caches every band, and returns a function that selects one. */
async function downloadBands(context: ProviderContext, url: string, signal: AbortSignal) {
  const body = await fetchBytes(context, { provider: 'FIRMS', url, signal });
  const retrievedAtMs = context.getNowMs();
  const bands = group(parseDetectionFile(body.toString()), ([, latitude]) =>
    getBandIndex(latitude),
  );
  const getBand = (index: number) => ({ detections: bands.get(index) ?? [], retrievedAtMs });
  await Promise.all(
    range(BAND_COUNT).map(index =>
      readBand(context, url, index, () => Promise.resolve(getBand(index))),
    ),
  );
  return getBand;
}

function fetchBand(context: ProviderContext, url: string, bandIndex: number, signal: AbortSignal) {
  return readBand(context, url, bandIndex, async () => {
    const download =
      pendingDownloads.get(url) ??
      downloadBands(context, url, signal).finally(() => pendingDownloads.delete(url));
    pendingDownloads.set(url, download);
    const getBand = await download;
    return getBand(bandIndex);
  });
}

/** Returns both satellites' detections within `bounds`, and the time of the oldest download. */
export async function fetchDetections(
  context: ProviderContext,
  feed: DetectionFeed,
  [west, south, east, north]: Bounds,
  signal: AbortSignal,
): Promise<DetectionList> {
  const baseUrl = parseSettings(settingsSchema, context.getEnvironment()).FIRMS_BASE_URL;
  const bands = await Promise.all(
    SATELLITE_FILE_PREFIXES.flatMap(prefix =>
      range(getBandIndex(south), getBandIndex(north) + 1).map(bandIndex =>
        fetchBand(context, `${baseUrl}/${prefix}_${feed.fileSuffix}.csv`, bandIndex, signal),
      ),
    ),
  );
  const detections = bands
    .flatMap(band => band.detections)
    .filter(detection => {
      const [longitude, latitude] = wrapPosition([detection[0], detection[1]], (west + east) / 2);
      return longitude >= west && longitude <= east && latitude >= south && latitude <= north;
    });
  return { detections, retrievedAtMs: Math.min(...bands.map(band => band.retrievedAtMs)) };
}
