import { BOUNDARY_ERROR_MESSAGES } from '@domain/boundary/boundary';
import { validateBoundary } from '@domain/boundary/validateBoundary';
import { MAX_OUTLINE_VERTEX_COUNT, type Field, type FieldBoundary } from '@domain/fields/field';
import { computeBounds, getOuterRing } from '@domain/geo/polygon';
import { decodePolygon, encodePolygon } from '@domain/geo/polygonEncoding';
import { simplifyPolygon } from '@domain/geo/simplifyPolygon';
import { defineRefusal } from '@domain/refusal';

import { RefusalError } from '../core/RefusalError';

interface FieldGeometry {
  summary: Pick<Field, 'areaHa' | 'bounds' | 'centroid' | 'encodedOutline'>;
  boundary: FieldBoundary;
}

/** Validates `encodedPolygon` and derives what the field and boundary documents store. */
export function buildFieldGeometry(encodedPolygon: string): FieldGeometry {
  const result = validateBoundary(decodePolygon(encodedPolygon));
  if (!result.ok) {
    const { errorCode } = result;
    throw new RefusalError(
      defineRefusal('invalid-argument', errorCode, BOUNDARY_ERROR_MESSAGES[errorCode]),
      `encodedPolygon failed validation with ${errorCode}`,
    );
  }
  const { polygon, areaHa, centroid } = result.boundary;
  return {
    summary: {
      areaHa,
      centroid,
      bounds: computeBounds(getOuterRing(polygon)),
      encodedOutline: encodePolygon(simplifyPolygon(polygon, MAX_OUTLINE_VERTEX_COUNT)),
    },
    boundary: { encodedPolygon: encodePolygon(polygon) },
  };
}
