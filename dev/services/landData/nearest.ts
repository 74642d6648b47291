import { computeDistanceMeters, type Position } from '@domain/geo/position';

interface Located {
  longitude: number;
  latitude: number;
}

/** Returns the item of the non-empty `items` that is nearest to `position`. */
export function findNearest<Item extends Located>(items: Item[], position: Position): Item {
  const measure = (item: Item) => computeDistanceMeters([item.longitude, item.latitude], position);
  return items.reduce((nearest, item) => (measure(item) < measure(nearest) ? item : nearest));
}
