import type { RequestHandler } from 'express';

import { createDevDependencies } from '@dev/functions/createDevDependencies';
import { buildPolygon, buildSquareOffsets } from '@dev/samples/samplePolygons';
import type { Position } from '@domain/geo/position';
import type { Environment } from '@functions/core/settings';
import type { Parcel } from '@functions/providers/parcel';
import type { ProviderContext } from '@functions/providers/providerContext';
import { createSourceSignal } from '@functions/providers/timeouts';

import { buildParcel, KONZA_PARCEL, NJORO_PARCEL } from '../../scripts/providers/knownParcels';
import { createUncachedContext } from '../../scripts/providers/uncachedContext';
import { runWithLocalServer } from './localServer';

export { buildParcel, KONZA_PARCEL, NJORO_PARCEL };

export function buildSquareParcel(center: Position, sideMeters = 400): Parcel {
  return buildParcel(buildPolygon(center, buildSquareOffsets(sideMeters)));
}

/** Returns an uncached context for the fake providers, with `settings` replaced. */
export function createProviderContext(settings: Environment = {}): ProviderContext {
  return createUncachedContext({ ...createDevDependencies().getEnvironment(), ...settings });
}

/** Runs `adapter` on `input` with the URL setting `settingName` pointing to `handler`. */
export function runAdapter<Input, Result>(
  adapter: (context: ProviderContext, input: Input, signal: AbortSignal) => Promise<Result>,
  input: Input,
  settingName: string,
  handler: RequestHandler,
): Promise<Result> {
  return runWithLocalServer(handler, baseUrl =>
    adapter(createProviderContext({ [settingName]: baseUrl }), input, createSourceSignal()),
  );
}

export function respondWith(body: unknown, status = 200): RequestHandler {
  return (_request, response) => response.status(status).send(body);
}

/** Responds with the body of the first key that the request path contains. */
export function respondByPath(bodyByPathPart: Record<string, unknown>): RequestHandler {
  return (request, response) => {
    const entry = Object.entries(bodyByPathPart).find(([part]) => request.path.includes(part));
    return entry ? response.send(entry[1]) : response.sendStatus(404);
  };
}
