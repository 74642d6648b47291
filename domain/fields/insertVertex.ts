import { MIN_VERTEX_COUNT } from '../boundary/boundary';
import { mapEdges } from '../geo/polygon';
import type { Position } from '../geo/position';
import { projectOntoSegment } from '../geo/segment';
import { computeViewOffset } from '../geo/webMercator';

const HIT_RADIUS_POINTS = 14;

/**
 * Adds the position that was pressed on a map at `zoom`: within the edge under it, or else after the
 * last vertex. Returns `vertices` itself for a press on a vertex.
 */
export function insertVertex(vertices: Position[], position: Position, zoom: number): Position[] {
  const points = vertices.map(vertex => computeViewOffset(position, vertex, zoom));
  if (points.some(({ x, y }) => Math.hypot(x, y) <= HIT_RADIUS_POINTS)) return vertices;

  const edgeDistances = mapEdges(points, (start, end) => {
    const { offset } = projectOntoSegment({ x: 0, y: 0 }, start, end);
    return Math.hypot(offset.x, offset.y);
  });
  const minDistance = Math.min(...edgeDistances);
  const isOnEdge = vertices.length >= MIN_VERTEX_COUNT && minDistance <= HIT_RADIUS_POINTS;
  const index = isOnEdge ? edgeDistances.indexOf(minDistance) + 1 : vertices.length;
  return [...vertices.slice(0, index), position, ...vertices.slice(index)];
}
