import * as logger from 'firebase-functions/logger';

import type { SnapshotKind } from '@domain/snapshots/payloads';

import { ProviderError } from '../providers/http';
import type { Observation, Parcel } from '../providers/parcel';
import type { ProviderContext } from '../providers/providerContext';
import { findTerritory } from '../providers/region/territory';
import { createPrimarySignal } from '../providers/timeouts';
import { DATA_SOURCES, type DataSource } from './sources/dataSources';

export type SourceResult = { source: string } & (
  | ({ status: 'ok' } & Observation<SnapshotKind>)
  | { status: 'unavailable' }
  | { status: 'failed'; error: ProviderError }
);

/** Queries `dataSource` alone, without its fallback. */
async function querySource(
  context: ProviderContext,
  dataSource: DataSource,
  parcel: Parcel,
  signal: AbortSignal,
): Promise<SourceResult> {
  const source = dataSource.name;
  try {
    const observation = await dataSource.fetchObservation(context, parcel, signal);
    return observation
      ? { source, status: 'ok', ...observation }
      : { source, status: 'unavailable' };
  } catch (error) {
    if (!(error instanceof ProviderError)) throw error;
    logger.warn(error.message);
    return { source, status: 'failed', error };
  }
}

/** Queries the source of `kind` that covers `parcel`, and its fallback when that has no value. */
export async function fetchLandData(
  context: ProviderContext,
  kind: SnapshotKind,
  parcel: Parcel,
  signal: AbortSignal,
): Promise<SourceResult> {
  const territory = await findTerritory(parcel.centroid);
  const source = DATA_SOURCES[kind].find(({ territories }) => territories.includes(territory));
  if (!source) return { source: DATA_SOURCES[kind][0].name, status: 'unavailable' };
  if (!source.fallback) return querySource(context, source, parcel, signal);

  const result = await querySource(context, source, parcel, createPrimarySignal(signal));
  if (result.status === 'ok') return result;

  const fallbackResult = await querySource(context, source.fallback, parcel, signal);
  // A gap in the fallback's coverage is no evidence about a primary source that failed.
  return fallbackResult.status === 'unavailable' ? result : fallbackResult;
}
