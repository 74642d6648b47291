import { z } from 'zod';

import { DAY_MS } from '@domain/time';

import { getMidyearMs, type Observation, type Parcel } from '../parcel';
import type { ProviderContext } from '../providerContext';
import {
  getSolarCellCenter,
  getWeatherCellCenter,
  POWER_FILL_VALUE,
  queryPower,
} from './powerClient';

// prettier-ignore
export const MONTHS = [
  'JAN', 'FEB', 'MAR', 'APR', 'MAY', 'JUN', 'JUL', 'AUG', 'SEP', 'OCT', 'NOV', 'DEC',
] as const;
const DAYS_PER_YEAR = 365.25;
/** Matches "(January 2001 - December 2025)". */
const PERIOD_PATTERN = /(\d{4}) - \w+ (\d{4})/;
const CACHE_LIFETIME = { maxAgeMs: 90 * DAY_MS, staleIfErrorMs: 365 * DAY_MS };

/** Daily means by month. `ANN` is the daily mean of the whole year. */
const meansSchema = z.record(z.enum([...MONTHS, 'ANN']), z.number());

const solarSchema = z.object({
  header: z.object({ range: z.string().regex(PERIOD_PATTERN) }),
  // The AG community reports the same parameter in MJ, 3.6 times the number.
  parameters: z.object({ ALLSKY_SFC_SW_DWN: z.object({ units: z.literal('kW-hr/m^2/day') }) }),
  properties: z.object({ parameter: z.object({ ALLSKY_SFC_SW_DWN: meansSchema }) }),
});

const climateSchema = z.object({
  parameters: z.object({
    PRECTOTCORR: z.object({ units: z.literal('mm/day') }),
    T2M: z.object({ units: z.literal('C') }),
  }),
  properties: z.object({ parameter: z.object({ PRECTOTCORR: meansSchema, T2M: meansSchema }) }),
});

export async function fetchSolar(
  context: ProviderContext,
  { centroid }: Parcel,
  signal: AbortSignal,
): Promise<Observation<'solar'> | null> {
  const { header, properties } = await queryPower(context, {
    ...CACHE_LIFETIME,
    temporalLevel: 'climatology',
    cellCenter: getSolarCellCenter(centroid),
    parameters: { parameters: 'ALLSKY_SFC_SW_DWN', community: 'RE' },
    schema: solarSchema,
    signal,
  });
  const irradiance = properties.parameter.ALLSKY_SFC_SW_DWN;
  if (Object.values(irradiance).includes(POWER_FILL_VALUE)) return null;

  const [, startYear, endYear] = PERIOD_PATTERN.exec(header.range) ?? [];
  return {
    observedAtMs: getMidyearMs(Number(endYear)),
    payload: {
      annualKwhPerM2PerDay: irradiance.ANN,
      monthlyKwhPerM2PerDay: MONTHS.map(month => irradiance[month]),
      startYear: Number(startYear),
      endYear: Number(endYear),
    },
  };
}

export async function fetchClimate(
  context: ProviderContext,
  { centroid }: Parcel,
  signal: AbortSignal,
): Promise<{ annualPrecipitationMm: number; meanTemperatureCelsius: number } | null> {
  const { properties } = await queryPower(context, {
    ...CACHE_LIFETIME,
    temporalLevel: 'climatology',
    cellCenter: getWeatherCellCenter(centroid),
    parameters: { parameters: 'PRECTOTCORR,T2M', community: 'RE' },
    schema: climateSchema,
    signal,
  });
  const { PRECTOTCORR: precipitation, T2M: temperature } = properties.parameter;
  if ([precipitation.ANN, temperature.ANN].includes(POWER_FILL_VALUE)) return null;
  return {
    annualPrecipitationMm: Math.round(precipitation.ANN * DAYS_PER_YEAR),
    meanTemperatureCelsius: temperature.ANN,
  };
}
