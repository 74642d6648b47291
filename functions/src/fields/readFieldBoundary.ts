import {
  FIELD_ACCESS_REFUSALS,
  fieldBoundarySchema,
  getFieldBoundaryPath,
} from '@domain/fields/field';
import type { Polygon } from '@domain/geo/polygon';
import { decodePolygon } from '@domain/geo/polygonEncoding';

import type { FunctionDependencies } from '../core/context';
import { parseDocument } from '../core/documents';
import { RefusalError } from '../core/RefusalError';

/** Returns the boundary of `fieldId` with every vertex. The caller checks access. */
export async function readFieldBoundary(
  { firestore }: Pick<FunctionDependencies, 'firestore'>,
  fieldId: string,
): Promise<Polygon> {
  const path = getFieldBoundaryPath(fieldId);
  const boundary = parseDocument(fieldBoundarySchema, await firestore.doc(path).get());
  if (!boundary) throw new RefusalError(FIELD_ACCESS_REFUSALS.notMember, `${path} does not exist`);
  return decodePolygon(boundary.encodedPolygon);
}
