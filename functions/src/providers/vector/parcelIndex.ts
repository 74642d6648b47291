import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { least, min, pairs, sort, sum } from 'd3-array';
import Flatbush from 'flatbush';

import { createLocalProjection, type PlanePoint } from '@domain/geo/localProjection';
import { createPolygon } from '@domain/geo/polygon';
import type { Position } from '@domain/geo/position';

import type { Parcel } from '../parcel';
import {
  findCrossingFraction,
  findNearestPoint,
  interpolateSegment,
  measureSegment,
  measureSegmentDistance,
  type Segment,
} from './segment';
import type { Shape } from './shape';

interface ParcelIndex {
  /** Returns 0 for a shape that reaches the parcel, and null for one beyond `maxMeters`. */
  measureDistance: (shape: Shape, maxMeters: number) => number | null;
  measureLengthInside: (shape: Shape) => number;
  /** Returns the position on the paths of `shapes` that is nearest to the parcel's centroid. */
  findNearestPosition: (shapes: Shape[]) => Position | null;
}

function listSegments(paths: PlanePoint[][]): Segment[] {
  return paths.flatMap(path => pairs(path, (start, end) => ({ start, end })));
}

function getSegmentBox({ start, end }: Segment, padding: number) {
  return [
    Math.min(start.x, end.x) - padding,
    Math.min(start.y, end.y) - padding,
    Math.max(start.x, end.x) + padding,
    Math.max(start.y, end.y) + padding,
  ] as const;
}

function createContainmentTest(rings: PlanePoint[][]): (point: PlanePoint) => boolean {
  // Turf throws on an empty or unclosed ring, which a provider's generalization can produce.
  const polygons = rings
    .filter(ring => ring.length > 0)
    .map(ring => createPolygon([ring.map(({ x, y }) => [x, y])]));
  return ({ x, y }) =>
    polygons.filter(ring => booleanPointInPolygon([x, y], ring)).length % 2 === 1;
}

/** Indexes the edges of `parcel` to measure other shapes against it, in meters. */
export function createParcelIndex({ polygon, centroid }: Parcel): ParcelIndex {
  const { toPoint, toPosition } = createLocalProjection(centroid);
  const projectPaths = (paths: Shape['paths']) => paths.map(path => path.map(toPoint));
  const rings = projectPaths(polygon.coordinates);
  const isInParcel = createContainmentTest(rings);

  const edges = listSegments(rings);
  const edgeIndex = new Flatbush(edges.length);
  for (const edge of edges) edgeIndex.add(...getSegmentBox(edge, 0));
  edgeIndex.finish();
  const findNearbyEdges = (segment: Segment, maxMeters: number) =>
    edgeIndex.search(...getSegmentBox(segment, maxMeters)).flatMap(index => edges[index] ?? []);

  function measureDistance(shape: Shape, maxMeters: number): number | null {
    const paths = projectPaths(shape.paths);
    // Without a crossing, one vertex decides whether a path lies inside the other shape.
    if (paths.some(path => path.slice(0, 1).some(isInParcel))) return 0;
    if (shape.isArea && rings[0]?.slice(0, 1).some(createContainmentTest(paths))) return 0;

    const distanceMeters = min(listSegments(paths), segment =>
      min(findNearbyEdges(segment, maxMeters), edge => measureSegmentDistance(segment, edge)),
    );
    return distanceMeters !== undefined && distanceMeters <= maxMeters ? distanceMeters : null;
  }

  function measureSegmentInside(segment: Segment): number {
    const crossings = findNearbyEdges(segment, 0).flatMap(
      edge => findCrossingFraction(segment, edge) ?? [],
    );
    const insideSections = pairs(sort([0, ...crossings, 1])).filter(([from, to]) =>
      isInParcel(interpolateSegment(segment, (from + to) / 2)),
    );
    return measureSegment(segment) * sum(insideSections, ([from, to]) => to - from);
  }

  function findNearestPosition(shapes: Shape[]): Position | null {
    const origin = toPoint(centroid);
    const segments = listSegments(projectPaths(shapes.flatMap(shape => shape.paths)));
    const nearestPoint = least(
      segments.map(segment => findNearestPoint(origin, segment)),
      point => measureSegment({ start: origin, end: point }),
    );
    return nearestPoint ? toPosition(nearestPoint) : null;
  }

  return {
    findNearestPosition,
    measureDistance,
    measureLengthInside: shape =>
      shape.isArea ? 0 : sum(listSegments(projectPaths(shape.paths)), measureSegmentInside),
  };
}
