import { Router, type RequestHandler } from 'express';

import { createDevDependencies } from '@dev/functions/createDevDependencies';
import { createFakeGbif } from '@dev/services/species/fakeGbif';
import type { FakeTaxon } from '@dev/services/species/fakeGbifData';
import type { FunctionDependencies } from '@functions/core/context';
import { createSourceSignal } from '@functions/providers/timeouts';

import { overrideSettings } from './fakeServices';
import { runWithLocalServer } from './localServer';
import { createUniqueName } from './testUsers';

export interface LocalGbif {
  context: FunctionDependencies;
  signal: AbortSignal;
  /** The decoded path and query of each request so far. */
  requestUrls: string[];
}

/** Serves `taxa`, each with `recordCount` records in every area. */
export function serveTaxa(taxa: FakeTaxon[], recordCount = 1): RequestHandler {
  const counts = recordCount > 0 ? taxa.map(({ key }) => ({ name: key, count: recordCount })) : [];
  return createFakeGbif({ taxa, listRecordCounts: () => counts });
}

/** Points the GBIF and Overpass adapters at `handlers`. The address is new, so nothing is cached. */
export function runWithLocalGbif<Result>(
  handlers: RequestHandler | RequestHandler[],
  operation: (gbif: LocalGbif) => Promise<Result>,
): Promise<Result> {
  const basePath = `/${createUniqueName()}`;
  const requestUrls: string[] = [];
  const recordRequest: RequestHandler = (request, _response, next) => {
    requestUrls.push(decodeURIComponent(request.url));
    next();
  };
  return runWithLocalServer(Router().use(basePath, recordRequest, handlers), serverUrl => {
    const url = serverUrl + basePath;
    const settings = overrideSettings({ GBIF_BASE_URL: url, OVERPASS_URL: url });
    const context = { ...createDevDependencies(), ...settings };
    return operation({ context, signal: createSourceSignal(), requestUrls });
  });
}
