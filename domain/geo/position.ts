import { distance } from '@turf/distance';
import { z } from 'zod';

export const positionSchema = z.tuple([z.number().min(-180).max(180), z.number().min(-90).max(90)]);

/** `[longitude, latitude]` in WGS84 degrees. */
export type Position = z.infer<typeof positionSchema>;

export const boundsSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);

/** `[west, south, east, north]` in WGS84 degrees. `east` exceeds 180 across the antimeridian. */
export type Bounds = z.infer<typeof boundsSchema>;

export function computeDistanceMeters(from: Position, to: Position): number {
  return distance(from, to, { units: 'meters' });
}
