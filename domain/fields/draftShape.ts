import { MIN_VERTEX_COUNT, type BoundaryErrorCode } from '../boundary/boundary';
import { normalizePolygon } from '../boundary/normalizePolygon';
import { validateBoundary } from '../boundary/validateBoundary';
import { buildEdgeIndex } from '../geo/edgeIndex';
import { measurePolygon, type PolygonMeasurements } from '../geo/measurePolygon';
import { getOuterRing, type Polygon } from '../geo/polygon';
import { findIntersectingEdges } from '../geo/polygonTopology';
import type { Position } from '../geo/position';
import { removeJumps } from '../walk/removeJumps';
import { findTrackWarning, type WalkWarning } from '../walk/walkWarning';
import { buildDraftPolygon, type FieldDraft } from './fieldDraft';

/** What the Map Editor shows for a draft with at least three vertices. */
export interface DraftShape extends PolygonMeasurements {
  polygon: Polygon;
  errorCode: BoundaryErrorCode | null;
  crossingEdges: Position[][];
  /** When it is set, `areaHa` is unreliable and is not displayed. */
  walkWarning: WalkWarning | null;
}

function listCrossingEdges(polygon: Polygon): Position[][] {
  const edges = findIntersectingEdges(buildEdgeIndex(normalizePolygon(polygon)), Infinity);
  return edges?.map(({ start, end }) => [start, end]) ?? [];
}

function findWalkWarning(draft: FieldDraft, areaHa: number): WalkWarning | null {
  if (draft.mode === 'walk') return findTrackWarning(removeJumps(draft.track), areaHa);
  return draft.mode === 'draw' ? draft.walkWarning : null;
}

export function evaluateDraft(draft: FieldDraft): DraftShape | null {
  const polygon = buildDraftPolygon(draft);
  if (!polygon || getOuterRing(polygon).length <= MIN_VERTEX_COUNT) return null;

  // An upload was validated when it was read, and a walk is validated once it reaches Draw.
  const result = draft.mode === 'draw' || draft.mode === 'pin' ? validateBoundary(polygon) : null;
  const errorCode = result?.ok === false ? result.errorCode : null;
  const crossingEdges = errorCode === 'self_intersection' ? listCrossingEdges(polygon) : [];
  const displayedPolygon = result?.ok ? result.boundary.polygon : polygon;
  const measurements = measurePolygon(displayedPolygon);
  const walkWarning = findWalkWarning(draft, measurements.areaHa);
  return { ...measurements, polygon: displayedPolygon, errorCode, crossingEdges, walkWarning };
}
