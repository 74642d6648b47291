import { bearing } from '@turf/bearing';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { formatLength, type UnitSystem } from '../format/units';
import { formatCompassDirection } from '../geo/compass';
import { computeDistanceMeters, type Position } from '../geo/position';
import { clamp } from '../math';
import { DAY_MS } from '../time';
import type { RecordContent } from './record';

const MIN_TARGET_RADIUS_METERS = 5;
const MAX_TARGET_RADIUS_METERS = 15;

export function getSeriesId(record: RecordContent): string | null {
  return 'seriesId' in record ? (record.seriesId ?? null) : null;
}

/** A located photo entry, which can be repeated from the same position. */
export function isPhotoPoint(record: RecordContent): boolean {
  return getSeriesId(record) !== null && record.location !== null;
}

/** Describes the distance and bearing from `fix` to `target`, unless `fix` is within its accuracy. */
export function describeDirection(
  fix: { position: Position; accuracyMeters: number },
  target: Position,
  unitSystem: UnitSystem,
): { isAtTarget: boolean; label: string } {
  const distanceMeters = computeDistanceMeters(fix.position, target);
  const radiusMeters = clamp(
    fix.accuracyMeters,
    MIN_TARGET_RADIUS_METERS,
    MAX_TARGET_RADIUS_METERS,
  );
  if (distanceMeters <= radiusMeters) return { isAtTarget: true, label: 'You’re at the spot' };
  const direction = formatCompassDirection(bearing(fix.position, target));
  return {
    isAtTarget: false,
    label: `Go ${formatLength(distanceMeters, unitSystem)} ${direction}`,
  };
}

export function formatPhotoInterval(earlierMs: number, laterMs: number): string {
  if (laterMs - earlierMs < DAY_MS) return 'Less than a day apart';
  return `${formatDistanceStrict(laterMs, earlierMs)} apart`;
}
