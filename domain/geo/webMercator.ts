import { clamp } from '../math';
import { wrapPosition } from './polygon';
import type { Bounds, Position } from './position';

/** A north-up view. The world is 512 points wide at zoom 0, as in MapLibre. */
export interface Camera {
  center: Position;
  zoom: number;
}

export interface ViewSize {
  width: number;
  height: number;
}

export type Viewport = Camera & ViewSize;

/** Points from the top left corner of a view. */
interface ViewPoint {
  x: number;
  y: number;
}

export type ViewPadding = number | Partial<Record<'top' | 'right' | 'bottom' | 'left', number>>;

interface ViewTile {
  zoom: number;
  column: number;
  row: number;
  frame: ViewSize & { left: number; top: number };
}

const WORLD_SIZE_AT_ZOOM_ZERO = 512;
const MAX_LATITUDE = 85.051129;
const MIN_FITTED_SIZE = 40;

/** Returns `position` as a fraction of the world's width and height. */
export function toWorldPoint([longitude, latitude]: Position): ViewPoint {
  const radians = (clamp(latitude, -MAX_LATITUDE, MAX_LATITUDE) * Math.PI) / 180;
  return { x: 0.5 + longitude / 360, y: 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI) };
}

function toPosition({ x, y }: ViewPoint): Position {
  const radians = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI));
  return wrapPosition([(x - 0.5) * 360, (radians * 180) / Math.PI]);
}

function computeWorldSize(zoom: number): number {
  return WORLD_SIZE_AT_ZOOM_ZERO * 2 ** zoom;
}

export function projectToView(viewport: Viewport, position: Position): ViewPoint {
  const center = toWorldPoint(viewport.center);
  const point = toWorldPoint(wrapPosition(position, viewport.center[0]));
  const worldSize = computeWorldSize(viewport.zoom);
  return {
    x: viewport.width / 2 + (point.x - center.x) * worldSize,
    y: viewport.height / 2 + (point.y - center.y) * worldSize,
  };
}

/** Returns the offset in points from `origin` to `position` on a map at `zoom`. */
export function computeViewOffset(origin: Position, position: Position, zoom: number): ViewPoint {
  return projectToView({ center: origin, zoom, width: 0, height: 0 }, position);
}

/** Returns the position that is `offset` points from `origin` on a map at `zoom`. */
export function applyViewOffset(origin: Position, offset: ViewPoint, zoom: number): Position {
  const { x, y } = toWorldPoint(origin);
  const worldSize = computeWorldSize(zoom);
  return toPosition({ x: x + offset.x / worldSize, y: y + offset.y / worldSize });
}

/** Returns the closest camera, up to `maxZoom`, that centers `bounds` inside the padding. */
export function fitCamera(
  [west, south, east, north]: Bounds,
  { width, height }: ViewSize,
  padding: ViewPadding,
  maxZoom: number,
): Camera {
  const {
    top = 0,
    right = 0,
    bottom = 0,
    left = 0,
  } = typeof padding === 'number'
    ? { top: padding, right: padding, bottom: padding, left: padding }
    : padding;
  const northWest = toWorldPoint([west, north]);
  const southEast = toWorldPoint([east, south]);
  const worldSize = Math.min(
    Math.max(width - left - right, MIN_FITTED_SIZE) / (southEast.x - northWest.x),
    Math.max(height - top - bottom, MIN_FITTED_SIZE) / (southEast.y - northWest.y),
  );
  const zoom = clamp(Math.log2(worldSize / WORLD_SIZE_AT_ZOOM_ZERO), 0, maxZoom);
  const boundsCenter = toPosition({
    x: (northWest.x + southEast.x) / 2,
    y: (northWest.y + southEast.y) / 2,
  });
  const offset = { x: (right - left) / 2, y: (bottom - top) / 2 };
  return { center: applyViewOffset(boundsCenter, offset, zoom), zoom };
}

/** Lists the XYZ tiles of about 256 points that cover `viewport`, with frames that leave no seam. */
export function listViewTiles(viewport: Viewport): ViewTile[] {
  const zoom = Math.round(viewport.zoom + 1);
  const tileCount = 2 ** zoom;
  const worldSize = computeWorldSize(viewport.zoom);
  const tileSize = worldSize / tileCount;
  const center = toWorldPoint(viewport.center);

  function listSpans(centerFraction: number, viewLength: number) {
    const viewStart = centerFraction * worldSize - viewLength / 2;
    const firstIndex = Math.floor(viewStart / tileSize);
    const length = Math.ceil((viewStart + viewLength) / tileSize) - firstIndex;
    return Array.from({ length }, (_, offset) => {
      const index = firstIndex + offset;
      const start = Math.round(index * tileSize - viewStart);
      return { index, start, size: Math.round((index + 1) * tileSize - viewStart) - start };
    });
  }

  return listSpans(center.y, viewport.height)
    .filter(row => row.index >= 0 && row.index < tileCount)
    .flatMap(row =>
      listSpans(center.x, viewport.width).map(column => ({
        zoom,
        column: (column.index + tileCount) % tileCount,
        row: row.index,
        frame: { left: column.start, top: row.start, width: column.size, height: row.size },
      })),
    );
}
