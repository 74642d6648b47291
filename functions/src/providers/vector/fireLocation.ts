import { bearing } from '@turf/bearing';
import { min } from 'd3-array';

import type { Position } from '@domain/geo/position';
import { FIRE_RADIUS_METERS } from '@domain/snapshots/presentation/fire';

import type { Parcel } from '../parcel';
import { createParcelIndex } from './parcelIndex';
import { createPointShape, type Shape } from './shape';

/**
 * Returns a function that locates a fire relative to the boundary of `parcel`, or returns null
 * beyond `FIRE_RADIUS_METERS`. Distance and bearing are those of the nearest point of `position`
 * and `perimeters`.
 */
export function createFireLocator(parcel: Parcel) {
  const index = createParcelIndex(parcel);
  return (position: Position, perimeters: Shape[] = []) => {
    const shapes = [createPointShape(position), ...perimeters];
    const distanceMeters = min(shapes, shape => index.measureDistance(shape, FIRE_RADIUS_METERS));
    if (distanceMeters === undefined) return null;
    const nearestPosition = index.findNearestPosition(shapes) ?? position;
    return {
      position,
      distanceMeters: Math.round(distanceMeters),
      bearingDegrees: Math.round(bearing(parcel.centroid, nearestPosition) + 360) % 360,
    };
  };
}
