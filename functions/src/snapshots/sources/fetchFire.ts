import { FIRE_RADIUS_METERS } from '@domain/snapshots/presentation/fire';

import { DETECTION_FEEDS, fetchDetections } from '../../providers/firms/fetchDetections';
import { clusterDetections } from '../../providers/firms/heatClusters';
import { padBounds, type Observation, type Parcel } from '../../providers/parcel';
import type { ProviderContext } from '../../providers/providerContext';
import { findTerritory } from '../../providers/region/territory';
import { fetchNationalIncidents } from '../../providers/wfigs/nationalIncidents';
import { listNearbyIncidents } from '../../providers/wfigs/nearbyIncidents';

const MAX_HEAT_CLUSTER_COUNT = 100;

/** Combines FIRMS detections with US incidents. Both must succeed, or a fire could be missed. */
export async function fetchFire(
  context: ProviderContext,
  parcel: Parcel,
  signal: AbortSignal,
): Promise<Observation<'fire'>> {
  const territory = await findTerritory(parcel.centroid);
  const hasUsFeed = territory === 'contiguous_us' || territory === 'hawaii';
  const feed = hasUsFeed ? DETECTION_FEEDS.unitedStates : DETECTION_FEEDS.global;
  const [detectionList, incidentList] = await Promise.all([
    fetchDetections(context, feed, padBounds(parcel.bounds, FIRE_RADIUS_METERS), signal),
    territory === 'other' ? null : fetchNationalIncidents(context, signal),
  ]);

  const clusters = clusterDetections(parcel, detectionList.detections);
  return {
    observedAtMs: Math.min(detectionList.retrievedAtMs, incidentList?.retrievedAtMs ?? Infinity),
    payload: {
      incidents:
        incidentList && listNearbyIncidents(parcel, incidentList.records, context.getNowMs()),
      heatClusters: clusters.slice(0, MAX_HEAT_CLUSTER_COUNT),
      heatClusterCount: clusters.length,
      detectionWindowHours: feed.windowHours,
    },
  };
}
