import { z } from 'zod';

import { boundsSchema, positionSchema } from '../geo/position';
import { defineRefusal } from '../refusal';
import { landUseSchema } from '../scores/landUse';

/** `fields/{fieldId}`. The full boundary is `fields/{fieldId}/boundary/full`. */
export const fieldSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  /** The owner and the active editors. The rules grant read access by this array. */
  memberIds: z.array(z.string()),
  name: z.string(),
  /** The simplified polygon, encoded because Firestore rejects nested arrays. */
  encodedOutline: z.string(),
  areaHa: z.number(),
  centroid: positionSchema,
  bounds: boundsSchema,
  boundaryVersion: z.number(),
  bestUse: landUseSchema.nullable(),
  lastIngestAtMs: z.number().nullable(),
  createdAtMs: z.number(),
});
export type Field = z.infer<typeof fieldSchema>;

export const MAX_OUTLINE_VERTEX_COUNT = 200;

/** The boundary with every vertex, in the format of `encodePolygon`. */
export const fieldBoundarySchema = z.object({ encodedPolygon: z.string() });
export type FieldBoundary = z.infer<typeof fieldBoundarySchema>;

export function getFieldBoundaryPath(fieldId: string): string {
  return `fields/${fieldId}/boundary/full`;
}

export const FIELD_ACCESS_REFUSALS = {
  notMember: defineRefusal(
    'permission-denied',
    'not_field_member',
    'This field was deleted or is no longer shared with you.',
  ),
  notOwner: defineRefusal(
    'permission-denied',
    'not_field_owner',
    'Only the owner of this field can do that.',
  ),
};
