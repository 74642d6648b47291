import { sort } from 'd3-array';
import Flatbush from 'flatbush';

import { createLocalProjection } from '@domain/geo/localProjection';
import type { PayloadByKind } from '@domain/snapshots/payloads';
import { getUtcDay } from '@domain/time';

import type { Parcel } from '../parcel';
import { createFireLocator } from '../vector/fireLocation';
import type { Detection } from './detectionFile';

type HeatCluster = PayloadByKind['fire']['heatClusters'][number];

const CLUSTER_RADIUS_METERS = 1000;
const MIN_RECURRING_DAY_COUNT = 4;
/** Industrial heat is typically about 1 MW. A wildfire also recurs, at a much higher power. */
const MAX_RECURRING_POWER_MW = 10;

function isRecurring(members: { timeMs: number; powerMw: number }[]): boolean {
  const days = new Set(members.map(member => getUtcDay(member.timeMs)));
  return (
    days.size >= MIN_RECURRING_DAY_COUNT &&
    members.every(member => member.powerMw <= MAX_RECURRING_POWER_MW)
  );
}

/** Groups the `detections` within the fire radius. A cluster is located at its nearest member. */
export function clusterDetections(parcel: Parcel, detections: Detection[]): HeatCluster[] {
  const locateFire = createFireLocator(parcel);
  const { toPoint } = createLocalProjection(parcel.centroid);
  const sortedDetections = sort(
    detections.flatMap(([longitude, latitude, timeMs, powerMw]) => {
      const location = locateFire([longitude, latitude]);
      return location ? { location, point: toPoint(location.position), timeMs, powerMw } : [];
    }),
    detection => detection.location.distanceMeters,
  );
  if (sortedDetections.length === 0) return [];

  const pointIndex = new Flatbush(sortedDetections.length);
  for (const { point } of sortedDetections) pointIndex.add(point.x, point.y);
  pointIndex.finish();

  const clusters: HeatCluster[] = [];
  const unclusteredDetections = new Set(sortedDetections);
  for (const { location, point } of unclusteredDetections) {
    const members = pointIndex
      .neighbors(point.x, point.y, Infinity, CLUSTER_RADIUS_METERS)
      .flatMap(index => sortedDetections[index] ?? [])
      .filter(neighbor => unclusteredDetections.has(neighbor));
    for (const member of members) unclusteredDetections.delete(member);
    clusters.push({
      ...location,
      detectionCount: members.length,
      lastDetectedAtMs: Math.max(...members.map(member => member.timeMs)),
      isRecurring: isRecurring(members),
    });
  }
  return clusters;
}
