import { createRectangle } from '@domain/geo/polygon';
import { buildParcel, KONZA_PARCEL } from '@test/support/landProviders';

import { readReferenceFile } from './referenceFiles';

/** The research sites for which the land data responses were recorded. */
export const SITE_PARCELS = {
  cper: buildParcel(createRectangle([-104.77, 40.82, -104.755, 40.83])),
  kbs: buildParcel(createRectangle([-85.376, 42.404, -85.361, 42.414])),
  konza: KONZA_PARCEL,
};

export function readSample(relativePath: string): Buffer {
  return readReferenceFile(`environment/samples/${relativePath}`);
}

export function readJsonSample(relativePath: string): unknown {
  return JSON.parse(readSample(relativePath).toString());
}
