import { createLocalProjection } from '../geo/localProjection';
import { computeBounds, getBoundsCenter, getOuterRing, type Polygon } from '../geo/polygon';
import type { Position } from '../geo/position';

export interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Centers `polygon` in `frame`, north up and to scale. `pathData` is an SVG path. */
export function fitOutline(polygon: Polygon, frame: Frame) {
  const outerRing = getOuterRing(polygon);
  const { toPoint } = createLocalProjection(getBoundsCenter(computeBounds(outerRing)));
  const metersPerUnit = Math.max(
    ...outerRing
      .map(toPoint)
      .flatMap(({ x, y }) => [Math.abs((2 * x) / frame.width), Math.abs((2 * y) / frame.height)]),
  );

  function formatVertex(position: Position): string {
    const point = toPoint(position);
    const x = frame.x + frame.width / 2 + point.x / metersPerUnit;
    const y = frame.y + frame.height / 2 - point.y / metersPerUnit;
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  }

  const pathData = polygon.coordinates
    .map(ring => `M${ring.map(formatVertex).join('L')}Z`)
    .join('');
  return { pathData, metersPerUnit };
}
