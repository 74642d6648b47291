import { median } from 'd3-array';

import { createLocalProjection, type PlanePoint } from '../geo/localProjection';
import { mapEdges } from '../geo/polygon';
import type { Position } from '../geo/position';
import { sumValues } from '../math';
import { MINUTE_MS, SECOND_MS } from '../time';
import {
  AVERAGING_INTERVAL_MS,
  NOISE_ALLOWANCE_METERS,
  type Track,
  type TrackPoint,
} from './track';

const WALKING_SPEED_METERS_PER_SECOND = 1.3;
/** After a longer interval without a fix, such as a pause, any position is plausible. */
const MAX_JUMP_INTERVAL_MS = 20 * SECOND_MS;
/** The longest time between a jump and the jump that cancels it. */
const MAX_EXCURSION_MS = 2 * MINUTE_MS;
/** The longest section that an uncancelled jump removes from either end of the track. */
const MAX_END_SECTION_MS = 30 * SECOND_MS;

/** The displacement between consecutive points. `endIndex` is the index of `end` in the track. */
interface Step extends PlanePoint {
  start: TrackPoint;
  end: TrackPoint;
  endIndex: number;
  durationSeconds: number;
}

export interface FilteredTrack {
  points: TrackPoint[];
  /** The jumps that remain in `points`, because either side of them may be the displaced one. */
  jumpEdges: Position[][];
}

/** A point that spans more than one averaging interval is a stop, which covers no distance. */
function computeMovingDurationMs({ startMs, endMs }: TrackPoint): number {
  return Math.min(endMs - startMs, AVERAGING_INTERVAL_MS);
}

function listSteps(track: Track): Step[] {
  const { toPoint } = createLocalProjection(track[0]?.position ?? [0, 0]);
  const projectedTrack = track.map(point => [point, toPoint(point.position)] as const);
  return mapEdges(projectedTrack, ([start, from], [end, to], index) => {
    const movingMs = (computeMovingDurationMs(start) + computeMovingDurationMs(end)) / 2;
    const durationSeconds = Math.abs(end.startMs - start.endMs + movingMs) / SECOND_MS;
    return { x: to.x - from.x, y: to.y - from.y, start, end, endIndex: index + 1, durationSeconds };
  });
}

/** Uses the median speed when it exceeds walking speed, so that a drive is not a series of jumps. */
function estimateSpeedMetersPerSecond(steps: Step[]): number {
  const speeds = steps.map(({ x, y, durationSeconds }) => Math.hypot(x, y) / durationSeconds);
  return Math.max(WALKING_SPEED_METERS_PER_SECOND, median(speeds) ?? 0);
}

/** Returns true when noise and movement at the given speed explain the sum of `steps`. */
function isDisplacementPlausible(steps: Step[], speedMetersPerSecond: number): boolean {
  const x = sumValues(steps.map(step => step.x));
  const y = sumValues(steps.map(step => step.y));
  const durationSeconds = sumValues(steps.map(step => step.durationSeconds));
  return Math.hypot(x, y) <= NOISE_ALLOWANCE_METERS + speedMetersPerSecond * durationSeconds;
}

/** Finds the excursions: the sections of `track` between jumps whose displacements cancel. */
function matchJumps(track: Track) {
  const steps = listSteps(track);
  const speedMetersPerSecond = estimateSpeedMetersPerSecond(steps);
  const jumps = steps.filter(
    step =>
      step.end.startMs - step.start.endMs <= MAX_JUMP_INTERVAL_MS &&
      !isDisplacementPlausible([step], speedMetersPerSecond),
  );

  const excursions: TrackPoint[][] = [];
  const unmatchedJumps: Step[] = [];
  for (const jump of jumps) {
    unmatchedJumps.push(jump);
    const cancelledJumps = unmatchedJumps.filter(
      (candidate, index) =>
        jump.start.endMs - candidate.end.startMs <= MAX_EXCURSION_MS &&
        isDisplacementPlausible(unmatchedJumps.slice(index), speedMetersPerSecond),
    );
    const firstJump = cancelledJumps.at(-1);
    if (!firstJump) continue;
    excursions.push(track.slice(firstJump.endIndex, jump.endIndex));
    unmatchedJumps.splice(unmatchedJumps.indexOf(firstJump));
  }
  return { excursions, unmatchedJumps };
}

function isShortSection(section: TrackPoint[]): boolean {
  const durationMs = (section.at(-1)?.endMs ?? 0) - (section[0]?.startMs ?? 0);
  return Math.abs(durationMs) <= MAX_END_SECTION_MS;
}

/** Removes the points that GPS jumps displaced. */
export function removeJumps(track: Track): FilteredTrack {
  const { excursions, unmatchedJumps } = matchJumps(track);
  const displacedPoints = new Set(excursions.flat());
  const jumpEdges: Position[][] = [];
  for (const { start, end, endIndex } of unmatchedJumps) {
    const endSection = [track.slice(0, endIndex), track.slice(endIndex)].find(isShortSection);
    if (endSection) endSection.forEach(point => displacedPoints.add(point));
    else jumpEdges.push([start.position, end.position]);
  }
  return { points: track.filter(point => !displacedPoints.has(point)), jumpEdges };
}

export function listWalkedPositions(track: Track): Position[] {
  return removeJumps(track).points.map(point => point.position);
}
