import simplify from 'simplify-js';

import { validateBoundary } from '../boundary/validateBoundary';
import { createLocalProjection, type PlanePoint } from '../geo/localProjection';
import { createPolygon, wrapPosition } from '../geo/polygon';
import type { Position } from '../geo/position';
import { projectOntoSegment } from '../geo/segment';
import { computeTrackLengthMeters, listTrackPositions, type Track } from './track';

const MIN_TOLERANCE_METERS = 3;
const TOLERANCE_PER_METER_OF_NOISE = 5;
/** Scales the tolerance down for a garden. */
const TOLERANCE_PER_METER_WALKED = 1 / 40;
/** Larger tolerances are tried in turn, to remove the knots left by standing still. */
const TOLERANCE_FACTORS = [1, 1.5, 2, 3];
const CLOSING_RADIUS_METERS = 25;
const FIT_ITERATION_COUNT = 10;

/** Drops the points walked after passing the start again. */
function trimOvershoot(points: PlanePoint[]): PlanePoint[] {
  const distances = points.map(({ x, y }, index) =>
    index > points.length * 0.75 ? Math.hypot(x, y) : Infinity,
  );
  const minDistance = Math.min(...distances);
  if (minDistance > CLOSING_RADIUS_METERS) return points;
  return points.slice(0, distances.indexOf(minDistance) + 1);
}

/** Returns the median distance of a point from the line between its neighbors. */
function estimateNoiseMeters(points: PlanePoint[]): number {
  const distances = points.map((point, index) => {
    const { offset } = projectOntoSegment(
      point,
      points[index - 1] ?? point,
      points[index + 1] ?? point,
    );
    return Math.hypot(offset.x, offset.y);
  });
  return distances.sort((first, second) => first - second)[Math.floor(points.length / 2)] ?? 0;
}

/** Moves each corner one step toward the least-squares fit of its two edges to their points. */
function refineCorners(corners: PlanePoint[], pointsByEdge: PlanePoint[][]): PlanePoint[] {
  return corners.map((corner, index) => {
    const edges = [
      { neighbor: corners.at(index - 1), points: pointsByEdge.at(index - 1) },
      { neighbor: corners[(index + 1) % corners.length], points: pointsByEdge[index] },
    ];
    const shift = { x: 0, y: 0, weight: 0 };
    for (const { neighbor = corner, points = [] } of edges) {
      for (const point of points) {
        const { fraction, offset } = projectOntoSegment(point, neighbor, corner);
        shift.x += fraction * offset.x;
        shift.y += fraction * offset.y;
        shift.weight += fraction;
      }
    }
    const weight = Math.max(shift.weight, 1);
    return { x: corner.x + shift.x / weight, y: corner.y + shift.y / weight };
  });
}

// Douglas-Peucker keeps the noisiest points, which biases the area, so its corners are then fitted.
function fitCorners(points: PlanePoint[], toleranceMeters: number): PlanePoint[] {
  let corners = simplify([...points, ...points.slice(0, 1)], toleranceMeters, true).slice(0, -1);
  const cornerIndexes = corners.map(corner => points.indexOf(corner));
  const pointsByEdge = cornerIndexes.map((start, index) =>
    points.slice(start, cornerIndexes[index + 1]),
  );
  for (let iteration = 0; iteration < FIT_ITERATION_COUNT; iteration += 1) {
    corners = refineCorners(corners, pointsByEdge);
  }
  return corners;
}

/** Returns the corners of the walked boundary. If its edges really cross, the user corrects them. */
export function simplifyTrack(track: Track): Position[] {
  const positions = listTrackPositions(track);
  const { toPoint, toPosition } = createLocalProjection(positions[0] ?? [0, 0]);
  const points = trimOvershoot(positions.map(toPoint));
  const toleranceMeters = Math.min(
    Math.max(MIN_TOLERANCE_METERS, estimateNoiseMeters(points) * TOLERANCE_PER_METER_OF_NOISE),
    computeTrackLengthMeters(track) * TOLERANCE_PER_METER_WALKED,
  );
  const buildVertices = (factor: number) =>
    fitCorners(points, factor * toleranceMeters).map(corner => wrapPosition(toPosition(corner)));

  const validFactor = TOLERANCE_FACTORS.find(
    factor => validateBoundary(createPolygon([buildVertices(factor)])).ok,
  );
  return buildVertices(validFactor ?? 1);
}
