import { computeDistanceMeters, type Position } from '@domain/geo/position';

interface Coordinates {
  longitude: number;
  latitude: number;
}

/** Returns the item of the non-empty `items` that is nearest to `position`. */
export function findNearest<Item extends Coordinates>(items: Item[], position: Position): Item {
  const measureDistance = (item: Item) =>
    computeDistanceMeters([item.longitude, item.latitude], position);
  return items.reduce((nearest, item) =>
    measureDistance(item) < measureDistance(nearest) ? item : nearest,
  );
}
