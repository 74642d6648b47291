import { z } from 'zod';

import type { Position } from '@domain/geo/position';

import { parseSettings } from '../../core/settings';
import { fetchJson } from '../http';
import { readThroughCache, type CachePolicy } from '../providerCache';
import type { ProviderContext } from '../providerContext';

const settingsSchema = z.object({
  POWER_BASE_URL: z.url().default('https://power.larc.nasa.gov/api/temporal'),
});

export const POWER_FILL_VALUE = -999;

interface PowerQuery<Schema extends z.ZodType> extends Omit<CachePolicy<Schema>, 'key'> {
  temporalLevel: 'climatology' | 'daily';
  cellCenter: Position;
  parameters: Record<string, string>;
  signal: AbortSignal;
}

/** The weather grid has nodes every 0.625 degrees of longitude and 0.5 degrees of latitude. */
export function getWeatherCellCenter([longitude, latitude]: Position): Position {
  return [Math.round(longitude / 0.625) * 0.625, Math.round(latitude / 0.5) * 0.5];
}

/** The solar grid has cells of one degree. */
export function getSolarCellCenter([longitude, latitude]: Position): Position {
  return [Math.floor(longitude) + 0.5, Math.floor(latitude) + 0.5];
}

/** POWER blocks clients that repeat requests for one grid cell, so responses are cached by cell. */
export function queryPower<Schema extends z.ZodType>(
  context: ProviderContext,
  { temporalLevel, cellCenter, parameters, signal, ...cachePolicy }: PowerQuery<Schema>,
): Promise<z.output<Schema>> {
  const baseUrl = parseSettings(settingsSchema, context.getEnvironment()).POWER_BASE_URL;
  const url = `${baseUrl}/${temporalLevel}/point`;
  const query = new URLSearchParams({
    ...parameters,
    longitude: String(cellCenter[0]),
    latitude: String(cellCenter[1]),
    format: 'JSON',
  });
  return readThroughCache(context, { ...cachePolicy, key: `${url}?${query}` }, () =>
    fetchJson(context, { provider: 'NASA POWER', url, query, signal }, cachePolicy.schema),
  );
}
