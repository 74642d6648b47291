import { formatCount, formatNumber } from '../../format/numbers';
import { formatLength, type UnitSystem } from '../../format/units';
import { formatCompassDirection } from '../../geo/compass';
import type { PayloadByKind } from '../payloads';
import { buildFacts, type SnapshotSummary } from './snapshotSummary';

type Fire = PayloadByKind['fire'];

interface FireLocation {
  distanceMeters: number;
  bearingDegrees: number;
}

export const FIRE_RADIUS_METERS = 50_000;

/** Formats a location relative to the field: "31 km northwest", or "on this field". */
export function formatFireLocation(
  { distanceMeters, bearingDegrees }: FireLocation,
  unitSystem: UnitSystem,
): string {
  if (distanceMeters === 0) return 'on this field';
  return `${formatLength(distanceMeters, unitSystem)} ${formatCompassDirection(bearingDegrees)}`;
}

function describeLocation(location: FireLocation, unitSystem: UnitSystem): string {
  const text = formatFireLocation(location, unitSystem);
  return location.distanceMeters === 0 ? text : `${text} of here`;
}

/** Nearest first. Excludes prescribed burns. */
export function listActiveWildfires({ incidents }: Fire) {
  return (incidents ?? []).filter(({ type, isActive }) => type === 'wildfire' && isActive);
}

function describeActivity(fire: Fire, windowLabel: string, unitSystem: UnitSystem) {
  const wildfires = listActiveWildfires(fire);
  const [nearestWildfire] = wildfires;
  if (nearestWildfire) {
    const subject = wildfires.length === 1 ? 'It' : 'The nearest';
    return {
      figure: formatCount(wildfires.length, 'active fire'),
      sentence: `${subject} is burning ${describeLocation(nearestWildfire, unitSystem)}.`,
    };
  }
  // A new cluster can be a wildfire, so it takes precedence over a nearer recurring one.
  const cluster = fire.heatClusters.find(({ isRecurring }) => !isRecurring) ?? fire.heatClusters[0];
  if (cluster) {
    const assessment = cluster.isRecurring ? 'likely industrial' : 'not a confirmed wildfire';
    return {
      figure: formatCount(fire.heatClusterCount, 'hot spot'),
      sentence: `Satellites saw heat ${describeLocation(cluster, unitSystem)}. It is ${assessment}.`,
    };
  }
  return {
    figure: fire.incidents ? 'No active wildfire' : 'No heat detected',
    sentence: `Satellites saw no heat in the last ${windowLabel}.`,
  };
}

export function summarizeFire(fire: Fire, unitSystem: UnitSystem): SnapshotSummary {
  const { incidents, detectionWindowHours } = fire;
  const windowLabel =
    detectionWindowHours > 48
      ? formatCount(detectionWindowHours / 24, 'day')
      : formatCount(detectionWindowHours, 'hour');
  return {
    ...describeActivity(fire, windowLabel, unitSystem),
    qualifier: `within ${formatLength(FIRE_RADIUS_METERS, unitSystem)}`,
    facts: buildFacts({
      'Active wildfires': incidents && formatNumber(listActiveWildfires(fire).length),
      'Prescribed burns':
        incidents &&
        formatNumber(incidents.filter(({ type }) => type === 'prescribed_burn').length),
      [`Hot spots, last ${windowLabel}`]: formatNumber(fire.heatClusterCount),
    }),
  };
}
