import { sort } from 'd3-array';
import { z } from 'zod';

import { KG_PER_HA_PER_LB_PER_ACRE } from '@domain/format/units';
import { roundToDecimals } from '@domain/math';

import { parseSettings } from '../../core/settings';
import { fetchJson, ProviderError } from '../http';
import { ignoreProviderError } from '../optionalLookup';
import { getMidyearMs, isBelowResolution, type Observation, type Parcel } from '../parcel';
import type { ProviderContext } from '../providerContext';
import { createTableSchema } from '../tableSchema';
import { createPrimarySignal } from '../timeouts';

const settingsSchema = z.object({
  RAP_BASE_URL: z.url().default('https://us-central1-rap-data-365417.cloudfunctions.net'),
});

const RESOLUTION_METERS = 30;
const PIXEL_AREA_HA = 0.09;
const NODATA = -99;

const valueSchema = z
  .number()
  .nullable()
  .transform(value => value ?? NODATA);

/** Percent cover: annual and perennial forbs and grasses, shrubs, trees, litter, bare ground. */
const coverRowSchema = z.object({
  year: z.number(),
  AFG: valueSchema,
  PFG: valueSchema,
  SHR: valueSchema,
  TRE: valueSchema,
  LTR: valueSchema,
  BGR: valueSchema,
});
const coverSchema = z.object({
  properties: z.object({ cover: createTableSchema(coverRowSchema) }),
});

/** `HER` is the year's herbaceous growth in pounds per acre. */
const productionRowSchema = z.object({ year: z.number(), HER: valueSchema });
const productionSchema = z.object({
  properties: z.object({ production: createTableSchema(productionRowSchema) }),
});

/** Returns the years that have data, in ascending order. A null `year` requests all years. */
async function fetchAnnualRows(
  context: ProviderContext,
  { polygon, centroid, areaHa }: Parcel,
  year: number | null,
  signal: AbortSignal,
) {
  const baseUrl = parseSettings(settingsSchema, context.getEnvironment()).RAP_BASE_URL;
  const data = {
    type: 'Feature',
    geometry: areaHa < PIXEL_AREA_HA ? { type: 'Point', coordinates: centroid } : polygon,
    // The mask would silently exclude cropland, development and water from the mean.
    properties: { mask: false, year },
  };
  const request = { provider: 'RAP', method: 'POST', data, signal };
  const [cover, production] = await Promise.all([
    fetchJson(context, { ...request, url: `${baseUrl}/coverV3` }, coverSchema),
    fetchJson(context, { ...request, url: `${baseUrl}/productionV3` }, productionSchema),
  ]);

  const forageByYear = new Map(
    production.properties.production
      .filter(row => row.HER >= 0)
      .map(row => [row.year, Math.round(row.HER * KG_PER_HA_PER_LB_PER_ACRE)]),
  );
  return sort(cover.properties.cover, row => row.year)
    .filter(row => Object.values(row).every(value => value >= 0))
    .map(row => ({
      year: row.year,
      coverPercent: {
        perennial: roundToDecimals(row.PFG, 1),
        annual: roundToDecimals(row.AFG, 1),
        shrub: roundToDecimals(row.SHR, 1),
        tree: roundToDecimals(row.TRE, 1),
        litter: roundToDecimals(row.LTR, 1),
        bare: roundToDecimals(row.BGR, 1),
      },
      totalCoverPercent: roundToDecimals(Math.min(100, row.AFG + row.PFG + row.SHR + row.TRE), 1),
      forageKgPerHa: forageByYear.get(row.year) ?? null,
    }));
}

async function fetchLatestRow(context: ProviderContext, parcel: Parcel, signal: AbortSignal) {
  const previousYear = new Date(context.getNowMs()).getUTCFullYear() - 1;
  // Early in a year, the previous one is not published yet.
  const rows = await ignoreProviderError(fetchAnnualRows(context, parcel, previousYear, signal));
  return rows?.length ? rows : fetchAnnualRows(context, parcel, previousYear - 1, signal);
}

/** Returns cover and forage since 1986, or only the latest year when the history is too slow. */
export async function fetchVegetation(
  context: ProviderContext,
  parcel: Parcel,
  signal: AbortSignal,
): Promise<Observation<'vegetation'> | null> {
  const rows = await fetchAnnualRows(context, parcel, null, createPrimarySignal(signal)).catch(
    (error: unknown) => {
      if (!(error instanceof ProviderError) || error.failureCause !== 'timeout') throw error;
      return fetchLatestRow(context, parcel, signal);
    },
  );
  const latest = rows.at(-1);
  if (!latest) return null;
  return {
    observedAtMs: getMidyearMs(latest.year),
    payload: {
      ...latest,
      history: rows.map(({ coverPercent, ...totals }) => totals),
      isNeighborhoodEstimate: isBelowResolution(parcel, RESOLUTION_METERS),
    },
  };
}
