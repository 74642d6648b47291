import pRetry from 'p-retry';
import { z } from 'zod';

import { DAY_MS } from '@domain/time';

import { parseSettings } from '../../core/settings';
import { fetchJson, ProviderError, type ProviderRequest } from '../http';
import { readThroughCache } from '../providerCache';
import type { ProviderContext } from '../providerContext';

/** Catalogue of Life eXtended Release: the taxonomy of every species id that the app stores. */
export const COL_CHECKLIST_KEY = '7ddf754f-d193-4cc9-b351-99906754a03b';
/** The frozen GBIF backbone, which the API uses unless a request names another taxonomy. */
export const BACKBONE_CHECKLIST_KEY = 'd7dddbf4-2cf0-4f39-9b2a-bb099caae36c';

const TAXON_MAX_AGE_MS = 30 * DAY_MS;
const RETRY_DELAY_MS = 250;

const settingsSchema = z.object({
  GBIF_BASE_URL: z.url().default('https://api.gbif.org'),
  // GBIF has served this API under both `/v2/taxon` and `/v2/experimental/taxon`.
  GBIF_TAXON_PATH: z.string().startsWith('/').default('/v2/taxon'),
  GBIF_EXCLUDE_NONCOMMERCIAL: z.stringbool().default(false),
});

export function getGbifSettings(context: ProviderContext) {
  return parseSettings(settingsSchema, context.getEnvironment());
}

export function getTaxonPath(context: ProviderContext, taxonKey: string): string {
  const { GBIF_TAXON_PATH } = getGbifSettings(context);
  return `${GBIF_TAXON_PATH}/${COL_CHECKLIST_KEY}/${encodeURIComponent(taxonKey)}`;
}

function isOverloadError(error: unknown): boolean {
  return error instanceof ProviderError && (error.httpStatus === 429 || error.httpStatus === 503);
}

/** Requests `path` and retries once, because GBIF sheds load with 429 and 503 at no fixed quota. */
export function fetchGbif<Schema extends z.ZodType>(
  context: ProviderContext,
  { path, ...request }: { path: string } & Omit<ProviderRequest, 'provider' | 'url'>,
  schema: Schema,
): Promise<z.output<Schema>> {
  const url = getGbifSettings(context).GBIF_BASE_URL + path;
  return pRetry(() => fetchJson(context, { provider: 'GBIF', url, ...request }, schema), {
    retries: 1,
    minTimeout: RETRY_DELAY_MS,
    randomize: true,
    shouldRetry: isOverloadError,
  });
}

/** Includes the settings, so that a changed address or license filter takes effect at once. */
export function getGbifCacheKey(context: ProviderContext, resource: string): string {
  return JSON.stringify([getGbifSettings(context), resource]);
}

/** Caches `resource` of one taxon. If GBIF fails, an expired value is returned. */
export function readThroughTaxonCache<Schema extends z.ZodType>(
  context: ProviderContext,
  resource: string,
  schema: Schema,
  load: () => Promise<z.output<Schema>>,
): Promise<z.output<Schema>> {
  const key = getGbifCacheKey(context, resource);
  const policy = { key, schema, maxAgeMs: TAXON_MAX_AGE_MS, staleIfErrorMs: TAXON_MAX_AGE_MS };
  return readThroughCache(context, policy, load);
}
