import { median } from 'd3-array';
import simplify from 'simplify-js';

import { validateBoundary } from '../boundary/validateBoundary';
import { createLocalProjection, type PlanePoint } from '../geo/localProjection';
import { computePathLengthMeters, createPolygon, wrapPosition } from '../geo/polygon';
import type { Position } from '../geo/position';
import { projectOntoSegment } from '../geo/segment';

const MIN_TOLERANCE_METERS = 3;
const TOLERANCE_PER_METER_OF_NOISE = 5;
/** Limits the tolerance of a short track, so that a small polygon keeps its corners. */
const TOLERANCE_PER_METER_WALKED = 1 / 40;
/** Larger tolerances are tried in turn, to remove the loops that noise adds during a stop. */
const TOLERANCE_FACTORS = [1, 1.5, 2, 3];
const FIT_ITERATION_COUNT = 10;

/** Returns the median distance of a point from the line between its neighbors. */
function estimateNoiseMeters(points: PlanePoint[]): number {
  const distancesMeters = points.map((point, index) => {
    const { offset } = projectOntoSegment(
      point,
      points[index - 1] ?? point,
      points[index + 1] ?? point,
    );
    return Math.hypot(offset.x, offset.y);
  });
  return median(distancesMeters) ?? 0;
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

/** Returns the corners of the loop through `positions`. A self-intersecting loop stays so. */
export function simplifyTrack(positions: Position[]): Position[] {
  const { toPoint, toPosition } = createLocalProjection(positions[0] ?? [0, 0]);
  const points = positions.map(toPoint);
  const toleranceMeters = Math.min(
    Math.max(MIN_TOLERANCE_METERS, estimateNoiseMeters(points) * TOLERANCE_PER_METER_OF_NOISE),
    computePathLengthMeters(positions) * TOLERANCE_PER_METER_WALKED,
  );
  const buildVertices = (factor: number) =>
    fitCorners(points, factor * toleranceMeters).map(corner => wrapPosition(toPosition(corner)));

  const validFactor = TOLERANCE_FACTORS.find(
    factor => validateBoundary(createPolygon([buildVertices(factor)])).ok,
  );
  return buildVertices(validFactor ?? 1);
}
