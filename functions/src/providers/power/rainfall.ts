import { max, median, range, sum } from 'd3-array';
import { z } from 'zod';

import { roundToDecimals } from '@domain/math';
import { DAY_MS, getUtcDay } from '@domain/time';

import { ProviderError } from '../http';
import type { Observation, Parcel } from '../parcel';
import type { ProviderContext } from '../providerContext';
import { getWeatherCellCenter, POWER_FILL_VALUE, queryPower } from './powerClient';

const FIRST_YEAR = 2001;
const WINDOW_DAY_COUNT = 90;
const MIN_HISTORY_YEAR_COUNT = 10;
const DRY_SEASON_RAINFALL_MM = 10;

/** Millimeters by YYYYMMDD. */
const dailyRainfallSchema = z
  .record(z.string().regex(/^\d{8}$/), z.number())
  .refine(days => Object.keys(days).length > 0, 'The series has no days');
type DailyRainfall = z.infer<typeof dailyRainfallSchema>;

const responseSchema = z.object({
  parameters: z.object({ PRECTOTCORR: z.object({ units: z.literal('mm/day') }) }),
  properties: z.object({ parameter: z.object({ PRECTOTCORR: dailyRainfallSchema }) }),
});

function formatCompactDay(timeMs: number): string {
  return getUtcDay(timeMs).replaceAll('-', '');
}

function parseCompactDay(day: string): Date {
  return new Date(day.replace(/(\d{4})(\d{2})(\d{2})/, '$1-$2-$3'));
}

/** Returns null when a day of the window that ends at `endMs` has no value. */
function sumWindow(rainfall: DailyRainfall, endMs: number): number | null {
  const values = range(WINDOW_DAY_COUNT).map(
    dayIndex => rainfall[formatCompactDay(endMs - dayIndex * DAY_MS)] ?? POWER_FILL_VALUE,
  );
  return values.includes(POWER_FILL_VALUE) ? null : roundToDecimals(sum(values), 2);
}

/** Ranks the latest 90 days of `rainfall` among the same days of each earlier year. */
export function rankRainfall(rainfall: DailyRainfall): Observation<'drought'> | null {
  // The newest day or two are usually still fill values.
  const lastDay = max(Object.keys(rainfall).filter(day => rainfall[day] !== POWER_FILL_VALUE));
  if (lastDay === undefined) return null;

  const end = parseCompactDay(lastDay);
  const rainfallMm = sumWindow(rainfall, end.getTime());
  const earlierTotals = range(FIRST_YEAR, end.getUTCFullYear()).flatMap(
    year => sumWindow(rainfall, Date.UTC(year, end.getUTCMonth(), end.getUTCDate())) ?? [],
  );
  if (rainfallMm === null || earlierTotals.length < MIN_HISTORY_YEAR_COUNT) {
    throw new ProviderError('invalid_response', `NASA POWER has gaps before ${lastDay}`);
  }

  const drierCount = earlierTotals.filter(total => total < rainfallMm).length;
  const tiedCount = earlierTotals.filter(total => total === rainfallMm).length;
  const rank = 1 + drierCount + tiedCount / 2;
  const yearCount = earlierTotals.length + 1;
  const usualRainfallMm = roundToDecimals(median(earlierTotals) ?? 0, 2);
  return {
    observedAtMs: end.getTime(),
    payload: {
      method: 'rainfall',
      rainfallMm,
      usualRainfallMm,
      percentile: roundToDecimals((100 * rank) / (yearCount + 1), 1),
      isDrySeason: usualRainfallMm < DRY_SEASON_RAINFALL_MM,
    },
  };
}

// POWER's soil wetness is unusable here: it changes model for recent weeks and can halve overnight.
export async function fetchRainfall(
  context: ProviderContext,
  { centroid }: Parcel,
  signal: AbortSignal,
): Promise<Observation<'drought'> | null> {
  const { properties } = await queryPower(context, {
    temporalLevel: 'daily',
    cellCenter: getWeatherCellCenter(centroid),
    parameters: {
      parameters: 'PRECTOTCORR',
      community: 'AG',
      start: `${FIRST_YEAR}0101`,
      end: formatCompactDay(context.getNowMs()),
      'time-standard': 'UTC',
    },
    schema: responseSchema,
    maxAgeMs: DAY_MS,
    signal,
  });
  return rankRainfall(properties.parameter.PRECTOTCORR);
}
