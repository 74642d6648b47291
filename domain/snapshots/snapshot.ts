import { z } from 'zod';

import { HOUR_MS, MINUTE_MS } from '../time';
import { PAYLOAD_SCHEMAS, type PayloadByKind, type SnapshotKind } from './payloads';

export const failureCauseSchema = z.enum([
  'timeout',
  'rate_limited',
  'provider_error',
  'invalid_response',
  'unreachable',
]);
export type FailureCause = z.infer<typeof failureCauseSchema>;

export const snapshotStatusSchema = z.enum(['ok', 'failed', 'unavailable']);

const snapshotMetadataSchema = z.object({
  /** Unique per fetch, so a citation identifies the value that it quoted. */
  id: z.string(),
  status: snapshotStatusSchema,
  failureCause: failureCauseSchema.nullable(),
  boundaryVersion: z.number(),
  /** The provider's name as displayed. */
  source: z.string(),
  /** Time of the latest attempt. */
  fetchedAtMs: z.number(),
  /** Time that `payload` describes. */
  observedAtMs: z.number().nullable(),
  /** Time at which `payload` was fetched: a failed snapshot keeps the last good payload. */
  payloadFetchedAtMs: z.number().nullable(),
});

function createSnapshotSchema<Kind extends SnapshotKind>(kind: Kind) {
  return snapshotMetadataSchema.extend({
    kind: z.literal(kind),
    payload: z.nullable(PAYLOAD_SCHEMAS[kind]),
  });
}

/** `fields/{fieldId}/snapshots/{kind}`. */
export const snapshotSchema = z.discriminatedUnion('kind', [
  createSnapshotSchema('vegetation'),
  createSnapshotSchema('drought'),
  createSnapshotSchema('fire'),
  createSnapshotSchema('occurrences'),
  createSnapshotSchema('landcover'),
  createSnapshotSchema('solar'),
  createSnapshotSchema('air'),
  createSnapshotSchema('soil'),
  createSnapshotSchema('water'),
  createSnapshotSchema('terrain'),
  createSnapshotSchema('ecoregion'),
]);
export type Snapshot = z.infer<typeof snapshotSchema>;

/** The payloads of the `ok` snapshots of one boundary version: the input of scores and plans. */
export type LandData = Partial<PayloadByKind>;

export function selectLandData(snapshots: readonly Snapshot[], boundaryVersion: number): LandData {
  return Object.fromEntries(
    snapshots
      .filter(snapshot => snapshot.status === 'ok' && snapshot.boundaryVersion === boundaryVersion)
      .map(snapshot => [snapshot.kind, snapshot.payload]),
  );
}

/** `Infinity` marks a kind that is fetched once per boundary version. */
const REFRESH_INTERVAL_MS: Record<SnapshotKind, number> = {
  vegetation: 6 * HOUR_MS,
  drought: 6 * HOUR_MS,
  fire: 6 * HOUR_MS,
  occurrences: 6 * HOUR_MS,
  landcover: 6 * HOUR_MS,
  solar: 6 * HOUR_MS,
  air: HOUR_MS,
  soil: Infinity,
  water: Infinity,
  terrain: Infinity,
  ecoregion: Infinity,
};

function getRefreshIntervalMs({ kind, payload }: Snapshot): number {
  if (kind !== 'ecoregion' || payload?.stateName !== null) return REFRESH_INTERVAL_MS[kind];
  // `stateName` is null after a failure of the geocoder. A US plan needs it to select native plants.
  return payload.countryCode === 'US' ? MINUTE_MS : 6 * HOUR_MS;
}

/** Returns true when `snapshot` is missing, failed, stale or of another boundary version. */
export function isRefreshDue(
  snapshot: Snapshot | null | undefined,
  boundaryVersion: number,
  nowMs: number,
): boolean {
  return (
    snapshot?.boundaryVersion !== boundaryVersion ||
    snapshot.status === 'failed' ||
    nowMs - snapshot.fetchedAtMs >= getRefreshIntervalMs(snapshot)
  );
}
