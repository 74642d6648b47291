import { z } from 'zod';

import { createLocalProjection } from '../geo/localProjection';
import { createPolygon, wrapPosition, type Polygon } from '../geo/polygon';
import { decodePolygon } from '../geo/polygonEncoding';
import { positionSchema, type Position } from '../geo/position';
import { listWalkedPositions } from '../walk/removeJumps';
import { trackSchema } from '../walk/track';
import { walkWarningSchema } from '../walk/walkWarning';
import type { Field } from './field';

/** The steps of the radius control, from just above the minimum area to just below the maximum. */
// prettier-ignore
export const PIN_RADII_METERS = [
  6, 8, 10, 12, 15, 20, 25, 30, 40, 50, 60, 80, 100, 125, 150, 200, 250, 300, 400, 500, 600, 800,
  1000, 1500, 2000, 3000, 4000, 5000,
];
const DEFAULT_PIN_RADIUS_METERS = 250;
const CIRCLE_VERTEX_COUNT = 96;

const editorModeSchema = z.enum(['draw', 'pin', 'upload', 'walk']);
export type EditorMode = z.infer<typeof editorModeSchema>;

/** The state of the Map Editor. Each mode keeps its own shape, and `mode` selects the one to save. */
export const fieldDraftSchema = z.object({
  fieldId: z.string(),
  isNewField: z.boolean(),
  name: z.string(),
  mode: editorModeSchema,
  vertices: z.array(positionSchema),
  holes: z.array(z.array(positionSchema)),
  pinCenter: positionSchema.nullable(),
  pinRadiusMeters: z.number(),
  upload: z.object({ fileName: z.string(), encodedPolygon: z.string() }).nullable(),
  track: trackSchema,
  /** Applies to `vertices` from the end of a walk until the user confirms them. */
  walkWarning: walkWarningSchema.nullable().default(null),
});
export type FieldDraft = z.infer<typeof fieldDraftSchema>;

export function createEmptyDraft(fieldId: string, mode: EditorMode): FieldDraft {
  return {
    fieldId,
    isNewField: true,
    name: '',
    mode,
    vertices: [],
    holes: [],
    pinCenter: null,
    pinRadiusMeters: DEFAULT_PIN_RADIUS_METERS,
    upload: null,
    track: [],
    walkWarning: null,
  };
}

/** Uses the outline, because the full boundary can have too many vertices to edit by touch. */
export function createEditDraft({
  id,
  name,
  encodedOutline,
}: Pick<Field, 'id' | 'name' | 'encodedOutline'>): FieldDraft {
  const [vertices = [], ...holes] = decodePolygon(encodedOutline).coordinates.map(ring =>
    ring.slice(0, -1).map(position => wrapPosition(position)),
  );
  return { ...createEmptyDraft(id, 'draw'), isNewField: false, name, vertices, holes };
}

function listCircleVertices(center: Position, radiusMeters: number): Position[] {
  const { toPosition } = createLocalProjection(center);
  return Array.from({ length: CIRCLE_VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_VERTEX_COUNT;
    return toPosition({ x: radiusMeters * Math.cos(angle), y: radiusMeters * Math.sin(angle) });
  });
}

function joinVertices(vertexLists: Position[][]): Polygon | null {
  const firstVertex = vertexLists[0]?.[0];
  if (!firstVertex) return null;
  return createPolygon(
    vertexLists.map(vertices => vertices.map(vertex => wrapPosition(vertex, firstVertex[0]))),
  );
}

/** Returns the unvalidated shape of the draft's mode, or null when that mode has none yet. */
export function buildDraftPolygon(draft: FieldDraft): Polygon | null {
  const { pinCenter, upload } = draft;
  switch (draft.mode) {
    case 'draw':
      return joinVertices([draft.vertices, ...draft.holes]);
    case 'pin':
      return pinCenter && createPolygon([listCircleVertices(pinCenter, draft.pinRadiusMeters)]);
    case 'upload':
      return upload && decodePolygon(upload.encodedPolygon);
    case 'walk':
      return joinVertices([listWalkedPositions(draft.track)]);
  }
}

export function isDraftEmpty({ vertices, pinCenter, upload, track }: FieldDraft): boolean {
  return vertices.length === 0 && track.length === 0 && !pinCenter && !upload;
}
