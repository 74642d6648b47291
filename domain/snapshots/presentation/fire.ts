import { formatCount, formatNumber } from '../../format/numbers';
import { formatLength, type UnitSystem } from '../../format/units';
import { formatCompassDirection } from '../../geo/compass';
import type { PayloadByKind } from '../payloads';
import { buildFacts, type SnapshotSummary } from './snapshotSummary';

type Fire = PayloadByKind['fire'];

export const FIRE_RADIUS_METERS = 50_000;

/** Formats a location relative to the field: "31 km northwest". */
export function formatFireLocation(
  { distanceMeters, bearingDegrees }: { distanceMeters: number; bearingDegrees: number },
  unitSystem: UnitSystem,
): string {
  return `${formatLength(distanceMeters, unitSystem)} ${formatCompassDirection(bearingDegrees)}`;
}

/** Nearest first. Excludes prescribed burns. */
export function listActiveWildfires({ incidents }: Fire) {
  return (incidents ?? []).filter(({ type, isActive }) => type === 'wildfire' && isActive);
}

function describeActivity(fire: Fire, window: string, unitSystem: UnitSystem) {
  const wildfires = listActiveWildfires(fire);
  const [nearestWildfire] = wildfires;
  if (nearestWildfire) {
    const subject = wildfires.length === 1 ? 'It' : 'The nearest';
    return {
      figure: formatCount(wildfires.length, 'active fire'),
      sentence: `${subject} is burning ${formatFireLocation(nearestWildfire, unitSystem)} of here.`,
    };
  }
  const [nearestCluster] = fire.heatClusters;
  if (nearestCluster) {
    return {
      figure: formatCount(fire.heatClusterCount, 'hot spot'),
      sentence: `Satellites saw heat ${formatFireLocation(nearestCluster, unitSystem)} of here. It is not a confirmed wildfire.`,
    };
  }
  return {
    figure: fire.incidents ? 'No active wildfire' : 'No heat detected',
    sentence: `Satellites saw no heat in the last ${window}.`,
  };
}

export function summarizeFire(fire: Fire, unitSystem: UnitSystem): SnapshotSummary {
  const { incidents, detectionWindowHours } = fire;
  const window =
    detectionWindowHours > 48
      ? formatCount(detectionWindowHours / 24, 'day')
      : formatCount(detectionWindowHours, 'hour');
  return {
    ...describeActivity(fire, window, unitSystem),
    qualifier: `within ${formatLength(FIRE_RADIUS_METERS, unitSystem)}`,
    facts: buildFacts({
      'Active wildfires': incidents && formatNumber(listActiveWildfires(fire).length),
      'Prescribed burns':
        incidents &&
        formatNumber(incidents.filter(({ type }) => type === 'prescribed_burn').length),
      [`Hot spots, last ${window}`]: formatNumber(fire.heatClusterCount),
    }),
  };
}
