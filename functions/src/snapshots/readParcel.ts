import type { Field } from '@domain/fields/field';
import { decodePolygon } from '@domain/geo/polygonEncoding';
import { simplifyPolygon } from '@domain/geo/simplifyPolygon';
import type { SnapshotKind } from '@domain/snapshots/payloads';

import type { FunctionDependencies } from '../core/context';
import { readFieldBoundary } from '../fields/readFieldBoundary';
import type { Parcel } from '../providers/parcel';

/** These kinds mask a raster locally, so the vertex limit of a request does not apply. */
const RASTER_KINDS: SnapshotKind[] = ['landcover', 'terrain'];
/** The memory of a scanline mask grows with the product of its edges and rows. */
const MAX_MASK_VERTEX_COUNT = 2000;

export async function readParcel(
  context: FunctionDependencies,
  { id, encodedOutline, bounds, centroid, areaHa }: Field,
  kind: SnapshotKind,
): Promise<Parcel> {
  const polygon = RASTER_KINDS.includes(kind)
    ? simplifyPolygon(await readFieldBoundary(context, id), MAX_MASK_VERTEX_COUNT)
    : decodePolygon(encodedOutline);
  return { polygon, bounds, centroid, areaHa };
}
