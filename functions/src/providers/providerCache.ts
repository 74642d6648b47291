import { gunzipSync, gzipSync } from 'node:zlib';

import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import type { FunctionDependencies } from '../core/context';
import { parseDocument } from '../core/documents';
import { computeSha256 } from '../core/hash';
import { ProviderError } from './http';

export interface CachePolicy<Schema extends z.ZodType> {
  key: string;
  schema: Schema;
  maxAgeMs: number;
  /** How long after `maxAgeMs` the entry may still replace a `ProviderError`. */
  staleIfErrorMs?: number;
}

/** Firestore limits a document to 1 MiB. */
const MAX_ENTRY_BYTES = 1_000_000;

const entrySchema = z.object({ gzippedJson: z.custom<Buffer>(), storedAtMs: z.number() });

/** Returns the value cached for `policy.key`, shared by all users, or stores what `load` returns. */
export async function readThroughCache<Schema extends z.ZodType>(
  { firestore, getNowMs }: Pick<FunctionDependencies, 'firestore' | 'getNowMs'>,
  { key, schema, maxAgeMs, staleIfErrorMs = 0 }: CachePolicy<Schema>,
  load: () => Promise<z.output<Schema>>,
): Promise<z.output<Schema>> {
  const reference = firestore.doc(`providerCache/${computeSha256(key)}`);
  const entry = parseDocument(entrySchema, await reference.get());
  // An entry that another release wrote in another shape counts as a miss.
  const cached = entry && schema.safeParse(JSON.parse(gunzipSync(entry.gzippedJson).toString()));
  const ageMs = getNowMs() - (entry?.storedAtMs ?? 0);
  if (cached?.success && ageMs < maxAgeMs) return cached.data;

  let value: z.output<Schema>;
  try {
    value = await load();
  } catch (error) {
    const canServeStale = error instanceof ProviderError && ageMs < maxAgeMs + staleIfErrorMs;
    if (cached?.success && canServeStale) return cached.data;
    throw error;
  }

  const gzippedJson = gzipSync(JSON.stringify(value));
  if (gzippedJson.length > MAX_ENTRY_BYTES) {
    logger.warn(`Cache entry of ${gzippedJson.length} bytes exceeds ${MAX_ENTRY_BYTES}`);
    return value;
  }
  const storedAtMs = getNowMs();
  const expiresAt = Timestamp.fromMillis(storedAtMs + maxAgeMs + staleIfErrorMs);
  await reference.set({ gzippedJson, storedAtMs, expiresAt });
  return value;
}
