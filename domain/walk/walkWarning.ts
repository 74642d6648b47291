import { z } from 'zod';

import { SQUARE_METERS_PER_HECTARE } from '../geo/measurePolygon';
import { computePathLengthMeters, mapEdges } from '../geo/polygon';
import { positionSchema } from '../geo/position';
import { sumValues } from '../math';
import { SECOND_MS } from '../time';
import type { FilteredTrack } from './removeJumps';

/** A longer interval between fixes is a gap, which can hide a corner or a jump. */
const MAX_FIX_INTERVAL_MS = 8 * SECOND_MS;
const MAX_UNCERTAIN_AREA_RATIO = 0.03;

/** The reason why the area of a walk is unreliable, and the edges that cause it. */
export const walkWarningSchema = z.object({
  cause: z.enum(['jump', 'gap', 'small_area']),
  edges: z.array(z.array(positionSchema)),
});
export type WalkWarning = z.infer<typeof walkWarningSchema>;

/** Reports a remaining jump, or gaps that can change `areaHa` by more than 3%. */
export function findTrackWarning(
  { points, jumpEdges }: FilteredTrack,
  areaHa: number,
): WalkWarning | null {
  if (jumpEdges.length > 0) return { cause: 'jump', edges: jumpEdges };

  const gapEdges = mapEdges(points, (start, end) => ({ start, end }))
    .filter(({ start, end }) => Math.abs(end.startMs - start.endMs) > MAX_FIX_INTERVAL_MS)
    .map(({ start, end }) => [start.position, end.position]);
  // A gap that cuts off a right angle omits at most a quarter of its squared length.
  const uncertainAreaHa =
    sumValues(gapEdges.map(edge => computePathLengthMeters(edge) ** 2 / 4)) /
    SQUARE_METERS_PER_HECTARE;
  const isUncertain = uncertainAreaHa > MAX_UNCERTAIN_AREA_RATIO * areaHa;
  return isUncertain ? { cause: 'gap', edges: gapEdges } : null;
}
